import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { LinkedPrograms, ManagedStudent, ProgramInvitation } from '@/api/generated';
import {
  Banner,
  Button,
  CheckboxRow,
  ErrorBanner,
  QueryState,
  SkeletonCard,
  useToast,
} from '@/components/ui';
import { useStudentSelection } from '@/contexts/SelectedStudentContext';
import { useJoinProgram, useLinkedPrograms } from '@/hooks/programs/useLinkedPrograms';
import { playSuccessHaptic } from '@/utils/haptics';
import { getFirstName } from '@/utils/text';

function describeAccess(invitation: ProgramInvitation, programs: LinkedPrograms): string {
  if (!programs.isPrivate)
    return `${invitation.organizationName} gains access. Nothing else changes.`;
  const names = new Set([invitation.organizationName, ...programs.items.map(({ name }) => name)]);
  return `The profile changes from Private to Program only, so ${[...names].join(' and ')} will see it. Recruiters still can’t.`;
}

interface JoinFormProps {
  invitation: ProgramInvitation;
  code: string | undefined;
  student: ManagedStudent;
}

export function JoinForm({ invitation, code, student }: JoinFormProps) {
  const navigation = useNavigation();
  const toast = useToast();
  const { selectStudent } = useStudentSelection();
  const programsQuery = useLinkedPrograms(student.profileId);
  const join = useJoinProgram(invitation.id);
  const [hasConsent, setHasConsent] = useState(false);

  if (!student.canDecide) {
    return (
      <Banner
        tone="info"
        message={`A parent who manages ${getFirstName(student.displayName)}’s profile needs to accept this invitation.`}
      />
    );
  }

  function handleJoined() {
    playSuccessHaptic();
    toast.showSuccess(`Welcome to ${invitation.organizationName}!`);
    selectStudent(student.profileId);
    navigation.goBack();
  }

  return (
    <QueryState query={programsQuery} skeleton={<SkeletonCard lineCount={2} />}>
      {(programs) => (
        <>
          <Banner tone="info" icon="eye" message={describeAccess(invitation, programs)} />
          {programs.joinConsentText && (
            <CheckboxRow
              label="I give my consent"
              description={programs.joinConsentText}
              isChecked={hasConsent}
              onChange={setHasConsent}
            />
          )}
          <ErrorBanner error={join.error} />
          <Button
            label="Join program"
            isDisabled={programs.joinConsentText !== null && !hasConsent}
            isLoading={join.isPending}
            onPress={() =>
              join.mutate(
                { profileId: student.profileId, code, consentText: programs.joinConsentText },
                { onSuccess: handleJoined },
              )
            }
          />
        </>
      )}
    </QueryState>
  );
}
