import { asOutage } from '../db/outages.js';
import { ApiError, malformed, tooLarge } from '../errors.js';
import { replayIfDone } from './idempotency.js';

const asApiError = (error, request) => {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return tooLarge(`The request is over ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode === 413) return tooLarge(error.message);
  if (error.statusCode >= 400 && error.statusCode < 500) return malformed(error.message);
  // A database error's other properties can quote the row that it refused.
  request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  return asOutage(error) ?? new ApiError(500, 'server_error', 'Something went wrong on the server');
};

/** The one place where an error becomes a reply. */
export const replyWithError = async (error, request, reply) => {
  let refusal = asApiError(error, request);
  reply.type('application/json').removeHeader('content-disposition');
  try {
    const earlier = refusal.status < 500 && (await replayIfDone(request, reply));
    if (earlier) return reply.send(earlier);
  } catch (replayError) {
    refusal = asApiError(replayError, request);
  }
  return reply.code(refusal.status).send({ error: refusal.toJSON() });
};
