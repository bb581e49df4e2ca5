import { foldKey, firstFree, suggestKey } from '../keys.js';
import { listNamed, tableOf } from '../lists.js';
import { escapeRichText } from '../richText.js';
import { filterOf } from './choiceSources.js';
import { levelsIn, levelTitle } from './columnRoles.js';
import { changeItem, itemOf, newIdIn } from './items.js';
import { sameWording, valueOfLabel } from './optionValues.js';
import { freeListName, labelColumnFor } from './sharedLists.js';
import { addItems } from './structure.js';

/*
 * A sheet of region, district and village becomes a list for each level. Each list after the first
 * has a column, named as the list above it, that holds the value of its row's parent.
 */

/** Gives each place of a level its value. One that the `old` list has keeps the value it had. */
const valueGiverFor = (old, parentName) => {
  const cell = (row, column) => row[old.columns.indexOf(column)] ?? '';
  const known = new Map(
    old?.rows?.map((row) => [
      `${cell(row, parentName)}\n${sameWording(cell(row, 'label'))}`,
      cell(row, 'name'),
    ]),
  );
  const [reserved, given] = [new Set(known.values()), new Set()];
  return ({ parent, label, code }) => {
    const kept = code ? undefined : known.get(`${parent}\n${sameWording(label)}`);
    const own = code ? code.replace(/\s+/g, '_') : valueOfLabel(label);
    const isTaken = (value) => given.has(value) || (!code && reserved.has(value));
    // Two districts may each have a Santa Maria, or a village 01.
    const value =
      kept && !given.has(kept)
        ? kept
        : firstFree(isTaken(own) && parent ? `${parent}_${own}` : own, isTaken);
    given.add(value);
    return value;
  };
};

/**
 * The lists in a sheet, as `{ name, title, columns, rows }`, broadest first. They take names that
 * `existing` lists lack, or else those of the `replaced` lists, whose places keep their values.
 */
export const listsInTable = (table, roles, { existing = [], replaced = [] } = {}) => {
  const positionsOf = (fits) => roles.flatMap((role, at) => (fits(role) ? at : []));
  const positions = levelsIn(roles);
  const levels = [];
  for (const [depth, at] of positions.entries()) {
    const title = levelTitle(table.columns[at]);
    const name =
      replaced[depth]?.name ??
      freeListName(title, [...existing, ...levels, { name: 'name' }, { name: 'label' }]);
    const parentName = levels.at(-1)?.name;
    const translations = positionsOf(({ use, of }) => use === 'translation' && of === at);
    const details =
      depth === positions.length - 1 ? positionsOf(({ use }) => use === 'detail') : [];
    const columns = [
      'name',
      'label',
      ...translations.map((column) => labelColumnFor(roles[column].language)),
    ];
    if (parentName) columns.push(parentName);
    for (const column of details) {
      const heading = table.columns[column];
      const isUsable = /^[a-z_]\w*$/i.test(heading) && !columns.includes(heading);
      columns.push(
        isUsable ? heading : suggestKey(heading, new Set(columns.map(foldKey)), 'detail'),
      );
    }
    const [codeAt] = positionsOf(({ use, of }) => use === 'code' && of === at);
    const valueFor = valueGiverFor(replaced[depth], parentName);
    levels.push({
      name,
      title,
      columns,
      rows: [],
      at,
      codeAt,
      translations,
      details,
      valueFor,
      values: new Map(),
    });
  }

  let above = [];
  for (const row of table.rows) {
    const cell = (at) => (row[at] ?? '').trim();
    const path = [];
    for (const [depth, level] of levels.entries()) {
      const place = {
        parent: path.at(-1) ?? '',
        label: escapeRichText(cell(level.at)),
        code: cell(level.codeAt),
      };
      // A sheet with merged cells names a region only in its first row.
      const isAsAbove = !place.label && above[depth] && place.parent === (above[depth - 1] ?? '');
      if (!place.label && !isAsAbove) break;
      const identity = [place.parent, place.code, sameWording(place.label)].join('\n');
      if (!isAsAbove && !level.values.has(identity)) {
        level.values.set(identity, level.valueFor(place));
        level.rows.push([
          ...[level.values.get(identity), place.label],
          ...level.translations.map((at) => escapeRichText(cell(at))),
          ...path.slice(-1),
          ...level.details.map(cell),
        ]);
      }
      path.push(isAsAbove ? above[depth] : level.values.get(identity));
    }
    above = path;
  }
  return levels.map(({ name, title, columns, rows }) => ({ name, title, columns, rows }));
};

/** How many rows name a place but not the one that it lies in, and so are left out. */
export const countOrphans = (table, roles) => {
  const positions = levelsIn(roles);
  let known = 0;
  return table.rows.filter((row) => {
    const filled = positions.map((at) => Boolean(row[at]?.trim()));
    const [first, last] = [filled.indexOf(true), filled.lastIndexOf(true)];
    if (first < 0) return false;
    const gap = first > known ? known : filled.indexOf(false, first);
    known = gap < 0 ? positions.length : gap;
    return known <= last;
  }).length;
};

/** The lists that are linked with this one, itself included, broadest first. */
export const listsLinkedWith = (form, name) => {
  const lists = form.lists ?? [];
  const isUnder = (list, parent) => tableOf(form, list.name)?.columns?.includes(parent.name);
  const grown = (chain) => {
    const others = lists.filter((list) => !chain.includes(list));
    const parent = others.filter((list) => isUnder(chain[0], list)).at(-1);
    const child = others.find((list) => isUnder(list, chain.at(-1)));
    if (parent) return grown([parent, ...chain]);
    return child ? grown([...chain, child]) : chain;
  };
  return listNamed(form, name) ? grown([listNamed(form, name)]) : [];
};

/** Adds a question for each of the lists, narrowed by the one before. The first gets `newIdIn(draft)`. */
export const addLinkedQuestions = (draft, afterId, lists, publishedKeys) => {
  const entries = lists.map(({ name, title }) => ({
    label: title,
    type: 'select',
    list: name,
    required: true,
    suggested: false,
  }));
  return lists.slice(1).reduce(
    (added, _, at) => {
      const filter = filterOf({
        column: lists[at].name,
        field: itemOf(added, newIdIn(draft, at)).key,
      });
      return changeItem(added, newIdIn(draft, at + 1), { filter });
    },
    addItems(draft, afterId, entries, publishedKeys),
  );
};
