import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ContactStatus } from '@/api/generated';
import { Button } from '@/components/ui';
import { useContactStatus } from '@/hooks/messaging/useContactRequest';
import { formatShortDate } from '@/utils/dates';

import { RequestContactSheet } from './RequestContactSheet';

function getThreadLabel({ state, cooldownEndsAt }: ContactStatus): string {
  if (cooldownEndsAt) return `Ask again ${formatShortDate(cooldownEndsAt)}`;
  return state === 'open' ? 'Message' : 'Request sent';
}

interface RequestContactButtonProps {
  profileId: string;
  studentName: string;
  className?: string;
}

/** Starts a contact request, or leads to the one that this recruiter has already sent. */
export function RequestContactButton({
  profileId,
  studentName,
  className,
}: RequestContactButtonProps) {
  const navigation = useNavigation();
  const { data: status, isLoading } = useContactStatus(profileId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const requestId = status?.requestId;

  return (
    <>
      {requestId ? (
        <Button
          label={getThreadLabel(status)}
          variant={status.state === 'open' ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('Thread', { requestId }, { pop: true })}
          className={className}
        />
      ) : (
        <Button
          label="Request contact"
          isLoading={isLoading}
          onPress={() => setIsSheetOpen(true)}
          className={className}
        />
      )}
      <RequestContactSheet
        key={profileId}
        profileId={profileId}
        studentName={studentName}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
