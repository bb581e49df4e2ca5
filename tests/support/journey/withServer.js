/**
 * Runs `steps` with a new, empty server. `load` imports a file of the project in plain Node, which
 * is where servers must run when the journey is inside Jest. A journey's `start` option replaces
 * the usual server: it returns `{ server }`, and may add `origins`, `stop` and things of its own.
 */
export const withServer = async (load, { env, start }, steps) => {
  const { startServerHere: startServer } = await load('tests/support/serverHere.js');
  const {
    stop,
    origins = [],
    ...given
  } = start ? await start({ load, startServer }) : { server: await startServer(env) };
  try {
    await steps({ ...given, load, origins: [given.server.url, ...origins] });
  } finally {
    await given.server.stop();
    await stop?.();
  }
};
