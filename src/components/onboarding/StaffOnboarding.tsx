import { MembershipFields } from '@/components/accounts/MembershipFields';
import { NameField } from '@/components/accounts/NameField';
import { useOnboardStaff } from '@/hooks/accounts/useOnboarding';
import { useZodForm } from '@/hooks/useZodForm';
import { membershipSchema, nameFormSchema } from '@/utils/accountSchemas';
import { roleLabels } from '@/utils/roles';

import { OnboardingForm } from './OnboardingForm';

const schema = membershipSchema.extend(nameFormSchema.shape);

const INTRODUCTIONS = {
  recruiter: 'Most students here are minors, so we verify every recruiter before they can search.',
  leader: 'Most students here are minors, so we verify every leader before they invite a roster.',
};

export function StaffOnboarding({ role }: { role: 'recruiter' | 'leader' }) {
  const onboard = useOnboardStaff();
  const form = useZodForm({
    schema,
    initialValues: {
      displayName: '',
      organizationName: '',
      organizationType: null,
      title: '',
      staffUrl: '',
    },
    onSubmit: (details) => onboard.mutateAsync({ body: { ...details, role } }),
  });

  return (
    <OnboardingForm
      form={form}
      title={roleLabels[role]}
      heading="Where do you work?"
      introduction={INTRODUCTIONS[role]}
      submitLabel="Send for verification"
    >
      <NameField />
      <MembershipFields />
    </OnboardingForm>
  );
}
