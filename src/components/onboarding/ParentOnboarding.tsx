import { NameField } from '@/components/accounts/NameField';
import { ListCard, ListRow } from '@/components/ui';
import { useOnboardParent } from '@/hooks/accounts/useOnboarding';
import { useZodForm } from '@/hooks/useZodForm';
import { nameFormSchema } from '@/utils/accountSchemas';

import { OnboardingForm } from './OnboardingForm';

export function ParentOnboarding() {
  const onboard = useOnboardParent();
  const form = useZodForm({
    schema: nameFormSchema,
    initialValues: { displayName: '' },
    onSubmit: (body) => onboard.mutateAsync({ body }),
  });

  return (
    <OnboardingForm
      form={form}
      title="Parent or guardian"
      heading="First, about you"
      introduction="Next you’ll add your student or accept their invitation."
      submitLabel="Continue"
    >
      <NameField hint="Shown beside the messages you write." />
      <ListCard title="You stay in the loop">
        <ListRow
          icon="lock-closed"
          title="Private by default"
          subtitle="No one can find a new profile."
        />
        <ListRow
          icon="shield-checkmark"
          title="Verified adults only"
          subtitle="We review every recruiter and program leader."
        />
        <ListRow
          icon="chatbubbles"
          title="Every message in view"
          subtitle="You can read your student’s conversations until they turn 18."
        />
      </ListCard>
    </OnboardingForm>
  );
}
