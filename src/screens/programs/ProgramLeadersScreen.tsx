import { useState } from 'react';

import type { SentLeaderInvitation } from '@/api/generated';
import { InviteLeaderSheet } from '@/components/programs/InviteLeaderSheet';
import { UnverifiedLeaderScreen } from '@/components/programs/UnverifiedLeaderScreen';
import {
  Avatar,
  Button,
  IconButton,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  SkeletonCard,
  StatusTag,
  Text,
} from '@/components/ui';
import { useIsVerified } from '@/hooks/accounts/useIsVerified';
import { useProgramLeaders, useWithdrawLeaderInvitation } from '@/hooks/programs/useProgramLeaders';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatRelativeDay } from '@/utils/dates';

const TITLE = 'Program leaders';

export function ProgramLeadersScreen() {
  return useIsVerified() ? <LeaderList /> : <UnverifiedLeaderScreen title={TITLE} header="back" />;
}

function LeaderList() {
  const runConfirmedAction = useConfirmedAction();
  const query = useProgramLeaders();
  const withdraw = useWithdrawLeaderInvitation();
  const [isInviting, setIsInviting] = useState(false);

  function confirmWithdrawal({ id, email }: SentLeaderInvitation) {
    return runConfirmedAction({
      prompt: {
        title: 'Withdraw this invitation?',
        message: `${email} won’t be able to join your program.`,
        confirmLabel: 'Withdraw',
        isDestructive: true,
      },
      perform: () => withdraw.mutateAsync(id),
      successMessage: 'Invitation withdrawn.',
    });
  }

  return (
    <Screen
      title={TITLE}
      header="back"
      onRefresh={query.refetch}
      footer={
        <Button label="Invite a leader" icon="person-add" onPress={() => setIsInviting(true)} />
      }
    >
      <Text color="textMuted">
        Leaders share one roster, its invitations and its comments. We verify each of them before
        they see a student.
      </Text>
      <QueryState query={query} skeleton={<SkeletonCard />}>
        {({ leaders, invitations }) => (
          <>
            <ListCard>
              {leaders.map(({ userId, displayName, title, isVerified }) => (
                <ListRow
                  key={userId}
                  leading={<Avatar name={displayName} size={40} />}
                  title={displayName}
                  subtitle={title}
                  trailing={
                    isVerified ? (
                      <StatusTag label="Verified" tone="success" />
                    ) : (
                      <StatusTag label="In review" tone="warning" />
                    )
                  }
                />
              ))}
            </ListCard>
            {invitations.length > 0 && (
              <ListCard title="Invited">
                {invitations.map((invitation) => (
                  <ListRow
                    key={invitation.id}
                    icon="mail"
                    title={invitation.email}
                    subtitle={`Sent ${formatRelativeDay(invitation.sentAt)}`}
                    trailing={
                      <IconButton
                        icon="close"
                        variant="plain"
                        label={`Withdraw invitation to ${invitation.email}`}
                        isLoading={withdraw.isPending && withdraw.variables === invitation.id}
                        onPress={() => void confirmWithdrawal(invitation)}
                      />
                    }
                  />
                ))}
              </ListCard>
            )}
          </>
        )}
      </QueryState>
      {isInviting && <InviteLeaderSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
