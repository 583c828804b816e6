import * as Linking from 'expo-linking';

import { useToast } from '@/components/ui';

/** Returns a function that opens `url` in another app, and shows `failureMessage` if none can. */
export function useOpenUrl(
  failureMessage = 'That page couldn’t be opened.',
): (url: string) => Promise<void> {
  const toast = useToast();

  return async (url) => {
    try {
      await Linking.openURL(url);
    } catch {
      toast.showError(failureMessage);
    }
  };
}
