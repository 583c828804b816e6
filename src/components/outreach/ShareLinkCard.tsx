import { useNavigation } from '@react-navigation/native';
import { Share, View } from 'react-native';

import type { ApplicationResponse, ShareBlocker, ShareLinkResponse } from '@/api/generated';
import { Banner, Button, Card, StatusTag, Text, useToast } from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useOutreachMutations } from '@/hooks/outreach/useOutreach';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useCopyText } from '@/hooks/useCopyText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatShortDate } from '@/utils/dates';

const BLOCKER_NOTICES = {
  under_13: { message: 'Share links start at age 13.', actionLabel: undefined, route: undefined },
  needs_parent: {
    message: 'Under 18, a parent has to be linked first.',
    actionLabel: 'Invite',
    route: 'LinkedParents',
  },
  needs_visibility: {
    message: 'Links work while verified recruiters can find the profile.',
    actionLabel: 'Change',
    route: 'Visibility',
  },
} as const satisfies Record<ShareBlocker, unknown>;

function BlockerBanner({ blocker }: { blocker: ShareBlocker }) {
  const navigation = useNavigation();
  const { message, actionLabel, route } = BLOCKER_NOTICES[blocker];
  return (
    <Banner
      icon="lock-closed"
      message={message}
      actionLabel={actionLabel}
      onAction={route && (() => navigation.navigate(route))}
    />
  );
}

function LinkActions({ link }: { link: ShareLinkResponse }) {
  const toast = useToast();
  const copyLink = useCopyText('Link copied.');

  return (
    <>
      <View className="rounded-input bg-surface px-4 py-3">
        <Text variant="caption" color="textMuted" numberOfLines={1} selectable>
          {link.url}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          label="Copy"
          icon="copy-outline"
          variant="secondary"
          size="small"
          onPress={() => copyLink(link.url)}
        />
        <Button
          className="flex-1"
          label="Share"
          icon="share-outline"
          variant="secondary"
          size="small"
          onPress={() => Share.share({ message: link.url }).catch(toast.showError)}
        />
      </View>
    </>
  );
}

interface ShareLinkCardProps {
  application: ApplicationResponse;
  blocker: ShareBlocker | null;
}

export function ShareLinkCard({ application, blocker }: ShareLinkCardProps) {
  const { profileId, isMinor, canEdit } = useSelectedStudent();
  const { createShareLink, revokeShareLink } = useOutreachMutations(profileId);
  const isOnline = useIsOnline();
  const runConfirmedAction = useConfirmedAction();
  const path = { profile_id: profileId, application_id: application.id };
  const link = application.shareLink;

  function createLink() {
    return runConfirmedAction({
      prompt: {
        title: 'Create a share link?',
        message: `Anyone who has it can see the profile and its media, but no contact details or event locations.${isMinor ? ' Linked parents get an email.' : ''}`,
        confirmLabel: 'Create link',
      },
      perform: () => createShareLink.mutateAsync({ path }),
      successMessage: 'Your link is ready.',
    });
  }

  function revokeLink() {
    return runConfirmedAction({
      prompt: {
        title: 'Turn off this link?',
        message: 'It stops working right away, for everyone who has it. This can’t be undone.',
        confirmLabel: 'Turn off',
        isDestructive: true,
      },
      perform: () => revokeShareLink.mutateAsync({ path }),
      successMessage: 'The link is off.',
    });
  }

  if (link) {
    return (
      <Card
        title="Share link"
        subtitle={`Works until ${formatShortDate(link.expiresAt)}`}
        accessory={<StatusTag label="On" tone="success" />}
      >
        <LinkActions link={link} />
        <Button
          label="Turn off link"
          variant="dangerText"
          size="small"
          isDisabled={!isOnline}
          onPress={revokeLink}
        />
      </Card>
    );
  }

  if (!canEdit) return <Card title="Share link" subtitle="There’s no link for this school." />;

  return (
    <Card title="Share link" subtitle="A private page for a coach or director who has no account.">
      {blocker ? (
        <BlockerBanner blocker={blocker} />
      ) : (
        <Button
          label="Create a link"
          icon="link"
          variant="secondary"
          isDisabled={!isOnline}
          onPress={createLink}
        />
      )}
    </Card>
  );
}
