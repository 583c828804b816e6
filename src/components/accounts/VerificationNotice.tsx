import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner, Button, EmptyState, useToast } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useCurrentUserQuery } from '@/hooks/accounts/useCurrentUserQuery';
import { useIsOnline } from '@/hooks/useIsOnline';

import { MembershipCard } from './MembershipCard';
import { ResubmitSheet } from './ResubmitSheet';

/** Replaces a recruiter's or leader's screen until an admin verifies their membership. */
export function VerificationNotice() {
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { role, membership } = useCurrentUser();
  const { refetch } = useCurrentUserQuery();
  const [isEditing, setIsEditing] = useState(false);
  if (!membership) return null;

  const isRejected = membership.status === 'rejected';
  const unlockedAction = role === 'leader' ? 'invite your roster' : 'search for students';

  async function checkStatus() {
    const { data, error } = await refetch();
    if (error) toast.showError(error);
    else if (data?.membership?.status === 'pending') toast.showInfo('Still in review.');
  }

  return (
    <View className="flex-1 justify-center gap-card">
      {isRejected ? (
        <EmptyState
          isCompact
          icon="alert-circle"
          iconColor="danger"
          title="We couldn’t verify you yet"
          message="Update your details and we’ll look again."
        />
      ) : (
        <EmptyState
          isCompact
          icon="hourglass"
          iconColor="warning"
          title="We’re verifying your account"
          message={`We’ll email you as soon as you can ${unlockedAction}.`}
        />
      )}
      {isRejected && membership.rejectionReason && (
        <Banner tone="danger" title="From our reviewer" message={membership.rejectionReason} />
      )}
      <MembershipCard membership={membership} />
      <View>
        {isRejected ? (
          <Button label="Update and resend" onPress={() => setIsEditing(true)} />
        ) : (
          <Button
            label="Check again"
            variant="secondary"
            isDisabled={!isOnline}
            onPress={checkStatus}
          />
        )}
        <Button label="Get help" variant="text" onPress={() => navigation.navigate('Support')} />
      </View>
      {isEditing && <ResubmitSheet membership={membership} onClose={() => setIsEditing(false)} />}
    </View>
  );
}
