import { OTHER_CHOICE } from '../../../domain/forms/lists.js';
import { isValidKey } from '../../../domain/forms/keys.js';
import { keysIn, referenceTo } from '../../../domain/formulas/references.js';
import { EXTRA } from '../extraColumns.js';
import { readChoices } from './choices.js';
import { conditionFor } from './conditions.js';
import { rangeOf, readConstraint } from './constraints.js';
import { readDefault } from './defaults.js';
import { ifRunnable } from './differences.js';
import { readAppearance, readFlag, readFormula } from './rowTypes.js';
import { SEARCH } from './search.js';
import { richTextsOf, settleMarkup, translated } from './texts.js';

const withoutUnset = (entry) =>
  Object.fromEntries(Object.entries(entry).filter(([, value]) => value !== undefined));

const isWholeRange = (cells) => {
  const { start, step } = rangeOf(cells);
  return [start, step].every((number) => Number.isInteger(Number(number)));
};

/** A field's type, and the settings that come with it. */
const typeSettings = ({ row: { cells }, kind }) => {
  const integer = kind.integer || (kind.isRange && isWholeRange(cells)) || undefined;
  const isComputed = Boolean(cells.calculation ?? cells.trigger);
  if (kind.type === 'calculated') return { type: 'calculated' };
  // With no label or hint, a row of any type only calculates.
  if (isComputed && !(cells.label ?? cells.hint)) {
    const resultType = ['number', 'date'].includes(kind.type) ? kind.type : 'text';
    return { type: 'calculated', resultType, integer };
  }
  if (kind.type === 'note' && isComputed) return { type: 'text', readOnly: true };

  const looks = (word) => readAppearance(cells.appearance).includes(word);
  if (kind.type === 'date' && (looks('year') || looks('month-year'))) {
    return { type: 'date', precision: looks('year') ? 'year' : 'month' };
  }
  if (kind.type !== 'photo') return { type: kind.type, integer };
  const [min, max] = [EXTRA.minPhotos, EXTRA.maxPhotos].map((column) => Number(cells[column]));
  const drawn = looks('signature') || looks('draw') || undefined;
  return { type: 'photo', min: min > 0 ? min : undefined, max: max > 0 ? max : 1, drawn };
};

/** A cell that says yes, no or when, as a flag and a condition. */
const flagOrCondition = (cell, entry, context) => {
  const flag = readFlag(cell);
  return flag === undefined ? [false, conditionFor(cell, entry, context)] : [flag];
};

const answerSettings = (entry, { type, readOnly: isFixed }, context) => {
  const { cells } = entry.row;
  if (type === 'calculated') return {};
  const [required, requiredIf] = flagOrCondition(cells.required, entry, context);
  if (type === 'note') {
    return { required: false, requiredIf: required ? { formula: 'true()' } : requiredIf };
  }
  const [readOnly, readOnlyIf] = flagOrCondition(cells.read_only, entry, context);
  return { required, requiredIf, readOnly: isFixed || readOnly || undefined, readOnlyIf };
};

/** With a trigger, a calculation runs only when one of those answers changes. */
const formulaSettings = (row, report) => {
  const { calculation, trigger } = row.cells;
  const formula = ifRunnable(readFormula(calculation), row, report);
  if (!trigger) return { formula };
  const on = trigger.includes('${') ? keysIn(trigger) : trigger.split(/[\s,]+/);
  return { trigger: { on, formula: formula ?? '' } };
};

/** What fields and sections have alike. */
const sharedSettings = (entry, context) => {
  const { cells } = entry.row;
  const relevant = readFormula(cells.relevant);
  const isRenamed = !cells[EXTRA.key] && cells.name !== entry.key && isValidKey(cells.name);
  return {
    pathName: isRenamed ? cells.name : undefined,
    showIf: relevant && relevant !== 'true()' ? conditionFor(relevant, entry, context) : undefined,
    appearance: cells.appearance?.replace(SEARCH, '').trim() || undefined,
  };
};

const sharedTexts = ({ row }, context) => ({
  hint: richTextsOf(row, 'hint', context),
  guidance: richTextsOf(row, 'guidance_hint', context),
  picture: context.textsOf(row, 'image'),
});

/** A question's row as `{ field, values, guessed }`: its choices, and its unconfirmed special values. */
export const readQuestion = (entry, context) => {
  const { row, kind, key, parent } = entry;
  const { languages } = context;
  const typed = { key, label: '', ...typeSettings(entry) };
  const isSelect = typed.type === 'select' || typed.type === 'multiselect';
  const { settings, values, optionLabels } = isSelect ? readChoices(entry, context) : {};
  const start = { ...typed, ...settings };

  const isChecked = start.type !== 'calculated' && kind.type !== 'note';
  const {
    limits = {},
    formula,
    guessed = [],
  } = isChecked ? readConstraint(entry, start, values) : {};
  const message = richTextsOf(row, 'constraint_message', context);
  const texts = {
    label: richTextsOf(row, 'label', context),
    ...sharedTexts(entry, context),
    requiredMessage: richTextsOf(row, 'required_message', context),
    limitMessage: Object.keys(limits).length > 0 ? message : undefined,
    optionLabels,
  };
  const field = withoutUnset({
    ...start,
    ...answerSettings(entry, start, context),
    section: parent?.key,
    ...sharedSettings(entry, context),
    ...formulaSettings(row, context.report),
    ...readDefault(entry, start, values, context),
    ...limits,
    checks: formula ? [{ rule: { formula }, ...translated({ message }, languages) }] : undefined,
    ...translated(texts, languages),
  });
  return { field: settleMarkup(field), values, guessed };
};

/** The question that `or_other` adds after a select, worded as pyxform words it. */
export const otherQuestionFor = (entry, context) => {
  const isChosen = `selected(${referenceTo(entry.key)}, '${OTHER_CHOICE}')`;
  return withoutUnset({
    key: context.claimKey(`${entry.key}_other`, {}),
    label: 'Specify other.',
    type: 'text',
    required: false,
    section: entry.parent?.key,
    showIf: conditionFor(isChosen, entry, context),
  });
};

/** ODK names a repeat's rows by a label that quotes an answer: its own, or its only group's. */
const rowTitlesOf = (entry, context) => {
  const [child, second] = context.entries.filter(({ parent }) => parent === entry);
  const candidates = child?.kind.begins === 'group' && !second ? [child, entry] : [entry];
  const titled = candidates.find(({ row }) => row.cells.label?.includes('${'));
  return titled && richTextsOf(titled.row, 'label', context);
};

/** A group's or a repeat's row as a section. */
export const readSection = (entry, context) => {
  const { row, kind, key, parent } = entry;
  const isRepeat = kind.begins === 'repeat';
  const texts = {
    title: richTextsOf(row, 'label', context),
    ...sharedTexts(entry, context),
    rowTitle: isRepeat ? rowTitlesOf(entry, context) : undefined,
  };
  return settleMarkup(
    withoutUnset({
      key,
      title: '',
      parent: parent?.key,
      repeat: isRepeat ? withoutUnset({ count: row.cells.repeat_count }) : undefined,
      ...sharedSettings(entry, context),
      ...translated(texts, context.languages),
    }),
  );
};
