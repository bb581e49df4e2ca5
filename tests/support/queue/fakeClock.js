/** A clock that moves only when told to. Its date can be reset without moving its timers. */
export const createFakeClock = () => {
  const timers = new Set();
  let elapsed = 0;
  let epoch = Date.now();

  const soonest = () => [...timers].sort((one, other) => one.at - other.at)[0];

  return {
    now: () => epoch + elapsed,
    after: (ms, action) => {
      const timer = { at: elapsed + ms, action };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    setDate: (date) => {
      epoch = new Date(date).getTime() - elapsed;
    },
    /** Runs the next timer, and gives the milliseconds that passed: nothing if there is none. */
    skip: () => {
      const timer = soonest();
      if (!timer) return undefined;
      const passed = timer.at - elapsed;
      timers.delete(timer);
      elapsed = timer.at;
      timer.action();
      return passed;
    },
  };
};
