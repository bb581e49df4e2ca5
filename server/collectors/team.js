import { now } from '../db/rows.js';
import { findManagedCollectors } from './accounts.js';
import { describeCode, stateOfCode } from './signInCodes.js';

const countDevices = (eb) =>
  eb
    .selectFrom('sessions')
    .select(eb.fn.countAll().as('count'))
    .whereRef('sessions.userId', '=', 'projectMembers.userId')
    .where('sessions.expiresAt', '>', now());

/** Who on a project has signed in and synced. Unused codes go only to whoever could replace them. */
export const readTeamStatus = async (db, { userId: callerId, access: { projectId } }, origin) => {
  const managed = await findManagedCollectors(db, callerId, projectId);
  const rows = await db
    .selectFrom('projectMembers')
    .leftJoin('signInCodes', 'signInCodes.id', 'projectMembers.userId')
    .leftJoin('lastSyncs', 'lastSyncs.id', 'projectMembers.userId')
    .select(['projectMembers.userId', 'syncedAt', 'code', 'expiresAt', 'usedAt'])
    .select((eb) => countDevices(eb).as('devices'))
    .where('projectId', '=', projectId)
    .orderBy('projectMembers.userId')
    .execute();
  return rows.map(({ userId, devices, syncedAt, ...stored }) => {
    const canManage = managed.has(userId);
    const codeState = stored.code && stateOfCode(stored);
    const card = canManage && codeState === 'ready' && describeCode(stored, origin);
    return { userId, devices, syncedAt, codeState, canManage, ...card };
  });
};
