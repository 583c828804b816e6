import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorCodeMessage } from '@/api/errors';
import type { Family, LinkedParent, ManagedStudent } from '@/api/generated';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, Avatar, IconButton, ListRow, type SheetAction } from '@/components/ui';
import { useUnlinkParent } from '@/hooks/families/useFamily';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatShortDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { buildRemovalPrompt } from './linkedParentText';

interface LinkedParentRowProps {
  parent: LinkedParent;
  student: ManagedStudent;
  family: Family;
}

export function LinkedParentRow({ parent, student, family }: LinkedParentRowProps) {
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const unlinkParent = useUnlinkParent(student.profileId, {
    // The screen would otherwise switch to another student's parents under the reader.
    onUnlinked: () => parent.isCaller && navigation.goBack(),
  });

  function confirmRemoval() {
    return runConfirmedAction({
      prompt: buildRemovalPrompt(parent, student, family),
      perform: () => unlinkParent.mutateAsync(parent.linkId),
      successMessage: parent.isCaller ? 'You left the profile.' : 'Parent removed.',
    });
  }

  const actions: SheetAction[] = [];
  if (!parent.isCaller) {
    actions.push({
      label: 'Report a wrong link',
      description: 'This person isn’t a parent or guardian.',
      icon: 'flag',
      onPress: () => setOpenSheet('report'),
    });
  }
  if (parent.canRemove) {
    actions.push({
      label: parent.isCaller ? 'Leave this profile' : 'Remove parent',
      icon: parent.isCaller ? 'exit' : 'person-remove',
      isDestructive: true,
      onPress: confirmRemoval,
    });
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={parent.displayName} size={40} />}
        title={parent.isCaller ? `${parent.displayName} (you)` : parent.displayName}
        subtitle={joinDetails(
          parent.canEdit ? 'Can edit' : 'View only',
          `Since ${formatShortDate(parent.linkedAt)}`,
        )}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={`Options for ${parent.displayName}`}
            variant="plain"
            color="iconMuted"
            isLoading={unlinkParent.isPending}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={parent.displayName}
        subtitle={actions.length === 0 ? getErrorCodeMessage('only_profile_manager') : undefined}
        actions={actions}
      />
      <ReportSheet
        targetType="parent_link"
        targetId={parent.linkId}
        subjectName={parent.displayName}
        isOpen={openSheet === 'report'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
