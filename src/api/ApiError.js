const REFUSALS = [400, 403, 404, 409, 410, 413, 415, 422];

/** Why a read or write failed. `status` is 0 when the server gave no answer. */
export default class ApiError extends Error {
  constructor({
    status = 0,
    code,
    message = code,
    fields,
    problems,
    conflicts,
    by,
    reason,
    cause,
  }) {
    super(message, { cause });
    Object.assign(this, {
      name: 'ApiError',
      status,
      code,
      fields,
      problems,
      conflicts,
      by,
      reason,
    });
  }

  /** The part that can be stored. */
  toJSON() {
    const { status, code, message, fields, conflicts, by, reason } = this;
    return { status, code, message, fields, conflicts, by, reason };
  }
}

/** Whether the server said no, so that asking again with the same request is pointless. */
export const isRefusal = ({ status }) => REFUSALS.includes(status);
