import { outlineOf } from '../forms/outline.js';
import { textIn } from '../forms/texts.js';
import { optionsOf } from './describeTables.js';

export const CODEBOOK_HEADINGS = ['sheet', 'column', 'type', 'question', 'code', 'label', 'note'];

const MEANINGS = {
  id: 'The id of the record',
  formVersion: 'The version of the form that was filled',
  status: 'submitted, approved or rejected',
  submittedBy: 'The id of who collected it',
  submittedByName: 'Who collected it',
  startedAt: 'When the interview began',
  capturedAt: 'When it was submitted on the device',
  syncedAt: 'When the server received it',
  lat: 'The latitude of its first point',
  lng: 'The longitude of its first point',
  accuracyM: 'The accuracy of that point, in metres',
  mocked: 'A point came from a mock-location app',
  clockFlagged: 'The clock of the device looked wrong',
  formName: 'The name of the form',
  rejectReason: 'Why it was rejected',
  openSeconds: 'How long the form was open, in seconds',
  language: 'The language of the interview',
  submissionId: 'The id of the record that holds this row',
  rowNumber: 'The place of the row, from 1',
  rowId: 'The id of the row',
  parentId: 'The id of the row around it, or else of its record',
};

/** The `[code, label]` pairs that any version offered in a column. The newest label wins. */
const codesOf = ({ key, option, part }, versions, language) => {
  if (option) return [[option.value, option.label]];
  const offered = versions.flatMap((form) => {
    const field = key && !part && outlineOf(form).nodeOf(key)?.field;
    if (!field) return [];
    return [
      ...optionsOf({ form, field }, language).map(({ value, label }) => [value, label]),
      ...(field.specialValues ?? []).map((one) => [one.value, textIn(one, 'label', language)]),
    ];
  });
  return [...new Map(offered)];
};

const noteOn = ({ type, isCalculated, isPersonal }, timeZone) =>
  [
    type === 'datetime' && `time zone ${timeZone}`,
    type === 'tick' && '1 if chosen, 0 if not',
    type === 'rows' && 'number of rows',
    isCalculated && 'calculated',
    isPersonal && 'personal',
  ]
    .filter(Boolean)
    .join('; ');

/** What the columns of `sheets`, each `{ name, table }`, hold: a row for each, or for each of its codes. */
export const codebookOf = (sheets, versions, { language, timeZone }) =>
  sheets.flatMap(({ name, table }) =>
    table.columns.flatMap((column) => {
      const { heading, type, label, property } = column;
      const codes = codesOf(column, versions, language);
      return (codes.length > 0 ? codes : [[null, null]]).map((code) => [
        ...[name, heading, type, label ?? MEANINGS[property] ?? null],
        ...[...code, noteOn(column, timeZone) || null],
      ]);
    }),
  );
