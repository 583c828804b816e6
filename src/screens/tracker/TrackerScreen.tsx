import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { StudentSwitcher } from '@/components/families/StudentSwitcher';
import { ViewOnlyBanner } from '@/components/families/ViewOnlyBanner';
import { ApplicationSheet } from '@/components/outreach/ApplicationSheet';
import { ApplicationsPanel } from '@/components/outreach/ApplicationsPanel';
import { NewTaskSheet } from '@/components/tracker/NewTaskSheet';
import { TaskList } from '@/components/tracker/TaskList';
import { IconButton, Screen, SegmentedControl } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useOfflineMessage } from '@/hooks/tracker/useOfflineMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { invalidateTasks } from '@/services/tracker/taskCache';

type Segment = 'tasks' | 'applications';

export type TrackerParams = { segment: Segment };

const SEGMENT_OPTIONS: { value: Segment; label: string }[] = [
  { value: 'tasks', label: 'Tasks' },
  { value: 'applications', label: 'Applications' },
];

export function TrackerScreen({ route }: { route: { params?: TrackerParams } }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { profileId, canEdit } = useSelectedStudent();
  const isOnline = useIsOnline();
  const offlineMessage = useOfflineMessage();
  const [openSheet, setOpenSheet] = useState<Segment | null>(null);

  // The segment is a route param, so that a digest or a link can choose it.
  const segment = route.params?.segment ?? 'tasks';
  const selectSegment = (value: Segment) =>
    navigation.dispatch(CommonActions.setParams({ segment: value }));

  const openAddSheet = () => setOpenSheet(segment);
  const closeAddSheet = () => setOpenSheet(null);
  const onAdd = canEdit && isOnline ? openAddSheet : undefined;

  function refreshSegments() {
    return Promise.all([
      invalidateTasks(queryClient, profileId),
      queryClient.invalidateQueries({ queryKey: [{ _id: 'getOutreach' }] }),
    ]);
  }

  return (
    <Screen
      title="Tracker"
      offlineMessage={offlineMessage}
      onRefresh={refreshSegments}
      headerRight={
        canEdit && (
          <IconButton
            icon="add"
            label={segment === 'tasks' ? 'Add a task' : 'Add a school'}
            variant="accent"
            isDisabled={!isOnline}
            onPress={openAddSheet}
          />
        )
      }
    >
      <StudentSwitcher />
      <SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={selectSegment} />
      <ViewOnlyBanner />
      {segment === 'tasks' ? (
        <TaskList onAddTask={onAdd} />
      ) : (
        <ApplicationsPanel onAddApplication={onAdd} />
      )}
      {openSheet === 'tasks' && <NewTaskSheet profileId={profileId} onClose={closeAddSheet} />}
      {openSheet === 'applications' && (
        <ApplicationSheet
          profileId={profileId}
          onClose={closeAddSheet}
          onSaved={(applicationId) => navigation.navigate('Application', { applicationId })}
        />
      )}
    </Screen>
  );
}
