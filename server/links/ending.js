import { can } from '../../domain/roles.js';
import { visibleProjects } from '../access/roles.js';
import { logActivity } from '../activity/log.js';
import { findRow } from '../db/rows.js';
import { refusalFor } from '../errors.js';

/** Its maker revokes a link, or a manager does. */
export const revokeLink = async (trx, userId, role, id) => {
  const link = await findRow(trx, 'dataLinks', id);
  if (!link) return;
  if (link.createdBy !== userId && !can(role, 'editProject')) throw refusalFor(role);
  await trx.deleteFrom('dataLinks').where('id', '=', id).execute();
  const { projectId, formId, name } = link;
  const details = { linkId: id, name };
  await logActivity(trx, [{ action: 'linkRevoked', userId, projectId, formId, details }]);
};

/** Ends the links to records that their maker may no longer see, so that a return revives none. */
export const endLinksWithoutAccess = (trx, userId) => {
  const open = visibleProjects(trx, userId, 'viewAllSubmissions').select('projects.id');
  return trx
    .deleteFrom('dataLinks')
    .where('createdBy', '=', userId)
    .where('projectId', 'not in', open)
    .execute();
};
