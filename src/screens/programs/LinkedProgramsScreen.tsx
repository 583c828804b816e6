import { useNavigation } from '@react-navigation/native';

import type { LinkedProgram } from '@/api/generated';
import { LeaderAccessCard } from '@/components/programs/joining/LeaderAccessCard';
import { ProgramInvitationsCard } from '@/components/programs/ProgramInvitationsCard';
import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  SkeletonCard,
} from '@/components/ui';
import { useSelectedStudent } from '@/contexts/SelectedStudentContext';
import { useLeaveProgram, useLinkedPrograms } from '@/hooks/programs/useLinkedPrograms';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatShortDate } from '@/utils/dates';
import { getFirstName, joinDetails } from '@/utils/text';

export function LinkedProgramsScreen() {
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const { profileId, displayName, canDecide } = useSelectedStudent();
  const query = useLinkedPrograms(profileId);
  const leave = useLeaveProgram(profileId);

  function confirmLeaving({ organizationId, name }: LinkedProgram) {
    return runConfirmedAction({
      prompt: {
        title: `Leave ${name}?`,
        message:
          'Its leaders will stop seeing this profile and its progress. Joining again takes a new invitation.',
        confirmLabel: 'Leave program',
        isDestructive: true,
      },
      perform: () => leave.mutateAsync(organizationId),
      successMessage: `You left ${name}.`,
    });
  }

  return (
    <Screen
      title="Linked programs"
      header="back"
      onRefresh={query.refetch}
      footer={
        canDecide && (
          <Button
            label="Enter an invitation code"
            icon="key"
            onPress={() => navigation.navigate('JoinProgram')}
          />
        )
      }
    >
      <ProgramInvitationsCard />
      {!canDecide && (
        <Banner message="A parent who manages this profile joins and leaves programs." />
      )}
      <QueryState query={query} skeleton={<SkeletonCard />}>
        {({ items, isPrivate }) =>
          items.length === 0 ? (
            <EmptyState
              icon="people"
              title="No programs yet"
              message="When a school or club invites you, join to get its leaders’ help with your profile and tasks."
            />
          ) : (
            <>
              <ListCard title={`${getFirstName(displayName)}’s programs`}>
                {items.map((program) => (
                  <ListRow
                    key={program.organizationId}
                    leading={<Avatar name={program.name} size={40} />}
                    title={program.name}
                    subtitle={joinDetails(
                      program.team,
                      `Joined ${formatShortDate(program.joinedAt)}`,
                    )}
                    trailing={
                      canDecide && (
                        <Button
                          label="Leave"
                          accessibilityLabel={`Leave ${program.name}`}
                          variant="dangerText"
                          size="small"
                          onPress={() => confirmLeaving(program)}
                        />
                      )
                    }
                  />
                ))}
              </ListCard>
              {isPrivate ? (
                <Banner
                  icon="lock-closed"
                  message="This profile is private, so leaders see only the name."
                  actionLabel={canDecide ? 'Change' : undefined}
                  onAction={() => navigation.navigate('Visibility')}
                />
              ) : (
                <LeaderAccessCard />
              )}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
