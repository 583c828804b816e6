import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { DISCARD_CHANGES_PROMPT, useConfirm } from '@/components/ui';

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true.
 * Call `allowLeaving` before navigating away in the same tick as a successful save.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirm(DISCARD_CHANGES_PROMPT))) {
      navigation.dispatch(data.action);
    }
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);

  return { allowLeaving };
}
