import {
  BLANK_QUESTION,
  BLANK_SECTION,
  indexOfItem,
  isQuestion,
  itemOf,
  keySuggesterFor,
  newIdIn,
  updateItem,
} from './items.js';
import { linkTo, mapLinks } from './links.js';
import { isNumberText } from './optionValues.js';

/** The section that a question placed straight after `item` falls in. */
export const sectionAfter = (item) => (item && !isQuestion(item) ? item.id : item?.section);

const inserted = (items, index, added) => [
  ...items.slice(0, index),
  ...added,
  ...items.slice(index),
];

/** A section's id and those of the sections around it, innermost first. */
export const chainOf = (draft, sectionId) =>
  sectionId ? [sectionId, ...chainOf(draft, itemOf(draft, sectionId).section)] : [];

/** Where an item starts and ends (exclusive) in the list. A section spans all that it holds. */
export const spanOf = (draft, id) => {
  const start = indexOfItem(draft, id);
  const inside = new Set([id]);
  let end = start + 1;
  for (; inside.has(draft.items[end]?.section); end += 1) inside.add(draft.items[end].id);
  return { start, end };
};

/** An item and all that it holds. */
export const itemsIn = (draft, id) => {
  const { start, end } = spanOf(draft, id);
  return draft.items.slice(start, end);
};

/** The place, as `{ index, section }`, just after an item and all that it holds. */
export const placeAfter = (draft, id) => ({
  index: spanOf(draft, id).end,
  section: itemOf(draft, id).section,
});

/** Adds one question or heading at a place. It gets `newIdIn(draft)`. */
export const addItemAt = (draft, { index, section }, entry, publishedKeys) => {
  const blank = entry.kind === 'section' ? BLANK_SECTION : BLANK_QUESTION;
  const item = { ...blank, ...entry, id: newIdIn(draft), section };
  const key = keySuggesterFor(draft.items, publishedKeys)(item);
  return {
    ...draft,
    items: inserted(draft.items, index, [{ ...item, key }]),
    nextId: draft.nextId + 1,
  };
};

/**
 * Adds questions and headings after `afterId`, or at the end. The first gets `newIdIn(draft)`.
 * A heading ends the section or the run of questions that it lands in, and takes the rest of it.
 */
export const addItems = (draft, afterId, entries, publishedKeys) => {
  const index = afterId ? indexOfItem(draft, afterId) + 1 : draft.items.length;
  const suggestKeyFor = keySuggesterFor(draft.items, publishedKeys);
  const landedIn = sectionAfter(draft.items[index - 1]);
  const parent = landedIn && itemOf(draft, landedIn).section;
  let section = landedIn;

  const added = entries.map((entry, offset) => {
    const id = newIdIn(draft, offset);
    const isHeading = entry.kind === 'section';
    const blank = isHeading
      ? { ...BLANK_SECTION, section: parent }
      : { ...BLANK_QUESTION, section };
    if (isHeading) section = id;
    const item = { ...blank, ...entry, id };
    return { ...item, key: suggestKeyFor(item) };
  });

  const items = inserted(draft.items, index, added);
  for (let at = index + added.length; section !== landedIn && at < items.length; at += 1) {
    if (!landedIn && !isQuestion(items[at])) break;
    if (items[at].section === landedIn) items[at] = { ...items[at], section };
  }
  return { ...draft, items, nextId: draft.nextId + added.length };
};

/**
 * Puts copies of items, from this draft or another, at a place. Links among them lead to the
 * copies. Each keeps its key if that is free. The first gets `newIdIn(draft)`.
 */
