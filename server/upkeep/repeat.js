/**
 * Runs `job({ isClosing, report })` when the server starts listening, and again `everyMs` after
 * each run. A failure is logged under `name`, and closing waits for the run under way.
 */
export const repeatWhileServing = (app, { name, everyMs }, job) => {
  let isClosing = false;
  let timer;
  let running;
  const report = ({ code, stack }) => app.log.error({ code, stack }, `${name} failed`);

  const run = () => {
    running = job({ isClosing: () => isClosing, report })
      .catch(report)
      .then(() => {
        if (!isClosing) timer = setTimeout(run, everyMs).unref();
      });
  };

  app.addHook('onListen', async () => run());
  app.addHook('preClose', async () => {
    isClosing = true;
    clearTimeout(timer);
    await running;
  });
};
