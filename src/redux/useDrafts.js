import { useEffect, useMemo, useState } from 'react';
import useAccount from './useAccount';

/** A project's drafts, or all, kept up to date unless `paused`. Unreadable ones show in every project. */
const useDrafts = (projectId, { paused } = {}) => {
  const store = useAccount()?.drafts;
  const [{ all, error }, setState] = useState({});

  useEffect(() => {
    if (!store || paused) return undefined;
    let state = 'idle';
    // A form saves on every pause in typing, so changes during a read share the next one.
    const load = async () => {
      if (state !== 'idle') {
        state = 'outdated';
        return;
      }
      state = 'reading';
      setState(
        await store.list().then(
          (list) => ({ all: list }),
          (cause) => ({ error: cause }),
        ),
      );
      const isOutdated = state === 'outdated';
      state = 'idle';
      if (isOutdated) load();
    };
    load();
    return store.subscribe(load);
  }, [store, paused]);

  const drafts = useMemo(
    () =>
      (all ?? []).filter(
        (draft) => !projectId || draft.unreadable || draft.projectId === projectId,
      ),
    [all, projectId],
  );
  return { drafts, error, isLoading: !all && !error };
};

export default useDrafts;
