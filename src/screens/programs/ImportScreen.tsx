import { useNavigation } from '@react-navigation/native';

import type { RosterSummary } from '@/api/generated';
import { UnverifiedLeaderScreen } from '@/components/programs/UnverifiedLeaderScreen';
import {
  Button,
  Card,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  Spinner,
  useToast,
} from '@/components/ui';
import { useIsVerified } from '@/hooks/accounts/useIsVerified';
import { useRosterSummary } from '@/hooks/programs/useRoster';
import { usePickRosterFile, useSaveTemplate } from '@/hooks/programs/useRosterFiles';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatNumber } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

function describeInvitations(summary: RosterSummary | undefined): string {
  const counts = joinDetails(
    summary?.sentCount ? `${formatNumber(summary.sentCount)} waiting` : null,
    summary?.bouncedCount ? `${formatNumber(summary.bouncedCount)} didn’t arrive` : null,
  );
  return counts || 'See who has joined';
}

export function ImportScreen() {
  return useIsVerified() ? <ImportStart /> : <UnverifiedLeaderScreen title="Import" />;
}

function ImportStart() {
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const pickRosterFile = usePickRosterFile();
  const saveTemplate = useSaveTemplate();
  const { data: summary } = useRosterSummary();

  async function chooseFile() {
    try {
      const file = await pickRosterFile();
      if (file) navigation.navigate('ImportReview', { file });
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <Screen title="Import" offlineMessage="You’re offline. Reconnect to import a roster.">
      <Card isFeatured>
        <EmptyState
          isCompact
          icon="cloud-upload"
          title="Use the roster you already have"
          message="Pick a CSV from your club, school or spreadsheet. You’ll check it before anything is sent."
        />
        <Button
          label="Choose a file"
          icon="document-attach"
          isDisabled={!isOnline}
          onPress={chooseFile}
        />
      </Card>
      <ListCard>
        <ListRow
          icon="mail"
          title="Invitations"
          subtitle={describeInvitations(summary)}
          onPress={() => navigation.navigate('RosterInvitations')}
        />
        <ListRow
          icon="download"
          title="Save a template"
          subtitle="For starting from scratch"
          trailing={saveTemplate.isPending ? <Spinner /> : undefined}
          onPress={
            saveTemplate.isPending
              ? undefined
              : () => saveTemplate.mutate(undefined, { onError: (error) => toast.showError(error) })
          }
        />
      </ListCard>
      <ListCard title="What we look for" subtitle="In any order, under the usual headings.">
        <ListRow
          icon="person"
          iconColor="success"
          title="Name, class and sport or art"
          subtitle="A grade works in place of a grad year."
        />
        <ListRow
          icon="at"
          iconColor="info"
          title="Emails and birth date"
          subtitle="Under 13 or with no birth date, we invite the parent."
        />
        <ListRow
          icon="eye-off"
          iconColor="warning"
          title="A team, and nothing more"
          subtitle="We never keep medical, billing or other columns."
        />
      </ListCard>
    </Screen>
  );
}
