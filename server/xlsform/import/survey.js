import {
  firstFree,
  foldKey,
  isReservedKey,
  isValidKey,
  MAX_KEY_LENGTH,
  slugOf,
} from '../../../domain/forms/keys.js';
import { keysIn } from '../../../domain/formulas/references.js';
import {
  FORMULA_COLUMNS,
  isSelf,
  renameChoices,
  renameReferences,
} from '../../../domain/xlsform/formulas.js';
import { EXTRA } from '../extraColumns.js';
import { withTexts } from '../workbook/readWorkbook.js';
import { readFlag, readType } from './rowTypes.js';

/**
 * @typedef {object} Entry A survey row that becomes a field, a section or metadata.
 * @property {object} row The row, whose references are keys once `withKeys` has run.
 * @property {object} kind What its type makes of it.
 * @property {Entry} [parent] The group or repeat around it.
 * @property {string} key Its key in the form.
 */

const kindOf = ({ cells }) => {
  const marked = readType(cells[EXTRA.type]);
  return marked.source ? marked : readType(cells.type);
};

/** Finds each row's place among the groups and repeats, and reports the rows that have none. */
export const readEntries = (rows, report) => {
  const quoted = new Set(rows.flatMap(({ texts }) => keysIn(texts.join(' '))));
  const entries = [];
  let parent;
  for (const row of rows) {
    const kind = kindOf(row);
    const isDisabled = readFlag(row.cells.disabled);
    if (isDisabled || kind.leftOut) {
      if (isDisabled) report.info(row, 'disabled');
      else report.leftOut(row, kind.leftOut, { type: row.cells.type });
      // Formulas that name the row still run, and read it as blank.
      const blank = withTexts(row, []);
      blank.cells.name = row.cells.name;
      if (!isDisabled && quoted.has(row.cells.name)) {
        entries.push({ row: blank, kind: { type: 'calculated' }, parent });
      }
    } else if (!kind.ends) {
      entries.push({ row, kind, parent });
      if (kind.begins) parent = entries.at(-1);
    } else if (kind.ends === parent?.kind.begins) {
      parent = parent.parent;
    } else {
      report.leftOut(row, 'strayEnd');
    }
  }
  for (; parent; parent = parent.parent) report.changed(parent.row, 'unclosedGroup');
  return entries;
};

const nameOf = ({ row: { cells } }) => cells[EXTRA.key] ?? cells.name;

const baseKeyOf = (entry) => {
  const name = nameOf(entry);
  if (isValidKey(name)) return name;
  const { type, begins, source } = entry.kind;
  const slug = slugOf(name ?? source ?? '', MAX_KEY_LENGTH - 10);
  if (!slug) return `${type ?? begins}_${entry.row.number}`;
  return isValidKey(slug) ? slug : `q${slug}`;
};

/**
 * Makes `claim(name, kind)`, which gives the name as a key or, if it is taken, the first free one of
 * NAME_2, NAME_3… A question and a plain group may share a key, since only one has an answer.
 */
export const createKeys = (entries) => {
  const written = new Set(entries.map((entry) => foldKey(nameOf(entry) ?? '')));
  const [answers, sections] = [new Set(), new Set()];
  return (name, { begins }) => {
    const spaces = [begins !== 'group' && answers, begins && sections].filter(Boolean);
    const key = firstFree(
      name,
      (one) =>
        (begins !== 'group' && isReservedKey(one)) ||
        spaces.some((taken) => taken.has(foldKey(one))) ||
        (one !== name && written.has(foldKey(one))),
    );
    spaces.forEach((taken) => taken.add(foldKey(key)));
    return key;
  };
};

/** Gives each entry its `key`, and returns the Map of the names that references must now change. */
export const assignKeys = (entries, claimKey, report) => {
  const keysByName = new Map();
  for (const entry of entries) {
    entry.key = claimKey(baseKeyOf(entry), entry.kind);
    const isAnswered = entry.kind.type && entry.kind.type !== 'note';
    if (isAnswered && entry.key !== nameOf(entry)) {
      report.info(entry.row, 'renamed', { key: entry.key });
    }
  }
  // A name that several rows have means the first question among them.
  const isGroup = ({ kind }) => Number(kind.begins === 'group');
  for (const { row, key } of entries.toSorted((a, b) => isGroup(a) - isGroup(b))) {
    if (!keysByName.has(row.cells.name)) keysByName.set(row.cells.name, key);
  }
  return new Map([...keysByName].filter(([name, key]) => name && name !== key));
};

/** Rewrites the entries' rows to speak of keys and stored values, where those differ from names. */
export const applyRenames = (entries, keys, values) => {
  if (keys.size + values.size === 0) return;
  const kinds = new Map(
    entries.filter(({ kind }) => kind.type).map(({ key, kind }) => [key, kind]),
  );
  for (const entry of entries.filter(({ row }) => row.texts.length > 0)) {
    const mayBeChoice = (tree) => {
      const kind = isSelf(tree) ? entry.kind : kinds.get(tree.key);
      return !kind || Boolean(kind.list);
    };
    const texts = entry.row.texts.map((text) => text && renameReferences(text, keys));
    for (const { at, column } of values.size > 0 ? entry.row.headers : []) {
      if (texts[at] && FORMULA_COLUMNS.includes(column)) {
        texts[at] = renameChoices(texts[at], values, mayBeChoice);
      }
    }
    entry.row = withTexts(entry.row, texts);
  }
};
