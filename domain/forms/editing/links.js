/*
 * Inside a draft, whatever names a question or an option holds a link to it, and not its key or
 * value. So conditions, formulas and texts follow a rename, even one that passes through a blank
 * or through somebody else's key. A link is a short run of text, so that it can stand inside a
 * formula. Its marks are characters that Unicode sets aside for a program's own use.
 */

/**
 * @typedef {object} Link
 * @property {string} id The item that it points at.
 * @property {string} [choice] One of that item's options: its id or, in a list, `=` and its value.
 * @property {string} [written] What stood in the formula or text, for when the target is gone.
 */

const [OPEN, BETWEEN, CLOSE] = ['\uFDD0', '\uFDD1', '\uFDD2'];
const LINK = new RegExp(`${OPEN}(.*?)${BETWEEN}(.*?)${BETWEEN}(.*?)${CLOSE}`, 'gs');

export const linkTo = ({ id, choice = '', written = '' }) =>
  OPEN + [id, choice, written].join(BETWEEN) + CLOSE;

const isObject = (value) => typeof value === 'object' && value !== null;

/** A list or object with `change(value, name)` applied to each entry; the same one if none differs. */
export const mapEntries = (holder, change) => {
  let copy = holder;
  for (const name of Array.isArray(holder) ? holder.keys() : Object.keys(holder)) {
    const value = change(holder[name], name);
    if (!Object.is(value, holder[name])) {
      if (copy === holder) copy = Array.isArray(holder) ? [...holder] : { ...holder };
      copy[name] = value;
    }
  }
  return copy;
};

/** Replaces each link, at any depth, with the text that `change(link)` gives, if it gives one. */
export const mapLinks = (value, change) => {
  if (isObject(value)) return mapEntries(value, (inner) => mapLinks(inner, change));
  if (typeof value !== 'string' || !value.includes(OPEN)) return value;
  return value.replace(
    LINK,
    (link, id, choice, written) => change({ id, choice, written }) ?? link,
  );
};

const linksByHolder = new WeakMap();

/** Every link in an item, or in any other list or object. */
export const linksIn = (holder) => {
  if (!linksByHolder.has(holder)) {
    const links = [];
    mapLinks(holder, (link) => {
      links.push(link);
    });
    linksByHolder.set(holder, links);
  }
  return linksByHolder.get(holder);
};

/** A text as it was written, for where the present keys are not at hand or do not matter. */
export const asWritten = (text) => mapLinks(text, ({ written }) => written);
