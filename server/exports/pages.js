// The jobs that write an export in threads, a page of records at a time.
import { outlineOf } from '../../domain/forms/outline.js';
import { areRelatedRows, cellOf, tableRowsOf } from '../../domain/tables/cells.js';
import { codebookOf } from '../../domain/tables/codebook.js';
import { versionIdOf } from '../../domain/tables/describeTables.js';
import { labellerFor } from '../../domain/tables/labels.js';
import { findPublishedVersion } from '../forms/versions.js';
import { csvLines } from '../http/csv.js';
import { withEntryLabels } from '../registers/labels.js';
import { readMatches } from '../submissions/scanning.js';
import { findPublishedVersions } from '../submissions/versions.js';
import { geoJsonFeatures } from './geoJson.js';
import { findPhotoNamer } from './photos.js';
import { sheetRows } from './sheetXml.js';

/**
 * @typedef {object} Pick What a page takes from one record: the row at `path`, or else all the rows
 *   of the table, or those of them that are related to a row `within` the filters.
 * @property {number} seq The record's key.
 * @property {(string|number)[]} [path] One row's path.
 * @property {(string|number)[][]} [within] The paths of the record's matching rows, in another table.
 */

const readRows = async (db, picks, table) => {
  const found = await readMatches(db, picks);
  if (!table.key || picks[0].path) return found;
  const matching = new Map(picks.map(({ seq, within }) => [seq, within]));
  const isKept = ({ record, path }) =>
    matching.get(record.seq)?.some((other) => areRelatedRows(path, other)) ?? true;
  return found.flatMap(({ record }) => tableRowsOf(table, record)).filter(isKept);
};

/** Gives `(row) => work(version)`, for the version of each row's own record, worked out once. */
const byVersion = async (db, rows, work) => {
  const results = new Map();
  const idOf = ({ record }) => versionIdOf(record.formId, record.formVersion);
  for (const row of rows) {
    const { formId, formVersion } = row.record;
    if (!results.has(idOf(row)))
      results.set(idOf(row), await work(await findPublishedVersion(db, formId, formVersion)));
  }
  return (row) => results.get(idOf(row));
};

/** The field whose whole answer a column holds in this version, if there is one. */
const fieldOf = (form, { key, part, option }) =>
  key && !part && !option ? outlineOf(form).nodeOf(key)?.field : undefined;

const cellReaderFor = (form, column, options, photosOf) => {
  const { labels, language, keepsNumbers, photosAt, formNames } = options;
  if (column.property === 'formName') return ({ record }) => formNames[record.formId];
  const field = fieldOf(form, column);
  if (photosAt && field?.type === 'photo') {
    const placeOf = ({ name }) => photosAt + name;
    return (row) => photosOf(row, field.key).map(placeOf).join('; ') || null;
  }
  const isLabelled = labels && field && !(keepsNumbers && field.type === 'number');
  const labelOf = isLabelled && labellerFor(form, field, language);
  if (!labelOf) return (row) => cellOf(column, row);
  return ({ answers }) => (answers[field.key] === undefined ? null : labelOf(answers[field.key]));
};

const WRITERS = { csv: csvLines, geojson: geoJsonFeatures, sheet: sheetRows };

/** A thread's job: a table's rows for these `Pick`s, as `{ text, count }` in one of the `WRITERS`. */
export const writeExportPage = async (db, picks, writer, table, options) => {
  const rows = await readRows(db, picks, table);
  const photosOf = options.photosAt && (await findPhotoNamer(db, rows));
  const readersOf = await byVersion(db, rows, async (version) => {
    const form = options.labels ? await withEntryLabels(db, version, options) : version;
    return table.columns.map((column) => cellReaderFor(form, column, options, photosOf));
  });
  const cells = rows.map((row) => readersOf(row).map((read) => read(row)));
  return { text: WRITERS[writer](cells, table.columns, options), count: rows.length };
};

/** A thread's job: the photos in a table's columns for these `Pick`s, as `{ id, name, type }`. */
export const listExportPhotos = async (db, picks, table) => {
  const rows = await readRows(db, picks, table);
  const photosOf = await findPhotoNamer(db, rows);
  const columnsOf = await byVersion(db, rows, (form) =>
    table.columns.filter((column) => fieldOf(form, column)?.type === 'photo'),
  );
  return rows.flatMap((row) => columnsOf(row).flatMap(({ key }) => photosOf(row, key)));
};

/** A thread's job: the rows of the codebook of a workbook's `sheets`, to stand below its headings. */
export const writeCodebook = async (db, sheets, options) => {
  const [formId] = Object.keys(options.formNames);
  const versions = formId ? await findPublishedVersions(db, { formId }) : [];
  const rows = codebookOf(sheets, versions, options);
  return { text: sheetRows(rows, [], { firstRow: 2 }), count: rows.length };
};
