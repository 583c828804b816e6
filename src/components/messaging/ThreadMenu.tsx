import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ContactRequestResponse, ReportTargetType } from '@/api/generated';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useBlockActions } from '@/hooks/messaging/useBlocks';
import { useRequestActions } from '@/hooks/messaging/useRequestActions';

import { getCounterpart, isThreadOpen } from './requestText';

interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
  subjectName?: string;
}

export function ThreadMenu({ request }: { request: ContactRequestResponse }) {
  const { recruiter, student } = request;
  const viewer = useCurrentUser();
  const navigation = useNavigation();
  const requestActions = useRequestActions(request.id);
  const blockActions = useBlockActions(student.profileId);
  const [isOpen, setIsOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const { name, details } = getCounterpart(request, viewer);

  function buildReportAction(label: string, target: ReportTarget): SheetAction {
    return { label, icon: 'flag-outline', onPress: () => setReportTarget(target) };
  }

  function listRecruiterActions(): SheetAction[] {
    const { profileId } = student;
    return [
      {
        label: 'View profile',
        icon: 'person-outline',
        onPress: () => navigation.navigate('RecruiterProfile', { profileId }),
      },
      buildReportAction('Report profile', {
        targetType: 'profile',
        targetId: profileId,
        subjectName: name,
      }),
    ];
  }

  function listFamilyActions(): SheetAction[] {
    const actions = [
      buildReportAction('Report request', { targetType: 'request', targetId: request.id }),
    ];
    if (!recruiter) return actions;

    actions.push(
      buildReportAction('Report recruiter', {
        targetType: 'recruiter',
        targetId: recruiter.id,
        subjectName: name,
      }),
    );
    if (!request.canRespond) return actions;

    if (isThreadOpen(request)) {
      actions.push({
        label: 'End conversation',
        description: 'Stops new messages',
        icon: 'exit-outline',
        isDestructive: true,
        onPress: requestActions.end,
      });
    }
    actions.push(
      request.isBlocked
        ? {
            label: 'Unblock recruiter',
            icon: 'lock-open-outline',
            onPress: () => blockActions.unblock(recruiter),
          }
        : {
            label: 'Block recruiter',
            description: 'Also hides the profile from them',
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => blockActions.block(recruiter),
          },
    );
    return actions;
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Conversation options"
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={name}
        subtitle={`${details}\nTo report one message, tap it in the conversation.`}
        actions={viewer.role === 'recruiter' ? listRecruiterActions() : listFamilyActions()}
      />
      {reportTarget && (
        <ReportSheet isOpen onClose={() => setReportTarget(null)} {...reportTarget} />
      )}
    </>
  );
}
