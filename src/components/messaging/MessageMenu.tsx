import { useState } from 'react';

import type { MessageResponse } from '@/api/generated';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useCopyText } from '@/hooks/useCopyText';

import { getMessageCaption } from './messageEntries';

interface MessageMenuProps {
  message: MessageResponse | null;
  onClose: () => void;
}

export function MessageMenu({ message, onClose }: MessageMenuProps) {
  const viewer = useCurrentUser();
  const copyText = useCopyText('Copied');
  const [reportedId, setReportedId] = useState<string | null>(null);

  function listActions({ id, body, senderId }: MessageResponse): SheetAction[] {
    const actions: SheetAction[] = [];
    if (body !== null) {
      actions.push({ label: 'Copy text', icon: 'copy-outline', onPress: () => copyText(body) });
    }
    // A deleted recruiter's message has no body here, but stays reportable.
    if (senderId !== viewer.id) {
      actions.push({
        label: 'Report message',
        icon: 'flag-outline',
        isDestructive: true,
        onPress: () => setReportedId(id),
      });
    }
    return actions;
  }

  const actions = message ? listActions(message) : [];

  return (
    <>
      <ActionSheet
        isOpen={actions.length > 0}
        onClose={onClose}
        title="Message options"
        subtitle={message ? getMessageCaption(message, viewer) : undefined}
        actions={actions}
      />
      {reportedId && (
        <ReportSheet
          isOpen
          onClose={() => setReportedId(null)}
          targetType="message"
          targetId={reportedId}
        />
      )}
    </>
  );
}
