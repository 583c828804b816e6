import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { ApplicationSheet } from '@/components/outreach/ApplicationSheet';
import { ApplicationSummary } from '@/components/outreach/ApplicationSummary';
import { DeadlinesCard } from '@/components/outreach/DeadlinesCard';
import { ShareLinkCard } from '@/components/outreach/ShareLinkCard';
import {
  Button,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  SkeletonCard,
  SkeletonGroup,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useCanChangeOutreach } from '@/hooks/outreach/useCanChangeOutreach';
import { useOutreach, useOutreachMutations } from '@/hooks/outreach/useOutreach';

export function ApplicationScreen({ route }: StaticScreenProps<{ applicationId: string }>) {
  const { applicationId } = route.params;
  const navigation = useNavigation();
  const { profileId, isUnder13 } = useSelectedStudent();
  const query = useOutreach(profileId);
  const { deleteApplication } = useOutreachMutations(profileId);
  const canChange = useCanChangeOutreach();
  const confirm = useConfirm();
  const toast = useToast();
  const [isEditing, setIsEditing] = useState(false);

  const application = query.data?.applications.find(({ id }) => id === applicationId);

  async function removeSchool() {
    const isConfirmed = await confirm({
      title: 'Remove this school?',
      message: 'Its notes and deadlines go too, and its share link stops working.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const path = { profile_id: profileId, application_id: applicationId };
    await deleteApplication.mutateAsync({ path }).then(navigation.goBack, toast.showError);
  }

  return (
    <Screen
      header="back"
      title="Application"
      onRefresh={query.refetch}
      headerRight={
        application &&
        canChange && (
          <IconButton icon="pencil" label="Edit school" onPress={() => setIsEditing(true)} />
        )
      }
      footer={
        application &&
        !isUnder13 && (
          <Button
            label="Write an introduction"
            icon="mail"
            onPress={() => navigation.navigate('Introduction', { applicationId })}
          />
        )
      }
    >
      <QueryState
        query={query}
        skeleton={
          <SkeletonGroup>
            <SkeletonCard lineCount={3} />
            <SkeletonCard lineCount={3} />
          </SkeletonGroup>
        }
      >
        {({ shareBlocker }) =>
          application ? (
            <>
              <ApplicationSummary application={application} />
              <DeadlinesCard application={application} />
              <ShareLinkCard application={application} blocker={shareBlocker} />
              {canChange && (
                <Button label="Remove school" variant="dangerText" onPress={removeSchool} />
              )}
              <ApplicationSheet
                profileId={profileId}
                application={application}
                isOpen={isEditing}
                onClose={() => setIsEditing(false)}
              />
            </>
          ) : (
            <EmptyState
              icon="school"
              title="This school is no longer on the list"
              message="Someone in your family may have removed it."
              actionLabel="Go back"
              onAction={navigation.goBack}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
