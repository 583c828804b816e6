import type { StaticScreenProps } from '@react-navigation/native';

import type { ProgramInvitation } from '@/api/generated';
import { ProgramInvitationReview } from '@/components/programs/joining/ProgramInvitationReview';
import { Screen } from '@/components/ui';

export function ProgramInvitationScreen({
  route,
}: StaticScreenProps<{ invitation: ProgramInvitation; code?: string }>) {
  return (
    <Screen title="Invitation" header="back">
      <ProgramInvitationReview {...route.params} />
    </Screen>
  );
}
