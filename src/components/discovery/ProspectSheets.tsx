import type { ProfileCard } from '@/api/generated';
import { ActionSheet } from '@/components/ui';
import { useSavedProfileActions } from '@/hooks/discovery/useSavedProfileActions';

import { NoteSheet } from './NoteSheet';
import { PROSPECT_STATUS_ORDER, PROSPECT_STATUSES } from './prospectStatuses';

export interface ProspectSheetRequest {
  kind: 'menu' | 'status' | 'note';
  card: ProfileCard;
}

interface ProspectSheetsProps {
  request: ProspectSheetRequest | null;
  onChange: (request: ProspectSheetRequest | null) => void;
}

/** The sheets that edit a saved profile. A list mounts them once, outside its recycled rows. */
export function ProspectSheets({ request, onChange }: ProspectSheetsProps) {
  const { setStatus, toggleFollowed, toggleSaved } = useSavedProfileActions();
  if (!request) return null;
  const { kind, card } = request;
  const handleClose = () => onChange(null);

  switch (kind) {
    case 'note':
      return <NoteSheet card={card} onClose={handleClose} />;
    case 'status':
      return (
        <ActionSheet
          isOpen
          onClose={handleClose}
          title={card.displayName}
          subtitle="Only you see this status."
          actions={PROSPECT_STATUS_ORDER.map((status) => ({
            label: PROSPECT_STATUSES[status].label,
            icon: PROSPECT_STATUSES[status].icon,
            isSelected: status === card.saved?.status,
            onPress: () => setStatus(card, status),
          }))}
        />
      );
    case 'menu':
      return (
        <ActionSheet
          isOpen
          onClose={handleClose}
          title={card.displayName}
          actions={[
            {
              label: card.saved?.followed ? 'Stop following' : 'Follow',
              description: 'Following shows a badge when their profile changes.',
              icon: card.saved?.followed ? 'notifications-off' : 'notifications',
              onPress: () => toggleFollowed(card),
            },
            {
              label: 'Remove from Saved',
              icon: 'trash',
              isDestructive: true,
              onPress: () => toggleSaved(card),
            },
          ]}
        />
      );
  }
}
