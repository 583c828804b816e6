import type { StaticScreenProps } from '@react-navigation/native';

import { ReportedFamilyCard } from '@/components/moderation/ReportedFamilyCard';
import { ReportedMediaCard } from '@/components/moderation/ReportedMediaCard';
import { ReportOverview } from '@/components/moderation/ReportOverview';
import { ResolveButton } from '@/components/moderation/ResolveButton';
import { QueryState, Screen, SkeletonCard, SkeletonGroup, SkeletonRows } from '@/components/ui';
import { useReport } from '@/hooks/moderation/useAdminQueues';

export function ReportDetailScreen({ route }: StaticScreenProps<{ reportId: string }>) {
  const query = useReport(route.params.reportId);

  return (
    <Screen
      title="Report"
      header="back"
      onRefresh={query.refetch}
      footer={query.data?.status === 'open' && <ResolveButton report={query.data} />}
    >
      <QueryState
        query={query}
        skeleton={
          <SkeletonGroup>
            <SkeletonRows count={1} />
            <SkeletonCard lineCount={2} />
            <SkeletonCard lineCount={4} />
          </SkeletonGroup>
        }
      >
        {(report) => (
          <>
            <ReportOverview report={report} />
            {report.profile && (
              <>
                <ReportedMediaCard reportId={report.id} items={report.profile.media} />
                <ReportedFamilyCard reportId={report.id} profile={report.profile} />
              </>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
