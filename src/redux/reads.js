import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

const TAG = 'read';

const plainError = (error) => error.toJSON?.() ?? { status: 0, message: error.message };

const providesTags = (_, __, { key }) => [{ type: TAG, id: key }];

/**
 * The in-memory side of every declared read. Each endpoint's argument comes from `useQueryArg`.
 * `fresh` never fails: it gives `{ copy, error, moreError }`, so that we choose whether the last
 * copy outlives an error.
 */
export const reads = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery(),
  tagTypes: [TAG],
  // By default one slow read would hold back the refresh of all the others.
  invalidationBehavior: 'immediately',
  serializeQueryArgs: ({ endpointName, queryArgs }) => `${endpointName} ${queryArgs.key}`,
  endpoints: (build) => ({
    stored: build.query({
      queryFn: async ({ stored }) => ({ data: (await stored().catch(() => null)) ?? null }),
      keepUnusedDataFor: 0,
      providesTags,
    }),
    image: build.query({
      queryFn: ({ fetch }) =>
        fetch().then(
          (data) => ({ data }),
          (error) => ({ error: plainError(error) }),
        ),
      providesTags,
    }),
    fresh: build.query({
      queryFn: async (query, { getState }) => {
        const before = reads.endpoints.fresh.select(query)(getState()).data ?? {};
        const { error, moreError, ...result } = await query.fetch(before);
        return {
          data: {
            ...result,
            error: error && plainError(error),
            moreError: moreError && plainError(moreError),
          },
        };
      },
      providesTags,
      // A refresh passes over a read that is under way, so each looks again when it has ended.
      onQueryStarted: async (query, { queryFulfilled, dispatch }) => {
        const { data } = await queryFulfilled.catch(() => ({}));
        if (data && query.isStale(data)) {
          dispatch(reads.util.invalidateTags(providesTags(data, undefined, query)));
        }
      },
    }),
  }),
});

const needsRefresh = ({ endpointName, status, originalArgs, data }) => {
  if (endpointName !== 'fresh') return status === 'rejected';
  return status === 'fulfilled' && (data.mayRetry || originalArgs.isStale(data));
};

/** The action that fetches again the reads on screen that have failed or are out of date. */
export const refreshReads = () => (dispatch, getState) => {
  const tags = Object.values(getState().reads.queries)
    .filter(needsRefresh)
    .map(({ originalArgs }) => ({ type: TAG, id: originalArgs.key }));
  if (tags.length > 0) dispatch(reads.util.invalidateTags(tags));
};
