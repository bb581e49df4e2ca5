import { answerAt } from '../answers/paths.js';
import { readRecord } from '../engine/index.js';
import { comparisonsIn } from '../forms/conditions.js';
import { outlineOf, repeatsAround } from '../forms/outline.js';
import { entryOf } from '../memoize.js';
import { keepingOnly } from './answersJson.js';
import { searchFor } from './search.js';
import { sortValueOfAnswer } from './sorting.js';

const NONE = [];
const WHOLE_RECORD = [{ place: 0, value: null }];
const MAX_REMEMBERED_LENGTH = 200;

const rowPathsOf = (repeat, answers) => {
  const inside = (paths, { key }) =>
    paths.flatMap((path) =>
      (answerAt(answers, [...path, key]) ?? []).map((_, at) => [...path, key, at]),
    );
  return repeat?.isRepeat ? [...repeatsAround(repeat), repeat].reduce(inside, [[]]) : NONE;
};

/** A row's answers with those of the rows and the record around it, but none of any other row. */
const answersAround = (outline, answers, path) => {
  if (path.length === 0) return answers;
  const around = Object.entries(answersAround(outline, answers, path.slice(0, -2)));
  const shared = around.filter(([key]) => !outline.nodeOf(key)?.isRepeat);
  return { ...Object.fromEntries(shared), ...answerAt(answers, path) };
};

/**
 * Makes the function that puts a `Scan` to the records of one version. It takes a record's answers
 * as JSON, and its other properties. It gives `{ place, path, value }` for each row that matches or,
 * with no `repeat`, for the record itself.
 */
export const rowFinderFor = (form, { q, where, repeat, sort }) => {
  const outline = outlineOf(form);
  const holdsWords = q && searchFor(q);
  const sorted = sort?.key && outline.nodeOf(sort.key);
  const valueIn = (answers, path) =>
    sortValueOfAnswer(
      form,
      sorted,
      answerAt(answers, [...(sorted.repeat ? path : NONE), sort.key]),
      sort.language,
    );

  const judge = (json, record) => {
    const answers = JSON.parse(json);
    const reading =
      where && readRecord(form, answers, { ...record, username: record.submittedByName });
    const found = [];
    (repeat ? rowPathsOf(outline.sectionOf(repeat), answers) : [NONE]).forEach((path, place) => {
      if (where && !reading.holds(where, path)) return;
      const searched = q && repeat && answersAround(outline, answers, path);
      if (searched && !holdsWords(form, JSON.stringify(searched))) return;
      found.push({ place, path: repeat && path, value: sorted ? valueIn(answers, path) : null });
    });
    return found;
  };

  // A formula may read anything. Otherwise, records that agree in the answers named fare alike.
  const tests = where ? comparisonsIn(where) : NONE;
  const hasFormula = tests.some((test) => 'formula' in test);
  const named = [
    repeat,
    sort?.key,
    ...tests.flatMap((test) => [test.field, test.otherField, test.rows]),
  ]
    .flatMap((key) => outline.nodeOf(key) ?? [])
    .map((node) => (repeatsAround(node)[0] ?? node).key);
  const cutDown = keepingOnly([...new Set(named)]);
  const verdicts = new Map();

  return (json, record) => {
    if (q && !holdsWords(form, json)) return NONE;
    if (!where && !repeat && !sorted) return WHOLE_RECORD;
    if (hasFormula || (q && repeat)) return judge(json, record);
    const needed = cutDown(json);
    if (needed.length > MAX_REMEMBERED_LENGTH) return judge(needed, record);
    return entryOf(verdicts, needed, () => judge(needed, record));
  };
};
