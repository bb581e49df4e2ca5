/** The address for links to this server: the operator's, or else the one that the caller used. */
export const originOf = (request) =>
  request.server.settings.publicUrl ?? `${request.protocol}://${request.host}`;

/** The address for links that go to somebody other than the caller, who must not choose it. */
export const trustedOriginOf = (app) => app.settings.publicUrl ?? app.listeningOrigin;

/**
 * The handler of a create that may be sent twice. `create(trx, userId, body)` gives
 * `{ id, created }`, and `read(trx, userId, id)` gives the record to reply with.
 */
export const creating = (create, read) => (request, reply) =>
  request.write(async (trx) => {
    const { id, created } = await create(trx, request.userId, request.body);
    reply.code(created ? 201 : 200);
    return read(trx, request.userId, id);
  });

/** The handler of a write to the record in the address, which replies with that record. */
export const changing = (change, read) => (request) =>
  request.write(async (trx) => {
    await change(trx, request.userId, request.params.id, request.body);
    return read(trx, request.userId, request.params.id);
  });
