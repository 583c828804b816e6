import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { findFamilyInvitationMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FamilyInvitationsCard } from '@/components/families/FamilyInvitationsCard';
import { InvitationCodeForm } from '@/components/families/InvitationCodeForm';
import { Banner, EmptyState, Screen } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';

export function AcceptInvitationScreen() {
  const navigation = useNavigation();
  const { email, setupStep } = useCurrentUser();
  const findInvitation = useMutation(findFamilyInvitationMutation());

  async function openInvitation(code: string) {
    const invitation = await findInvitation.mutateAsync({ body: { code } });
    navigation.dispatch(StackActions.replace('ReviewInvitation', { invitation }));
  }

  return (
    <Screen title="Invitation" header="back">
      <EmptyState
        isCompact
        icon="key"
        title="Enter your code"
        message={`Look for it in the invitation that we emailed to ${email}.`}
      />
      <InvitationCodeForm onSubmit={openInvitation} />
      <FamilyInvitationsCard />
      {setupStep === null ? (
        <Banner
          icon="school"
          message="Is your code from a team or program?"
          actionLabel="Use it here"
          onAction={() => navigation.navigate('JoinProgram')}
        />
      ) : (
        <Banner
          icon="school"
          title="Invited by a team or program?"
          message="Go back and create the student’s profile first. The invitation will be waiting on Home."
        />
      )}
    </Screen>
  );
}
