import type { ManagedStudent } from '@/api/generated';
import { DeletionNotice } from '@/components/settings/DeletionNotice';
import { Banner, useToast } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useDeleteAccount } from '@/hooks/accounts/useAccountMutations';
import { getFirstName } from '@/utils/text';

function StudentWarning({ student }: { student: ManagedStudent }) {
  const name = getFirstName(student.displayName);
  if (student.isDeletedWithAccount) {
    return (
      <Banner
        tone="danger"
        title={`${name}’s profile will be deleted too`}
        message="No one else manages it. To keep it, invite another parent first."
      />
    );
  }
  if (!student.isUnder13) return null;
  return (
    <Banner
      tone="warning"
      title={`${name} needs a linked parent`}
      message="Without one, the profile turns private and is deleted after 90 days."
    />
  );
}

export function DeleteAccountScreen() {
  const toast = useToast();
  const { role, students } = useCurrentUser();
  const deletion = useDeleteAccount({
    onDeleted: () => toast.showInfo('Your account has been deleted.'),
  });

  return (
    <DeletionNotice
      actionLabel="Delete account"
      question="Delete your account?"
      error={deletion.error}
      isDeleting={deletion.isPending}
      onDelete={() => deletion.mutate({})}
    >
      {role === 'parent' &&
        students.map((student) => <StudentWarning key={student.profileId} student={student} />)}
    </DeletionNotice>
  );
}
