import {
  BLANK_QUESTION,
  BLANK_SECTION,
  indexOfItem,
  isQuestion,
  keySuggesterFor,
  newIdIn,
  updateItem,
} from './items.js';
import { mapItemComparisons } from './openDraft.js';

/** The section that a question placed straight after `item` falls in. */
const sectionAfter = (item) => (item && !isQuestion(item) ? item.id : item?.section);

const inserted = (items, index, added) => [
  ...items.slice(0, index),
  ...added,
  ...items.slice(index),
];

/** Where an item starts and ends (exclusive) in the list. A section spans its questions. */
export const spanOf = (draft, id) => {
  const start = indexOfItem(draft, id);
  let end = start + 1;
  while (draft.items[end]?.section === id) end += 1;
  return { start, end };
};

/**
 * Adds questions and headings after `afterId`, or at the end. The first gets `newIdIn(draft)`.
 * A heading splits the run of questions that it lands in, and takes the rest of that run.
 */
export const addItems = (draft, afterId, entries, publishedKeys) => {
  const index = afterId ? indexOfItem(draft, afterId) + 1 : draft.items.length;
  const suggestKeyFor = keySuggesterFor(draft.items, publishedKeys);
  const landedIn = sectionAfter(draft.items[index - 1]);
  let section = landedIn;

  const added = entries.map((entry, offset) => {
    const id = newIdIn(draft, offset);
    const blank = entry.kind === 'section' ? BLANK_SECTION : { ...BLANK_QUESTION, section };
    if (entry.kind === 'section') section = id;
    const item = { ...blank, ...entry, id };
    return { ...item, key: suggestKeyFor(item) };
  });

  const items = inserted(draft.items, index, added);
  for (let at = index + added.length; section !== landedIn && at < items.length; at += 1) {
    if (!isQuestion(items[at]) || items[at].section !== landedIn) break;
    items[at] = { ...items[at], section };
  }
  return { ...draft, items, nextId: draft.nextId + added.length };
};

/** Copies a question, or a section with its questions. Conditions inside the copy read the copy. */
export const duplicateItem = (draft, id, publishedKeys) => {
  const { start, end } = spanOf(draft, id);
  const originals = draft.items.slice(start, end);
  const copyIds = new Map(originals.map((item, offset) => [item.id, newIdIn(draft, offset)]));
  const inCopy = (reference) => copyIds.get(reference) ?? reference;
  const suggestKeyFor = keySuggesterFor(draft.items, publishedKeys);

  const copies = originals.map((item) => ({
    ...mapItemComparisons(item, (comparison) => ({
      ...comparison,
      field: inCopy(comparison.field),
      otherField: inCopy(comparison.otherField),
    })),
    id: inCopy(item.id),
    section: inCopy(item.section),
    key: suggestKeyFor({ kind: item.kind, label: item.key }),
    suggested: true,
    published: false,
  }));
  return {
    ...draft,
    items: inserted(draft.items, end, copies),
    nextId: draft.nextId + copies.length,
  };
};

/** Deletes a question, or a section with its questions. */
export const removeItem = (draft, id) => ({
  ...draft,
  items: draft.items.filter((item) => item.id !== id && item.section !== id),
});

/** Deletes a section's heading and keeps its questions. */
export const ungroupSection = (draft, id) => ({
  ...draft,
  items: draft.items
    .filter((item) => item.id !== id)
    .map((item) => (item.section === id ? { ...item, section: undefined } : item)),
});

const movedTo = (draft, { start, end }, index) => {
  const rest = [...draft.items.slice(0, start), ...draft.items.slice(end)];
  const at = index > start ? Math.max(start, index - (end - start)) : index;
  return { ...draft, items: inserted(rest, at, draft.items.slice(start, end)) };
};

/**
 * Moves an item to just before the one now at `index`. A question joins the section that it lands
 * in. A section takes its questions along, and passes over another section whole.
 */
export const moveItem = (draft, id, index) => {
  const span = spanOf(draft, id);
  if (index < 0 || index > draft.items.length || (index >= span.start && index <= span.end)) {
    return draft;
  }
  const [item, previous, next] = [span.start, index - 1, index].map((at) => draft.items[at]);
  if (!isQuestion(item)) {
    const host = next?.section ? spanOf(draft, next.section) : { start: index, end: index };
    return movedTo(draft, span, index < span.start ? host.start : host.end);
  }
  const staysOutside = !item.section && next && isQuestion(next) && !next.section;
  const section = staysOutside ? undefined : sectionAfter(previous);
  return updateItem(movedTo(draft, span, index), id, { section });
};

/** Moves an item one place up (-1) or down (1). */
export const stepItem = (draft, id, direction) => {
  const { start, end } = spanOf(draft, id);
  return moveItem(draft, id, direction < 0 ? start - 1 : end + 1);
};

/** Puts a question at the end of a section or, with no section, just after its present one. */
export const moveToSection = (draft, id, section) => {
  const span = spanOf(draft, id);
  const host = section ?? draft.items[span.start].section;
  if (!host) return draft;
  return updateItem(movedTo(draft, span, spanOf(draft, host).end), id, { section });
};
