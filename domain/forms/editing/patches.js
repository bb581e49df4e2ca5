import { CONTENT_PROPERTIES } from '../format.js';
import { isSet } from '../values.js';

/** The part of a form that a version holds, without what the server adds to it. */
export const contentOf = (form) =>
  Object.fromEntries(
    ['name', ...CONTENT_PROPERTIES].flatMap((name) =>
      isSet(form[name]) ? [[name, form[name]]] : [],
    ),
  );

/** A form's content as text, the same whether it comes from a draft or from the server. */
export const textOfContent = ({ sections, files, ...form }) =>
  JSON.stringify(
    contentOf({
      ...form,
      sections: sections ?? [],
      files: files?.map(({ name, hash }) => ({ name, hash })),
    }),
  );

/** A short mark that tells one such text from another. */
export const fingerprintOf = (text) => {
  let hash = 0;
  for (let at = 0; at < text.length; at += 1)
    hash = Math.imul(hash, 16_777_619) + text.charCodeAt(at);
  return `${text.length} ${hash}`;
};

const spliceBetween = (before, after) => {
  const shorter = Math.min(before.length, after.length);
  let [start, kept] = [0, 0];
  while (start < shorter && before[start] === after[start]) start += 1;
  while (start + kept < shorter && before.at(-1 - kept) === after.at(-1 - kept)) kept += 1;
  return { start, end: before.length - kept, added: after.slice(start, after.length - kept) };
};

/**
 * What turns one form into another. Entries are compared by identity, which an edit keeps for all
 * that it leaves alone, so a keystroke in a long form gives a patch of one field.
 */
export const patchBetween = (before, after) =>
  Object.keys({ ...before, ...after })
    .filter((name) => before[name] !== after[name])
    .map((name) =>
      Array.isArray(before[name]) && Array.isArray(after[name])
        ? { name, ...spliceBetween(before[name], after[name]) }
        : { name, value: after[name] ?? null },
    );

export const applyPatch = (form, patch) => ({
  ...form,
  ...Object.fromEntries(
    patch.map(({ name, value, start, end, added }) => {
      const old = form[name] ?? [];
      return [name, added ? [...old.slice(0, start), ...added, ...old.slice(end)] : value];
    }),
  ),
});
