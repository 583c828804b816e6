import AsyncStorage from '@react-native-async-storage/async-storage';

import { persistedQueryOptions } from '@/api/queryOptions';
import { openUserQueryCache, PERSIST_THROTTLE_MS } from '@/services/queryCache';
import { getUserStorageKey } from '@/services/userStorage';

const queryKey = ['profile'];
const persistedQuery = { queryKey, queryFn: () => 'saved', ...persistedQueryOptions };

const flushWrites = () => jest.advanceTimersByTimeAsync(PERSIST_THROTTLE_MS * 2);

async function readAfterRestart(userId: string) {
  await flushWrites();
  const { queryClient } = await openUserQueryCache(userId);
  return queryClient.getQueryData(queryKey);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restores a query that opted in', async () => {
  const { queryClient } = await openUserQueryCache('maya');

  await queryClient.fetchQuery(persistedQuery);

  expect(await readAfterRestart('maya')).toBe('saved');
});

it('stores no query that did not opt in', async () => {
  const { queryClient } = await openUserQueryCache('maya');

  await queryClient.fetchQuery({ queryKey, queryFn: () => 'saved' });

  expect(await readAfterRestart('maya')).toBeUndefined();
});

it('keeps each user’s cache separate', async () => {
  const { queryClient } = await openUserQueryCache('maya');

  await queryClient.fetchQuery(persistedQuery);

  expect(await readAfterRestart('jordan')).toBeUndefined();
});

describe('after a failed refetch', () => {
  beforeEach(async () => {
    const { queryClient } = await openUserQueryCache('maya');
    await queryClient.fetchQuery(persistedQuery);
    const error = Object.assign(new Error('Refused.'), { authorization: 'Bearer secret' });
    await queryClient.prefetchQuery({
      ...persistedQuery,
      staleTime: 0,
      queryFn: () => Promise.reject(error),
    });
    await flushWrites();
  });

  it('keeps the earlier data', async () => {
    expect(await readAfterRestart('maya')).toBe('saved');
  });

  it('stores nothing of the error', async () => {
    const json = await AsyncStorage.getItem(getUserStorageKey('maya', 'queries'));

    expect(json).not.toContain('secret');
  });
});

it('drops a throttled write that lands after the cache is destroyed', async () => {
  const cache = await openUserQueryCache('maya');
  await cache.queryClient.fetchQuery(persistedQuery);

  await cache.destroy();
  await flushWrites();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
