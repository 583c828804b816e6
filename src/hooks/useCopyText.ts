import { setStringAsync } from 'expo-clipboard';

import { useToast } from '@/components/ui';

/** Returns a function that writes `text` to the clipboard, and then shows `successMessage`. */
export function useCopyText(successMessage: string): (text: string) => Promise<void> {
  const toast = useToast();

  return async (text) => {
    await setStringAsync(text);
    toast.showSuccess(successMessage);
  };
}
