import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

const TAG = 'read';

const attempt = (work) =>
  work.then(
    (copy) => ({ data: copy ?? null }),
    (error) => ({ error: error.toJSON?.() ?? { status: 0, message: error.message } }),
  );

const providesTags = (_, error, { name, permanent }) =>
  permanent && !error ? [] : [{ type: TAG, id: name }];

/** The in-memory side of every declared read. Each endpoint's argument comes from `useRead`. */
export const reads = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery(),
  tagTypes: [TAG],
  serializeQueryArgs: ({ endpointName, queryArgs }) => `${endpointName} ${queryArgs.key}`,
  endpoints: (build) => ({
    stored: build.query({ queryFn: ({ stored }) => attempt(stored()), keepUnusedDataFor: 0 }),
    // Only a read of the kind `pages` ever has a second page.
    fresh: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ next }) => next },
      queryFn: ({ queryArg, pageParam }) => attempt(queryArg.fetch(pageParam || undefined)),
      providesTags,
    }),
  }),
});

/** The action that fetches the named reads again, or all of them. */
export const refreshReads = (names) =>
  reads.util.invalidateTags(names ? names.map((id) => ({ type: TAG, id })) : [TAG]);
