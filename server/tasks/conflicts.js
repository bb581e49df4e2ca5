import { findConflicts } from '../../domain/sync/edits.js';
import { projectsWithMembers } from '../access/roles.js';
import { editConflict } from '../changes/conflicts.js';

// What people call the thing that an id names. Each keeps to the task's project.
const LABELS = {
  assigneeId: (db, projectId, id) =>
    projectsWithMembers(db, (eb) => eb('memberships.userId', '=', id))
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select('users.name as label')
      .where('projects.id', '=', projectId),
  nodeId: (db, projectId, id) =>
    db
      .selectFrom('logframeNodes')
      .select('narrative as label')
      .where((eb) => eb.and({ id, projectId })),
  formId: (db, projectId, id) =>
    db
      .selectFrom('forms')
      .innerJoin('formVersions', 'formId', 'forms.id')
      .select('name as label')
      .where((eb) => eb.and({ id, projectId }))
      .whereRef('version', '=', 'newestVersion'),
};

/** Refuses an edit that would undo a colleague's unseen, with names for the values that are ids. */
export const requireTaskUnchanged = async (trx, task, edit) => {
  const conflicts = [];
  for (const conflict of findConflicts(task, edit)) {
    const labelOf = async (id) =>
      (await LABELS[conflict.property]?.(trx, task.projectId, id).executeTakeFirst())?.label;
    const [yoursLabel, theirsLabel] = [
      await labelOf(conflict.yours),
      await labelOf(conflict.theirs),
    ];
    conflicts.push({ ...conflict, yoursLabel, theirsLabel });
  }
  if (conflicts.length > 0) throw editConflict(conflicts);
};
