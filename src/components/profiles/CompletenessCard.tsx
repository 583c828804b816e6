import type { ProfileDetail } from '@/api/generated';
import { Card, Chip, ChipRow, Gauge, QueryState, Skeleton, SkeletonGroup } from '@/components/ui';
import { useOpenSection } from '@/hooks/profiles/useOpenSection';
import { useProfile } from '@/hooks/profiles/useProfile';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { describeCompleteness, listMissingItems } from '@/services/profiles/completeness';
import { getFirstName } from '@/utils/text';

export function CompletenessCard({ profileId }: { profileId: string }) {
  return (
    <QueryState query={useProfile(profileId)} skeleton={<CompletenessSkeleton />}>
      {(profile) => <LoadedCompletenessCard profile={profile} />}
    </QueryState>
  );
}

function LoadedCompletenessCard({ profile }: { profile: ProfileDetail }) {
  const isParent = useCurrentUser().role === 'parent';
  const openSection = useOpenSection();
  const { percent, filledCount, totalCount } = profile.completeness;
  const missingItems = listMissingItems(profile);
  const firstName = getFirstName(profile.sections.basics.displayName);

  return (
    <Card
      isFeatured
      title={isParent ? `${firstName}’s profile` : 'Your profile'}
      subtitle={describeCompleteness(profile)}
    >
      <Gauge
        percent={percent}
        label="Profile completeness"
        caption={`${filledCount} of ${totalCount} done`}
      />
      {missingItems.length > 0 && (
        <ChipRow className="-mx-2 -mb-1 justify-center">
          {missingItems.map(({ item, label, section }) => (
            <Chip
              key={item}
              icon="add"
              label={label}
              accessibilityLabel={`Add ${label}`}
              onPress={profile.canEdit ? () => openSection(section, item) : undefined}
            />
          ))}
        </ChipRow>
      )}
    </Card>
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
