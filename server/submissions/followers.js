import { followRecords } from '../indicators/counting.js';
import { eraseQuotingLinks } from '../links/erasing.js';
import { eraseDismissals } from '../quality/dismissals.js';
import { eraseSavedValues } from '../registers/erasing.js';
import { reviseEntries } from '../registers/records.js';

// What other parts of the server do when records change or are erased.

/**
 * Each is `(trx, userId, [{ before, after }])`, with whole rows of `submissions`. A record that is
 * deleted has no `after`, and one that is restored has no `before`.
 */
const FOLLOWERS = [followRecords, reviseEntries];

/** Each is `(trx, rows)`, and removes its copies of records that were deleted and are now erased. */
const ERASERS = [eraseDismissals, eraseQuotingLinks, eraseSavedValues];

const inTurn =
  (steps) =>
  async (...args) => {
    for (const step of steps) await step(...args);
  };

export const followChanges = inTurn(FOLLOWERS);
export const eraseCopies = inTurn(ERASERS);
