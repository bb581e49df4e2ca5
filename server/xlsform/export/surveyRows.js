import { isWithin, outlineOf } from '../../../domain/forms/outline.js';
import { isSet } from '../../../domain/forms/values.js';
import { conditionToFormula } from '../../../domain/formulas/conditionToFormula.js';
import { numberLiteral, textLiteral } from '../../../domain/formulas/literals.js';
import { referenceTo } from '../../../domain/formulas/references.js';
import { MAX_PHOTOS } from '../../../domain/limits.js';
import { EXTRA, toJsonCell } from '../extraColumns.js';
import { BLANK_LABEL } from '../markup.js';
import { constraintOf } from './constraints.js';
import { cellsInLanguages, wordingOf } from './texts.js';

const TYPES = { gps: 'geopoint', datetime: 'dateTime' };
const PRECISIONS = { year: 'year', month: 'month-year' };

const conditionCell = (condition, form) => condition && conditionToFormula(condition, form);

/** A row with a type and no label is how XLSForm says what type a calculation gives. */
const calculationType = ({ formula, trigger, label, integer, resultType }) => {
  if (!formula && !trigger) return 'hidden';
  if (integer) return 'integer';
  const typed = { number: 'decimal', text: 'text', date: 'date' }[resultType];
  if (trigger && !trigger.formula) return typed ?? 'text';
  return typed && (!label || typed === 'date') ? typed : 'calculate';
};

const typeCells = (field, { lists }) => {
  const { type, min, max, valueColumn, labelColumn } = field;
  if (type === 'calculated') return { type: calculationType(field) };
  if (type === 'number') return { type: field.integer ? 'integer' : 'decimal' };
  if (type === 'yesno') return { type: `select_one${lists.sourceOf(field)}`, [EXTRA.type]: type };
  if (type === 'photo') {
    const most = max ?? MAX_PHOTOS;
    return { type: 'image', [EXTRA.minPhotos]: min, [EXTRA.maxPhotos]: most > 1 ? most : '' };
  }
  if (type !== 'select' && type !== 'multiselect') return { type: TYPES[type] ?? type };
  const source = lists.sourceOf(field);
  const columns = source.startsWith('_from_file') ? { value: valueColumn, label: labelColumn } : {};
  const parameters = Object.entries({ ...columns, randomize: field.shuffle })
    .filter(([, value]) => value)
    .map((pair) => pair.join('=').replace(/[^\w.=-]/g, '_'));
  return {
    type: `select_${type === 'select' ? 'one' : 'multiple'}${source}`,
    choice_filter: field.list || field.choicesFrom ? field.filter : undefined,
    parameters: parameters.join(' '),
  };
};

const textCells = (entry, form, propertiesByColumn) =>
  Object.assign(
    cellsInLanguages(form, 'image', (textsOf) => textsOf(entry).picture),
    ...Object.entries(propertiesByColumn).map(([column, property]) =>
      cellsInLanguages(form, column, (textsOf) => wordingOf(entry, textsOf(entry)[property])),
    ),
  );

/** XLSForm has one message for all of a question's checks. */
const messageCells = (field, form) =>
  cellsInLanguages(form, 'constraint_message', (textsOf) => {
    const messages = (field.checks ?? []).map((check) => textsOf(check).message);
    const distinct = new Set([textsOf(field).limitMessage, ...messages].filter(Boolean));
    return wordingOf(field, [...distinct].join('\n'));
  });

const defaultCell = ({ type, default: value, defaultFormula }, { choiceNames }) => {
  if (defaultFormula || !isSet(value)) return defaultFormula;
  if (typeof value === 'number') return numberLiteral(value);
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (type === 'gps') return `${value.lat} ${value.lng} 0 ${value.accuracyM ?? 0}`;
  if (/select/.test(type))
    return [value]
      .flat()
      .map((one) => choiceNames.get(one) ?? one)
      .join(' ');
  // pyxform runs a default that has an operator or a bracket in it.
  const looksLikeFormula = type === 'text' && /[-+*|([$]| div | mod /.test(value);
  return looksLikeFormula ? `string(${textLiteral(value)})` : value;
};

const withWords = (appearance, ...words) =>
  [...new Set([...(appearance?.split(' ') ?? []), ...words])].filter(Boolean).join(' ');

/** Only a question that is on screen can trigger a calculation. */
const triggerCell = ({ trigger }, form) =>
  trigger?.on
    .filter((key) => outlineOf(form).nodeOf(key).field.type !== 'calculated')
    .map(referenceTo)
    .join(', ');

const fieldRow = (field, context) => {
  const { form, lists } = context;
  const cells = {
    ...typeCells(field, context),
    relevant: conditionCell(field.showIf, form),
    calculation: field.type === 'note' ? undefined : field.formula || field.trigger?.formula,
    trigger: field.formula ? undefined : triggerCell(field, form),
    default: defaultCell(field, lists),
    save_to: form.entry && field.saveTo,
    appearance: withWords(
      field.appearance,
      field.type === 'date' && PRECISIONS[field.precision],
      field.drawn && !/\bdraw\b/.test(field.appearance) && 'signature',
    ),
  };
  const texts = textCells(field, form, {
    label: 'label',
    hint: 'hint',
    guidance_hint: 'guidance',
    required_message: 'requiredMessage',
  });
  if (field.type === 'calculated') {
    return ['calculate', 'hidden'].includes(cells.type) ? { ...cells, ...texts } : cells;
  }
  const isNote = field.type === 'note';
  const hasSpecials = field.type === 'number' && field.specialValues?.length > 0;
  return {
    ...cells,
    ...texts,
    ...(!field.label && cellsInLanguages(form, 'label', () => BLANK_LABEL)),
    required: field.required && !isNote ? 'yes' : conditionCell(field.requiredIf, form),
    read_only: field.readOnly ? 'yes' : conditionCell(field.readOnlyIf, form),
    ...(!isNote && { constraint: constraintOf(field, form), ...messageCells(field, form) }),
    [EXTRA.specialValues]: hasSpecials ? toJsonCell(field.specialValues) : undefined,
  };
};

/** pyxform makes a `table-list` only of selects that all have one list, unfiltered. */
const appearanceOf = (node, form) => {
  const { appearance } = node.section;
  if (!appearance?.includes('table-list')) return appearance;
  const lists = outlineOf(form)
    .fields.filter((inner) => isWithin(inner, node) && /select|yesno/.test(inner.field.type))
    .map(({ field }) => !field.filter && !field.orOther && (field.type === 'yesno' || field.list));
  const isTable = lists.every((list) => list && list === lists[0]);
  return isTable ? appearance : appearance.replace('table-list', 'field-list');
};

/** The survey's rows for a node of the form's outline, as `{ node, cells }`. They have no names yet. */
export const rowsOf = (node, context) => {
  const { field, section, children } = node;
  if (field) return [{ node, cells: fieldRow(field, context) }];
  const inside = children.flatMap((child) => rowsOf(child, context));
  if (!section) return inside;
  const { form } = context;
  const kind = node.isRepeat ? 'repeat' : 'group';
  const cells = {
    type: `begin_${kind}`,
    ...textCells(section, form, { label: 'title', hint: 'hint', guidance_hint: 'guidance' }),
    relevant: conditionCell(section.showIf, form),
    appearance: appearanceOf(node, form),
    repeat_count: section.repeat?.count,
  };
  return [{ node, cells }, ...inside, { cells: { type: `end_${kind}` } }];
};
