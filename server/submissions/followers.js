import { followRecords } from '../indicators/counting.js';
import { eraseSavedValues } from '../registers/erasing.js';
import { reviseEntries } from '../registers/records.js';

// What other parts of the server do when records change, are erased or are read.

/**
 * Each is `(trx, userId, [{ before, after }])`, with whole rows of `submissions`. A record that is
 * deleted has no `after`, and one that is restored has no `before`.
 */
const FOLLOWERS = [followRecords, reviseEntries];

/** Each is `(trx, rows)`, and removes its copies of records that were deleted and are now erased. */
const ERASERS = [eraseSavedValues];

/** Each is `(db, records, userId)`, and sets its own properties on records that are being read. */
const DETAILERS = [];

const inTurn =
  (steps) =>
  async (...args) => {
    for (const step of steps) await step(...args);
  };

export const followChanges = inTurn(FOLLOWERS);
export const eraseCopies = inTurn(ERASERS);
export const addDetails = inTurn(DETAILERS);
