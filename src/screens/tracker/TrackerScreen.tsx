import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { StudentSwitcher } from '@/components/families/StudentSwitcher';
import { ApplicationsPanel } from '@/components/outreach/ApplicationsPanel';
import { NewApplicationSheet } from '@/components/outreach/NewApplicationSheet';
import { NewTaskSheet } from '@/components/tracker/NewTaskSheet';
import { TaskList } from '@/components/tracker/TaskList';
import { IconButton, Screen, SegmentedControl } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useOfflineMessage } from '@/hooks/tracker/useOfflineMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { invalidateTasks } from '@/services/tracker/taskCache';

type Segment = 'tasks' | 'applications';

const SEGMENT_OPTIONS: { value: Segment; label: string }[] = [
  { value: 'tasks', label: 'Tasks' },
  { value: 'applications', label: 'Applications' },
];

export function TrackerScreen() {
  const queryClient = useQueryClient();
  const { profileId, canEdit } = useSelectedStudent();
  const isOnline = useIsOnline();
  const offlineMessage = useOfflineMessage();
  const [segment, setSegment] = useState<Segment>('tasks');
  const [openSheet, setOpenSheet] = useState<Segment | null>(null);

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
      <SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
      {segment === 'tasks' ? (
        <TaskList onAddTask={onAdd} />
      ) : (
        <ApplicationsPanel onAddApplication={onAdd} />
      )}
      <NewTaskSheet profileId={profileId} isOpen={openSheet === 'tasks'} onClose={closeAddSheet} />
      <NewApplicationSheet isOpen={openSheet === 'applications'} onClose={closeAddSheet} />
    </Screen>
  );
}
