import { SetupMenuButton } from '@/components/accounts/SetupMenuButton';
import { FamilyHero } from '@/components/families/FamilyHero';
import { FirstParentInvitation } from '@/components/families/FirstParentInvitation';
import { QueryState, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useRefreshCurrentUser } from '@/hooks/accounts/useCurrentUserQuery';
import { useFamily } from '@/hooks/families/useFamily';
import { getFirstName } from '@/utils/text';

export function ParentInviteStepScreen() {
  const { profileId, displayName } = useSelectedStudent();
  const familyQuery = useFamily(profileId);
  const refreshCurrentUser = useRefreshCurrentUser();
  const firstName = getFirstName(displayName);
  const isWaiting = Boolean(familyQuery.data?.invitations.length);

  return (
    <Screen
      title="Invite a parent"
      headerRight={<SetupMenuButton />}
      onRefresh={() => Promise.all([refreshCurrentUser(), familyQuery.refetch()])}
    >
      {isWaiting ? (
        <FamilyHero
          name={firstName}
          icon="paper-plane"
          title="Now it’s their turn"
          message="Ask them to check their email. Marquee opens for you as soon as they accept."
        />
      ) : (
        <FamilyHero
          name={firstName}
          icon="heart"
          title={`One more step, ${firstName}`}
          message="Students your age use Marquee with a parent or guardian. We’ll email yours an invitation."
        />
      )}
      <QueryState
        query={familyQuery}
        offlineMessage="Reconnect to invite your parent."
        skeleton={
          <SkeletonGroup>
            <Skeleton className="h-[76px] rounded-input" />
            <Skeleton className="h-[52px] rounded-button" />
          </SkeletonGroup>
        }
      >
        {(family) => <FirstParentInvitation profileId={profileId} family={family} />}
      </QueryState>
    </Screen>
  );
}
