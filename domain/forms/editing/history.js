/** A history with nothing to undo. */
export const startHistory = (present) => ({ past: [], present, future: [] });

/** Records a step. Successive steps with the same `tag`, such as a label's keystrokes, are one. */
export const record = (history, present, tag) => ({
  past: tag && tag === history.tag ? history.past : [...history.past, history.present],
  present,
  future: [],
  tag,
});

export const undo = (history) => {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past.at(-1), future: [present, ...future] };
};

export const redo = (history) => {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
};
