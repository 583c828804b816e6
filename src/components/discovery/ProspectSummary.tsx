import { Pressable, View } from 'react-native';

import type { ProfileCard } from '@/api/generated';
import { Chip, Icon, Text } from '@/components/ui';
import { tones } from '@/theme';

import type { ProspectSheetRequest } from './ProspectSheets';
import { PROSPECT_STATUSES } from './prospectStatuses';

interface ProspectSummaryProps {
  card: ProfileCard;
  onEdit: (request: ProspectSheetRequest) => void;
  /** By default the whole note is shown. */
  noteLineCount?: number;
}

/** The recruiter's private status and note for one profile. Each opens its editor. */
export function ProspectSummary({ card, onEdit, noteLineCount }: ProspectSummaryProps) {
  const status = card.saved && PROSPECT_STATUSES[card.saved.status];
  const note = card.saved?.note;
  const editNote = () => onEdit({ kind: 'note', card });

  return (
    <View className="-my-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Chip
          label={status?.label ?? 'Set status'}
          accessibilityLabel={`Status of ${card.displayName}: ${status?.label ?? 'none'}`}
          icon={status?.icon ?? 'pricetag'}
          iconColor={tones[status?.tone ?? 'accent'].foreground}
          trailingIcon="chevron-down"
          onPress={() => onEdit({ kind: 'status', card })}
        />
        {note ? null : (
          <Chip
            label="Note"
            accessibilityLabel={`Add a note on ${card.displayName}`}
            icon="add"
            onPress={editNote}
          />
        )}
        {card.saved?.followed && (
          <View
            accessible
            role="img"
            aria-label="Following"
            className="flex-1 items-end justify-center pr-1"
          >
            <Icon name="notifications" size={16} color="accentText" />
          </View>
        )}
      </View>
      {note ? (
        <Pressable
          role="button"
          accessibilityHint={`Edits your note on ${card.displayName}`}
          onPress={editNote}
          className="min-h-[44px] flex-row items-center gap-2.5 p-1 active:opacity-70"
        >
          <Text color="textMuted" numberOfLines={noteLineCount} className="flex-1">
            {note}
          </Text>
          <Icon name="pencil" size={16} color="iconMuted" />
        </Pressable>
      ) : null}
    </View>
  );
}
