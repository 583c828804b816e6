import { StackActions, useNavigation } from '@react-navigation/native';

import type { ImportResult } from '@/api/generated';
import { Button, EmptyState, Screen } from '@/components/ui';
import { groupRows } from '@/services/programs/importRows';
import { formatCount } from '@/utils/numbers';

interface ImportSuccessProps {
  result: ImportResult;
  onFixRows: () => void;
}

export function ImportSuccess({ result, onFixRows }: ImportSuccessProps) {
  const navigation = useNavigation();
  const unfixedCount = groupRows(result.rows).toFix.length;

  return (
    <Screen
      header="back"
      footer={
        <>
          <Button
            label="See invitations"
            onPress={() => navigation.dispatch(StackActions.replace('RosterInvitations'))}
          />
          {unfixedCount > 0 && (
            <Button
              label={`Fix ${formatCount(unfixedCount, 'skipped row')}`}
              variant="secondary"
              onPress={onFixRows}
            />
          )}
        </>
      }
    >
      <EmptyState
        icon="paper-plane"
        iconColor="success"
        title={`${formatCount(result.invitedCount, 'invite')} on the way`}
        message="Students appear on your roster as soon as they or a parent accept. If an email bounces, you’ll see it there."
      />
    </Screen>
  );
}
