/** The status that each of a reviewer's decisions gives a submission. */
export const STATUS_AFTER = { approve: 'approved', reject: 'rejected' };

/** The `status` filter of summaries, targets and the map, unless they are given another. */
export const NOT_REJECTED = 'notRejected';

export const statusesIn = (filter) =>
  filter === NOT_REJECTED ? ['submitted', 'approved'] : [filter].flat();

/** Whether a `status` filter, if there is one, keeps a record with this status. */
export const keepsStatus = (filter, status) => !filter || statusesIn(filter).includes(status);
