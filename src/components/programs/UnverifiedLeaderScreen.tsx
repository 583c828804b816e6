import { VerificationNotice } from '@/components/accounts/VerificationNotice';
import { Screen, type ScreenProps } from '@/components/ui';

import { LeaderInvitationCard } from './LeaderInvitationCard';

export function UnverifiedLeaderScreen(props: Pick<ScreenProps, 'title' | 'header'>) {
  return (
    <Screen {...props}>
      <LeaderInvitationCard />
      <VerificationNotice />
    </Screen>
  );
}
