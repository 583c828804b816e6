import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';

import {
  Button,
  CheckboxRow,
  EmptyState,
  ErrorBanner,
  ListCard,
  ListRow,
  Screen,
  useConfirm,
} from '@/components/ui';
import { useCurrentUser } from '@/contexts/CurrentUserContext';

interface DeletionNoticeProps extends PropsWithChildren {
  /** The screen's title and its button's label. */
  actionLabel: string;
  question: string;
  error: unknown;
  isDeleting: boolean;
  onDelete: () => void;
}

/** Explains a deletion and asks twice before it calls `onDelete`. `children` are extra warnings. */
export function DeletionNotice(props: DeletionNoticeProps) {
  const { actionLabel, question, error, isDeleting, onDelete, children } = props;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSetupComplete = useCurrentUser().setupStep === null;
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete forever?',
      message: 'We can’t bring anything back afterward.',
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <Screen
      header="back"
      title={actionLabel}
      offlineMessage="You’re offline. Connect to delete."
      footer={
        <>
          <ErrorBanner error={error} />
          <CheckboxRow
            label="I understand this can’t be undone"
            isChecked={isAcknowledged}
            onChange={setIsAcknowledged}
          />
          <Button
            label={actionLabel}
            variant="danger"
            isDisabled={!isAcknowledged}
            isLoading={isDeleting}
            onPress={() => void confirmDeletion()}
          />
        </>
      }
    >
      <EmptyState
        isCompact
        icon="trash"
        iconColor="danger"
        title={question}
        message="Here’s what will happen."
      />
      {children}
      <ListCard>
        <ListRow
          icon="eye-off"
          title="Hidden right away"
          subtitle="It disappears from search, saved lists and rosters."
        />
        <ListRow
          icon="chatbubbles"
          title="Messages removed"
          subtitle="The name and words are taken out of every conversation."
        />
        <ListRow
          icon="time"
          title="Erased within 30 days"
          subtitle="Media and personal details are gone for good."
        />
      </ListCard>
      {isSetupComplete && (
        <Button
          label="Export a copy first"
          icon="download-outline"
          variant="text"
          onPress={() => navigation.navigate('ExportData')}
        />
      )}
    </Screen>
  );
}
