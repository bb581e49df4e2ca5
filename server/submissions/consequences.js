import { followReviews } from '../indicators/counting.js';
import { tellOfSubmissions } from '../notifications/submissionEvents.js';

// What follows from a change to submissions, inside that change's transaction. Each function gets
// all the rows of `submissions` that changed together, as they now stand, with answers as JSON.

/** New records, and corrected ones. Other server processes may be writing at the same time. */
export const afterReceiving = async (trx, submissions) => {
  await tellOfSubmissions(trx, submissions);
};

/** Records whose status a review changed. Each also has its `previousStatus`. */
export const afterReviewing = async (trx, submissions) => {
  await followReviews(trx, submissions);
  await tellOfSubmissions(trx, submissions);
};
