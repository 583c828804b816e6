import { useConfirm, useToast } from '@/components/ui';
import { playSuccessHaptic } from '@/utils/haptics';

interface ConfirmedAction {
  prompt: Parameters<ReturnType<typeof useConfirm>>[0];
  perform: () => Promise<unknown>;
  successMessage: string;
}

/** Returns a function that asks, performs and reports the outcome. It resolves true on success. */
export function useConfirmedAction(): (action: ConfirmedAction) => Promise<boolean> {
  const confirm = useConfirm();
  const toast = useToast();

  return async ({ prompt, perform, successMessage }) => {
    if (!(await confirm(prompt))) return false;
    try {
      await perform();
    } catch (error) {
      toast.showError(error);
      return false;
    }
    playSuccessHaptic();
    toast.showSuccess(successMessage);
    return true;
  };
}
