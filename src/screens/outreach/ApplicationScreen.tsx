import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { ViewOnlyBanner } from '@/components/families/ViewOnlyBanner';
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
} from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useCanChangeStudent } from '@/hooks/families/useCanChangeStudent';
import { useOutreach, useOutreachMutations } from '@/hooks/outreach/useOutreach';
import { useOfflineMessage } from '@/hooks/tracker/useOfflineMessage';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

export function ApplicationScreen({ route }: StaticScreenProps<{ applicationId: string }>) {
  const { applicationId } = route.params;
  const navigation = useNavigation();
  const { profileId, isUnder13 } = useSelectedStudent();
  const query = useOutreach(profileId);
  const { deleteApplication } = useOutreachMutations(profileId);
  const canChange = useCanChangeStudent();
  const runConfirmedAction = useConfirmedAction();
  const offlineMessage = useOfflineMessage();
  const [isEditing, setIsEditing] = useState(false);

  const application = query.data?.applications.find(({ id }) => id === applicationId);

  async function removeSchool() {
    const path = { profile_id: profileId, application_id: applicationId };
    const isRemoved = await runConfirmedAction({
      prompt: {
        title: 'Remove this school?',
        message: 'Its notes and deadlines go too, and its share link stops working.',
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      perform: () => deleteApplication.mutateAsync({ path }),
      successMessage: 'School removed.',
    });
    if (isRemoved && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header="back"
      title="Application"
      offlineMessage={offlineMessage}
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
              <ViewOnlyBanner />
              <ApplicationSummary application={application} />
              <DeadlinesCard application={application} />
              <ShareLinkCard application={application} blocker={shareBlocker} />
              {canChange && (
                <Button label="Remove school" variant="dangerText" onPress={removeSchool} />
              )}
              {isEditing && (
                <ApplicationSheet
                  profileId={profileId}
                  application={application}
                  onClose={() => setIsEditing(false)}
                />
              )}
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
