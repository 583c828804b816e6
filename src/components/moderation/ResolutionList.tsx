import { useNavigation } from '@react-navigation/native';

import type { ReportDetail, ReportResolution } from '@/api/generated';
import { ListCard, ListRow, Spinner } from '@/components/ui';
import { useResolveReport } from '@/hooks/moderation/useAdminActions';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

import { describeResolution } from './reportText';

export function ResolutionList({ report }: { report: ReportDetail }) {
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

  const { isPending } = resolveReport;
  return (
    <ListCard title="Your decision" accessory={isPending && <Spinner label="Saving" />}>
      {report.allowedResolutions.map((resolution) => {
        const { label, icon, consequence } = describeResolution(report, resolution);
        return (
          <ListRow
            key={resolution}
            icon={icon}
            iconColor="success"
            title={label}
            subtitle={consequence}
            accessibilityLabel={label}
            isDestructive={resolution !== 'dismissed'}
            hasChevron
            onPress={isPending ? undefined : () => void confirmResolution(resolution)}
          />
        );
      })}
    </ListCard>
  );
}
