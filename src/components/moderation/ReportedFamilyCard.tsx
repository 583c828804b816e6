import { differenceInYears } from 'date-fns';
import { useState } from 'react';

import type { ReportedParentLink, ReportedProfile } from '@/api/generated';
import { Avatar, IconButton, ListCard, ListRow } from '@/components/ui';
import { useRemoveReportedLink } from '@/hooks/moderation/useAdminActions';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatDate, formatShortDate, parseDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { BirthDateCorrectionSheet } from './BirthDateCorrectionSheet';

interface ReportedFamilyCardProps {
  reportId: string;
  profile: ReportedProfile;
}

export function ReportedFamilyCard({ reportId, profile }: ReportedFamilyCardProps) {
  const [isCorrectingBirthDate, setIsCorrectingBirthDate] = useState(false);
  const age = differenceInYears(new Date(), parseDate(profile.birthDate));

  return (
    <>
      <ListCard title="Age and parents" subtitle={profile.displayName}>
        <ListRow
          icon="calendar"
          title={`Born ${formatDate(profile.birthDate)}`}
          subtitle={`${age} years old`}
          trailing={
            <IconButton
              icon="create-outline"
              label="Correct birth date"
              variant="plain"
              color="accentText"
              onPress={() => setIsCorrectingBirthDate(true)}
            />
          }
        />
        {profile.parentLinks.map((link) => (
          <ParentLinkRow key={link.id} reportId={reportId} link={link} />
        ))}
        {profile.parentLinks.length === 0 && (
          <ListRow icon="people" iconColor="iconMuted" title="No parent is linked" />
        )}
      </ListCard>
      {isCorrectingBirthDate && (
        <BirthDateCorrectionSheet
          reportId={reportId}
          profile={profile}
          onClose={() => setIsCorrectingBirthDate(false)}
        />
      )}
    </>
  );
}

function ParentLinkRow({ reportId, link }: { reportId: string; link: ReportedParentLink }) {
  const removeLink = useRemoveReportedLink();
  const runConfirmedAction = useConfirmedAction();

  function confirmRemoval() {
    void runConfirmedAction({
      prompt: {
        title: `Unlink ${link.parentName}?`,
        message:
          'They lose access right away. If no parent remains and the student can’t manage the profile alone, it turns private and is deleted after 90 days.',
        confirmLabel: 'Unlink',
        isDestructive: true,
      },
      perform: () => removeLink.mutateAsync({ path: { report_id: reportId, link_id: link.id } }),
      successMessage: `${link.parentName} is unlinked`,
    });
  }

  return (
    <ListRow
      leading={<Avatar name={link.parentName} size={40} />}
      title={link.parentName}
      subtitle={joinDetails(
        link.canEdit ? 'Can edit' : 'View only',
        `Signed the guardian statement ${formatShortDate(link.createdAt)}`,
      )}
      trailing={
        <IconButton
          icon="person-remove-outline"
          label={`Unlink ${link.parentName}`}
          variant="plain"
          color="danger"
          isLoading={removeLink.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
