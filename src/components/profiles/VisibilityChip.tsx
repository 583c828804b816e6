import { useNavigation } from '@react-navigation/native';

import { Chip } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useProfile } from '@/hooks/profiles/useProfile';

import { VISIBILITY_LABELS } from './labels';

/** Shows who can see the selected student's profile, and opens the screen that changes it. */
export function VisibilityChip({ profileId }: { profileId: string }) {
  const navigation = useNavigation();
  const isParent = useCurrentUser().role === 'parent';
  const { data: profile } = useProfile(profileId);
  if (!profile) return null;

  const { title, status, icon, color } = VISIBILITY_LABELS[profile.visibility];
  const label = isParent ? title : status;
  return (
    <Chip
      label={label}
      icon={icon}
      iconColor={color}
      accessibilityLabel={`Visibility: ${label}`}
      onPress={() => navigation.navigate('Visibility')}
    />
  );
}
