import { z } from 'zod';

import type {
  ApplicationResponse,
  RecommendationDetails,
  RecommendationResponse,
} from '@/api/generated';
import { zRecommendationDetails } from '@/api/generated/zod.gen';
import {
  Button,
  FormChipGroup,
  FormDateField,
  FormSelectField,
  FormSheet,
  FormTextField,
} from '@/components/ui';
import { useOutreachMutations } from '@/hooks/outreach/useOutreach';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useSubmissionId } from '@/hooks/useSubmissionId';
import { useZodForm } from '@/hooks/useZodForm';
import { getMaxLength } from '@/utils/textSchemas';

import { RECOMMENDATION_STATUS_OPTIONS } from './statuses';

const { recommenderName, recommenderRole } = zRecommendationDetails.shape;

const recommendationSchema = zRecommendationDetails.extend({
  recommenderName: z.string().trim().min(1, 'Enter who you asked.'),
});

const EMPTY_RECOMMENDATION: RecommendationDetails = {
  recommenderName: '',
  recommenderRole: '',
  dueDate: null,
  status: 'requested',
  applicationIds: [],
};

interface RecommendationSheetProps {
  profileId: string;
  /** Null adds a recommendation. */
  recommendation: RecommendationResponse | null;
  applications: ApplicationResponse[];
  onClose: () => void;
}

export function RecommendationSheet({
  profileId,
  recommendation,
  applications,
  onClose,
}: RecommendationSheetProps) {
  const { saveRecommendation, deleteRecommendation } = useOutreachMutations(profileId);
  const submissionId = useSubmissionId();
  const runConfirmedAction = useConfirmedAction();
  const buildPath = (id: string) => ({ profile_id: profileId, recommendation_id: id });

  const form = useZodForm({
    schema: recommendationSchema,
    initialValues: recommendation ?? EMPTY_RECOMMENDATION,
    async onSubmit(body) {
      const path = buildPath(recommendation?.id ?? submissionId.getId(body));
      await saveRecommendation.mutateAsync({ path, body });
      onClose();
    },
  });

  async function removeRecommendation({ id, recommenderName: name }: RecommendationResponse) {
    const isRemoved = await runConfirmedAction({
      prompt: {
        title: `Remove ${name}?`,
        message: 'This only changes your list. They won’t be told.',
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      perform: () => deleteRecommendation.mutateAsync({ path: buildPath(id) }),
      successMessage: 'Recommendation removed.',
    });
    if (isRemoved) onClose();
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={recommendation ? 'Edit recommendation' : 'New recommendation'}
      subtitle="Marquee keeps track of the ask, never the letter."
      form={form}
      submitLabel="Save"
      error={form.submitError}
    >
      <FormTextField
        name="recommenderName"
        label="Who you asked"
        autoCapitalize="words"
        maxLength={getMaxLength(recommenderName)}
      />
      <FormTextField
        name="recommenderRole"
        label="Their role"
        placeholder="English teacher"
        maxLength={getMaxLength(recommenderRole)}
        isOptional
      />
      <FormSelectField name="status" label="Status" options={RECOMMENDATION_STATUS_OPTIONS} />
      <FormDateField name="dueDate" label="Due date" isOptional />
      {applications.length > 0 && (
        <FormChipGroup
          name="applicationIds"
          label="For which schools"
          options={applications.map(({ id, schoolName }) => ({ value: id, label: schoolName }))}
        />
      )}
      {recommendation && (
        <Button
          label="Remove from list"
          variant="dangerText"
          onPress={() => removeRecommendation(recommendation)}
        />
      )}
    </FormSheet>
  );
}
