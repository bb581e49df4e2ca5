import { randomUUID } from 'node:crypto';
import { requireOwnAccount } from '../accounts/users.js';
import { oldestFirst, readPage } from '../db/paging.js';
import { findRow, insertOnce, insertRows, now } from '../db/rows.js';
import { forbidden } from '../errors.js';

const orgsOf = (db, userId, status = 'active') =>
  db
    .selectFrom('orgs')
    .innerJoin('memberships', 'memberships.orgId', 'orgs.id')
    .select(['orgs.id', 'orgs.name', 'orgs.createdAt', 'memberships.role'])
    .where('memberships.userId', '=', userId)
    .where('memberships.status', '=', status);

export const listOrgs = (db, userId, { status, ...paging }) =>
  readPage(orgsOf(db, userId, status), paging, oldestFirst('orgs'));

export const readOrg = (db, userId, id) =>
  orgsOf(db, userId).where('orgs.id', '=', id).executeTakeFirstOrThrow(forbidden);

/** Creates an organisation with its creator as admin. */
export const createOrg = async (trx, userId, { id, name }) => {
  const user = await findRow(trx, 'users', userId);
  requireOwnAccount(user);
  const createdAt = now();
  const row = { id, name: name.trim(), createdBy: userId, createdAt };
  const org = await insertOnce(trx, 'orgs', row, ['createdBy']);
  if (org.created) {
    const { email } = user;
    const admin = { orgId: org.id, userId, email, role: 'admin', status: 'active', createdAt };
    await insertRows(trx, 'memberships', [{ id: randomUUID(), ...admin }]);
  }
  return org;
};
