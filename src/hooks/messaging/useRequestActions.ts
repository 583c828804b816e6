import { useQueryClient } from '@tanstack/react-query';

import {
  acceptRequest,
  declineRequest,
  endThread,
  type ContactRequestResponse,
} from '@/api/generated';
import { useConfirm, useToast } from '@/components/ui';
import { invalidateRequests, storeRequest } from '@/services/messaging/inboxCache';
import { playSuccessHaptic } from '@/utils/haptics';

/** What a family does with a request. Each action reports its own failure in a toast. */
export function useRequestActions(requestId: string) {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();

  /** Resolves to the changed request, or to null after a failure. */
  async function sendAction(
    action: typeof acceptRequest | typeof declineRequest | typeof endThread,
  ): Promise<ContactRequestResponse | null> {
    try {
      const { data } = await action({ path: { request_id: requestId } });
      storeRequest(queryClient, data);
      return data;
    } catch (error) {
      toast.showError(error);
      return null;
    } finally {
      // After a refusal too: another family member may have answered first.
      void invalidateRequests(queryClient);
    }
  }

  return {
    async accept() {
      const request = await sendAction(acceptRequest);
      if (request) playSuccessHaptic();
      return request;
    },

    async decline() {
      const isConfirmed = await confirm({
        title: 'Decline this request?',
        message: 'They’ll see that it was declined, and can’t ask again for 90 days.',
        confirmLabel: 'Decline',
        isDestructive: true,
      });
      if (isConfirmed && (await sendAction(declineRequest))) toast.showInfo('Request declined');
    },

    async end() {
      const isConfirmed = await confirm({
        title: 'End this conversation?',
        message:
          'No one can write here again, and they can’t send a new request for 90 days. You keep the messages.',
        confirmLabel: 'End conversation',
        isDestructive: true,
      });
      if (isConfirmed) await sendAction(endThread);
    },
  };
}
