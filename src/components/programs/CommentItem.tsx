import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CommentResponse } from '@/api/generated';
import { Avatar, Text } from '@/components/ui';
import { formatRelativeDay } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface CommentItemProps {
  comment: CommentResponse;
  accessory?: ReactNode;
  maxLineCount?: number;
}

export function CommentItem({ comment, accessory, maxLineCount }: CommentItemProps) {
  const leaderName = comment.leaderName ?? 'Former leader';

  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar name={leaderName} size={40} />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={1}>
            {leaderName}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(comment.organizationName, formatRelativeDay(comment.createdAt))}
          </Text>
        </View>
        {accessory}
      </View>
      <Text color={comment.body === null ? 'textMuted' : 'text'} numberOfLines={maxLineCount}>
        {comment.body ?? 'This comment was removed.'}
      </Text>
    </View>
  );
}
