import {
  emptyNewProfile,
  NewProfileFields,
  newProfileSchema,
} from '@/components/profiles/NewProfileFields';
import { useOnboardStudent } from '@/hooks/accounts/useOnboarding';
import { useZodForm } from '@/hooks/useZodForm';

import { OnboardingForm } from './OnboardingForm';

export function StudentOnboarding() {
  const onboard = useOnboardStudent();
  const form = useZodForm({
    schema: newProfileSchema,
    initialValues: emptyNewProfile,
    onSubmit: (body) => onboard.mutateAsync({ body }),
  });

  return (
    <OnboardingForm
      form={form}
      title="Student"
      heading="Let’s start with you"
      introduction="We use this to build your plan. Your profile stays private until you change that."
      submitLabel="Create my profile"
    >
      <NewProfileFields />
    </OnboardingForm>
  );
}
