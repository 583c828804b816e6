import type { ApplicationResponse, ApplicationStatus } from '@/api/generated';
import { Card, EmptyState, KpiRow, QueryState, SkeletonCard, SkeletonGroup } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useOutreach } from '@/hooks/outreach/useOutreach';

import { RecommendationsCard } from './RecommendationsCard';
import { ResumeCard } from './ResumeCard';
import { SchoolCards } from './SchoolCards';

function ApplicationTotals({ applications }: { applications: ApplicationResponse[] }) {
  function countWithStatus(...statuses: ApplicationStatus[]): number {
    return applications.filter(({ status }) => statuses.includes(status)).length;
  }

  return (
    <KpiRow
      items={[
        {
          label: applications.length === 1 ? 'School' : 'Schools',
          value: String(applications.length),
        },
        {
          label: 'In progress',
          value: String(countWithStatus('contacted', 'applied', 'audition_or_visit')),
          color: 'info',
        },
        { label: 'Offers', value: String(countWithStatus('offer')), color: 'success' },
      ]}
    />
  );
}

/** `onAddApplication` is omitted while nothing can be added. */
export function ApplicationsPanel({ onAddApplication }: { onAddApplication?: () => void }) {
  const { profileId, canEdit } = useSelectedStudent();
  const query = useOutreach(profileId);

  return (
    <QueryState
      query={query}
      offlineMessage="Connect once to load your schools. After that you can read them offline."
      skeleton={
        <SkeletonGroup>
          <SkeletonCard lineCount={2} />
          <SkeletonCard lineCount={2} />
          <SkeletonCard lineCount={4} />
        </SkeletonGroup>
      }
    >
      {(outreach) => (
        <>
          {outreach.applications.length === 0 ? (
            <Card>
              <EmptyState
                isCompact
                icon="school"
                title={canEdit ? 'Start your school list' : 'No schools yet'}
                message="Keep each school’s contact, deadlines and notes together, and send an introduction."
                actionLabel={onAddApplication && 'Add your first school'}
                onAction={onAddApplication}
              />
            </Card>
          ) : (
            <ApplicationTotals applications={outreach.applications} />
          )}
          <SchoolCards profileId={profileId} applications={outreach.applications} />
          <RecommendationsCard profileId={profileId} outreach={outreach} />
          <ResumeCard profileId={profileId} />
        </>
      )}
    </QueryState>
  );
}
