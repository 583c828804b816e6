import { z } from 'zod';

import type { ReportTargetType } from '@/api/generated';
import { FormChoiceGroup, FormSheet, FormTextField, Text, useToast } from '@/components/ui';
import { useSendReport } from '@/hooks/moderation/useSendReport';
import { useZodForm } from '@/hooks/useZodForm';

import { REPORT_TARGETS } from './reportText';

const OTHER_REASON = 'Something else';
// The chosen reason and the details are sent together, within the server's limit on `reason`.
const MAX_DETAILS_LENGTH = 900;

const reportSchema = z
  .object({ category: z.string().min(1, 'Choose a reason.'), details: z.string().trim() })
  .refine(({ category, details }) => category !== OTHER_REASON || details !== '', {
    path: ['details'],
    error: 'Tell us what happened.',
  });

interface ReportSheetProps {
  targetType: ReportTargetType;
  targetId: string;
  /** The person who is reported. Without it, the title names the kind of target. */
  subjectName?: string;
  isOpen: boolean;
  onClose: () => void;
  onReported?: () => void;
}

export function ReportSheet({
  targetType,
  targetId,
  subjectName,
  isOpen,
  onClose,
  onReported,
}: ReportSheetProps) {
  const toast = useToast();
  const sendReport = useSendReport();
  const { label, reasons } = REPORT_TARGETS[targetType];

  const form = useZodForm({
    schema: reportSchema,
    initialValues: { category: '', details: '' },
    async onSubmit({ category, details }, { resetForm }) {
      const reason = details ? `${category}\n${details}` : category;
      await sendReport.mutateAsync({ targetType, targetId, reason });
      toast.showSuccess('Thanks for telling us. We’ll look into it.');
      resetForm();
      onClose();
      onReported?.();
    },
  });

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Report ${subjectName ?? `this ${label.toLowerCase()}`}`}
      subtitle="Only Marquee’s team sees your report."
      form={form}
      error={form.submitError}
      submitLabel="Send report"
    >
      <FormChoiceGroup
        name="category"
        label="What’s wrong?"
        options={[...reasons, OTHER_REASON].map((reason) => ({ value: reason, title: reason }))}
      />
      <FormTextField
        name="details"
        label="Details"
        placeholder="Anything that helps us understand"
        isOptional={form.values.category !== OTHER_REASON}
        multiline
        maxLength={MAX_DETAILS_LENGTH}
      />
      <Text variant="caption" color="textMuted">
        If anyone is in danger right now, call 911.
      </Text>
    </FormSheet>
  );
}
