import { answerAt } from '../answers/paths.js';
import { answerTo, specialValueOf } from '../answers/values.js';
import { readRecord } from '../engine/index.js';
import { membersOf, outlineOf, repeatsAround } from '../forms/outline.js';
import { answerTypeOf } from '../forms/resultType.js';
import { entryOf, oncePerObject } from '../memoize.js';
import { addCount } from './statistics.js';

// Counts the answers of many records in one pass. Tallies are plain data, so that pages of records
// can be counted apart and added up by `summarise`.

/**
 * @typedef {object} Tally What was found in one group of records of one version.
 * @property {Map<string | undefined, number>} rows How many rows each repeat had, and, under
 *   undefined, how many records there were.
 * @property {FieldTally[]} fields By their place in the version's `fields`.
 */

/**
 * @typedef {object} FieldTally A skipped question is not counted: it is what is left of the rows.
 * @property {number} answered How often it was answered, other than with a special value.
 * @property {number} blank How often it showed, and was left empty.
 * @property {Map<string | number | boolean, number>} counts Of each choice, day, hour or special value.
 * @property {(number | string)[]} values Every number, or the latest few texts.
 */

/** The group that holds every record. */
export const EVERYONE = null;
/** The group of records that lack the answer which the summary is split by. */
export const NOT_STATED = '';
export const TEXT_SAMPLES = 5;

const NO_SPLIT = [EVERYONE];

const countOne = ({ counts }, value) => addCount(counts, value);
const countStart = (length) => (tally, value) => countOne(tally, value.slice(0, length));

const ADDERS = {
  select: countOne,
  yesno: countOne,
  multiselect: (tally, values) => values.forEach((value) => countOne(tally, value)),
  date: countOne,
  datetime: countStart('YYYY-MM-DD'.length),
  time: countStart('HH'.length),
  number: ({ values }, value) => values.push(value),
  text: (tally, value, field) => {
    if (field.type === 'calculated') countOne(tally, value);
    if (!tally.values.includes(value) && tally.values.push(value) > TEXT_SAMPLES)
      tally.values.shift();
  },
};

// The server refuses a record that leaves such a question blank while it shows.
const isNeverBlank = ({ type, required, readOnly, readOnlyIf }) =>
  required && type !== 'calculated' && !readOnly && !readOnlyIf;

/** What can be left blank under a node, as a tree of `{ key, index, isConditional, inside? }`. */
const optionalPartsOf = ({ children }, keys) =>
  children.flatMap((node) => {
    const { key, index, field, section } = node;
    const inside = section && !node.isRepeat ? optionalPartsOf(node, keys) : undefined;
    const isOptional = field ? keys.has(key) && !isNeverBlank(field) : inside?.length > 0;
    return isOptional
      ? { key, index, isConditional: Boolean((field ?? section).showIf), inside }
      : [];
  });

/** How to count the wanted `keys` in a record or a repeat's row. It is worked out once for a version. */
const planOf = (form, table, keys) => ({
  repeats: membersOf(table).filter(({ isRepeat }) => isRepeat),
  optional: optionalPartsOf(table, keys),
  questions: new Map(
    membersOf(table)
      .filter(({ key, field }) => field && keys.has(key))
      .map(({ key, field, index }) => [
        key,
        {
          field,
          index,
          hasCodes: Boolean(field.specialValues),
          add: ADDERS[answerTypeOf(form, field)],
        },
      ]),
  ),
});

const lacksAnswer = (held, { key, inside }) =>
  inside ? inside.some((part) => lacksAnswer(held, part)) : !Object.hasOwn(held, key);

/** A row's groups. A question in a repeat splits only its own rows, and those inside them. */
const groupsOf = (form, answers, path, by) => {
  const node = outlineOf(form).nodeOf(by.key);
  const repeats = node ? repeatsAround(node).map(({ key }) => key) : by.repeats;
  if (!repeats.every((key, depth) => path[2 * depth] === key)) return NO_SPLIT;
  const answer = node?.field && answerAt(answers, [...path.slice(0, 2 * repeats.length), by.key]);
  return [EVERYONE, ...[answer ?? NOT_STATED].flat().map(String)];
};

const fieldTallyIn = ({ fields }, { index }) => {
  fields[index] ??= { answered: 0, blank: 0, counts: new Map(), values: [] };
  return fields[index];
};

const countAnswer = (tally, question, value) => {
  const counted = fieldTallyIn(tally, question);
  if (question.hasCodes && specialValueOf(question.field, value)) countOne(counted, value);
  else {
    counted.answered += 1;
    question.add?.(counted, value, question.field);
  }
};

/**
 * Starts a count of the questions with these `keys`, which may be split `by` one: `{ key, repeats }`.
 * `add` takes a record, or the row at a path in it. `tallies` maps each group to its `Tally` by version.
 */
export const startTally = ({ keys, by }) => {
  const wanted = new Set(keys);
  const plansOf = oncePerObject((form) => oncePerObject((table) => planOf(form, table, wanted)));
  const tallies = new Map();

  const add = (form, answers, record, startPath = []) => {
    let reading;
    const engine = () => {
      reading ??= readRecord(form, answers, record);
      return reading;
    };
    const tallyOf = (group) =>
      entryOf(
        entryOf(tallies, group, () => new Map()),
        form.version,
        () => ({ rows: new Map(), fields: Array(form.fields.length).fill(null) }),
      );

    const countRow = (table, held, path) => {
      const into = (by ? groupsOf(form, answers, path, by) : NO_SPLIT).map(tallyOf);
      for (const { rows } of into) addCount(rows, table.key);

      const { questions, optional, repeats } = plansOf(form)(table);
      for (const key of Object.keys(held)) {
        const question = questions.get(key);
        if (question) for (const tally of into) countAnswer(tally, question, held[key]);
      }
      // The engine is the dearest part, so it is asked only where a blank could be a skip.
      const countBlanks = (part) => {
        const { key, isConditional, inside } = part;
        if (!lacksAnswer(held, part)) return;
        if (
          isConditional &&
          !(inside ? engine().isSectionShown(key, path) : engine().isShown([...path, key]))
        )
          return;
        if (inside) inside.forEach(countBlanks);
        else for (const tally of into) fieldTallyIn(tally, part).blank += 1;
      };
      optional.forEach(countBlanks);
      for (const repeat of repeats)
        answerTo(held, repeat.key)?.forEach((row, at) =>
          countRow(repeat, row, [...path, repeat.key, at]),
        );
    };

    const { root, sectionOf } = outlineOf(form);
    const table = startPath.length > 0 ? sectionOf(startPath.at(-2)) : root;
    const held = answerAt(answers, startPath);
    // An edit may have taken the row away since it was found.
    if (held) countRow(table, held, startPath);
  };

  return { add, tallies };
};
