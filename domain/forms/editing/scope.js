import { isWithin, outlineOf } from '../outline.js';

/**
 * @typedef {object} Scope What a condition or a calculation can read, as nodes of the outline.
 * @property {object} form The form.
 * @property {object} place Where in the form it is, as given to `scopeIn`.
 * @property {object[]} questions Those of its own row and of the form around it, likeliest first.
 * @property {object[]} repeats The repeats whose rows it can count.
 * @property {object} [ownRepeat] The repeat for each row of which it is worked out.
 */

/**
 * The scope at a place in a form. `owner` is the key of the field, or `section` that of the section,
 * that the condition belongs to; only a check `readsOwner`. `repeat` names a repeat whose rows are
 * each judged. `earlierOnly` leaves out the questions that are asked later. With none of them,
 * it is the scope of the form as a whole.
 */
export const scopeIn = (form, place = {}) => {
  const { owner, section, readsOwner, earlierOnly, repeat } = place;
  const outline = outlineOf(form);
  const own = section ? outline.sectionOf(section) : owner !== undefined && outline.nodeOf(owner);
  const judged = repeat ? outline.sectionOf(repeat) : undefined;
  const hosts = [judged, own?.repeat].filter(Boolean);
  const isInReach = (node) => !node.repeat || hosts.some((host) => isWithin(host, node.repeat));
  const isInTime = (node) =>
    !earlierOnly || !own || node.index <= own.index || node.field?.type === 'calculated';
  const isOwn = (node) => Boolean(own) && isWithin(node, own);

  // The row's own questions, then earlier ones from the nearest back, then later ones.
  const rankOf = (node) => {
    if (judged && node.repeat === judged) return node.index - form.fields.length;
    if (!own) return node.index;
    return node.index <= own.index ? own.index - node.index : node.index;
  };
  const likeliestFirst = (nodes) =>
    nodes
      .filter((node) => isInReach(node) && isInTime(node))
      .sort((one, other) => rankOf(one) - rankOf(other));

  return {
    form,
    place,
    ownRepeat: hosts[0],
    questions: likeliestFirst(
      outline.fields.filter(
        (node) => node.key && node.field.type !== 'note' && (readsOwner || !isOwn(node)),
      ),
    ),
    repeats: likeliestFirst(
      outline.sections.filter(
        (node) => node.isRepeat && !isOwn(node) && !hosts.some((host) => isWithin(host, node)),
      ),
    ),
  };
};
