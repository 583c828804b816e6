import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Me } from '@/api/generated';
import { useToast } from '@/components/ui';
import { usePendingLink } from '@/contexts/PendingLinkContext';

import { resolveLink } from './deepLinks';
import { navigationRef } from './navigationRef';

/** Opens the pending deep link as soon as the root stack holds its route. */
export function PendingLinkHandler({ user }: { user: Me | null }) {
  const { url, clear } = usePendingLink();
  const toast = useToast();
  const isSignedIn = user !== null;
  const isSetupComplete = user?.setupStep === null;

  useEffect(() => {
    const target = url === null ? null : resolveLink(url);
    if (!target) return;

    if (navigationRef.getRootState()?.routeNames.includes(target.name)) {
      clear();
      navigationRef.dispatch(CommonActions.navigate(target.name, target.params, { pop: true }));
    } else if (isSetupComplete) {
      clear();
      toast.showInfo('That link is for another account. Sign out, then open it again.');
    } else if (!isSignedIn) {
      toast.showInfo('Sign in with the email that received this link.');
    }
  }, [clear, isSetupComplete, isSignedIn, toast, url]);

  return null;
}
