import { useState } from 'react';

import type { Family } from '@/api/generated';
import { Banner, Button, ErrorBanner, Form } from '@/components/ui';
import { useInvitationForm } from '@/hooks/families/useInvitationForm';
import { formatShortDate } from '@/utils/dates';

import { BirthDateHelp } from './BirthDateHelp';
import { InviteeEmailField } from './InviteeEmailField';
import { SentInvitationList } from './SentInvitationList';

interface FirstParentInvitationProps {
  profileId: string;
  family: Family;
}

/** The form and open invitations of an under-13 student who has no parent yet. */
export function FirstParentInvitation({ profileId, family }: FirstParentInvitationProps) {
  const [isAddingAnother, setIsAddingAnother] = useState(false);
  const form = useInvitationForm(profileId, 'parent', () => setIsAddingAnother(false));
  const { invitations, purgeAt } = family;

  return (
    <>
      <SentInvitationList profileId={profileId} invitations={invitations} />
      {invitations.length === 0 || isAddingAnother ? (
        <Form form={form}>
          <InviteeEmailField label="Parent’s email" onSubmit={form.submitForm} />
          <ErrorBanner error={form.submitError} />
          <Button label="Send invitation" onPress={form.submitForm} />
        </Form>
      ) : (
        <Button
          label="Invite a different parent"
          variant="secondary"
          onPress={() => setIsAddingAnother(true)}
        />
      )}
      {purgeAt && (
        <Banner
          icon="lock-closed"
          tone="success"
          title="Nobody can see your profile"
          message={`If no parent joins by ${formatShortDate(purgeAt)}, we’ll delete it and your account.`}
        />
      )}
      <BirthDateHelp profileId={profileId} />
    </>
  );
}
