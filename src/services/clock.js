/** The device's time. Waiting uses timers, never `now`, since users and dead batteries reset it. */
export const systemClock = {
  now: () => Date.now(),
  /** Runs an action after a delay, and returns a function that cancels it. */
  after: (ms, action) => {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};
