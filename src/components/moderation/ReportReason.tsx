import { View } from 'react-native';

import { Text } from '@/components/ui';

interface ReportReasonProps {
  /** The chosen category on the first line, then the reporter's details. */
  reason: string;
  maxLineCount?: number;
}

export function ReportReason({ reason, maxLineCount }: ReportReasonProps) {
  const [category, ...detailLines] = reason.split('\n');

  return (
    <View className="gap-0.5">
      <Text variant="bodyStrong" numberOfLines={maxLineCount}>
        {category}
      </Text>
      {detailLines.length > 0 && (
        <Text color="textMuted" numberOfLines={maxLineCount}>
          {detailLines.join('\n')}
        </Text>
      )}
    </View>
  );
}
