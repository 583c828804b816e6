import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { getErrorStatus } from '@/api/errors';
import { InviteParentSheet } from '@/components/families/InviteParentSheet';
import { CounterpartSummary } from '@/components/messaging/CounterpartSummary';
import { MessageList } from '@/components/messaging/MessageList';
import { getCounterpart } from '@/components/messaging/requestText';
import { ThreadFooter } from '@/components/messaging/ThreadFooter';
import { ThreadMenu } from '@/components/messaging/ThreadMenu';
import { ThreadReaders } from '@/components/messaging/ThreadReaders';
import { ThreadSkeleton } from '@/components/messaging/ThreadSkeleton';
import { EmptyState, QueryState, Screen } from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';
import { useMarkThreadRead, useMessages, useRequest } from '@/hooks/messaging/useThread';

export type ThreadParams = {
  requestId: string;
  /** Opens the parent invitation. A parameter, so that accepting from the Inbox can set it. */
  isInvitingParent?: boolean;
};

function UnavailableThread() {
  const navigation = useNavigation();
  return (
    <Screen header="back" title="Conversation">
      <EmptyState
        icon="eye-off"
        title="This conversation isn’t available"
        message="The profile may be private now, or no longer on Marquee."
        actionLabel="Back to Inbox"
        onAction={() => navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true })}
      />
    </Screen>
  );
}

export function ThreadScreen({ route }: StaticScreenProps<ThreadParams>) {
  const { requestId, isInvitingParent = false } = route.params;
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  const requestQuery = useRequest(requestId);
  const messagesQuery = useMessages(requestId);
  useMarkThreadRead(requestId, messagesQuery.data);

  // Checked before the cached data, which must disappear together with the profile.
  if (getErrorStatus(requestQuery.error) === 404) return <UnavailableThread />;

  function setIsInvitingParent(isInviting: boolean) {
    navigation.navigate('Thread', { requestId, isInvitingParent: isInviting });
  }

  const request = requestQuery.data;
  const contentQuery = {
    data: messagesQuery.data && request,
    error: requestQuery.error ?? messagesQuery.error,
    refetch: () => Promise.all([requestQuery.refetch(), messagesQuery.refetch()]),
  };

  return (
    <Screen
      key={requestId}
      header="back"
      layout="fixed"
      title="Conversation"
      headerContent={
        request && <CounterpartSummary counterpart={getCounterpart(request, viewer)} />
      }
      headerRight={request && <ThreadMenu request={request} />}
      footer={contentQuery.data && <ThreadFooter request={contentQuery.data} />}
      offlineMessage="You’re offline, so messages can’t be sent."
    >
      {request && (
        <ThreadReaders request={request} onInviteParent={() => setIsInvitingParent(true)} />
      )}
      <QueryState query={contentQuery} skeleton={<ThreadSkeleton />}>
        {(loadedRequest) => <MessageList request={loadedRequest} query={messagesQuery} />}
      </QueryState>
      {request && isInvitingParent && (
        <InviteParentSheet
          isOpen
          profileId={request.student.profileId}
          onClose={() => setIsInvitingParent(false)}
        />
      )}
    </Screen>
  );
}
