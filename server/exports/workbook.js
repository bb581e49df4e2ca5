import { firstFree, foldKey } from '../../domain/forms/keys.js';
import { CODEBOOK_HEADINGS } from '../../domain/tables/codebook.js';
import { breaksRule } from '../errors.js';
import { pagesOf } from './paging.js';
import { sheetEnd, sheetStart } from './sheetXml.js';
import { sheetPath, workbookParts } from './workbookXml.js';

const MAX_ROWS = 1_048_576;
const MAX_COLUMNS = 16_384;
// A sheet's name may have 31 characters. This leaves room for a number.
const NAME_LENGTH = 27;
const CODEBOOK = 'codebook';

export const requireFitsWorkbook = ({ tables }) => {
  if (tables.every(({ columns }) => columns.length <= MAX_COLUMNS)) return;
  throw breaksRule('too_many_columns', `Excel holds at most ${MAX_COLUMNS} columns. Export CSV.`);
};

/** Makes a function that gives a table a name that no other has. Excel keeps "History" for itself. */
export const tableNamer = () => {
  const taken = new Set([CODEBOOK, 'history']);
  return ({ key = 'submissions' }) => {
    const name = firstFree(key.slice(0, NAME_LENGTH), (one) => taken.has(foldKey(one)));
    taken.add(foldKey(name));
    return name;
  };
};

/** The content of each sheet that a table needs: one, unless it has more rows than a sheet holds. */
function* sheetsOfTable({ threads }, plan, table, maxRows) {
  const pages = pagesOf(plan, table);
  let page = pages.next().value;
  // Every cell names its row, so a page is written only once those before it have been counted.
  async function* sheet() {
    yield sheetStart(table.columns);
    let lastRow = 1;
    while (page) {
      const options = { ...plan.options, firstRow: lastRow + 1 };
      const { text, count } = await threads.run('writeExportPage', page, 'sheet', table, options);
      if (lastRow > 1 && lastRow + count > maxRows) break;
      lastRow += count;
      page = pages.next().value;
      yield text;
    }
    yield sheetEnd(table.columns, lastRow);
  }
  do yield sheet();
  while (page);
}

async function* codebookSheet({ threads }, { options }, sheets) {
  const columns = CODEBOOK_HEADINGS.map((heading) => ({ heading, type: 'text' }));
  const { text, count } = await threads.run('writeCodebook', sheets, options);
  yield* [sheetStart(columns), text, sheetEnd(columns, count + 1)];
}

/** The files in the workbook of an `ExportPlan`. Each must be read before the next is asked for. */
export function* workbookFiles(app, plan, maxRows = MAX_ROWS) {
  const nameOf = tableNamer();
  const sheets = [];
  for (const table of plan.tables) {
    for (const content of sheetsOfTable(app, plan, table, maxRows)) {
      yield { name: `xl/${sheetPath(sheets.length)}`, content };
      sheets.push({ name: nameOf(table), table });
    }
  }
  yield { name: `xl/${sheetPath(sheets.length)}`, content: codebookSheet(app, plan, sheets) };
  yield* workbookParts([...sheets.map(({ name }) => name), CODEBOOK]);
}
