import { View } from 'react-native';

import type { ProfileDetail } from '@/api/generated';
import { MediaPoster } from '@/components/media/MediaPoster';
import { GradientTile, PosterScrim, ProgressBar, Text, toIconName } from '@/components/ui';
import { describeCompleteness } from '@/services/profiles/completeness';
import { joinDetails } from '@/utils/text';

import { ProfileIdentity } from './view/ProfileIdentity';

export function ProfileSummaryCard({ profile }: { profile: ProfileDetail }) {
  const { displayName, gradYear } = profile.sections.basics;
  const { percent } = profile.completeness;
  const icon = toIconName(profile.disciplineIcon);
  const scrim = <PosterScrim color="background" />;

  return (
    <View className="overflow-hidden rounded-card border border-outline">
      {profile.featuredMedia ? (
        <MediaPoster item={profile.featuredMedia} icon={icon} className="h-40">
          {scrim}
        </MediaPoster>
      ) : (
        <GradientTile icon={icon} seed={profile.id} className="h-28">
          {scrim}
        </GradientTile>
      )}
      <View className="-mt-9 gap-3 px-5 pb-5">
        <ProfileIdentity
          name={displayName}
          photo={profile.photo}
          details={joinDetails(profile.disciplineLabel, gradYear ? `Class of ${gradYear}` : '')}
        />
        <View className="gap-1.5">
          <View className="flex-row items-center gap-3">
            <Text variant="caption" color="textMuted" className="flex-1">
              {describeCompleteness(profile)}
            </Text>
            <Text variant="bodyStrong">{percent}%</Text>
          </View>
          <ProgressBar
            percent={percent}
            label="Profile completeness"
            color={percent === 100 ? 'success' : 'accentStroke'}
          />
        </View>
      </View>
    </View>
  );
}
