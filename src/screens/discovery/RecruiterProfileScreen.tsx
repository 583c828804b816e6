import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdjacentProfileButtons } from '@/components/discovery/AdjacentProfileButtons';
import { ProspectSheets, type ProspectSheetRequest } from '@/components/discovery/ProspectSheets';
import { ProspectSummary } from '@/components/discovery/ProspectSummary';
import { RecruiterActions } from '@/components/discovery/RecruiterActions';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ProfileView, ProfileViewSkeleton } from '@/components/profiles/ProfileView';
import {
  BackButton,
  Card,
  EmptyState,
  IconButton,
  OfflineBanner,
  QueryState,
  Screen,
  Text,
} from '@/components/ui';
import { useRecruiterProfile } from '@/hooks/discovery/useRecruiterProfile';
import type { CardListSource } from '@/services/discovery/cardQueries';

export type RecruiterProfileParams = {
  profileId: string;
  /** The list that the profile was opened from, which next and previous move through. */
  source?: CardListSource;
};

export function RecruiterProfileScreen({ route }: StaticScreenProps<RecruiterProfileParams>) {
  const { profileId, source } = route.params;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const profileState = useRecruiterProfile(profileId);
  const [isReportOpen, setIsReportOpen] = useState(false);

  return (
    <View className="flex-1">
      <ProfileContent key={profileId} {...profileState} />
      <View className="absolute left-gutter mt-3" style={{ top: insets.top }}>
        <BackButton variant="overlay" />
      </View>
      <View className="absolute right-gutter mt-3 flex-row gap-2" style={{ top: insets.top }}>
        {source && (
          <AdjacentProfileButtons
            source={source}
            profileId={profileId}
            onSelect={(id) => navigation.navigate('RecruiterProfile', { profileId: id, source })}
          />
        )}
        {profileState.viewQuery.isSuccess && (
          <IconButton
            icon="flag-outline"
            label="Report"
            variant="overlay"
            onPress={() => setIsReportOpen(true)}
          />
        )}
      </View>
      <ReportSheet
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
        targetType="profile"
        targetId={profileId}
        subjectName={profileState.viewQuery.data?.displayName}
      />
    </View>
  );
}

function ProfileContent({
  viewQuery,
  card,
  isUnavailable,
  refresh,
}: ReturnType<typeof useRecruiterProfile>) {
  const navigation = useNavigation();
  const [sheetRequest, setSheetRequest] = useState<ProspectSheetRequest | null>(null);

  if (isUnavailable) {
    return (
      <Screen header="none">
        <EmptyState
          icon="eye-off"
          title="This profile isn’t available"
          message="Students and their families decide who can see their profile."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header="none"
      isFullBleed
      onRefresh={refresh}
      footer={
        viewQuery.data && (
          <>
            <OfflineBanner />
            <RecruiterActions profile={viewQuery.data} card={card} />
          </>
        )
      }
    >
      <QueryState query={viewQuery} skeleton={<ProfileViewSkeleton />}>
        {(profile) => (
          <ProfileView profile={profile}>
            {card && (
              <Card
                title="Your notes"
                accessory={
                  <Text variant="caption" color="textMuted">
                    Only you see these
                  </Text>
                }
              >
                <ProspectSummary card={card} onEdit={setSheetRequest} />
              </Card>
            )}
          </ProfileView>
        )}
      </QueryState>
      <ProspectSheets request={sheetRequest} onChange={setSheetRequest} />
    </Screen>
  );
}
