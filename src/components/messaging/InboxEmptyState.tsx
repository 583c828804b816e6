import { useNavigation } from '@react-navigation/native';

import { EmptyState, type IconName } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';

/** An empty list with the step that is most likely to fill it. */
export function InboxEmptyState({ icon, title }: { icon: IconName; title: string }) {
  const navigation = useNavigation();
  const { role, students } = useCurrentUser();

  function getNextStep() {
    if (role === 'recruiter') {
      return {
        message: 'Request contact from a student’s profile. You can talk once the family accepts.',
        actionLabel: 'Find students',
        onAction: () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
      };
    }
    if (students.every(({ visibility }) => visibility !== 'recruiters')) {
      return {
        message: 'Recruiters can only get in touch when a profile is visible to them.',
        actionLabel: 'Review visibility',
        onAction: () => navigation.navigate('Visibility'),
      };
    }
    return {
      message: 'Verified recruiters ask first, and you decide who gets to talk to you.',
      actionLabel: 'Polish the profile',
      onAction: () => navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true }),
    };
  }

  return <EmptyState icon={icon} title={title} {...getNextStep()} />;
}
