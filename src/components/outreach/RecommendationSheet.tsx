import { z } from 'zod';

import type { ApplicationResponse, RecommendationResponse } from '@/api/generated';
import { zRecommendationDetails } from '@/api/generated/zod.gen';
import {
  Button,
  FormChipGroup,
  FormDateField,
  FormSelectField,
  FormSheet,
  FormTextField,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useOutreachMutations } from '@/hooks/outreach/useOutreach';
import { useZodForm } from '@/hooks/useZodForm';

import { RECOMMENDATION_STATUS_OPTIONS } from './statuses';

const { recommenderName, recommenderRole } = zRecommendationDetails.shape;

const recommendationSchema = zRecommendationDetails.extend({
  recommenderName: z.string().trim().min(1, 'Enter who you asked.'),
});

interface RecommendationSheetProps {
  profileId: string;
  recommendation: RecommendationResponse;
  isNew: boolean;
  applications: ApplicationResponse[];
  isOpen: boolean;
  onClose: () => void;
}

export function RecommendationSheet({
  profileId,
  recommendation,
  isNew,
  applications,
  isOpen,
  onClose,
}: RecommendationSheetProps) {
  const { saveRecommendation, deleteRecommendation } = useOutreachMutations(profileId);
  const confirm = useConfirm();
  const toast = useToast();
  const path = { profile_id: profileId, recommendation_id: recommendation.id };

  const form = useZodForm({
    schema: recommendationSchema,
    enableReinitialize: true,
    initialValues: recommendation,
    async onSubmit(body) {
      await saveRecommendation.mutateAsync({ path, body });
      onClose();
    },
  });

  async function removeRecommendation() {
    const isConfirmed = await confirm({
      title: `Remove ${recommendation.recommenderName}?`,
      message: 'This only changes your list. They won’t be told.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed)
      await deleteRecommendation.mutateAsync({ path }).then(onClose, toast.showError);
  }

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={isNew ? 'New recommendation' : 'Edit recommendation'}
      subtitle="Marquee keeps track of the ask, never the letter."
      form={form}
      submitLabel="Save"
      error={form.submitError}
    >
      <FormTextField
        name="recommenderName"
        label="Who you asked"
        autoCapitalize="words"
        maxLength={recommenderName.maxLength ?? undefined}
      />
      <FormTextField
        name="recommenderRole"
        label="Their role"
        placeholder="English teacher"
        maxLength={recommenderRole.maxLength ?? undefined}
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
      {!isNew && (
        <Button label="Remove from list" variant="dangerText" onPress={removeRecommendation} />
      )}
    </FormSheet>
  );
}
