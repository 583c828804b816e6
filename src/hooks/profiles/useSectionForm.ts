import { useNavigation } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import { useState } from 'react';
import type { z } from 'zod';

import type { ProfileDetail, SectionName } from '@/api/generated';
import { useToast } from '@/components/ui';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useZodForm } from '@/hooks/useZodForm';

import { useSaveSection, type SectionRequest } from './useSaveSection';

interface SectionFormOptions<Values, Content> {
  profile: ProfileDetail;
  section: SectionName;
  schema: z.ZodType<Content>;
  /** The form's values for the section as `profile` holds it. */
  savedValues: Values;
  request: SectionRequest<NoInfer<Content>>;
  onSaved?: () => void;
}

/**
 * A form that replaces one section and then leaves the screen. It follows the server's content
 * until the first edit. From then on it keeps the draft and the version that the draft is based on.
 */
export function useSectionForm<Values extends FormikValues, Content>({
  profile,
  section,
  schema,
  savedValues,
  request,
  onSaved,
}: SectionFormOptions<Values, Content>) {
  const navigation = useNavigation();
  const toast = useToast();
  const latest = { version: profile.sections[section].version, values: savedValues };
  const [base, setBase] = useState(latest);

  const saveSection = useSaveSection({
    profileId: profile.id,
    section,
    request,
    onConflict: (version) => setBase((previous) => ({ ...previous, version })),
  });

  const form = useZodForm({
    schema,
    initialValues: base.values,
    enableReinitialize: true,
    async onSubmit(content) {
      await saveSection.mutateAsync({ ...content, version: base.version });
      onSaved?.();
      toast.showSuccess('Saved');
      allowLeaving();
      // After the user has left during a slow save, going back would pop another screen.
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.dirty);

  if (!form.dirty && base.version !== latest.version) setBase(latest);

  function discardDraft() {
    setBase(latest);
    form.resetForm({ values: latest.values });
  }

  return { form, discardDraft };
}

export type SectionFormState<Values extends FormikValues> = ReturnType<
  typeof useSectionForm<Values, unknown>
>;
