import { can } from '../../domain/roles.js';
import { ApiError, notAllowed, refusalFor } from '../errors.js';
import { PUBLIC } from './permissions.js';

const authenticate = async (request) => {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
  const holder = await request.server.findTokenHolder(token);
  if (!holder) throw new ApiError(401, 'not_signed_in', 'Sign in to continue');
  request.userId = holder.userId;
  request.sessionId = holder.sessionId;
};

const authorise = async (request) => {
  const { permission, scopes } = request.routeOptions.config;
  for (const scope of scopes) {
    const access = await scope.find(request.server.db, request);
    if (access) {
      if (!access.role && !access.projectId) {
        throw notAllowed('not_in_organisation', 'You are not a member of this organisation');
      }
      if (!can(access.role, permission)) throw refusalFor(access.role);
      request.access = access;
    }
  }
};

/**
 * Enforces the permission that each route declares, and refuses to start with a route that has no
 * permission or no schema. A handler finds the caller in `request.userId` and `request.access`.
 */
export const guardRoutes = (app) => {
  app.decorateRequest('userId', null);
  app.decorateRequest('sessionId', null);
  app.decorateRequest('access', null);
  app.addHook('onRoute', (route) => {
    const { permission, scopes } = route.config ?? {};
    if (!permission || !route.schema) {
      throw new Error(`${route.method} ${route.url} must declare a permission and a schema`);
    }
    if (permission !== PUBLIC) route.onRequest = [authenticate].concat(route.onRequest ?? []);
    if (scopes) route.preValidation = [authorise].concat(route.preValidation ?? []);
  });
};
