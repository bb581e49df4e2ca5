/** How many reads one `POST /reads` may hold. */
export const MAX_BATCH_READS = 200;
