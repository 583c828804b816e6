import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { createStudentMutation } from '@/api/generated/@tanstack/react-query.gen';
import { SetupMenuButton } from '@/components/accounts/SetupMenuButton';
import { FamilyInvitationsCard } from '@/components/families/FamilyInvitationsCard';
import {
  GUARDIAN_STATEMENT,
  GuardianStatementField,
  guardianSchema,
} from '@/components/families/GuardianStatementField';
import {
  emptyNewProfile,
  NewProfileFields,
  newProfileSchema,
} from '@/components/profiles/NewProfileFields';
import {
  Button,
  ErrorBanner,
  FieldErrorsBanner,
  Form,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
} from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useOpenLinkedStudent } from '@/hooks/families/useOpenLinkedStudent';
import { useSubmissionId } from '@/hooks/useSubmissionId';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useZodForm } from '@/hooks/useZodForm';

const newStudentSchema = z.intersection(newProfileSchema, guardianSchema);

/** A new parent's setup step, and later the way to add a sibling. */
export function AddStudentScreen() {
  const navigation = useNavigation();
  const isSetupStep = useCurrentUser().setupStep !== null;
  const createStudent = useMutation(createStudentMutation());
  const submissionId = useSubmissionId();
  const openLinkedStudent = useOpenLinkedStudent();

  const form = useZodForm({
    schema: newStudentSchema,
    initialValues: { ...emptyNewProfile, isGuardian: false },
    async onSubmit({ displayName, track, discipline, gradYear, birthDate }) {
      const profile = { displayName, track, discipline, gradYear, birthDate };
      const linkId = submissionId.getId(profile);
      const { profileId } = await createStudent.mutateAsync({
        body: { ...profile, linkId, guardianStatement: GUARDIAN_STATEMENT },
      });
      allowLeaving();
      await openLinkedStudent(profileId);
    },
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.dirty);

  return (
    <Screen
      title="Add a student"
      header={isSetupStep ? 'large' : 'back'}
      headerRight={isSetupStep && <SetupMenuButton />}
      footer={
        <>
          <ErrorBanner error={form.submitError} />
          <FieldErrorsBanner form={form} />
          <Button label="Create profile" onPress={form.submitForm} />
        </>
      }
    >
      <FamilyInvitationsCard />
      <ListCard>
        <ListRow
          icon="key"
          title="I have an invitation code"
          subtitle="For a student who is already on Marquee"
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
      </ListCard>
      <SectionHeader title="Start a new profile" subtitle="It stays private until you share it." />
      <Form form={form}>
        <NewProfileFields isForChild />
        <GuardianStatementField />
      </Form>
    </Screen>
  );
}
