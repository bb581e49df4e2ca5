import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { isRefusal } from '../api/ApiError';
import { changesSince, interestOf, markOf } from '../services/sync/changeLog';
import { isKept, keyOf } from '../services/sync/copies';
import useAccount from './useAccount';

const queryFor = ({ owner, reader, feed, download }, read, arg) => {
  const changesTo = (copy) => changesSince(feed.log(), copy.mark, interestOf(read, arg));

  const fetch = async ({ copy: shown }) => {
    if (shown && read.permanent) return { copy: shown };
    // The sync may be fetching this very list, or the forms, which must not share the link with it.
    if (!shown && (read.waitsForSync || (read.byRow && read.kind === 'list')))
      await download.settled();
    await feed.load();
    // A request of its own could bring news that the sync has not stored yet.
    const synced =
      read.waitsForSync && download.status().isCurrent && (await reader.stored(read, arg));
    if (synced && !changesTo(synced)) return { copy: synced };
    const mark = markOf(feed.log());
    try {
      return { copy: await reader.fetch(read, arg, shown) };
    } catch (error) {
      // With no socket, this may be the first sign that access has ended.
      if (error.status === 403) download.check();
      if (isRefusal(error)) return { error, mark };
      const mayStay = shown && (isKept(read) || !changesTo(shown)?.erased);
      return { copy: mayStay ? shown : undefined, error, mark, mayRetry: true };
    }
  };

  const isStale = ({ copy, error, mark }) => {
    if (error) return Boolean(changesSince(feed.log(), mark, { projectId: arg.projectId }));
    const sync = download.status();
    const mustWait = read.waitsForSync && !sync.isCurrent && !sync.error;
    return !read.permanent && !mustWait && Boolean(changesTo(copy));
  };

  return {
    ...{ key: `${owner} ${keyOf(read, arg)}`, arg, fetch, isStale },
    stored: () => reader.stored(read, arg),
    fetchMore: (before) =>
      reader.fetchMore(read, arg, before.copy).then(
        (copy) => ({ copy }),
        (moreError) => ({ ...before, moreError }),
      ),
  };
};

/** The argument that the endpoints in reads.js take for a declared read. */
const useQueryArg = (read, arg, skip) => {
  const account = useAccount();
  const argText = JSON.stringify(arg);
  return useMemo(
    () => (skip || !account ? skipToken : queryFor(account, read, JSON.parse(argText))),
    [account, read, argText, skip],
  );
};

export default useQueryArg;
