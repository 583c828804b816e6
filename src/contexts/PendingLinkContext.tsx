import * as Linking from 'expo-linking';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { useRequiredContext } from '@/utils/useRequiredContext';

interface PendingLink {
  /** The URL that opened the app and has not reached its screen yet. */
  url: string | null;
  clear(): void;
}

const PendingLinkContext = createContext<PendingLink | null>(null);

/** Holds a deep link across sign-in and onboarding, each of which replaces the navigator. */
export function PendingLinkProvider({ children }: PropsWithChildren) {
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    void Linking.getInitialURL().then(setUrl);
    const subscription = Linking.addEventListener('url', (event) => setUrl(event.url));
    return () => subscription.remove();
  }, []);

  const pendingLink = useMemo(() => ({ url, clear: () => setUrl(null) }), [url]);
  return <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>;
}

export function usePendingLink(): PendingLink {
  return useRequiredContext(PendingLinkContext, 'PendingLinkProvider');
}
