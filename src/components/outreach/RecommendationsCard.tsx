import { useState } from 'react';

import type { Outreach, RecommendationResponse } from '@/api/generated';
import { ListCard, ListRow, StatusTag, TextLink } from '@/components/ui';
import { useCanChangeStudent } from '@/hooks/families/useCanChangeStudent';
import { formatShortDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { RecommendationSheet } from './RecommendationSheet';
import { RECOMMENDATION_STATUSES } from './statuses';

interface RecommendationsCardProps {
  profileId: string;
  outreach: Outreach;
}

export function RecommendationsCard({ profileId, outreach }: RecommendationsCardProps) {
  const { applications, recommendations } = outreach;
  const canChange = useCanChangeStudent();
  const [edit, setEdit] = useState<{ item: RecommendationResponse | null } | null>(null);

  function describeRecommendation({
    status,
    dueDate,
    recommenderRole,
    applicationIds,
  }: RecommendationResponse) {
    const schools = applications.filter(({ id }) => applicationIds.includes(id));
    return joinDetails(
      status === 'requested' && dueDate ? `Due ${formatShortDate(dueDate)}` : recommenderRole,
      schools.map(({ schoolName }) => schoolName).join(', '),
    );
  }

  return (
    <>
      <ListCard
        title="Recommendations"
        subtitle={
          recommendations.length === 0 ? 'Who was asked, and who has been thanked.' : undefined
        }
        accessory={
          canChange && (
            <TextLink
              label="Add"
              accessibilityLabel="Add a recommendation"
              onPress={() => setEdit({ item: null })}
            />
          )
        }
      >
        {recommendations.map((recommendation) => (
          <ListRow
            key={recommendation.id}
            title={recommendation.recommenderName}
            subtitle={describeRecommendation(recommendation)}
            trailing={<StatusTag {...RECOMMENDATION_STATUSES[recommendation.status]} />}
            onPress={canChange ? () => setEdit({ item: recommendation }) : undefined}
          />
        ))}
      </ListCard>
      {edit && (
        <RecommendationSheet
          profileId={profileId}
          recommendation={edit.item}
          applications={applications}
          onClose={() => setEdit(null)}
        />
      )}
    </>
  );
}
