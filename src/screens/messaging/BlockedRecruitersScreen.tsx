import { useNavigation } from '@react-navigation/native';

import type { BlockedRecruiter } from '@/api/generated';
import { BlockedRecruiterRow } from '@/components/messaging/BlockedRecruiterRow';
import { Banner, EmptyState, PagedList, Screen, SkeletonRows } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useBlocks } from '@/hooks/messaging/useBlocks';
import { getFirstName } from '@/utils/text';

const TITLE = 'Blocked recruiters';

function renderRecruiter({ item }: { item: BlockedRecruiter }) {
  return <BlockedRecruiterRow recruiter={item} />;
}

function BlockList({ profileId, owner }: { profileId: string; owner: string }) {
  const navigation = useNavigation();
  const query = useBlocks(profileId);

  return (
    <PagedList
      query={query}
      renderItem={renderRecruiter}
      separator="divider"
      header={
        <Banner
          icon="shield-checkmark"
          tone="success"
          message={`To a blocked recruiter, ${owner} profile looks private. They can’t write, and we don’t tell them why.`}
          className="mb-2"
        />
      }
      skeleton={<SkeletonRows count={3} />}
      empty={
        <EmptyState
          icon="ban"
          title="No one is blocked"
          message="To block a recruiter, open their request or conversation and tap the three dots."
          actionLabel="Open Inbox"
          onAction={() => navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true })}
        />
      }
    />
  );
}

export function BlockedRecruitersScreen() {
  const { role } = useCurrentUser();
  const { profileId, displayName, isMinor, hasAccount } = useSelectedStudent();
  const firstName = getFirstName(displayName);

  if (role === 'parent' && !isMinor && hasAccount) {
    return (
      <Screen header="back" title={TITLE}>
        <EmptyState
          icon="lock-closed"
          title={`${firstName} manages this now`}
          message="From 18, a student’s conversations and blocks are their own."
        />
      </Screen>
    );
  }

  return (
    <Screen header="back" title={TITLE} layout="fixed">
      <BlockList profileId={profileId} owner={role === 'parent' ? `${firstName}’s` : 'your'} />
    </Screen>
  );
}
