import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { RosterSort } from '@/api/generated';
import { zRosterSort } from '@/api/generated/zod.gen';
import { ActionSheet, Icon, Text, type IconName } from '@/components/ui';

export interface RosterOrder {
  sort: RosterSort;
  descending: boolean;
}

export const TASKS_COLUMN_CLASS_NAME = 'min-w-[48px] items-end';
export const PROFILE_COLUMN_CLASS_NAME = 'min-w-[56px] items-end';

const SORTS: Record<RosterSort, { label: string; icon: IconName }> = {
  name: { label: 'Name', icon: 'text' },
  gradYear: { label: 'Class', icon: 'school' },
  lastActive: { label: 'Last active', icon: 'time' },
  tasks: { label: 'Tasks', icon: 'checkmark-done' },
  completeness: { label: 'Profile', icon: 'pie-chart' },
};

interface RosterTableHeaderProps {
  order: RosterOrder;
  onChange: (order: RosterOrder) => void;
}

export function RosterTableHeader({ order, onChange }: RosterTableHeaderProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The first column holds three sortable values, so its heading opens a menu.
  const firstColumnSort =
    order.sort === 'gradYear' || order.sort === 'lastActive' ? order.sort : 'name';

  function selectSort(sort: RosterSort) {
    onChange({ sort, descending: sort === order.sort && !order.descending });
  }

  return (
    <View className="flex-row gap-2 border-b border-outline">
      <ColumnHeading
        sort={firstColumnSort}
        order={order}
        accessibilityLabel="Sort options"
        className="flex-1 items-start"
        onPress={() => setIsMenuOpen(true)}
      />
      <ColumnHeading
        sort="tasks"
        order={order}
        className={TASKS_COLUMN_CLASS_NAME}
        onPress={() => selectSort('tasks')}
      />
      <ColumnHeading
        sort="completeness"
        order={order}
        className={PROFILE_COLUMN_CLASS_NAME}
        onPress={() => selectSort('completeness')}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Sort by"
        actions={zRosterSort.options.map((sort) => ({
          ...SORTS[sort],
          isSelected: sort === order.sort,
          description: sort === order.sort ? 'Tap to reverse the order' : undefined,
          onPress: () => selectSort(sort),
        }))}
      />
    </View>
  );
}

interface ColumnHeadingProps {
  sort: RosterSort;
  order: RosterOrder;
  accessibilityLabel?: string;
  className: string;
  onPress: () => void;
}

function ColumnHeading({
  sort,
  order,
  accessibilityLabel,
  className,
  onPress,
}: ColumnHeadingProps) {
  const { label } = SORTS[sort];
  const isActive = sort === order.sort;
  const direction = order.descending ? 'descending' : 'ascending';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? `Sort by ${label.toLowerCase()}`}
      accessibilityHint={isActive ? `Now by ${label}, ${direction}` : undefined}
      onPress={onPress}
      className={`min-h-11 justify-center active:opacity-70 ${className}`}
    >
      <View className="flex-row items-center gap-0.5">
        <Text
          variant={isActive ? 'captionStrong' : 'caption'}
          color={isActive ? 'accentText' : 'textMuted'}
        >
          {label}
        </Text>
        {isActive && (
          <Icon name={order.descending ? 'arrow-down' : 'arrow-up'} size={12} color="accentText" />
        )}
      </View>
    </Pressable>
  );
}
