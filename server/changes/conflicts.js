import { findConflicts } from '../../domain/sync/edits.js';
import { ApiError } from '../errors.js';

/** The refusal that shows both values of each conflict. `by` is the other person's name. */
export const editConflict = (conflicts, by) =>
  new ApiError(409, 'edit_conflict', 'Someone else has changed this since you saw it', {
    conflicts,
    by,
  });

/** Refuses an edit whose `base` shows that it would undo someone else's change unseen. */
export const requireUnchanged = (stored, edit, { by } = {}) => {
  const conflicts = findConflicts(stored, edit);
  if (conflicts.length > 0) throw editConflict(conflicts, by);
};
