import { ENTRY_FORMULAS } from '../../domain/registers/entryProblems.js';
import { renameReferences } from '../../domain/xlsform/formulas.js';

// XLSForm calls a register an entity list. A row of its `entities` sheet is a form's `entry`.

const COLUMNS = {
  idFormula: 'entity_id',
  labelFormula: 'label',
  createIf: 'create_if',
  updateIf: 'update_if',
};

const listNameIn = ({ cells }) => cells.list_name ?? cells.dataset;

/** A `save_to` cell may name its list, as in `households#size`. */
const readSaveTo = ({ row: { cells } }) => {
  const [property, list] = (cells.save_to ?? '').split('#').reverse();
  return { property: property.trim(), list: list?.trim() };
};

const isInRepeat = ({ parent }) =>
  Boolean(parent) && (parent.kind.begins === 'repeat' || isInRepeat(parent));

/**
 * Reads the entities sheet as `entry`, and gives `saveToOf(surveyEntry)`. A record makes or updates
 * one entry, so further lists, and lists that are filled from a repeat, are reported as left out.
 */
export const readEntities = (book, surveyEntries, renamedKeys, report) => {
  const { rows } = book.entities;
  const savesTo = (row) => (one) => {
    const { property, list = listNameIn(rows[0]) } = readSaveTo(one);
    return Boolean(property) && list === listNameIn(row);
  };
  const isReadBy =
    ({ texts }) =>
    ({ row }) =>
      texts.some((text) => text?.includes(`{${row.cells.name}}`));
  const inRows = surveyEntries.filter(isInRepeat);
  const isOfRows = (row) =>
    Boolean(row.cells.repeat) ||
    inRows.some(savesTo(row)) ||
    (!surveyEntries.some(savesTo(row)) && inRows.some(isReadBy(row)));
  const taken = rows.find((row) => !isOfRows(row));
  for (const row of rows.filter((one) => one !== taken)) {
    report.leftOut({ ...row, cells: { name: listNameIn(row) } }, 'entities');
  }
  for (const { row } of rows.length > 0 ? [] : surveyEntries) {
    if (row.cells.save_to) report.changed(row, 'settingDropped', { source: 'save_to' });
  }
  if (!taken) return { saveToOf: () => ({}) };

  const formulas = ENTRY_FORMULAS.filter((name) => taken.cells[COLUMNS[name]]).map((name) => [
    name,
    renameReferences(taken.cells[COLUMNS[name]], renamedKeys),
  ]);
  return {
    entry: { register: listNameIn(taken) ?? '', ...Object.fromEntries(formulas) },
    saveToOf: (one) => (savesTo(taken)(one) ? { saveTo: readSaveTo(one).property } : {}),
  };
};

/** A form's `entry` as the cells of the entities sheet's row. */
export const entitiesRowOf = (entry, renamedKeys) => ({
  list_name: entry.register,
  ...Object.fromEntries(
    ENTRY_FORMULAS.map((name) => [COLUMNS[name], renameReferences(entry[name] ?? '', renamedKeys)]),
  ),
});
