import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import type { ErrorCode } from '@/api/generated';
import { InvitationReview } from '@/components/families/InvitationReview';
import {
  EmptyState,
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
} from '@/components/ui';
import { useInvitationByCode } from '@/hooks/families/useReceivedInvitations';

/** The refusals that a retry cannot fix. */
const REFUSAL_TITLES: Partial<Record<ErrorCode, string>> = {
  family_invitation_invalid: 'This link no longer works',
  family_invitation_email_mismatch: 'This link is for another account',
};

export function InvitationLinkScreen({ route }: StaticScreenProps<{ code: string }>) {
  const navigation = useNavigation();
  const query = useInvitationByCode(route.params.code);
  const errorCode = getErrorCode(query.error);
  const refusalTitle = errorCode && REFUSAL_TITLES[errorCode];

  return (
    <Screen title="Invitation" header="back" hasOfflineBanner={query.data !== undefined}>
      {refusalTitle ? (
        <EmptyState
          icon="mail-open"
          iconColor="warning"
          title={refusalTitle}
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
              <Skeleton className="h-7 w-2/3 self-center rounded-input" />
              <SkeletonRows count={3} />
            </SkeletonGroup>
          }
        >
          {(invitation) => <InvitationReview invitation={invitation} />}
        </QueryState>
      )}
    </Screen>
  );
}
