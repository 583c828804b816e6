import type { MediaLibrary, MediaResponse } from '@/api/generated';
import { ActionSheet, useToast, type SheetAction } from '@/components/ui';
import { useMediaMutations } from '@/hooks/media/useMediaMutations';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { getOrderAfterMove } from '@/services/media/mediaOrder';
import { playSuccessHaptic } from '@/utils/haptics';

const MOVES = [
  { label: 'Move up', icon: 'arrow-up', offset: -1 },
  { label: 'Move down', icon: 'arrow-down', offset: 1 },
] as const;

interface MediaOptionsSheetProps {
  item: MediaResponse;
  library: MediaLibrary;
  onRename: () => void;
  onClose: () => void;
}

export function MediaOptionsSheet({ item, library, onRename, onClose }: MediaOptionsSheetProps) {
  const { updateMedia, deleteMedia, reorderMedia, setProfilePhoto } = useMediaMutations(
    item.profileId,
  );
  const runConfirmedAction = useConfirmedAction();
  const toast = useToast();
  const itemPath = { media_id: item.id };
  const profilePath = { profile_id: item.profileId };
  const isProfilePhoto = library.photoMediaId === item.id;

  // The sheet has closed by the time a change settles, so failures go to a toast.
  function reportOutcome(change: Promise<unknown>) {
    change.then(playSuccessHaptic, toast.showError);
  }

  function confirmDeletion() {
    return runConfirmedAction({
      prompt: {
        title: `Delete “${item.title}”?`,
        message: 'It leaves the profile right away. This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      perform: () => deleteMedia.mutateAsync({ path: itemPath }),
      successMessage: 'Deleted.',
    });
  }

  const featureAction: SheetAction = {
    label: item.featured ? 'Stop featuring' : 'Feature it',
    icon: item.featured ? 'star-outline' : 'star',
    onPress: () =>
      reportOutcome(
        updateMedia.mutateAsync({ path: itemPath, body: { featured: !item.featured } }),
      ),
  };
  const photoAction: SheetAction = {
    label: isProfilePhoto ? 'Remove as profile photo' : 'Use as profile photo',
    icon: 'person-circle',
    onPress: () => {
      const body = { mediaId: isProfilePhoto ? null : item.id };
      reportOutcome(setProfilePhoto.mutateAsync({ path: profilePath, body }));
    },
  };
  const moveActions = MOVES.flatMap(({ label, icon, offset }) => {
    const mediaIds = getOrderAfterMove(library.items, item, offset);
    if (!mediaIds) return [];
    const onPress = () =>
      reportOutcome(reorderMedia.mutateAsync({ path: profilePath, body: { mediaIds } }));
    return [{ label, icon, onPress }];
  });
  const editActions: SheetAction[] = [
    featureAction,
    ...(item.kind === 'image' && item.status === 'ready' ? [photoAction] : []),
    { label: 'Rename', icon: 'pencil', onPress: onRename },
    ...moveActions,
  ];

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={item.title}
      actions={[
        ...(item.status === 'failed' ? [] : editActions),
        { label: 'Delete', icon: 'trash', isDestructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}
