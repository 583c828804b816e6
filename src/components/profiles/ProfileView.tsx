import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { ProfileView as ProfileViewData } from '@/api/generated';
import { FeaturedMedia } from '@/components/media/FeaturedMedia';
import { MediaGallery } from '@/components/media/MediaGallery';
import { Chip, ChipRow, EmptyState, Text, toIconName } from '@/components/ui';
import { getFirstName, joinDetails } from '@/utils/text';

import { TEAM_CATEGORY_LABELS } from './labels';
import { ProfileIdentity } from './view/ProfileIdentity';
import { ProfileKpis } from './view/ProfileKpis';
import { ProfileRecords } from './view/ProfileRecords';

export { ProfileViewSkeleton } from './view/ProfileViewSkeleton';

interface ProfileViewProps extends PropsWithChildren {
  profile: ProfileViewData;
  /** For a screen that has its own header and gutter. */
  isEmbedded?: boolean;
}

function hasContent(profile: ProfileViewData): boolean {
  const { bio, media, filmLinks, statLines, credits, awards, upcomingEvents } = profile;
  return [bio, media, filmLinks, statLines, credits, awards, upcomingEvents].some(
    ({ length }) => length > 0,
  );
}

/**
 * A profile as recruiters, leaders and the family's preview show it. The parent scrolls it.
 * `children` go between the bio and the gallery.
 */
export function ProfileView({ profile, isEmbedded = false, children }: ProfileViewProps) {
  const galleryItems = profile.media.filter(({ id }) => id !== profile.featuredMedia?.id);
  const tags = [
    ...profile.positionOrFocus,
    ...(profile.teamCategory ? [`${TEAM_CATEGORY_LABELS[profile.teamCategory]} team`] : []),
  ];
  const heroHeight = profile.featuredMedia ? 'h-[320px]' : 'h-[230px]';

  return (
    <View className={isEmbedded ? '-mx-gutter' : ''}>
      <FeaturedMedia
        item={profile.featuredMedia}
        icon={toIconName(profile.disciplineIcon)}
        seed={profile.id}
        className={`${heroHeight} ${isEmbedded ? 'overflow-hidden rounded-t-card' : ''}`}
      />
      <View className="-mt-[72px] gap-card px-gutter">
        <ProfileIdentity
          name={profile.displayName}
          photo={profile.photo}
          details={joinDetails(profile.disciplineLabel, profile.location)}
        />
        {tags.length > 0 && (
          <ChipRow className="-my-1">
            {tags.map((tag) => (
              <Chip key={tag} label={tag} />
            ))}
          </ChipRow>
        )}
        <ProfileKpis profile={profile} />
        {profile.bio ? <Text color="textMuted">{profile.bio}</Text> : null}
        {children}
        {galleryItems.length > 0 && <MediaGallery items={galleryItems} />}
        <ProfileRecords profile={profile} />
        {!hasContent(profile) && (
          <EmptyState
            isCompact
            icon="hourglass"
            title="More to come"
            message={`${getFirstName(profile.displayName)} is still building this profile.`}
          />
        )}
      </View>
    </View>
  );
}
