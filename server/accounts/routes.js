import { normalEmail } from '../../domain/emails.js';
import { anyone } from '../access/permissions.js';
import { asOutage } from '../db/outages.js';
import { ApiError } from '../errors.js';
import { anyObject, emailAddress, name, object, orNull } from '../http/schemas.js';
import { hashPassword, isRightPassword, MAX_WRONG_PASSWORDS } from './passwords.js';
import { newPassword, secret, session } from './schemas.js';
import {
  digestOf,
  endSession,
  refreshSession,
  refreshWithoutWriting,
  startSession,
} from './sessions.js';
import { createAccount } from './signup.js';
import { createThrottle } from './throttle.js';
import { findPasswordAccount } from './users.js';

export default async (app) => {
  const { db, settings } = app;
  const throttled = createThrottle(app.store, { name: 'login', maxFailures: MAX_WRONG_PASSWORDS });

  app.post('/auth/register', {
    config: anyone,
    schema: {
      summary: 'Create an account and sign in',
      body: object(
        { name, email: emailAddress, password: newPassword },
        { inviteCode: orNull(secret) },
      ),
      response: { 201: session },
    },
    handler: async (request, reply) => {
      const { password, ...person } = request.body;
      const passwordHash = await hashPassword(password, settings);
      reply.code(201);
      return request.write(async (trx) => {
        const userId = await createAccount(trx, request, { ...person, passwordHash });
        return startSession(trx, settings, userId);
      });
    },
  });

  app.post('/auth/login', {
    config: anyone,
    schema: {
      summary: 'Sign in with a password',
      body: object({ email: secret, password: secret }),
      response: { 200: session },
    },
    handler: async (request, reply) => {
      const { email, password } = request.body;
      const user = await findPasswordAccount(db, email);
      // Failures count against one password, so a reset starts the count afresh.
      const key = [request.ip, normalEmail(email), user?.passwordHash];
      const check = () => isRightPassword(password, user?.passwordHash, settings);
      if (!(await throttled(key, reply, check))) {
        throw new ApiError(401, 'wrong_credentials', 'Wrong email address or password');
      }
      return request.write((trx) => startSession(trx, settings, user.id));
    },
  });

  app.post('/auth/refresh', {
    config: anyone,
    schema: {
      summary: 'Get a new access token',
      body: object({ refreshToken: secret }),
      response: { 200: session },
    },
    handler: async (request) => {
      const { refreshToken } = request.body;
      try {
        return await request.write((trx) => refreshSession(trx, settings, refreshToken));
      } catch (error) {
        if (!asOutage(error)) throw error;
        return refreshWithoutWriting(db, settings, refreshToken);
      }
    },
  });

  app.post('/auth/logout', {
    config: anyone,
    schema: {
      summary: 'End a session',
      body: object({ refreshToken: secret }),
      response: { 200: anyObject },
    },
    handler: async (request) => {
      await request.write((trx) => endSession(trx, digestOf(request.body.refreshToken)));
      return {};
    },
  });
};
