import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Outreach, RecommendationResponse } from '@/api/generated';
import { ListCard, ListRow, StatusTag, TextLink } from '@/components/ui';
import { useCanChangeOutreach } from '@/hooks/outreach/useCanChangeOutreach';
import { formatShortDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { RecommendationSheet } from './RecommendationSheet';
import { RECOMMENDATION_STATUSES } from './statuses';

function createEmptyRecommendation(): RecommendationResponse {
  return {
    id: randomUUID(),
    recommenderName: '',
    recommenderRole: '',
    dueDate: null,
    status: 'requested',
    applicationIds: [],
  };
}

interface RecommendationsCardProps {
  profileId: string;
  outreach: Outreach;
}

export function RecommendationsCard({ profileId, outreach }: RecommendationsCardProps) {
  const { applications, recommendations } = outreach;
  const canChange = useCanChangeOutreach();
  const [selected, setSelected] = useState(createEmptyRecommendation);
  const [isEditing, setIsEditing] = useState(false);

  function openSheet(recommendation: RecommendationResponse) {
    setSelected(recommendation);
    setIsEditing(true);
  }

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
          recommendations.length === 0 ? 'Keep track of who you asked, and thank them.' : undefined
        }
        accessory={
          canChange && (
            <TextLink
              label="Add"
              accessibilityLabel="Add a recommendation"
              onPress={() => openSheet(createEmptyRecommendation())}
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
            onPress={canChange ? () => openSheet(recommendation) : undefined}
          />
        ))}
      </ListCard>
      <RecommendationSheet
        profileId={profileId}
        recommendation={selected}
        isNew={selected.recommenderName === ''}
        applications={applications}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
