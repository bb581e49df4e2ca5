import { formulaOf } from '../../../../domain/forms/editing/recipes';
import { BOUNDS_FOR_TYPE, hasOptions } from '../../../../domain/forms/fieldTypes';
import { choicesOf } from '../../../../domain/forms/lists';
import { outlineOf } from '../../../../domain/forms/outline';
import { isSet } from '../../../../domain/forms/values';
import { ENTRY_FORMULAS } from '../../../../domain/registers/entryProblems';
import { describeCondition } from '../../../components/conditions/describeCondition';
import { nameOfEntry, quotedName, valueName } from '../../../components/conditions/wording';
import { describeFormula } from '../../../components/formulas/describeFormula';
import { t } from '../../../i18n';
import { describeRecipe } from '../calculations/describeRecipe';
import { rowCountText } from '../lists/listWording';
import { typeName } from '../wording';

const OPTIONS_NAMED = 30;

const words = (name, params) => t(`builder.${name}`, params);
const line = (name, value) =>
  (value ?? '') !== '' && words('history.setting', { name: words(name), value });
const sentence = (name, condition, { key }, form) =>
  condition && words(name, { text: describeCondition(condition, form, key) });
const inWords = (formula, { key }, form, isInList) =>
  isSet(formula) ? describeFormula(String(formula), form, key, isInList) : undefined;
const flags = (entry, ...names) => names.map((name) => entry[name] && words(name));

const boundLine = (field, name) => {
  const bounds = BOUNDS_FOR_TYPE[field.type];
  if (!bounds || !isSet(field[name])) return false;
  return field[name] === 'today'
    ? words(`bounds.today.${name}`)
    : line(`bounds.${bounds}.${name}`, valueName(undefined, undefined, field[name]));
};

const optionsLine = (field, form) => {
  const choices = hasOptions(field) && !field.list ? choicesOf(form, field) : [];
  const names = choices.slice(0, OPTIONS_NAMED).map(({ value, label }) => {
    const remarks = [
      value !== label && value,
      field.exclusiveOptions?.includes(value) && words('options.isExclusive'),
    ].filter(Boolean);
    return remarks.length > 0 ? `${label} (${remarks.join(', ')})` : label;
  });
  return line(
    'options.title',
    names.join(', ') + (choices.length > OPTIONS_NAMED ? `… (${choices.length})` : ''),
  );
};

/** For each part of the settings, as `diffVersions` names them, the facts that tell it. */
const FACTS = {
  type: (field) => [
    field.precision ? words(`moments.${field.precision}`) : typeName(field.type),
    field.resultType && typeName(field.resultType),
    ...flags(field, 'drawn'),
  ],
  section: ({ section, parent }, form) => {
    const node = outlineOf(form).sectionOf(section ?? parent);
    return [node ? nameOfEntry(node.section) : words('noSection')];
  },
  languages: ({ languages }) => languages ?? [],
  register: ({ saveTo, entry }, form) => [
    saveTo && t('registers.builder.savedAs', { name: saveTo }),
    entry?.register,
    ...ENTRY_FORMULAS.map((name) => entry?.[name] && inWords(entry[name], {}, form)),
    entry?.skipBlank && t('registers.builder.skipBlank'),
  ],
  recordName: (entry, form) => [inWords(entry.recordName, entry, form)],
  size: ({ rowCount = 0, columns }) => [rowCountText(rowCount), columns.join(', ')],

  required: (entry, form) => [
    entry.required && entry.type !== 'note' && words('required'),
    sentence('when.requiredIf.sentence', entry.requiredIf, entry, form),
    line('requiredMessage', entry.requiredMessage),
  ],
  hint: ({ hint }) => [line('hint', hint)],
  guidance: ({ guidance }) => [line('guidance', guidance)],
  picture: ({ picture }) => [line('picture.title', picture)],
  options: (field, form) => [optionsLine(field, form)],
  source: (field, form) => [
    field.list && words('source.list', { name: field.list }),
    field.choicesFrom && line('options.title', quotedName(form, field.choicesFrom)),
    line('source.valueColumn', field.valueColumn),
    line('source.labelColumn', field.labelColumn),
    line('source.filter', inWords(field.filter, field, form, true)),
  ],
  bounds: (field) => [
    boundLine(field, 'min'),
    boundLine(field, 'max'),
    ...flags(field, 'integer'),
    line('limitMessage', field.limitMessage),
  ],
  specialValues: ({ specialValues }) =>
    specialValues?.map(({ value, label }) => `${value} = ${label}`) ?? [],
  formula: (field, form) => {
    const isRecipe =
      field.recipe && field.formula && formulaOf(field.recipe, form) === field.formula;
    return [
      isRecipe
        ? describeRecipe(field.recipe, form)
        : line('formula.title', inWords(field.formula, field, form)),
    ];
  },
  default: (field, form) => [
    isSet(field.default) &&
      line(
        'default.title',
        field.type === 'gps' ? typeName('gps') : valueName(form, field, field.default),
      ),
    line('default.title', inWords(field.defaultFormula, field, form)),
  ],
  readOnly: (field, form) => [
    ...flags(field, 'readOnly'),
    sentence('when.readOnlyIf.sentence', field.readOnlyIf, field, form),
  ],
  trigger: ({ trigger, ...field }, form) => [
    line('trigger.on', trigger?.on?.map((key) => quotedName(form, key)).join(', ')),
    line('trigger.formula', trigger?.formula && inWords(trigger.formula, field, form)),
  ],
  repeat: ({ repeat, rowTitle, ...section }, form) =>
    repeat
      ? [
          words('repeat.summary'),
          line('repeat.count', inWords(repeat.count, section, form)),
          line('repeat.min', repeat.min),
          line('repeat.max', repeat.max),
          line('rowTitle', rowTitle),
        ]
      : [],
  checks: (field, form) =>
    field.checks?.map(({ rule, message }) =>
      [sentence('conditions.acceptWhen', rule, field, form), message].filter(Boolean).join(' — '),
    ) ?? [],
  showIf: (entry, form) => [sentence('when.showIf.sentence', entry.showIf, entry, form)],
  appearance: (entry) => [
    line('appearance', entry.appearance),
    ...flags(entry, 'shuffle', 'orOther', 'richText'),
  ],
};

/** The parts that a question's summary lists below its type. */
export const SUMMARY_PARTS = Object.keys(FACTS).slice(Object.keys(FACTS).indexOf('required'));

/** One part of the settings of a field, a section, a list or a form, in words; '' if nothing is set. */
export const settingText = (part, entry, form) =>
  FACTS[part]?.(entry, form).filter(Boolean).join(' · ') ?? '';
