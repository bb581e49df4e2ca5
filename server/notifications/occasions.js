import { insertNewRows } from '../db/rows.js';

/** Records each `{ entityId, occasion }` as told of, and gives those that had not been. */
export const spendOccasions = (trx, occasions) =>
  insertNewRows(trx, 'spentOccasions', ['entityId', 'occasion'], occasions);
