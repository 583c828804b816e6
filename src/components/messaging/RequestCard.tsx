import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { ContactRequestResponse } from '@/api/generated';
import { Card, StatusTag, Text } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useOpenThread } from '@/hooks/messaging/useOpenThread';
import { joinDetails } from '@/utils/text';

import { AnswerButtons } from './AnswerButtons';
import { CounterpartSummary } from './CounterpartSummary';
import {
  getCounterpart,
  getRequestDates,
  getRestrictionText,
  getStudentLabel,
  isAwaitingAnswer,
  REMOVED_TEXT,
  STATUS_TAGS,
} from './requestText';

interface RequestCardProps {
  request: ContactRequestResponse;
}

export const RequestCard = memo(function RequestCard({ request }: RequestCardProps) {
  const viewer = useCurrentUser();
  const openThread = useOpenThread();
  const needsAnswer = isAwaitingAnswer(request, viewer);

  return (
    <Card isFeatured={needsAnswer}>
      <Pressable
        role="button"
        onPress={() => openThread(request)}
        className="gap-3 active:opacity-70"
      >
        <CounterpartSummary counterpart={getCounterpart(request, viewer)} isMultiline />
        <Text color={needsAnswer ? 'text' : 'textMuted'} numberOfLines={needsAnswer ? 6 : 2}>
          {request.message ?? REMOVED_TEXT}
        </Text>
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color="textMuted" className="flex-1">
            {joinDetails(getStudentLabel(request, viewer), getRequestDates(request))}
          </Text>
          <StatusTag {...STATUS_TAGS[request.status]} />
        </View>
      </Pressable>
      {needsAnswer && request.pauseReason && (
        <Text variant="caption" color="warning">
          {getRestrictionText(request, viewer)}
        </Text>
      )}
      {needsAnswer && (
        // The key keeps a recycled row from showing another request's progress.
        <AnswerButtons key={request.id} request={request} size="small" onAccepted={openThread} />
      )}
    </Card>
  );
});
