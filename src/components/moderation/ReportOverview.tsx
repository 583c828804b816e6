import { useState } from 'react';
import { View } from 'react-native';

import type { ReportDetail } from '@/api/generated';
import { Button, Card, IconTile, StatusTag, Text } from '@/components/ui';
import { formatDateTime } from '@/utils/dates';
import { roleLabels } from '@/utils/roles';
import { joinDetails } from '@/utils/text';

import { ReportReason } from './ReportReason';
import { REPORT_TARGETS, RESOLUTION_TAGS } from './reportText';

const OPEN_TAG = { label: 'Open', tone: 'info' } as const;
const EVIDENCE_PREVIEW_LINE_COUNT = 5;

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
        <ReportReason reason={report.reason} />
      </Card>
      <EvidenceCard evidence={report.evidence} />
    </>
  );
}

/** A profile's evidence is long, and would push its media and parents far down the screen. */
function EvidenceCard({ evidence }: { evidence: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = evidence.split('\n');
  const isCollapsed = !isExpanded && lines.length > EVIDENCE_PREVIEW_LINE_COUNT;

  return (
    <Card title="Evidence" subtitle="Copied when the report was sent" isFeatured>
      <View className="rounded-poster bg-surface p-4">
        <Text selectable>
          {isCollapsed ? lines.slice(0, EVIDENCE_PREVIEW_LINE_COUNT).join('\n') : evidence}
        </Text>
      </View>
      {isCollapsed && (
        <Button
          label={`Show all ${lines.length} lines`}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
