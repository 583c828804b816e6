import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PendingScreen } from '@/components/profiles/PendingScreen';
import { ProfileView, ProfileViewSkeleton } from '@/components/profiles/ProfileView';
import { BackButton, Banner, OfflineBanner, Screen } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useProfile, useProfilePreview } from '@/hooks/profiles/useProfile';

export function ProfilePreviewScreen() {
  const insets = useSafeAreaInsets();
  const { profileId } = useSelectedStudent();
  const previewQuery = useProfilePreview(profileId);
  const isFindable = useProfile(profileId).data?.visibility === 'recruiters';

  if (!previewQuery.data) {
    return (
      <PendingScreen
        title="Preview"
        query={previewQuery}
        skeleton={<ProfileViewSkeleton isEmbedded />}
      />
    );
  }

  const footer = (
    <>
      <OfflineBanner message="You’re offline. This is the last saved preview." />
      <Banner
        icon={isFindable ? 'eye' : 'lock-closed'}
        message={
          isFindable
            ? 'This is exactly what recruiters see.'
            : 'Recruiters can’t see this yet. It’s what they’d see if you let them.'
        }
      />
    </>
  );

  return (
    <View className="flex-1">
      <Screen header="none" isFullBleed onRefresh={previewQuery.refetch} footer={footer}>
        <ProfileView profile={previewQuery.data} />
      </Screen>
      <View className="absolute left-gutter mt-3" style={{ top: insets.top }}>
        <BackButton variant="overlay" />
      </View>
    </View>
  );
}
