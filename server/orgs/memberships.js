import { describeEmail, isCollector } from '../accounts/users.js';
import { oldestFirst, readPage } from '../db/paging.js';
import { findRow, updateRow } from '../db/rows.js';
import { breaksRule } from '../errors.js';
import { endLinksWithoutAccess } from '../links/ending.js';
import { invitationLink } from './invitations.js';

const memberships = (db) =>
  db
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select('users.name');

/** A pending invitation shows its code and link only when given the `origin` for that link. */
const describe = ({ code, codeExpiresAt, collectorId, ...membership }, origin) => {
  const isPending = membership.status === 'invited';
  return {
    ...membership,
    ...describeEmail(membership),
    ...(isPending && { expiresAt: codeExpiresAt }),
    ...(isPending && origin && { code, link: invitationLink(origin, code) }),
  };
};

/** The memberships with these ids, in their order. */
export const readMemberships = async (db, ids, origin) => {
  const rows = await memberships(db).where('memberships.id', 'in', ids).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id) => describe(byId.get(id), origin));
};

export const listMemberships = async (db, orgId, { status, ...paging }, origin) => {
  const query = memberships(db)
    .where('orgId', '=', orgId)
    .$if(Boolean(status), (all) => all.where('status', '=', status));
  const { items, next } = await readPage(query, paging, oldestFirst('memberships'));
  return { items: items.map((row) => describe(row, origin)), next };
};

const requireAnAdmin = async (trx, orgId) => {
  const admin = await trx
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ orgId, role: 'admin', status: 'active' }))
    .executeTakeFirst();
  if (!admin) throw breaksRule('last_admin', 'An organisation needs at least one admin');
};

const leaveProjects = (trx, { orgId, userId }) =>
  trx
    .deleteFrom('projectMembers')
    .where('userId', '=', userId)
    .where('projectId', 'in', trx.selectFrom('projects').select('id').where('orgId', '=', orgId))
    .execute();

/** An invitation that would take over a collector's account would also bring them back. */
const withdrawUpgrades = (trx, { orgId, userId }) =>
  trx
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where((eb) => eb.and({ orgId, collectorId: userId, status: 'invited' }))
    .execute();

/** Changes a role, removes a member or an invitation, or brings back a removed member. */
export const changeMembership = async (trx, id, { role, status }) => {
  const membership = await findRow(trx, 'memberships', id);
  const { userId } = membership;
  const allowed = [undefined, membership.status, 'removed', userId && 'active'];
  if (!allowed.includes(status)) {
    throw breaksRule('needs_invitation', 'Only an invitation can do that', 'status');
  }
  if (role && role !== 'field' && isCollector(membership)) {
    const message = 'A collector needs a password or single sign-on before taking another role';
    throw breaksRule('collector_role', message, 'role');
  }
  await updateRow(trx, 'memberships', id, { role, status });
  await requireAnAdmin(trx, membership.orgId);
  if (userId && status === 'removed') {
    await leaveProjects(trx, membership);
    await withdrawUpgrades(trx, membership);
  }
  if (userId) await endLinksWithoutAccess(trx, userId);
};
