import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { ContactRequestResponse } from '@/api/generated';
import { CountBadge, Text } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useOpenThread } from '@/hooks/messaging/useOpenThread';
import { useUnsentMessages } from '@/hooks/messaging/useThread';
import { formatCompactTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { CounterpartSummary } from './CounterpartSummary';
import { getCounterpart, getStudentLabel, getThreadPreview } from './requestText';

export const ThreadRow = memo(function ThreadRow({ request }: { request: ContactRequestResponse }) {
  const viewer = useCurrentUser();
  const openThread = useOpenThread();
  const counterpart = getCounterpart(request, viewer);
  const details = joinDetails(getStudentLabel(request, viewer), counterpart.details);
  const failedMessage = useUnsentMessages(request.id).find(({ failure }) => failure !== null);
  const preview = failedMessage
    ? `Not sent: ${failedMessage.body}`
    : getThreadPreview(request, viewer);
  const isUnread = request.unreadCount > 0;
  const previewColor = isUnread ? 'text' : 'textMuted';

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        counterpart.name,
        details,
        isUnread && `${request.unreadCount} unread`,
        preview,
      )}
      onPress={() => openThread(request)}
      className="py-3.5 active:opacity-70"
    >
      <CounterpartSummary
        counterpart={{ ...counterpart, details }}
        accessory={
          <Text variant="caption" color={isUnread ? 'accentText' : 'textMuted'}>
            {formatCompactTimestamp(request.lastActivityAt)}
          </Text>
        }
      >
        <View className="mt-0.5 flex-row items-center gap-3">
          <Text
            variant={isUnread ? 'bodyMedium' : 'body'}
            color={failedMessage ? 'danger' : previewColor}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          <CountBadge count={request.unreadCount} />
        </View>
      </CounterpartSummary>
    </Pressable>
  );
});
