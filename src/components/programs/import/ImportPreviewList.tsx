import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ImportRow } from '@/api/generated';
import { KpiRow, SectionHeader, SegmentedControl } from '@/components/ui';
import type { RowGroup } from '@/services/programs/importRows';
import { spacing } from '@/theme';
import { formatNumber } from '@/utils/numbers';

import { ImportRowItem } from './ImportRowItem';

const GROUP_ORDER: RowGroup[] = ['toFix', 'ready', 'invited'];
const GROUP_TEXTS: Record<RowGroup, { label: string; title: string; subtitle: string }> = {
  toFix: {
    label: 'To fix',
    title: 'These rows won’t be invited',
    subtitle: 'Tap a row to fix it here.',
  },
  ready: { label: 'Ready', title: 'Who gets an invite', subtitle: 'Tap a row to change it.' },
  invited: { label: 'Invited', title: 'Already invited', subtitle: 'Nobody gets a second email.' },
};
const CONTENT_STYLE = { paddingHorizontal: spacing.gutter, paddingBottom: 24 };

interface ImportPreviewListProps {
  groups: Record<RowGroup, ImportRow[]>;
  header: ReactNode;
  onEditRow: (row: ImportRow) => void;
}

export function ImportPreviewList({ groups, header, onEditRow }: ImportPreviewListProps) {
  const [chosenGroup, setChosenGroup] = useState<RowGroup>('toFix');
  const filledGroups = GROUP_ORDER.filter((group) => groups[group].length > 0);
  const shownGroup = filledGroups.includes(chosenGroup) ? chosenGroup : filledGroups[0];
  const parentCount = groups.ready.filter(({ recipient }) => recipient === 'parent').length;
  const { title, subtitle } = GROUP_TEXTS[shownGroup];

  return (
    <FlashList
      data={groups[shownGroup]}
      renderItem={({ item }) => <ImportRowItem row={item} onEdit={onEditRow} />}
      keyExtractor={(row) => String(row.index)}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={
        <View className="gap-card">
          {header}
          <KpiRow
            items={[
              {
                value: formatNumber(groups.ready.length - parentCount),
                label: 'To students',
                color: 'success',
              },
              { value: formatNumber(parentCount), label: 'To parents', color: 'info' },
              {
                value: formatNumber(groups.toFix.length),
                label: 'To fix',
                color: groups.toFix.length > 0 ? 'danger' : 'textMuted',
              },
            ]}
          />
          {filledGroups.length > 1 && (
            <SegmentedControl
              options={filledGroups.map((value) => ({ value, label: GROUP_TEXTS[value].label }))}
              value={shownGroup}
              onChange={setChosenGroup}
            />
          )}
          <View className="rounded-t-card border-x border-t border-outline px-5 pb-3.5 pt-5">
            <SectionHeader title={title} subtitle={subtitle} />
          </View>
        </View>
      }
      ListFooterComponent={<View className="h-7 rounded-b-card border-x border-b border-outline" />}
    />
  );
}