export const insertCopies = (draft, { index, section }, originals, publishedKeys) => {
  const copyIds = new Map(originals.map((item, offset) => [item.id, newIdIn(draft, offset)]));
  const toCopy = (link) =>
    copyIds.has(link.id) ? linkTo({ ...link, id: copyIds.get(link.id) }) : undefined;
  const suggestKeyFor = keySuggesterFor(draft.items, publishedKeys);
  const copies = originals.map((item) => ({
    ...mapLinks(item, toCopy),
    id: copyIds.get(item.id),
    section: copyIds.get(item.section) ?? section,
    key: suggestKeyFor(item),
    published: false,
  }));
  return {
    ...draft,
    items: inserted(draft.items, index, copies),
    nextId: draft.nextId + copies.length,
  };
};

/** A copied option is about to be reworded, so its value follows its label, unless it is a code. */
export const asCopiedOption = (row) => ({
  ...row,
  suggested: row.suggested || !isNumberText(row.value),
  isNew: true,
});

/** Copies a question, or a section with all that it holds. Conditions inside the copy read the copy. */
export const duplicateItem = (draft, id, publishedKeys) => {
  const originals = itemsIn(draft, id).map((item) => ({
    ...item,
    suggested: item.label !== '',
    ...(item.options && { options: item.options.map(asCopiedOption) }),
  }));
  return insertCopies(draft, placeAfter(draft, id), originals, publishedKeys);
};

/** Deletes a question, or a section with all that it holds. */
export const removeItem = (draft, id) => {
  const { start, end } = spanOf(draft, id);
  return { ...draft, items: [...draft.items.slice(0, start), ...draft.items.slice(end)] };
};

/** Deletes a section's heading and keeps what it holds. */
export const ungroupSection = (draft, id) => {
  const { section } = itemOf(draft, id);
  const kept = draft.items.filter((item) => item.id !== id);
  return {
    ...draft,
    items: kept.map((item) => (item.section === id ? { ...item, section } : item)),
  };
};

/** Moves an item, with all that it holds, to a place that is counted before the move. */
export const moveTo = (draft, id, { index, section }) => {
  const { start, end } = spanOf(draft, id);
  const at = index > start ? Math.max(start, index - (end - start)) : index;
  const items = inserted(removeItem(draft, id).items, at, draft.items.slice(start, end));
  return updateItem({ ...draft, items }, id, { section });
};

/**
 * Moves an item to just before the one now at `index`. A question joins the section that it lands
 * in. A section may leave its parent so, but enters no other: it passes over that one whole.
 */
export const moveItem = (draft, id, index) => {
  const span = spanOf(draft, id);
  if (index < 0 || index > draft.items.length || (index >= span.start && index <= span.end)) {
    return draft;
  }
  const [item, previous, next] = [span.start, index - 1, index].map((at) => draft.items[at]);
  if (isQuestion(item)) {
    const staysPut = next && isQuestion(next) && next.section === item.section;
    return moveTo(draft, id, { index, section: staysPut ? item.section : sectionAfter(previous) });
  }
  const open = chainOf(draft, sectionAfter(previous));
  const section = chainOf(draft, item.section).find((around) => open.includes(around));
  const entered = chainOf(draft, next?.section).find((at) => itemOf(draft, at).section === section);
  const host = entered ? spanOf(draft, entered) : { start: index, end: index };
  return moveTo(draft, id, { index: index < span.start ? host.start : host.end, section });
};

/** Moves an item one place up (-1) or down (1). Down from the form's end is out of its section. */
export const stepItem = (draft, id, direction) => {
  const { start, end } = spanOf(draft, id);
  const { section } = draft.items[start];
  if (direction > 0 && end === draft.items.length && section) {
    return moveTo(draft, id, placeAfter(draft, section));
  }
  return moveItem(draft, id, direction < 0 ? start - 1 : end + 1);
};

/** Puts an item at the end of a section or, with no section, just after all that are around it. */
export const moveToSection = (draft, id, section) => {
  const host = section ?? chainOf(draft, itemOf(draft, id).section).at(-1);
  if (!host || chainOf(draft, section).includes(id)) return draft;
  return moveTo(draft, id, { index: spanOf(draft, host).end, section });
};
