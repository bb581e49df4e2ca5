/**
 * Keeps a draft in storage as it changes. Changes made during a write share the next one, so a slow
 * disk never falls behind. `onStatus` gets `{ state: 'saving' | 'saved' | 'failed', error }`.
 */
export const createAutosave = ({ draft, save, onStatus }) => {
  let latest = draft;
  let writing;

  const writeUntilCurrent = async () => {
    onStatus({ state: 'saving' });
    let tried;
    let error;
    while (tried !== latest) {
      tried = latest;
      error = await save(tried).then(
        () => undefined,
        (cause) => cause,
      );
    }
    writing = undefined;
    onStatus({ state: error ? 'failed' : 'saved', error });
    return !error;
  };

  return {
    current: () => latest,

    /** Resolves to whether the draft, with this change, is in storage. */
    update: (change) => {
      latest = { ...latest, ...change };
      writing ??= writeUntilCurrent();
      return writing;
    },

    /** Resolves once no write is under way. */
    settled: async () => writing,
  };
};
