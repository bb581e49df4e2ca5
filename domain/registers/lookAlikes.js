import { foldForSearch } from '../typed/foldForSearch.js';
import { metresBetween, pointOf } from './places.js';

const SAME_SPOT_M = 10;
const SHORTEST_WITH_A_SLIP = 4;

const wordsOf = (label) =>
  foldForSearch(label)
    .split(/[\s,.]+/)
    .filter(Boolean)
    .sort();

/** Whether one letter was added, dropped or changed. "Well 12" and "Well 13" are two wells. */
const isSlipOf = (one, other) => {
  if (one === other) return true;
  if (Math.abs(one.length - other.length) > 1 || one.length < SHORTEST_WITH_A_SLIP) return false;
  let at = 0;
  while (one[at] === other[at]) at += 1;
  const isRestSame = ([skipped, otherSkipped]) =>
    one.slice(at + skipped) === other.slice(at + otherSkipped);
  return (
    [
      [1, 1],
      [1, 0],
      [0, 1],
    ].some(isRestSame) && !/\d/.test(one + other)
  );
};

/**
 * The entries that a new one may repeat: those with the same words in their label, in any order and
 * with a slip in any, and one that stands alone on the same spot. People who were all registered in
 * one room share a spot too, which says nothing.
 */
export const findLookAlikes = (entries, candidate) => {
  const others = entries.filter(({ id, state }) => id !== candidate.id && state !== 'merged');
  const words = wordsOf(candidate.label);
  const isNamedAlike = ({ label }) => {
    if (Math.abs(label.length - candidate.label.length) > 2 * words.length) return false;
    const theirs = wordsOf(label);
    const covers = (some, all) => all.every((word) => some.some((one) => isSlipOf(word, one)));
    return theirs.length === words.length && covers(theirs, words) && covers(words, theirs);
  };
  const here = pointOf(candidate);
  const isHere = (entry) => pointOf(entry) && metresBetween(here, pointOf(entry)) <= SAME_SPOT_M;
  const onSpot = here ? others.filter(isHere) : [];
  const namesakes = words.length > 0 ? others.filter(isNamedAlike) : [];
  return [...new Set([...namesakes, ...(onSpot.length === 1 ? onSpot : [])])];
};
