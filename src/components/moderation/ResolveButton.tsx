import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ReportDetail, ReportResolution } from '@/api/generated';
import { ActionSheet, Button } from '@/components/ui';
import { useResolveReport } from '@/hooks/moderation/useAdminActions';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

import { describeResolution } from './reportText';

export function ResolveButton({ report }: { report: ReportDetail }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const navigation = useNavigation();
  const resolveReport = useResolveReport();
  const runConfirmedAction = useConfirmedAction();

  async function confirmResolution(resolution: ReportResolution) {
    const { label, consequence, successMessage } = describeResolution(report, resolution);
    const isResolved = await runConfirmedAction({
      prompt: {
        title: `${label}?`,
        message: consequence,
        confirmLabel: 'Confirm',
        isDestructive: resolution !== 'dismissed',
      },
      perform: () =>
        resolveReport.mutateAsync({ path: { report_id: report.id }, body: { resolution } }),
      successMessage,
    });
    if (isResolved && navigation.isFocused()) navigation.goBack();
  }

  const actions = report.allowedResolutions.map((resolution) => {
    const { label, icon, consequence } = describeResolution(report, resolution);
    return {
      label,
      icon,
      description: consequence,
      isDestructive: resolution !== 'dismissed',
      onPress: () => confirmResolution(resolution),
    };
  });

  return (
    <>
      <Button
        label="Resolve report"
        isLoading={resolveReport.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Your decision"
        subtitle="Each of these closes the report."
        actions={actions}
      />
    </>
  );
}
