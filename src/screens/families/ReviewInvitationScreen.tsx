import type { StaticScreenProps } from '@react-navigation/native';

import type { ReceivedFamilyInvitation } from '@/api/generated';
import { InvitationReview } from '@/components/families/InvitationReview';
import { Screen } from '@/components/ui';

export function ReviewInvitationScreen({
  route,
}: StaticScreenProps<{ invitation: ReceivedFamilyInvitation }>) {
  return (
    <Screen title="Invitation" header="back">
      <InvitationReview invitation={route.params.invitation} />
    </Screen>
  );
}
