import { useState } from 'react';

import type { RosterStudent } from '@/api/generated';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, IconButton, useConfirm, useToast, type SheetAction } from '@/components/ui';
import { useRemoveStudent } from '@/hooks/programs/useRoster';

import { TeamSheet } from './TeamSheet';

interface StudentMenuButtonProps {
  student: RosterStudent;
  onRemoved: () => void;
}

export function StudentMenuButton({ student, onRemoved }: StudentMenuButtonProps) {
  const confirm = useConfirm();
  const toast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'team' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const removeStudent = useRemoveStudent(student.profileId, {
    onRemoved() {
      toast.showSuccess(`${student.displayName} is off your roster.`);
      onRemoved();
    },
  });

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove ${student.displayName}?`,
      message: 'They keep their profile and tasks. You’ll stop seeing them unless they join again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed)
      removeStudent.mutate(undefined, { onError: (error) => toast.showError(error) });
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
