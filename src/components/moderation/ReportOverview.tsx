import { View } from 'react-native';

import type { ReportDetail } from '@/api/generated';
import { Card, IconTile, StatusTag, Text } from '@/components/ui';
import { formatDateTime } from '@/utils/dates';
import { roleLabels } from '@/utils/roles';
import { joinDetails } from '@/utils/text';

import { REPORT_TARGETS, RESOLUTION_TAGS } from './reportText';

const OPEN_TAG = { label: 'Open', tone: 'info' } as const;

function describeReporter({ reporterName, reporterRole }: ReportDetail): string {
  if (reporterName === null) return 'From an account that has since been deleted';
  return joinDetails(`From ${reporterName}`, reporterRole && roleLabels[reporterRole]);
}

export function ReportOverview({ report }: { report: ReportDetail }) {
  const { label, icon, color } = REPORT_TARGETS[report.targetType];

  return (
    <>
      <View className="flex-row items-center gap-3 py-1">
        <IconTile icon={icon} color={color} size={56} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {report.subjectName}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(label, formatDateTime(report.createdAt))}
          </Text>
        </View>
      </View>
      <Card
        title="Reason"
        subtitle={describeReporter(report)}
        accessory={
          <StatusTag {...(report.resolution ? RESOLUTION_TAGS[report.resolution] : OPEN_TAG)} />
        }
      >
        <Text selectable>{report.reason}</Text>
      </Card>
      <Card title="Evidence" subtitle="Copied when the report was sent" isFeatured>
        <View className="rounded-poster bg-surface p-4">
          <Text selectable>{report.evidence}</Text>
        </View>
      </Card>
    </>
  );
}
