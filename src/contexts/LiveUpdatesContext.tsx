import { createContext, useEffect, useState, type PropsWithChildren } from 'react';

import { LiveUpdates } from '@/services/messaging/liveUpdates';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { useAdapters } from './AdaptersContext';

const LiveUpdatesContext = createContext<LiveUpdates | null>(null);

export function LiveUpdatesProvider({ children }: PropsWithChildren) {
  const { createSocket } = useAdapters();
  const [liveUpdates] = useState(() => new LiveUpdates(createSocket));
  useEffect(() => liveUpdates.start(), [liveUpdates]);

  return <LiveUpdatesContext value={liveUpdates}>{children}</LiveUpdatesContext>;
}

export function useLiveUpdates(): LiveUpdates {
  return useRequiredContext(LiveUpdatesContext, 'LiveUpdatesProvider');
}
