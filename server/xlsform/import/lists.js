import { firstFree } from '../../../domain/forms/keys.js';
import { entryOf } from '../../../domain/memoize.js';
import { listNameOf } from '../../../domain/xlsform/files.js';
import { listsReadIn } from '../../../domain/xlsform/formulas.js';
import { EXTRA, fromJsonCell } from '../extraColumns.js';
import { richTextsOf } from './texts.js';

/** A longer list becomes a file of the version, so that saving the draft does not send it. */
export const MAX_INLINE_ROWS = 500;

const NOT_EXTRAS = [
  'list_name',
  'name',
  'label',
  'image',
  'big-image',
  'audio',
  'video',
  EXTRA.value,
];

const valueOf = ({ cells }) => {
  const stored = fromJsonCell(cells[EXTRA.value]);
  return typeof stored === 'string' ? stored : cells.name;
};

/** The choices whose stored value differs from their name in the workbook, as a Map. */
export const renamedChoicesOf = ({ choices }) =>
  new Map(
    choices.rows
      .filter(({ cells }) => cells[EXTRA.value])
      .map((row) => [row.cells.name, valueOf(row)]),
  );

const groupByList = ({ rows }, report) => {
  const groups = new Map();
  for (const row of rows) {
    if (row.cells.list_name) entryOf(groups, row.cells.list_name, () => []).push(row);
    else if (row.cells.name && row.cells.label) report.info(row, 'choiceWithoutList');
  }
  return groups;
};

/** The rows of one list as a table, with only the columns that it fills and no row twice. */
const tableOf = (sheetRows, context) => {
  const { languages, textsOf, report } = context;
  const unnamed = sheetRows.filter(({ cells }) => !cells.name && cells.label);
  unnamed.forEach((row) => report.leftOut(row, 'choiceWithoutName'));
  const withSound = sheetRows.find(({ cells }) => cells.audio ?? cells.video);
  if (withSound) report.changed(withSound, 'choiceMediaDropped');

  const extras = sheetRows[0].headers.filter(({ column }) => !NOT_EXTRAS.includes(column));
  const inLanguages = (column) => [column, ...languages.slice(1).map((one) => `${column}::${one}`)];
  const columns = ['name', ...inLanguages('label'), ...inLanguages('picture')];
  columns.push(...extras.map(({ heading }) => heading));
  const rows = sheetRows
    .filter(({ cells }) => cells.name)
    .map((row) => [
      valueOf(row),
      ...richTextsOf(row, 'label', context),
      ...textsOf(row, 'image'),
      ...extras.map(({ at }) => row.texts[at]),
    ]);
  const filled = columns.flatMap((_, at) => (at < 2 || rows.some((row) => row[at]) ? at : []));
  const kept = filled.filter((at) => filled.find((other) => columns[other] === columns[at]) === at);
  const cells = rows.map((row) => kept.map((at) => row[at] ?? ''));
  return {
    columns: kept.map((at) => columns[at]),
    rows: [...new Map(cells.map((row) => [row.join('\0'), row])).values()],
  };
};

/** A table with the `wanted` columns first, and then those of its others that hold anything. */
const withColumns = ({ columns, rows }, wanted) => {
  const filled = columns.filter((_, at) => rows.some((row) => row[at]));
  const all = [...new Set([...wanted, ...filled])];
  const places = all.map((column) => columns.indexOf(column));
  return { columns: all, rows: rows.map((row) => places.map((at) => row[at] ?? '')) };
};

/**
 * Gathers the form's lists as its questions ask for them. `noted` are the lists as the export that
 * made this workbook described them, if one did.
 */
export const createLists = (book, entries, noted, context) => {
  const sheets = {
    choices: groupByList(book.choices, context.report),
    external_choices: groupByList(book.external_choices, context.report),
  };
  const lists = new Map();
  const bySource = new Map();
  const readByFormulas = new Set();

  const add = (source, wantedName, read) =>
    entryOf(bySource, source, () => {
      const name = firstFree(wantedName, (one) => lists.has(one));
      return entryOf(lists, name, () => ({ name, ...read() }));
    });
  const fromFile = (file) => add(`file ${file}`, listNameOf(file), () => ({ file }));
  const fromSheet = (name, sheet = 'choices') =>
    sheets[sheet].has(name)
      ? add(`${sheet} ${name}`, name, () => tableOf(sheets[sheet].get(name), context))
      : undefined;

  // Formulas know a list by its name, so the lists that they may read have first claim on it.
  for (const { row, kind } of entries) {
    if (kind.isFile) fromFile(kind.list);
    if (kind.fileExtension) readByFormulas.add(fromFile(`${row.cells.name}.${kind.fileExtension}`));
  }
  const cells = [
    ...entries.map(({ row }) => row),
    ...book.settings.rows,
    ...book.entities.rows,
  ].flatMap(({ headers, texts }) =>
    headers.map(({ at, column }) => (column === EXTRA.exact ? '' : texts[at])),
  );
  for (const { name, isPulled } of listsReadIn(cells.join(' '))) {
    const known = lists.get(name) ?? (isPulled ? undefined : fromSheet(name));
    readByFormulas.add(known ?? fromFile(`${name}.csv`));
  }

  const restore = ({ sheet, choices, columns = [], ...list }) => {
    if (list.register) return { ...list, columns };
    const [header, ...body] = sheet ? book.rowsOf(sheet) : [];
    const table = header
      ? { columns: [...header.cells], rows: body.map((row) => row.cells) }
      : fromSheet(choices);
    return table
      ? { ...list, ...withColumns(table, [columns].flat().map(String)) }
      : { file: `${list.name}.csv`, ...list };
  };
  const asStored = (list) =>
    list.rows?.length > MAX_INLINE_ROWS ? { ...list, file: list.name } : list;

  return {
    fromFile,
    fromSheet,
    isReadByFormulas: (list) => readByFormulas.has(list),
    /** The lists that the finished form needs. One with a `file` and `rows` is a file to store. */
    finish: (fields) => {
      const chosenFrom = new Set(fields.map(({ list }) => list));
      const restored = new Map(noted.map((note) => [note.name, restore(note)]));
      const others = [...lists.values()].filter(
        (list) =>
          !restored.has(list.name) && (chosenFrom.has(list.name) || readByFormulas.has(list)),
      );
      return [...restored.values(), ...others.map(asStored)];
    },
  };
};
