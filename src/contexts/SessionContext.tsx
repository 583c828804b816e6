import { QueryClientProvider } from '@tanstack/react-query';
import { Image } from 'expo-image';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

import type { Credentials } from '@/adapters/tokenStore';
import { setAccessToken, subscribeToUnauthorized } from '@/api/client';
import type { SignInResult } from '@/api/generated';
import { getMeQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { createQueryClient, openUserQueryCache, type UserQueryCache } from '@/services/queryCache';
import { clearFeatureData } from '@/services/signOutHandlers';
import { clearUserStorage } from '@/services/userStorage';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { useAdapters } from './AdaptersContext';

interface Session {
  userId: string;
  cache: UserQueryCache;
}

interface SessionContextValue {
  /** Null while signed out. */
  userId: string | null;
  /** True after the server refused the token, until the next sign-in. */
  hasExpired: boolean;
  startSession(result: SignInResult): Promise<void>;
  /** Returns to Welcome and deletes everything that this user stored on the device. */
  endSession(): Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

async function openSession({ token, userId }: Credentials): Promise<Session> {
  const cache = await openUserQueryCache(userId);
  setAccessToken(token);
  return { userId, cache };
}

/** Owns the token and gives each user a separate query cache. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { tokenStore, fileSharing } = useAdapters();
  const [signedOutQueryClient] = useState(createQueryClient);
  const [session, setSession] = useState<Session | null>(null);
  const [isRestoring, setIsRestoring] = useState(true);
  const [hasExpired, setHasExpired] = useState(false);

  useEffect(() => {
    async function restoreSession() {
      // A keychain entry that a restored backup cannot decrypt means signed out.
      const credentials = await tokenStore.load().catch(() => null);
      if (credentials) setSession(await openSession(credentials));
      setIsRestoring(false);
    }
    void restoreSession();
  }, [tokenStore]);

  useEffect(() => session?.cache.close, [session]);

  const startSession = useCallback(
    async ({ token, user }: SignInResult) => {
      const credentials = { token, userId: user.id };
      await tokenStore.save(credentials);
      const newSession = await openSession(credentials);
      newSession.cache.queryClient.setQueryData(getMeQueryKey(), user);
      setHasExpired(false);
      setSession(newSession);
    },
    [tokenStore],
  );

  /** Leaves the user's queues in storage, so they replay after the next sign-in. */
  const closeSession = useCallback(async () => {
    setAccessToken(null);
    setSession(null);
    await Promise.all([
      tokenStore.clear(),
      session?.cache.destroy(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
    fileSharing.deleteSharedFiles();
  }, [fileSharing, session, tokenStore]);

  const endSession = useCallback(async () => {
    // The server may already have revoked the token, and its 401 is no expiry here.
    setAccessToken(null);
    setHasExpired(false);
    await clearFeatureData();
    await closeSession();
    if (session) await clearUserStorage(session.userId);
  }, [closeSession, session]);

  useEffect(
    () =>
      subscribeToUnauthorized(() => {
        setHasExpired(true);
        void closeSession();
      }),
    [closeSession],
  );

  const userId = session?.userId ?? null;
  const value = useMemo(
    () => ({ userId, hasExpired, startSession, endSession }),
    [userId, hasExpired, startSession, endSession],
  );

  if (isRestoring) return null;
  return (
    <SessionContext value={value}>
      <QueryClientProvider key={userId} client={session?.cache.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
