import { flagsOfPlace, neighboursIn } from '../../domain/quality/flags.js';
import { entryOf } from '../../domain/memoize.js';

/**
 * @typedef {object} Trace The little that must be known of a record to compare others with it.
 * @property {string} id Its id. It also has its `seq`, `revision`, `submittedBy`, `capturedMs`,
 *   `lat` and `lng`.
 * @property {boolean} isRejected A rejected record makes no other one doubtful.
 * @property {string[]} [digests] One for each of its answers to a unique question.
 */

const byCapture = (one, other) => one.capturedMs - other.capturedMs || one.seq - other.seq;

/** Keeps the `Trace`s of a form's records, and finds the flags that come from comparing them. */
export const createTraces = () => {
  const byId = new Map();
  const holders = new Map();
  const trails = new Map();

  const countedDigests = ({ isRejected, digests = [] }) => (isRejected ? [] : digests);

  /** A person's interviews that have a point. They are put in order only when someone asks. */
  const trailOf = ({ submittedBy }) =>
    entryOf(trails, submittedBy, () => ({ traces: [], isInOrder: false }));

  const remove = (id) => {
    const trace = byId.get(id);
    if (!trace) return;
    byId.delete(id);
    trailOf(trace).isInOrder = false;
    for (const digest of countedDigests(trace)) {
      const ids = holders.get(digest);
      if (ids.length === 1) holders.delete(digest);
      else ids.splice(ids.indexOf(id), 1);
    }
  };

  const put = (trace) => {
    remove(trace.id);
    byId.set(trace.id, trace);
    for (const digest of countedDigests(trace)) entryOf(holders, digest, () => []).push(trace.id);
    if (trace.lat === null) return;
    const trail = trailOf(trace);
    trail.traces.push(trace);
    trail.isInOrder = false;
  };

  const orderedTrailOf = (trace) => {
    const trail = trailOf(trace);
    if (!trail.isInOrder) {
      trail.traces = trail.traces.filter((one) => byId.get(one.id) === one).sort(byCapture);
      trail.traces.forEach((one, place) => Object.assign(one, { place }));
      trail.isInOrder = true;
    }
    return trail.traces;
  };

  const placeFlagsOf = (trace) =>
    trace.lat === null ? [] : flagsOfPlace(orderedTrailOf(trace), trace.place);

  /** All the flags of a record, given its `Inspection`. */
  const flagsOf = ({ id, flags, uniques }) => {
    const trace = byId.get(id);
    if (!trace) return flags;
    const duplicates = uniques.flatMap(({ digest, about }) => {
      const ids = holders.get(digest) ?? [];
      const count = ids.length + Number(trace.isRejected);
      const otherId = ids.find((other) => other !== id);
      return count > 1 ? { code: 'duplicate', ...about, count, otherId } : [];
    });
    const ofPlace = placeFlagsOf(trace);
    trace.wasAtSpot = ofPlace.length > 0;
    return [...duplicates, ...flags, ...ofPlace];
  };

  /** The records that are duplicates only because of this one. */
  const twinsOf = (id) =>
    countedDigests(byId.get(id) ?? {})
      .map((digest) => holders.get(digest))
      .flatMap((ids) => (ids.length === 2 ? ids.filter((other) => other !== id) : []));

  /** The records around this one that have gained or lost `sameSpot` since their flags were read. */
  const changedAround = (trace) => {
    if (trace.lat === null) return [];
    return neighboursIn(orderedTrailOf(trace), trace.place)
      .filter((one) => 'wasAtSpot' in one && one.wasAtSpot !== placeFlagsOf(one).length > 0)
      .map(({ id }) => id);
  };

  return { put, remove, flagsOf, twinsOf, changedAround, byId };
};
