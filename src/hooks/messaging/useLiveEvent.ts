import { useEffect, useEffectEvent } from 'react';

import type { EventKind } from '@/api/generated';
import { useLiveUpdates } from '@/contexts/LiveUpdatesContext';
import type { LiveEventHandler } from '@/services/messaging/liveUpdates';

/** Calls `handler` for each event of `kind`, and with null whenever one may have been missed. */
export function useLiveEvent(kind: EventKind, handler: LiveEventHandler): void {
  const liveUpdates = useLiveUpdates();
  const handleEvent = useEffectEvent(handler);

  useEffect(
    () => liveUpdates.subscribe(kind, (resourceId) => handleEvent(resourceId)),
    [kind, liveUpdates],
  );
}
