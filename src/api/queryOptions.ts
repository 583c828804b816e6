/** Spread into a query's options to keep its data on the device for a cold start without a network. */
export const persistedQueryOptions = { meta: { isPersisted: true }, gcTime: Infinity };
