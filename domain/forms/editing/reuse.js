import { languageCode } from '../languages.js';
import { changeSettings, isQuestion } from './items.js';
import { makeFirstLanguage, removeLanguage, renameLanguage } from './languages.js';
import { linkTo, mapEntries, mapLinks } from './links.js';
import { namesIn } from './names.js';
import { freeListName, listCalled, listsOf, putFile, putList, readsList } from './sharedLists.js';
import { chainOf, insertCopies, itemsIn, placeAfter, sectionAfter } from './structure.js';

/** The source in the target's languages: under the same names, the same one first, and no others. */
const inLanguagesOf = (source, { settings: { languages: wanted = [] } }) => {
  const counterpartOf = (name) =>
    wanted.find((other) => other === name) ??
    wanted.find((other) => languageCode(name) && languageCode(other) === languageCode(name));
  const [, ...others] = source.settings.languages ?? [];
  const first = others.find((name) => wanted[0] && counterpartOf(name) === wanted[0]);
  const turned = first ? makeFirstLanguage(source, first) : source;
  return (turned.settings.languages ?? []).slice(1).reduce((draft, name) => {
    const counterpart = counterpartOf(name);
    return counterpart && counterpart !== wanted[0]
      ? renameLanguage(draft, name, counterpart)
      : removeLanguage(draft, name);
  }, turned);
};

const renameListIn = (value, from, to, setting) => {
  if (typeof value === 'object' && value !== null) {
    return mapEntries(value, (entry, name) => renameListIn(entry, from, to, name));
  }
  if (typeof value !== 'string') return value;
  if (setting === 'list') return value === from ? to : value;
  return value.replace(/((?:instance|pulldata)\(\s*["'])([^"']+)/g, (call, opening, name) =>
    name === from ? opening + to : call,
  );
};

/** Gives the draft the lists and pictures that items need. A list whose name is taken gets another. */
const bringFiles = (draft, source, originals) => {
  const fileOf = ({ settings }, name) => settings.files?.find((file) => file.name === name);
  const contentOf = (owner, { columns, rows, file }) =>
    JSON.stringify([columns, rows, fileOf(owner, file)?.hash]);
  let [brought, items] = [draft, originals];
  for (const list of listsOf(source).filter(({ name }) =>
    originals.some((item) => readsList(item, name)),
  )) {
    const namesake = listCalled(brought, list.name);
    if (!namesake || contentOf(brought, namesake) !== contentOf(source, list)) {
      const name = namesake
        ? freeListName(list.name, [...listsOf(brought), ...listsOf(source)])
        : list.name;
      const file = fileOf(source, list.file);
      const spelled = namesIn(source.items).spell(list);
      brought = putList(
        brought,
        { ...spelled, name },
        file && { ...file, name: namesake ? `${name}.csv` : file.name },
      );
      items = renameListIn(items, list.name, name);
    }
  }
  const named = JSON.stringify([items, listsOf(brought)]);
  const pictures = (source.settings.files ?? []).filter(
    ({ kind, name }) =>
      kind === 'picture' && !fileOf(draft, name) && named.includes(JSON.stringify(name)),
  );
  return { draft: pictures.reduce(putFile, brought), items };
};

/** Where copies go: questions straight after the item, and sections after all that is around it. */
const placeFor = (draft, afterId, hasSection) => {
  const after = draft.items.find(({ id }) => id === afterId) ?? draft.items.at(-1);
  if (!after) return { index: 0 };
  if (hasSection) return placeAfter(draft, chainOf(draft, after.section).at(-1) ?? after.id);
  return { index: draft.items.indexOf(after) + 1, section: sectionAfter(after) };
};

/**
 * Copies questions and whole sections of another draft to after `afterId`, or to the end, with their
 * lists, pictures and translations. What they read but leave behind is looked for here by its key.
 */
export const copyFromDraft = (draft, afterId, { source: given, ids }, publishedKeys) => {
  const source = inLanguagesOf(given, draft);
  const chosen = new Set(ids.flatMap((id) => itemsIn(source, id)).map(({ id }) => id));
  const { spell } = namesIn(source.items);
  const { link } = namesIn(draft.items);
  // The two drafts number their items alike, so those on their way over need ids of their own.
  const passing = (id) => (chosen.has(id) ? `copied ${id}` : undefined);
  const carry = (inner) =>
    chosen.has(inner.id) ? linkTo({ ...inner, id: passing(inner.id) }) : spell(linkTo(inner));
  const originals = source.items
    .filter(({ id }) => chosen.has(id))
    .map((item) => ({
      ...mapLinks(item, carry),
      id: passing(item.id),
      section: passing(item.section),
    }));

  const { draft: supplied, items } = bringFiles(draft, source, originals);
  const used = JSON.stringify(items);
  const metadata = (source.settings.metadata ?? []).filter(
    ({ key }) =>
      used.includes(`{${key}}`) && !draft.settings.metadata?.some((entry) => entry.key === key),
  );
  const ready =
    metadata.length > 0
      ? changeSettings(supplied, { metadata: [...(draft.settings.metadata ?? []), ...metadata] })
      : supplied;
  const place = placeFor(draft, afterId, !items.every(isQuestion));
  return insertCopies(
    ready,
    place,
    items.map((item) => link(item, item)),
    publishedKeys,
  );
};
