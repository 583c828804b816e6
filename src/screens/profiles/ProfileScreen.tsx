import { useNavigation } from '@react-navigation/native';

import { StudentSwitcher } from '@/components/families/StudentSwitcher';
import { ViewOnlyBanner } from '@/components/families/ViewOnlyBanner';
import { READ_ONLY_OFFLINE_MESSAGE, VISIBILITY_LABELS } from '@/components/profiles/labels';
import { ProfileSummaryCard } from '@/components/profiles/ProfileSummaryCard';
import { SectionListCard } from '@/components/profiles/SectionListCard';
import {
  Chip,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  Skeleton,
  SkeletonRows,
} from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useProfile } from '@/hooks/profiles/useProfile';

export function ProfileScreen() {
  const navigation = useNavigation();
  const query = useProfile(useSelectedStudent().profileId);

  return (
    <Screen
      title="Profile"
      offlineMessage={READ_ONLY_OFFLINE_MESSAGE}
      onRefresh={query.refetch}
      headerRight={
        <Chip icon="eye" label="Preview" onPress={() => navigation.navigate('ProfilePreview')} />
      }
    >
      <StudentSwitcher />
      <QueryState query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => {
          const visibility = VISIBILITY_LABELS[profile.visibility];
          return (
            <>
              <ViewOnlyBanner />
              <ProfileSummaryCard profile={profile} />
              <SectionListCard profile={profile} />
              <ListCard>
                <ListRow
                  icon={visibility.icon}
                  iconColor={visibility.color}
                  title="Visibility"
                  subtitle={visibility.title}
                  onPress={() => navigation.navigate('Visibility')}
                />
              </ListCard>
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}

function ProfileSkeleton() {
  return (
    <>
      <Skeleton className="h-52 rounded-card" />
      <SkeletonRows count={7} />
    </>
  );
}
