import { useState } from 'react';

import type { RosterStudent } from '@/api/generated';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import { useRemoveStudent } from '@/hooks/programs/useRoster';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

import { TeamSheet } from './TeamSheet';

interface StudentMenuButtonProps {
  student: RosterStudent;
  onRemoved: () => void;
}

export function StudentMenuButton({ student, onRemoved }: StudentMenuButtonProps) {
  const runConfirmedAction = useConfirmedAction();
  const [openSheet, setOpenSheet] = useState<'menu' | 'team' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const removeStudent = useRemoveStudent(student.profileId, { onRemoved });

  function confirmRemoval() {
    return runConfirmedAction({
      prompt: {
        title: `Remove ${student.displayName}?`,
        message:
          'They keep their profile and tasks. You’ll stop seeing them unless they join again.',
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      perform: () => removeStudent.mutateAsync(),
      successMessage: `${student.displayName} is off your roster.`,
    });
  }

  const reportAction: SheetAction = {
    label: 'Report profile',
    icon: 'flag',
    onPress: () => setOpenSheet('report'),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Student options"
        isLoading={removeStudent.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet((sheet) => (sheet === 'menu' ? null : sheet))}
        title={student.displayName}
        actions={[
          {
            label: 'Change team',
            description: student.team ?? 'No team yet',
            icon: 'people',
            onPress: () => setOpenSheet('team'),
          },
          ...(student.isPrivate ? [] : [reportAction]),
          {
            label: 'Remove from roster',
            icon: 'person-remove',
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
      {openSheet === 'team' && <TeamSheet student={student} onClose={closeSheet} />}
      {openSheet === 'report' && (
        <ReportSheet
          isOpen
          onClose={closeSheet}
          targetType="profile"
          targetId={student.profileId}
          subjectName={student.displayName}
        />
      )}
    </>
  );
}
