import { RosterDashboard } from '@/components/programs/roster/RosterDashboard';
import { UnverifiedLeaderScreen } from '@/components/programs/UnverifiedLeaderScreen';
import { useIsVerified } from '@/hooks/accounts/useIsVerified';

export function RosterScreen() {
  return useIsVerified() ? <RosterDashboard /> : <UnverifiedLeaderScreen title="Roster" />;
}
