import {
  findConditionLengthProblem,
  findConditionProblems,
} from '../../domain/forms/conditionProblems.js';
import { partsOf } from '../../domain/forms/conditions.js';
import { findConditionShapeProblem } from '../../domain/forms/findDraftProblem.js';
import messages from '../../domain/forms/messages.js';
import { outlineOf } from '../../domain/forms/outline.js';
import { inEnglish } from '../../domain/problems.js';
import { readSort } from '../../domain/records/sorting.js';
import { can } from '../../domain/roles.js';
import { malformed, notFound } from '../errors.js';
import { projectsToSearch } from './filters.js';
import { SORTED_PROPERTIES } from './scanning.js';
import { findPublishedVersions } from './versions.js';

/**
 * @typedef {object} Selection A request's filters, checked. It is plain data, fit for a thread.
 * @property {string} userId Who asks.
 * @property {object[]} projects Those of theirs that are searched.
 * @property {object} filters The filters that do not read answers.
 * @property {Scan} scan Those that do.
 */

/**
 * @typedef {object} Scan
 * @property {string} [q] Words to find.
 * @property {object} [where] A condition.
 * @property {string} [repeat] The repeat whose rows are wanted in place of records.
 * @property {{ key?: string, property?: string, sign: number, language?: string }} [sort] A
 *   question's key, or a property of the record.
 */

const badFilter = (name, message) => malformed(`${name}: ${message}`, { [name]: message });

const leavesOf = (condition) => partsOf(condition)?.flatMap(leavesOf) ?? [condition];

/** Each comparison must make sense in some version. A choice that none offers just finds nothing. */
const requireCondition = (text, versions, repeat) => {
  let condition;
  try {
    condition = JSON.parse(text);
  } catch {
    throw badFilter('where', 'It must be a condition, as JSON.');
  }
  const problemOf = (leaf) => {
    const found = versions.map((form) =>
      findConditionProblems(form, leaf, repeat).find(
        ({ code }) => code !== 'conditionOptionMissing',
      ),
    );
    return found.every(Boolean) && found.at(-1);
  };
  const problem =
    findConditionShapeProblem(condition) ||
    leavesOf(condition).map(problemOf).find(Boolean) ||
    versions.map((form) => findConditionLengthProblem(form, condition)).find(Boolean);
  if (problem) throw badFilter('where', inEnglish(messages, problem));
  return condition;
};

const requireSort = (text, versions, { repeat, language }) => {
  const { key, sign } = readSort(text);
  const nodes = versions.flatMap((form) => outlineOf(form).nodeOf(key) ?? []);
  const isColumn = (node) =>
    (node.field || node.isRepeat) && (!node.repeat || node.repeat.key === repeat);
  if (nodes.some(isColumn)) return { key, sign, language };
  const property = key.replace(/^meta\//, '');
  if (SORTED_PROPERTIES.includes(property)) return { property, sign };
  throw badFilter('sort', `This table has no column “${key}”.`);
};

/** Gives the `Selection` that a query asks for, in the projects where the user may do `needs`. */
export const requireSelection = async (db, userId, query, needs = 'viewProject') => {
  const { q, where, sort, repeat, language, ...filters } = query;
  const visible = await projectsToSearch(db, userId, filters);
  // A flag tells of other people's records.
  const actions = [needs, ...(filters.flag ? ['viewAllSubmissions'] : [])];
  const projects = visible.filter(({ role }) => actions.every((action) => can(role, action)));
  const scope = { formId: filters.formId, projectIds: projects.map(({ id }) => id) };
  const versions = where || sort || repeat ? await findPublishedVersions(db, scope) : [];
  if (repeat && !versions.some((form) => outlineOf(form).sectionOf(repeat)?.isRepeat))
    throw notFound('repeat');
  const scan = {
    q,
    repeat,
    where: where && requireCondition(where, versions, repeat),
    sort: sort && requireSort(sort, versions, query),
  };
  return { userId, projects, filters, scan };
};
