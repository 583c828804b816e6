import { StackActions, useNavigation } from '@react-navigation/native';

import { FamilyHero } from '@/components/families/FamilyHero';
import { InvitationCodeForm } from '@/components/families/InvitationCodeForm';
import { Screen } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useFindInvitation } from '@/hooks/programs/useLinkedPrograms';

export function JoinProgramScreen() {
  const navigation = useNavigation();
  const { displayName } = useSelectedStudent();
  const findInvitation = useFindInvitation();

  async function openInvitation(code: string) {
    const invitation = await findInvitation.mutateAsync({ body: { code } });
    navigation.dispatch(StackActions.replace('ProgramInvitation', { invitation, code }));
  }

  return (
    <Screen title="Join a program" header="back">
      <FamilyHero
        name={displayName}
        icon="key"
        title="Enter your code"
        message="It’s in the email from your school or club, and works even if that went to another address."
      />
      <InvitationCodeForm onSubmit={openInvitation} />
    </Screen>
  );
}
