/** Counts the seconds for which it is running. Setting the device's clock does not disturb it. */
export const createStopwatch = (startSeconds = 0, now = () => performance.now()) => {
  let counted = startSeconds;
  let since;
  const seconds = () => counted + (since === undefined ? 0 : (now() - since) / 1000);
  return {
    seconds: () => Math.round(seconds()),
    setRunning: (isRunning) => {
      counted = seconds();
      since = isRunning ? now() : undefined;
    },
  };
};
