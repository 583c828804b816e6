import { View } from 'react-native';

import type { ProfileCard, ProfileView } from '@/api/generated';
import { RequestContactButton } from '@/components/messaging/RequestContactButton';
import { IconButton } from '@/components/ui';
import { useSavedProfileActions } from '@/hooks/discovery/useSavedProfileActions';

interface RecruiterActionsProps {
  profile: ProfileView;
  /** Undefined until the recruiter's own state for the profile has loaded. */
  card: ProfileCard | undefined;
}

export function RecruiterActions({ profile, card }: RecruiterActionsProps) {
  const { toggleSaved, toggleFollowed } = useSavedProfileActions();
  const isSaved = Boolean(card?.saved);
  const isFollowed = Boolean(card?.saved?.followed);

  return (
    <View className="flex-row items-end gap-2">
      <IconButton
        shape="square"
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? 'Remove from Saved' : 'Save'}
        isSelected={isSaved}
        isDisabled={!card}
        onPress={() => card && toggleSaved(card)}
      />
      <IconButton
        shape="square"
        icon={isFollowed ? 'notifications' : 'notifications-outline'}
        label={isFollowed ? 'Stop following' : 'Follow'}
        isSelected={isFollowed}
        isDisabled={!card}
        onPress={() => card && toggleFollowed(card)}
      />
      <RequestContactButton
        profileId={profile.id}
        studentName={profile.displayName}
        className="flex-1"
      />
    </View>
  );
}
