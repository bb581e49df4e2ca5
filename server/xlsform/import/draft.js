import {
  firstFree,
  foldKey,
  isReservedKey,
  isValidKey,
  suggestKey,
} from '../../../domain/forms/keys.js';
import formMessages from '../../../domain/forms/messages.js';
import { MAX_FIELDS, MAX_FORM_BYTES } from '../../../domain/limits.js';
import { inEnglish } from '../../../domain/problems.js';
import { gap, requirementsOf } from '../expression/logic.js';
import Refusal from '../Refusal.js';

/** Refuses a workbook whose form would be past one of a form's limits. */
export const refuseForm = (problem) => {
  throw new Refusal(problem.code, problem.params, inEnglish(formMessages, problem));
};

const idsOf = (condition) => requirementsOf(condition).map((part) => JSON.stringify(part));

/** The form that an import builds up row by row, and what expressions may read of it so far. */
export const createDraft = (rows) => {
  const fields = [];
  const sections = [];
  const names = new Set(rows.map(({ cells }) => cells.name));
  const foldedNames = new Set([...names].filter(Boolean).map(foldKey));
  const passed = new Map();
  const questions = new Map();
  const fieldKeys = new Set();
  const sectionKeys = new Set();
  let bytes = 0;
  let lastGroup;

  const sectionFor = (group) => {
    // Sections do not nest, so a group that goes on after an inner one starts another section.
    if (group !== lastGroup && group.name !== undefined) {
      const key =
        isValidKey(group.name) && group.name.length < 90
          ? firstFree(group.name, (one) => sectionKeys.has(foldKey(one)))
          : suggestKey(group.name, sectionKeys, 'section');
      sectionKeys.add(foldKey(key));
      sections.push({
        key,
        title: group.title,
        ...(group.condition !== true && { showIf: group.condition }),
      });
      bytes += JSON.stringify(sections.at(-1)).length;
    }
    lastGroup = group;
    return group.name === undefined ? {} : { section: sections.at(-1).key };
  };

  const find = (name) => {
    if (passed.has(name)) return passed.get(name);
    return gap(names.has(name) ? 'laterQuestion' : 'unknownName', { name });
  };
  const fieldOf = (key) => questions.get(key).field;

  return {
    form: { fields, sections },
    rowOf: (key) => questions.get(key)?.row,
    scope: { find, fieldOf },

    /** The name itself where it can be a key, and otherwise a key that no later row needs. */
    keyFor: (name, fallback) => {
      if (isValidKey(name) && !isReservedKey(name) && !fieldKeys.has(foldKey(name))) return name;
      const taken = { has: (key) => fieldKeys.has(key) || foldedNames.has(key) };
      return suggestKey(name ?? '', taken, fallback);
    },

    /** What the constraint of a question that is about to be added may read. */
    scopeOf: (question) => {
      const self = { ...question, isSelf: true };
      const isAlwaysAnswered = (key) => {
        if (key === question.field.key) return true;
        const other = questions.get(key);
        const given = idsOf(question.shownWhen);
        return (
          Boolean(other.field.required) && idsOf(other.shownWhen).every((id) => given.includes(id))
        );
      };
      return {
        self,
        find: (name) => (name === question.name ? { question: self } : find(name)),
        fieldOf: (key) => (key === question.field.key ? question.field : fieldOf(key)),
        isAlwaysAnswered,
      };
    },

    /** Notes that expressions cannot read the row with this name. */
    passOver: (name) => passed.set(name, gap('leftOutQuestion', { name })),

    add: (question, group) => {
      const { name, field } = question;
      fields.push({ ...field, ...sectionFor(group) });
      fieldKeys.add(foldKey(field.key));
      questions.set(field.key, question);
      passed.set(name, { question });
      // Every question holds its own copy of a list, so a small workbook can make a huge form.
      bytes += JSON.stringify(field).length;
      if (fields.length > MAX_FIELDS)
        refuseForm({ code: 'tooManyFields', params: { limit: MAX_FIELDS } });
      if (bytes > MAX_FORM_BYTES)
        refuseForm({ code: 'formTooLarge', params: { limit: MAX_FORM_BYTES / 1e6 } });
    },
  };
};
