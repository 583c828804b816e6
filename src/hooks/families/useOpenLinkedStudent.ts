import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useStudentSelection } from '@/contexts/SelectedStudentContext';
import { useRefreshCurrentUser } from '@/hooks/accounts/useCurrentUserQuery';
import { playSuccessHaptic } from '@/utils/haptics';

/** Returns a function that shows the Home tab of a student who has just joined the account. */
export function useOpenLinkedStudent(): (profileId: string) => Promise<void> {
  const navigation = useNavigation();
  const { setupStep } = useCurrentUser();
  const { selectStudent } = useStudentSelection();
  const refreshCurrentUser = useRefreshCurrentUser();

  return async (profileId) => {
    playSuccessHaptic();
    selectStudent(profileId);
    await refreshCurrentUser();
    // During setup the stack has no tabs; the auth guard mounts them once the user is refreshed.
    if (setupStep === null) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  };
}
