import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ProfileDetail } from '@/api/generated';
import { Card, CardQueryState, Chip, Gauge, Skeleton, SkeletonGroup } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useOpenSection } from '@/hooks/profiles/useOpenSection';
import { useProfile } from '@/hooks/profiles/useProfile';
import { describeCompleteness, listMissingItems } from '@/services/profiles/completeness';
import { colors, spacing } from '@/theme';
import { getFirstName } from '@/utils/text';

export function CompletenessCard({ profileId }: { profileId: string }) {
  const query = useProfile(profileId);
  const isParent = useCurrentUser().role === 'parent';
  const { displayName } = useSelectedStudent();
  const title = isParent ? `${getFirstName(displayName)}’s profile` : 'Your profile';

  return (
    <CardQueryState title={title} query={query} skeleton={<CompletenessSkeleton />}>
      {(profile) => {
        const { percent, filledCount, totalCount } = profile.completeness;
        return (
          <Card isFeatured title={title} subtitle={describeCompleteness(profile)}>
            <Gauge
              percent={percent}
              label="Profile completeness"
              caption={`${filledCount} of ${totalCount} done`}
            />
            {profile.canEdit && <MissingItemChips profile={profile} />}
          </Card>
        );
      }}
    </CardQueryState>
  );
}

/** One scrolling line, so that a new profile's many chips never push the tasks out of view. */
function MissingItemChips({ profile }: { profile: ProfileDetail }) {
  const openSection = useOpenSection();
  const missingItems = listMissingItems(profile);
  if (missingItems.length === 0) return null;

  return (
    <View className="-mx-gutter -mb-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center gap-2 px-gutter"
      >
        {missingItems.map(({ item, label, section }) => (
          <Chip
            key={item}
            icon="add"
            label={label}
            accessibilityLabel={`Add ${label}`}
            onPress={() => openSection(section, item)}
          />
        ))}
      </ScrollView>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.edgeFade}
      />
    </View>
  );
}

function CompletenessSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton className="h-5 w-32" />
        <Skeleton className="h-3 w-48" />
        <Skeleton className="h-24 w-48 self-center rounded-t-full" />
        <Skeleton className="h-9 rounded-full" />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  // As wide as the row's end padding, so the last chip scrolls clear of it.
  edgeFade: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: spacing.gutter,
    height: '100%',
    pointerEvents: 'none',
  },
});
