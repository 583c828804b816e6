import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { ProgramInvitationReview } from '@/components/programs/joining/ProgramInvitationReview';
import {
  EmptyState,
  QueryState,
  Screen,
  Skeleton,
  SkeletonCard,
  SkeletonGroup,
} from '@/components/ui';
import { useInvitationByCode } from '@/hooks/programs/useLinkedPrograms';

export function ProgramLinkScreen({ route }: StaticScreenProps<{ code: string }>) {
  const navigation = useNavigation();
  const { code } = route.params;
  const query = useInvitationByCode(code);

  return (
    <Screen title="Invitation" header="back">
      {getErrorCode(query.error) === 'program_code_invalid' ? (
        <EmptyState
          icon="mail-open"
          iconColor="warning"
          title="This link no longer works"
          message={getErrorMessage(query.error)}
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      ) : (
        <QueryState
          query={query}
          skeleton={
            <SkeletonGroup>
              <Skeleton className="h-24 w-40 self-center rounded-full" />
              <SkeletonCard lineCount={6} />
            </SkeletonGroup>
          }
        >
          {(invitation) => <ProgramInvitationReview invitation={invitation} code={code} />}
        </QueryState>
      )}
    </Screen>
  );
}
