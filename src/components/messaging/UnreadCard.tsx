import { Avatar, LinkCard, Text } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useInboxSummary } from '@/hooks/messaging/useInbox';
import { useOpenThread } from '@/hooks/messaging/useOpenThread';
import { formatCount } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { getCounterpart, getStudentLabel } from './requestText';

/** Leads to the latest unread thread or unanswered request. Renders nothing without one. */
export function UnreadCard() {
  const viewer = useCurrentUser();
  const openThread = useOpenThread();
  const { data: summary } = useInboxSummary();
  if (!summary?.latest) return null;

  const { latest, unreadMessageCount, pendingRequestCount } = summary;
  const { name } = getCounterpart(latest, viewer);
  const title =
    latest.status === 'pending'
      ? formatCount(pendingRequestCount, 'new contact request')
      : formatCount(unreadMessageCount, 'unread message');

  return (
    <LinkCard leading={<Avatar name={name} />} title={title} onPress={() => openThread(latest)}>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {joinDetails(getStudentLabel(latest, viewer), name, latest.recruiter?.organizationName)}
      </Text>
    </LinkCard>
  );
}
