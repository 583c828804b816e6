import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet, IconButton, useToast } from '@/components/ui';
import type { RosterQuery } from '@/hooks/programs/useRoster';
import { useExportRoster } from '@/hooks/programs/useRosterFiles';

export function RosterMenuButton({ query }: { query: RosterQuery }) {
  const navigation = useNavigation();
  const toast = useToast();
  const exportRoster = useExportRoster();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Roster options"
        isLoading={exportRoster.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Your program"
        actions={[
          {
            label: 'Invitations',
            description: 'Resend, correct or withdraw',
            icon: 'mail',
            onPress: () => navigation.navigate('RosterInvitations'),
          },
          {
            label: 'Program leaders',
            description: 'Share the roster with a colleague',
            icon: 'shield-checkmark',
            onPress: () => navigation.navigate('ProgramLeaders'),
          },
          {
            label: 'Export as CSV',
            description: 'The students in your current view',
            icon: 'download',
            onPress: () =>
              exportRoster.mutate(query, { onError: (error) => toast.showError(error) }),
          },
        ]}
      />
    </>
  );
}
