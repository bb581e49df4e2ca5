import { anyone } from '../../server/access/permissions.js';
import { forbidden } from '../../server/errors.js';
import { object, oneOf } from '../../server/http/schemas.js';

export const FAILURES = ['403', 'timeout', 'none'];

// The app must still load and sign in, or there would be nothing to watch fail.
const NEVER_FAILS = /^\/($|app|auth\/|config|health|openapi|stand-in)/;

/** Adds `PUT /stand-in/failure`, and gives the function that it calls. */
export const addFailureSwitch = (app) => {
  let failure = 'none';
  const unanswered = new Set();

  const failWith = (chosen) => {
    failure = chosen;
    for (const response of unanswered) response.destroy();
  };

  app.addHook('onRequest', async (request, reply) => {
    if (failure === 'none' || NEVER_FAILS.test(request.routeOptions.url)) return;
    if (failure === '403') throw forbidden();
    reply.hijack();
    unanswered.add(reply.raw);
    reply.raw.once('close', () => unanswered.delete(reply.raw));
  });
  app.addHook('preClose', async () => failWith('none'));

  app.put('/stand-in/failure', {
    config: anyone,
    schema: {
      summary: 'Make every data route answer 403, never answer, or work again',
      body: object({ failure: oneOf(FAILURES) }),
    },
    handler: async ({ body }) => {
      failWith(body.failure);
      return body;
    },
  });
  return failWith;
};
