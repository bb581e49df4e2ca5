import { optionLabel } from '../../../domain/answers/values.js';
import { hasOptions } from '../../../domain/forms/fieldTypes.js';
import { findFormProblems } from '../../../domain/forms/findFormProblems.js';
import { MAX_PHOTOS } from '../../../domain/limits.js';
import { toXPath } from '../expression/toXPath.js';
import { EXTRA, toJsonCell } from '../extraColumns.js';
import { defuse, escapeMarkup } from '../markup.js';
import Refusal from '../Refusal.js';
import { writeWorkbook } from '../workbook/writeWorkbook.js';
import { constraintCells } from './constraints.js';
import { choiceNamerFor, groupNamerFor } from './names.js';

const TYPES = { text: 'text', date: 'date', gps: 'geopoint', photo: 'image', note: 'note' };
const YES_NO = [
  { name: 'yes', label: 'Yes' },
  { name: 'no', label: 'No' },
];

const COLUMNS = {
  survey: [
    'type',
    'name',
    'label',
    'hint',
    'required',
    'relevant',
    'constraint',
    'constraint_message',
  ],
  choices: ['list_name', 'name', 'label'],
  settings: ['form_title', 'form_id', 'version'],
};

/** Collects the choices sheet. Questions with the same choices share a list. */
const createLists = (choiceName) => {
  const rows = [];
  const names = new Map();
  const choicesOf = (field) =>
    field.options.map((value) => ({
      name: choiceName(value),
      label: escapeMarkup(optionLabel(field, value)),
      [EXTRA.value]: choiceName(value) === value ? undefined : toJsonCell(value),
    }));
  const listFor = (field) => {
    const choices = hasOptions(field) ? choicesOf(field) : YES_NO;
    const id = JSON.stringify(choices);
    if (!names.has(id)) {
      // A dot in a list's name would make it a file name.
      const name = hasOptions(field)
        ? `${field.key.replaceAll('.', '_')}_${names.size + 1}`
        : 'yes_no';
      names.set(id, name);
      choices.forEach((choice) => rows.push({ list_name: name, ...choice }));
    }
    return names.get(id);
  };
  return { rows, listFor };
};

const typeCells = (field, listFor) => {
  const { type, min, max } = field;
  if (type === 'number') return { type: field.integer ? 'integer' : 'decimal' };
  if (type === 'select') return { type: `select_one ${listFor(field)}` };
  if (type === 'multiselect') return { type: `select_multiple ${listFor(field)}` };
  if (type === 'yesno') return { type: `select_one ${listFor(field)}`, [EXTRA.type]: type };
  if (type !== 'photo') return { type: TYPES[type] };
  return { type: TYPES[type], [EXTRA.minPhotos]: min, [EXTRA.maxPhotos]: max ?? MAX_PHOTOS };
};

const surveyRows = ({ fields, sections }, scope, listFor) => {
  const sectionOf = new Map((sections ?? []).map((section) => [section.key, section]));
  const groupName = groupNamerFor(fields);
  const relevant = ({ showIf }) => showIf && toXPath(showIf, scope).text;
  const begin = (section) => ({
    type: 'begin_group',
    name: groupName(section.key),
    label: escapeMarkup(section.title),
    relevant: relevant(section),
  });

  return fields.flatMap((field, index) => {
    const isEdge = (neighbour) => field.section && neighbour?.section !== field.section;
    return [
      ...(isEdge(fields[index - 1]) ? [begin(sectionOf.get(field.section))] : []),
      {
        ...typeCells(field, listFor),
        name: field.key,
        label: escapeMarkup(field.label),
        hint: escapeMarkup(field.hint ?? ''),
        required: field.required && field.type !== 'note' ? 'yes' : undefined,
        relevant: relevant(field),
        ...constraintCells(field, scope),
      },
      ...(isEdge(fields[index + 1]) ? [{ type: 'end_group' }] : []),
    ];
  });
};

/** A form version as the bytes of an .xlsx XLSForm. An unfinished draft has no valid one. */
export const exportWorkbook = (form) => {
  const [problem] = findFormProblems(form);
  if (problem) {
    throw new Refusal('unfinishedDraft', { name: problem.key || problem.section || form.name });
  }
  const fieldsByKey = new Map(form.fields.map((field) => [field.key, field]));
  const scope = { fieldOf: (key) => fieldsByKey.get(key), choiceName: choiceNamerFor(form.fields) };
  const { rows: choices, listFor } = createLists(scope.choiceName);
  const survey = surveyRows(form, scope, listFor);
  const settings = [
    { form_title: defuse(form.name), form_id: `form_${form.id}`, version: form.version },
  ];
  return writeWorkbook({ survey, choices, settings }, COLUMNS);
};
