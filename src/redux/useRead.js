import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { sortedByName } from '../../domain/typed/compareNames';
import { isRefusal } from '../api/ApiError';
import { changeOf } from '../services/queue/items';
import { reads } from './reads';
import useQueryArg from './useQueryArg';
import useQueueItems from './useQueueItems';

/** The copy's data with the user's own later writes over it. */
const withChanges = ({ read, arg, copy, items, error }) => {
  const later = items.filter(({ sent }) => !sent || sent > (copy?.asOf ?? (error ? 0 : Infinity)));
  if (later.length === 0) return copy?.data;
  const changes = later.map(changeOf);
  if (copy || (read.kind ?? 'one') === 'one') return read.preview(copy?.data, changes, arg);
  // Part of a list is better than nothing, but only once the rest cannot be had.
  const rows = error ? read.preview([], changes, arg) : [];
  return rows.length > 0 ? rows : undefined;
};

/** Load more, for a read of the kind `pages`. */
const usePaging = (query, { currentData }) => {
  const dispatch = useDispatch();
  const [isLoadingMore, setLoadingMore] = useState(false);
  const hasMore = Boolean(currentData?.copy?.next);

  const loadMore = async () => {
    if (!hasMore || isLoadingMore) return;
    setLoadingMore(true);
    const running = () => dispatch(reads.util.getRunningQueryThunk('fresh', query));
    while (running()) await running();
    // RTK Query refreshes a read with the last argument that it was given.
    const steps = [query.fetchMore];
    const fetch = (before) => ((before.copy?.next && steps.pop()) || query.fetch)(before);
    const options = { forceRefetch: true, subscribe: false };
    await dispatch(reads.endpoints.fresh.initiate({ ...query, fetch }, options));
    setLoadingMore(false);
  };
  return { hasMore, isLoadingMore, loadMore, moreError: currentData?.moreError };
};

/**
 * Gives a declared read's `data`: at once from the stored copy, then from the server, and always
 * with unsent writes over it. `error` is set only when there is nothing to show, and `cachedAt`
 * only when the copy stands in for a server that cannot be reached.
 */
const useRead = (read, arg = {}, { skip = false } = {}) => {
  const query = useQueryArg(read, arg, skip);
  const fresh = reads.useFreshQuery(query, { refetchOnMountOrArgChange: true });
  const result = fresh.currentData;
  const stored = reads.useStoredQuery(result?.copy || read.permanent ? skipToken : query);
  const items = useQueueItems(
    useCallback((item) => Boolean(read.preview?.writes.includes(item.write)), [read]),
  );

  const isSkipped = query === skipToken;
  const isLookingUp = stored.isFetching && stored.currentData === undefined && !result?.copy;
  const error = isSkipped || isLookingUp ? undefined : result?.error;
  const copy = error && isRefusal(error) ? undefined : (result?.copy ?? stored.currentData);
  const data = useMemo(() => {
    if (isSkipped || isLookingUp) return undefined;
    const shown = withChanges({ read, arg: query.arg, copy, items, error });
    return shown && read.sortsByName ? sortedByName(shown) : shown;
  }, [isSkipped, isLookingUp, read, query, copy, items, error]);
  const paging = usePaging(query, fresh);
  const { refetch: fetchAgain } = fresh;
  const refetch = useCallback(
    () => (isSkipped ? undefined : fetchAgain()),
    [isSkipped, fetchAgain],
  );

  return {
    data,
    error: data === undefined && !fresh.isFetching ? error : undefined,
    isLoading: !isSkipped && data === undefined && (!error || fresh.isFetching),
    isFetching: fresh.isFetching,
    cachedAt: error && copy?.savedAt,
    refetch,
    ...paging,
  };
};

export default useRead;
