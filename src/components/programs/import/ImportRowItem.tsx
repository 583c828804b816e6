import { memo } from 'react';
import { View } from 'react-native';

import type { ImportRow } from '@/api/generated';
import { Divider, Icon, ListRow, type IconName } from '@/components/ui';
import { findDiscipline, useCatalog } from '@/hooks/profiles/useCatalog';
import { describeRowErrors } from '@/services/programs/importErrors';
import { describeRecipient, getRowGroup } from '@/services/programs/importRows';
import type { ColorName } from '@/theme';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

function getRowIcon(row: ImportRow): { name: IconName; color: ColorName } {
  if (row.recipient === 'student') return { name: 'person-circle', color: 'success' };
  if (row.recipient === 'parent') return { name: 'people-circle', color: 'info' };
  return getRowGroup(row) === 'invited'
    ? { name: 'checkmark-circle', color: 'iconMuted' }
    : { name: 'alert-circle', color: 'danger' };
}

interface ImportRowItemProps {
  row: ImportRow;
  onEdit: (row: ImportRow) => void;
}

/** Draws its own share of the card's outline, because the card is a virtualized list. */
export const ImportRowItem = memo(function ImportRowItem({ row, onEdit }: ImportRowItemProps) {
  const discipline = findDiscipline(useCatalog().data, row.discipline);
  const group = getRowGroup(row);
  const details = joinDetails(discipline?.label, row.gradYear?.toString(), row.team);
  const birthDate = row.birthDate && `Born ${formatDate(row.birthDate)}`;
  const subtitle =
    group === 'ready'
      ? [describeRecipient(row), details, birthDate].filter(Boolean).join('\n')
      : describeRowErrors(row);

  return (
    <View className="border-x border-outline px-5">
      <Divider />
      <ListRow
        leading={<Icon {...getRowIcon(row)} size={22} />}
        title={joinDetails(`Row ${row.rowNumber}`, row.name)}
        subtitle={subtitle}
        onPress={group === 'invited' ? undefined : () => onEdit(row)}
      />
    </View>
  );
});
