import { insertRows, now } from '../db/rows.js';

/** A session has one push token, which ends with it. A phone that changes hands keeps no old one. */
export const registerDevice = async (trx, { userId, sessionId }, { pushToken, platform }) => {
  await trx
    .deleteFrom('devices')
    .where((eb) => eb.or({ pushToken, sessionId }))
    .execute();
  const device = { userId, pushToken, platform, updatedAt: now() };
  await insertRows(trx, 'devices', [{ ...device, sessionId }]);
  return device;
};
