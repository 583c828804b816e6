import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import type { ReportStatus, ReportSummary } from '@/api/generated';
import {
  Card,
  EmptyState,
  Icon,
  IconTile,
  PagedList,
  SkeletonCard,
  SkeletonGroup,
  StatusTag,
  Text,
} from '@/components/ui';
import { useReports } from '@/hooks/moderation/useAdminQueues';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { formatTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { ReportReason } from './ReportReason';
import { REPORT_TARGETS, RESOLUTION_TAGS } from './reportText';

const EMPTY_STATES = {
  open: { title: 'No open reports', message: 'New reports appear here, oldest first.' },
  closed: { title: 'Nothing closed yet', message: 'Resolved reports stay here for one year.' },
};

const ReportCard = memo(function ReportCard({ report }: { report: ReportSummary }) {
  const navigation = useNavigation();
  const { label, icon, color } = REPORT_TARGETS[report.targetType];

  return (
    <Card onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} color={color} size={44} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={1}>
            {report.subjectName}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(label, formatTimestamp(report.createdAt))}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="iconMuted" />
      </View>
      <ReportReason reason={report.reason} maxLineCount={2} />
      {report.resolution && (
        <View className="flex-row">
          <StatusTag {...RESOLUTION_TAGS[report.resolution]} />
        </View>
      )}
    </Card>
  );
});

export function ReportList({ status }: { status: ReportStatus }) {
  const query = useReports(status);
  useRefetchOnFocus(query.refetch);

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <ReportCard report={item} />}
      skeleton={
        <SkeletonGroup>
          <SkeletonCard lineCount={2} />
          <SkeletonCard lineCount={2} />
          <SkeletonCard lineCount={2} />
        </SkeletonGroup>
      }
      empty={
        <EmptyState
          icon="flag"
          {...EMPTY_STATES[status]}
          actionLabel="Check again"
          onAction={query.refetch}
        />
      }
    />
  );
}
