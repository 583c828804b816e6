import { useQueryClient } from '@tanstack/react-query';
import { useWindowDimensions, View } from 'react-native';

import { FamilyInvitationsCard } from '@/components/families/FamilyInvitationsCard';
import { StudentSwitcher } from '@/components/families/StudentSwitcher';
import { ViewOnlyBanner } from '@/components/families/ViewOnlyBanner';
import { UnreadCard } from '@/components/messaging/UnreadCard';
import { ProfileViewsCard } from '@/components/outreach/ProfileViewsCard';
import { CompletenessCard } from '@/components/profiles/CompletenessCard';
import { VisibilityChip } from '@/components/profiles/VisibilityChip';
import { LeaderCommentsCard } from '@/components/programs/LeaderCommentsCard';
import { ProgramInvitationsCard } from '@/components/programs/ProgramInvitationsCard';
import { ReminderPromptCard } from '@/components/tracker/ReminderPromptCard';
import { UpNextCard } from '@/components/tracker/UpNextCard';
import { Screen } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useForegroundTime } from '@/hooks/tracker/useForegroundTime';
import { useOfflineMessage } from '@/hooks/tracker/useOfflineMessage';
import { getFirstName } from '@/utils/text';

// Below this width, at the user's text size, the visibility chip would truncate the greeting.
const MIN_WIDTH_FOR_HEADER_CHIP = 360;

function getGreeting(now: Date): string {
  const hour = now.getHours();
  if (hour < 12) return 'Good morning,';
  return hour < 17 ? 'Good afternoon,' : 'Good evening,';
}

export function HomeScreen() {
  const queryClient = useQueryClient();
  const { displayName } = useCurrentUser();
  const { profileId } = useSelectedStudent();
  const offlineMessage = useOfflineMessage();
  const now = useForegroundTime();
  const { width, fontScale } = useWindowDimensions();
  const isChipInHeader = width / fontScale >= MIN_WIDTH_FOR_HEADER_CHIP;
  const visibilityChip = <VisibilityChip profileId={profileId} />;

  return (
    <Screen
      eyebrow={getGreeting(now)}
      title={getFirstName(displayName)}
      headerRight={isChipInHeader && visibilityChip}
      offlineMessage={offlineMessage}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <StudentSwitcher />
      {!isChipInHeader && <View className="flex-row">{visibilityChip}</View>}
      <ViewOnlyBanner />
      <CompletenessCard profileId={profileId} />
      <UpNextCard />
      <UnreadCard />
      <FamilyInvitationsCard />
      <ProgramInvitationsCard />
      <LeaderCommentsCard profileId={profileId} />
      <ReminderPromptCard />
      <ProfileViewsCard profileId={profileId} />
    </Screen>
  );
}
