/** Spread into a query's options to keep its data on the device for a cold start without a network. */
export const persistedQueryOptions = { meta: { isPersisted: true }, gcTime: Infinity };

/** Spread after a generated `…InfiniteOptions` of a route that answers `{items, nextCursor}`. */
export const cursorPagingOptions = {
  // The generated query function takes an object as request overrides and a string as the cursor.
  initialPageParam: {},
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};
