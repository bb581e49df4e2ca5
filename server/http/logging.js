/**
 * Logs a line for each refused or failed request, and at debug level for every request. It names
 * the route's pattern, since an address can hold an invitation code.
 */
export const logRequests = (app) => {
  app.addHook('onResponse', (request, reply, done) => {
    const status = reply.statusCode;
    if (status >= 400 || app.settings.logLevel === 'debug') {
      const { method, userId, ip } = request;
      const ms = Math.round(reply.elapsedTime);
      request.log.info({ method, route: request.routeOptions.url, status, ms, userId, ip });
    }
    done();
  });
};
