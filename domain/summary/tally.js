import { answerAt } from '../answers/paths.js';
import { answerTo, specialValueOf } from '../answers/values.js';
import { readRecord } from '../engine/index.js';
import { outlineOf, repeatsAround } from '../forms/outline.js';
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

/** Gives `(node) => step`: the part of a version's outline that holds the wanted `keys`, ready to count. */
const stepsOf = (form, keys) => {
  const stepFor = oncePerObject((node) => {
    const { key, field, section, index, isRepeat, children } = node;
    return {
      key,
      field,
      index,
      isRepeat,
      add: field && ADDERS[answerTypeOf(form, field)],
      isConditional: Boolean((field ?? section)?.showIf),
      // The server refuses a record with such a blank, so there is no need to ask the engine.
      isNeverBlank: Boolean(
        field?.required && field.type !== 'calculated' && !field.readOnly && !field.readOnlyIf,
      ),
      steps: children
        .map(stepFor)
        .filter((step) =>
          step.field ? keys.has(step.key) : step.isRepeat || step.steps.length > 0,
        ),
    };
  });
  return stepFor;
};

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

const countAnswer = (tally, step, value) => {
  const counted = fieldTallyIn(tally, step);
  if (specialValueOf(step.field, value)) countOne(counted, value);
  else {
    counted.answered += 1;
    step.add?.(counted, value, step.field);
  }
};

/**
 * Starts a count of the questions with these `keys`, which may be split `by` one: `{ key, repeats }`.
 * `add` takes a record, or the row at a path in it. `tallies` maps each group to its `Tally` by version.
 */
export const startTally = ({ keys, by }) => {
  const stepsIn = oncePerObject((form) => stepsOf(form, new Set(keys)));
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

      // Answers are counted wherever they are. Whether a part showed matters only for its blanks.
      const visit = ({ steps }, isShown) => {
        for (const step of steps) {
          const { key, field } = step;
          const value = field || step.isRepeat ? answerTo(held, key) : undefined;
          if (step.isRepeat) value?.forEach((row, at) => countRow(step, row, [...path, key, at]));
          else if (!field)
            visit(step, isShown && (!step.isConditional || engine().isSectionShown(key, path)));
          else if (value !== undefined) for (const tally of into) countAnswer(tally, step, value);
          else if (
            isShown &&
            !step.isNeverBlank &&
            (!step.isConditional || engine().isShown([...path, key]))
          )
            for (const tally of into) fieldTallyIn(tally, step).blank += 1;
        }
      };
      visit(table, true);
    };

    const { root, sectionOf } = outlineOf(form);
    const table = startPath.length > 0 ? sectionOf(startPath.at(-2)) : root;
    const held = answerAt(answers, startPath);
    // An edit may have taken the row away since it was found.
    if (held) countRow(stepsIn(form)(table), held, startPath);
  };

  return { add, tallies };
};
