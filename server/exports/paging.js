import { entryOf } from '../../domain/memoize.js';

// Small enough that the jobs of several people take turns, and that a page's garbage dies young.
const CELLS_PER_PAGE = 10_000;
const MIN_PICKS_PER_PAGE = 5;

/** The `Pick`s of one table of an `ExportPlan`. */
const picksOf = ({ matches, matchedRepeat }, table) => {
  if (!matchedRepeat || matchedRepeat === table.key) return matches;
  const records = new Map();
  for (const { seq, path } of matches) entryOf(records, seq, () => []).push(path);
  return [...records].map(([seq, within]) => ({ seq, within }));
};

/** Those picks, a page at a time. */
export function* pagesOf(plan, table) {
  const picks = picksOf(plan, table);
  const size = MIN_PICKS_PER_PAGE + Math.ceil(CELLS_PER_PAGE / plan.width);
  for (let start = 0; start < picks.length; start += size) yield picks.slice(start, start + size);
}
