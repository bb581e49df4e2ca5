import { ACCESS } from '../../../domain/sync/topics.js';

/**
 * What a device knows of the server's change log. Each copy of a read carries the mark at which it
 * was fetched, so comparing the two tells whether the copy is out of date, and in which rows.
 * @typedef {object} ChangeLog
 * @property {string} epoch Changes when the server cannot say what has changed. Copies from
 *   another epoch are all out of date.
 * @property {number} position How far the server's log has been read.
 * @property {string} [cursor] What to ask with next.
 * @property {{ [projectId: string]: string }} roles The user's role, by project id.
 * @property {Entry[]} entries The changes heard of in this epoch, newest first.
 * @property {number} asOf The queue's counter when the server was last asked.
 */

/**
 * @typedef {object} Entry
 * @property {number} position The position at which it was heard of.
 * @property {string} topic What changed.
 * @property {string | null} projectId Null for a change outside any project.
 * @property {string[]} [ids] The rows that changed, where they are known.
 * @property {boolean} [erased] Whether older copies hold what the user may no longer have.
 */

const KEPT_IDS = 1500;

/** A log that has not yet heard from the server. */
export const newLog = (epoch) => ({ epoch, position: -1, roles: {}, entries: [], asOf: 0 });

export const markOf = ({ epoch, position }) => ({ epoch, position });

/** The changes that bear on a read: `{ projectId, follows, rowId }`, each absent for "any". */
export const interestOf = (read, arg) => ({
  projectId: arg.projectId,
  follows: read.follows,
  rowId: read.rowId?.(arg),
});

const bearsOn = (entry, { projectId, follows, rowId }) => {
  if (projectId && entry.projectId && entry.projectId !== projectId) return false;
  if (entry.topic === ACCESS) return true;
  if (rowId && entry.ids && !entry.ids.includes(rowId)) return false;
  return follows ? follows.includes(entry.topic.split('.')[0]) : entry.topic !== 'notifications';
};

/**
 * What has changed for an interest since a mark: nothing, or `{ ids, erased }`. Without `ids`, any
 * part may have changed. `erased` means that a copy from that mark must not be shown or kept.
 */
export const changesSince = (log, mark = {}, interest = {}) => {
  if (mark.epoch !== log.epoch) return { erased: true };
  const found = log.entries.filter((it) => it.position > mark.position && bearsOn(it, interest));
  if (found.length === 0) return undefined;
  const hasIds = found.every(({ ids }) => ids);
  return {
    ids: hasIds ? [...new Set(found.flatMap(({ ids }) => ids))] : undefined,
    erased: found.some(({ erased }) => erased),
  };
};

/** Keeps the list short. Older entries lose their ids, and then a newer one stands for them. */
const compact = (entries) => {
  const covered = new Set();
  let room = KEPT_IDS;
  return entries.flatMap(({ ids, ...entry }) => {
    const kind = `${entry.topic} ${entry.projectId} ${Boolean(entry.erased)}`;
    if (covered.has(kind)) return [];
    room -= ids?.length ?? 0;
    if (ids && room >= 0) return [{ ...entry, ids }];
    covered.add(kind);
    return [entry];
  });
};

const accessChanges = (before, after) =>
  Object.keys({ ...before, ...after })
    .filter((projectId) => before[projectId] !== after[projectId])
    .map((projectId) => ({ topic: ACCESS, projectId, erased: projectId in before }));

/** The log after a reply of `GET /changes`. `newEpoch` is used if the reply is a reset. */
export const withReply = (log, reply, newEpoch) => {
  const { cursor, position, reset, roles = log.roles, changes } = reply;
  if (reset && log.cursor) return { ...log, epoch: newEpoch, cursor, position, roles, entries: [] };
  // What screens fetched while the first reply was on its way may be out of date, but can stay.
  const heard = reset
    ? [{ topic: ACCESS, projectId: null }]
    : [...changes, ...accessChanges(log.roles, roles)];
  const added = heard.map((change) => ({ ...change, position }));
  return { ...log, cursor, position, roles, entries: compact([...added, ...log.entries]) };
};

/** Whether the log has heard of anything at all since a mark. */
export const hasChangedSince = (log, mark = {}) =>
  mark.epoch !== log.epoch || log.entries[0]?.position > mark.position;
