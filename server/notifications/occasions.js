import { inChunks } from '../db/rows.js';

/** Records each `{ entityId, occasion }` as told of, and gives how many had not been. */
export const spendOccasions = async (trx, occasions) => {
  let count = 0;
  for (const chunk of inChunks(occasions)) {
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('spentOccasions')
      .values(chunk)
      .onConflict((clash) => clash.doNothing())
      .executeTakeFirst();
    count += Number(numInsertedOrUpdatedRows);
  }
  return count;
};
