import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useMemo } from 'react';
import { isRefusal } from '../api/ApiError';
import { changeOf } from '../services/queue/items';
import { reads } from './reads';
import useQueryArg from './useQueryArg';
import useQueueItems from './useQueueItems';

const joinPages = (pages) =>
  pages.length === 1 ? pages[0] : { ...pages[0], data: pages.flatMap(({ data }) => data) };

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

/**
 * Gives a declared read's `data`: at once from the stored copy, then from the server, and always
 * with unsent writes over it. `error` is set only when there is nothing to show, and `cachedAt`
 * only when the copy stands in for a server that cannot be reached.
 */
const useRead = (read, arg = {}, { skip = false } = {}) => {
  const query = useQueryArg(read, arg, skip);
  const fresh = reads.useFreshInfiniteQuery(query, { refetchOnMountOrArgChange: !read.permanent });
  const pages = fresh.currentData?.pages;
  const stored = reads.useStoredQuery(pages || read.permanent ? skipToken : query);
  const items = useQueueItems(
    useCallback((item) => Boolean(read.preview) && item.refreshes.includes(read.name), [read]),
  );

  const isSkipped = query === skipToken;
  const isLookingUp = stored.isFetching && !pages;
  const error = isSkipped || isLookingUp ? undefined : fresh.error;
  const newest = useMemo(() => pages && joinPages(pages), [pages]);
  const copy = error && isRefusal(error) ? undefined : (newest ?? stored.currentData);
  const data = useMemo(
    () =>
      isSkipped || isLookingUp
        ? undefined
        : withChanges({ read, arg: query.arg, copy, items, error }),
    [isSkipped, isLookingUp, read, query, copy, items, error],
  );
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
    hasMore: fresh.hasNextPage,
    isLoadingMore: fresh.isFetchingNextPage,
    loadMore: () => fresh.hasNextPage && fresh.fetchNextPage(),
  };
};

export default useRead;
