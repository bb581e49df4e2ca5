import { ApiError } from '../errors.js';

const FULL = /^(SQLITE_FULL|ENOSPC|EDQUOT|EFBIG|53100)$/;

// PostgreSQL's classes: 08 connection, 40 rolled back, 53 resources, 57 shut down, 58 system.
// Its single codes: not ready, waited too long for a lock, read-only, idle too long, no database.
const OUT_OF_REACH = [
  /^SQLITE_(IOERR|BUSY|CANTOPEN|READONLY)/,
  /^E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|IO|ROFS|STALE|MFILE)$/,
  /^((08|40|53|57|58)\w{3}|55000|55P03|25006|25P03|3D000)$/,
];

// The pg driver gives these no code.
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when trying)|is not queryable$/;

/** The reply for a failure of the disk or the database that may pass; undefined for any other. */
export const asOutage = ({ code = '', message }) => {
  if (FULL.test(code)) return new ApiError(507, 'disk_full', "The server's disk is full");
  if (OUT_OF_REACH.some((pattern) => pattern.test(code)) || LOST_CONNECTION.test(message)) {
    return new ApiError(503, 'unavailable', 'The server cannot reach its data. Try again soon.');
  }
  return undefined;
};
