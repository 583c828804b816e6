import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';
import { useLiveEvent } from '@/hooks/messaging/useLiveEvent';
import { useIsOnline } from '@/hooks/useIsOnline';
import { deliverDigest, registerPushDevice } from '@/services/tracker/digests';

import { usePushPermission } from './usePushPermission';

/**
 * Registers the device, and fetches the digest on launch, on return to the foreground and when the
 * socket announces one. A failure is not shown, because the server then falls back to email.
 */
export function useDigestDelivery(): void {
  const { pushGateway } = useAdapters();
  const { hasPermission } = usePushPermission();
  const isOnline = useIsOnline();
  const { mutate: register } = useMutation({ mutationFn: () => registerPushDevice(pushGateway) });
  const { mutate: deliver } = useMutation({ mutationFn: () => deliverDigest(pushGateway) });

  useEffect(() => {
    if (!hasPermission || !isOnline) return;
    register();
    deliver();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) deliver();
    });
  }, [deliver, hasPermission, isOnline, register]);

  useLiveEvent('digest', (digestId) => {
    // Null is the socket's polling fallback, which is too frequent for a weekly event.
    if (digestId !== null) deliver();
  });
}
