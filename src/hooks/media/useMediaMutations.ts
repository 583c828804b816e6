import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  deleteMediaMutation,
  reorderMediaMutation,
  setProfilePhotoMutation,
  updateMediaMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { refreshProfileMedia } from '@/services/media/mediaCache';

/** Each mutation settles after the list has been fetched again. */
export function useMediaMutations(profileId: string) {
  const queryClient = useQueryClient();
  const onSettled = () => refreshProfileMedia(queryClient, profileId);

  return {
    updateMedia: useMutation({ ...updateMediaMutation(), onSettled }),
    deleteMedia: useMutation({ ...deleteMediaMutation(), onSettled }),
    reorderMedia: useMutation({ ...reorderMediaMutation(), onSettled }),
    setProfilePhoto: useMutation({ ...setProfilePhotoMutation(), onSettled }),
  };
}
