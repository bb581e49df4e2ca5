/** The status that each of a reviewer's decisions gives a submission. */
export const STATUS_AFTER = { approve: 'approved', reject: 'rejected' };
