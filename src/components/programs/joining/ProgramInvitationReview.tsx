import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ManagedStudent, ProgramInvitation } from '@/api/generated';
import { FamilyHero } from '@/components/families/FamilyHero';
import { Button, ChoiceGroup, useToast } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useDismissInvitation } from '@/hooks/programs/useLinkedPrograms';
import { getFirstName } from '@/utils/text';

import { JoinForm } from './JoinForm';
import { LeaderAccessCard } from './LeaderAccessCard';

function findInvitedStudent(students: ManagedStudent[], invitation: ProgramInvitation) {
  const firstName = getFirstName(invitation.studentName).toLowerCase();
  return students.find(({ displayName }) => getFirstName(displayName).toLowerCase() === firstName);
}

interface ProgramInvitationReviewProps {
  invitation: ProgramInvitation;
  /** Undefined for an invitation that is addressed to the signed-in email. */
  code?: string;
}

export function ProgramInvitationReview({ invitation, code }: ProgramInvitationReviewProps) {
  const navigation = useNavigation();
  const toast = useToast();
  const { role, students } = useCurrentUser();
  const dismiss = useDismissInvitation(invitation.id);
  const [chosenProfileId, setChosenProfileId] = useState<string>();

  const isParent = role === 'parent';
  const suggestedStudent = isParent ? findInvitedStudent(students, invitation) : students.at(0);
  const student =
    students.find(({ profileId }) => profileId === chosenProfileId) ?? suggestedStudent;

  return (
    <>
      <FamilyHero
        name={invitation.organizationName}
        icon="people"
        title={`Join ${invitation.organizationName}`}
        message={`${invitation.studentName} is invited to ${invitation.team ?? 'the roster'}. You can leave at any time.`}
      />
      <LeaderAccessCard />
      {isParent && (
        <ChoiceGroup
          label="Who is joining?"
          options={students.map(({ profileId, displayName }) => ({
            value: profileId,
            title: displayName,
          }))}
          value={student?.profileId ?? null}
          onChange={setChosenProfileId}
        />
      )}
      {isParent && !student && (
        <Button
          label={`Add ${getFirstName(invitation.studentName)}’s profile`}
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('AddStudent')}
        />
      )}
      {student && (
        <JoinForm key={student.profileId} invitation={invitation} code={code} student={student} />
      )}
      {!code && (
        <Button
          label="No thanks"
          variant="text"
          isLoading={dismiss.isPending}
          onPress={() =>
            dismiss.mutate(undefined, {
              onSuccess: () => navigation.goBack(),
              onError: (error) => toast.showError(error),
            })
          }
        />
      )}
    </>
  );
}
