import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  saveProfile,
  unsaveProfile,
  type ProfileCard,
  type ProspectStatus,
  type SavedState,
} from '@/api/generated';
import { useConfirm, useToast } from '@/components/ui';
import {
  cancelCardListRefetches,
  patchCachedCard,
  refreshSavedLists,
} from '@/services/discovery/cardQueries';
import { playImpactHaptic } from '@/utils/haptics';
import { getFirstName } from '@/utils/text';

const MUTATION_KEY = 'savedProfile';
const INITIAL_SAVED_STATE: SavedState = { followed: false, note: '', status: 'watching' };

interface SavedChange {
  card: ProfileCard;
  /** Null removes the profile from the saved list. */
  change: Partial<SavedState> | null;
}

/** The actions show their result at once, and roll it back if the server refuses. */
export function useSavedProfileActions() {
  const queryClient = useQueryClient();
  const toast = useToast();
  const confirm = useConfirm();

  const { mutateAsync } = useMutation({
    mutationKey: [MUTATION_KEY],
    // One request at a time, so that quick toggles reach the server in order.
    scope: { id: MUTATION_KEY },
    mutationFn: async ({ card, change }: SavedChange) => {
      const path = { profile_id: card.id };
      await (change ? saveProfile({ path, body: change }) : unsaveProfile({ path }));
    },
    onMutate: async ({ card, change }) => {
      await cancelCardListRefetches(queryClient);
      const saved = change && { ...INITIAL_SAVED_STATE, ...card.saved, ...change };
      patchCachedCard(queryClient, card.id, {
        saved,
        hasUpdate: card.hasUpdate && Boolean(saved?.followed),
      });
    },
    onError: (_error, { card }) =>
      patchCachedCard(queryClient, card.id, { saved: card.saved, hasUpdate: card.hasUpdate }),
    onSettled: () => {
      const isLastChange = queryClient.isMutating({ mutationKey: [MUTATION_KEY] }) === 1;
      if (isLastChange) refreshSavedLists(queryClient);
    },
  });

  return useMemo(() => {
    function applyChange(card: ProfileCard, change: SavedChange['change']) {
      playImpactHaptic();
      mutateAsync({ card, change }).catch(toast.showError);
    }

    async function removeSaved(card: ProfileCard, { note, followed, status }: SavedState) {
      const losesDetails = note !== '' || followed || status !== INITIAL_SAVED_STATE.status;
      const isConfirmed =
        !losesDetails ||
        (await confirm({
          title: `Remove ${getFirstName(card.displayName)} from Saved?`,
          message: 'This deletes your note and status for them, and stops their updates.',
          confirmLabel: 'Remove',
          isDestructive: true,
        }));
      if (isConfirmed) applyChange(card, null);
    }

    return {
      toggleSaved: (card: ProfileCard) =>
        card.saved ? void removeSaved(card, card.saved) : applyChange(card, {}),
      toggleFollowed: (card: ProfileCard) => applyChange(card, { followed: !card.saved?.followed }),
      setStatus: (card: ProfileCard, status: ProspectStatus) => applyChange(card, { status }),
      /** Rejects on failure, so that the form can keep the draft. */
      saveNote: (card: ProfileCard, note: string) => mutateAsync({ card, change: { note } }),
    };
  }, [mutateAsync, toast, confirm]);
}
