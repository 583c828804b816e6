import { useQueryClient } from '@tanstack/react-query';

import { FamilyInvitationsCard } from '@/components/families/FamilyInvitationsCard';
import { StudentSwitcher } from '@/components/families/StudentSwitcher';
import { UnreadCard } from '@/components/messaging/UnreadCard';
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

  return (
    <Screen
      eyebrow={getGreeting(now)}
      title={getFirstName(displayName)}
      headerRight={<VisibilityChip profileId={profileId} />}
      offlineMessage={offlineMessage}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <StudentSwitcher />
      <FamilyInvitationsCard />
      <ProgramInvitationsCard />
      <CompletenessCard profileId={profileId} />
      <UpNextCard />
      <UnreadCard />
      <ReminderPromptCard />
      <LeaderCommentsCard profileId={profileId} />
    </Screen>
  );
}
