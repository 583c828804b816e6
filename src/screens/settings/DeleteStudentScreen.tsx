import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { DeletionNotice } from '@/components/settings/DeletionNotice';
import { useToast } from '@/components/ui';
import { useDeleteStudent } from '@/hooks/accounts/useAccountMutations';
import { getFirstName } from '@/utils/text';

export function DeleteStudentScreen({
  route,
}: StaticScreenProps<{ profileId: string; displayName: string }>) {
  const navigation = useNavigation();
  const toast = useToast();
  const profileName = `${getFirstName(route.params.displayName)}’s profile`;

  const deletion = useDeleteStudent({
    onDeleted() {
      toast.showInfo(`${profileName} has been deleted.`);
      navigation.goBack();
    },
  });

  return (
    <DeletionNotice
      actionLabel="Delete profile"
      question={`Delete ${profileName}?`}
      error={deletion.error}
      isDeleting={deletion.isPending}
      onDelete={() => deletion.mutate({ path: { profile_id: route.params.profileId } })}
    />
  );
}
