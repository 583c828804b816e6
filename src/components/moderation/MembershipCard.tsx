import { memo } from 'react';
import { View } from 'react-native';

import type { MembershipReview } from '@/api/generated';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Divider,
  Icon,
  ListRow,
  StatusTag,
  Text,
} from '@/components/ui';
import { useVerifyMembership } from '@/hooks/moderation/useAdminActions';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { formatRelativeDay } from '@/utils/dates';
import { organizationTypeLabels } from '@/utils/organizations';
import { roleLabels } from '@/utils/roles';
import { joinDetails } from '@/utils/text';

interface MembershipCardProps {
  membership: MembershipReview;
  onReject: (membership: MembershipReview) => void;
}

export const MembershipCard = memo(function MembershipCard({
  membership,
  onReject,
}: MembershipCardProps) {
  const { displayName, title, role, status, submittedAt, rejectionReason } = membership;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} size={48} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption" color="textMuted">
            {title}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusTag label={roleLabels[role]} tone={role === 'recruiter' ? 'info' : 'accent'} />
        <Text variant="caption" color="textMuted">
          Applied {formatRelativeDay(submittedAt)}
        </Text>
      </View>
      <Divider />
      <MembershipEvidence membership={membership} />
      {status === 'rejected' && rejectionReason && (
        <Banner tone="warning" title="Reason given" message={rejectionReason} />
      )}
      {status === 'pending' && (
        // The key stops a recycled list cell from inheriting another row's progress indicator.
        <View key={membership.id} className="flex-row gap-2.5">
          <Button
            label="Reject"
            accessibilityLabel={`Reject ${displayName}`}
            variant="secondary"
            className="flex-1"
            onPress={() => onReject(membership)}
          />
          <VerifyButton membership={membership} />
        </View>
      )}
    </Card>
  );
});

function VerifyButton({ membership }: { membership: MembershipReview }) {
  const { id, displayName, role, organizationName } = membership;
  const verifyMembership = useVerifyMembership();
  const runConfirmedAction = useConfirmedAction();
  const access =
    role === 'recruiter' ? 'search for students and request contact' : 'invite and follow students';

  function confirmVerification() {
    return runConfirmedAction({
      prompt: {
        title: `Verify ${displayName}?`,
        message: `They’ll be able to ${access} for ${organizationName}.`,
        confirmLabel: 'Verify account',
      },
      perform: () => verifyMembership.mutateAsync({ path: { membership_id: id } }),
      successMessage: `${displayName} is verified`,
    });
  }

  return (
    <Button
      label="Verify"
      accessibilityLabel={`Verify ${displayName}`}
      className="flex-1"
      onPress={confirmVerification}
    />
  );
}

function MembershipEvidence({ membership }: { membership: MembershipReview }) {
  const openUrl = useOpenUrl();
  const { organizationName, organizationType, email, emailDomainMatches, staffUrl } = membership;
  const isKnownProgram = membership.status === 'pending' && membership.organizationVerified;
  const matchColor = emailDomainMatches ? 'success' : 'warning';

  return (
    <View className="-my-2">
      <ListRow
        icon="business"
        title={organizationName}
        titleLines={0}
        subtitle={joinDetails(
          organizationTypeLabels[organizationType],
          isKnownProgram ? 'Already verified' : null,
        )}
      />
      <ListRow
        icon={emailDomainMatches ? 'checkmark-circle' : 'alert-circle'}
        iconColor={matchColor}
        title={email}
        titleLines={0}
        subtitle={
          emailDomainMatches ? 'Email matches the staff page' : 'Email is from a different domain'
        }
        subtitleColor={matchColor}
      />
      <ListRow
        icon="link"
        title={new URL(staffUrl).hostname}
        titleLines={0}
        subtitle="Open staff page"
        subtitleColor="accentText"
        trailing={<Icon name="open-outline" size={18} color="iconMuted" />}
        onPress={() => openUrl(staffUrl)}
      />
    </View>
  );
}
