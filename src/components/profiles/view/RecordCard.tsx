import { useState, type ReactElement } from 'react';

import { Button, ListCard } from '@/components/ui';

const COLLAPSED_ROW_COUNT = 6;

interface RecordCardProps<Item> {
  title: string;
  subtitle?: string;
  items: readonly Item[];
  /** Must set the element's `key`. */
  renderItem: (item: Item) => ReactElement;
}

/** A card of rows that collapses a long list, and renders nothing for an empty one. */
export function RecordCard<Item>({ title, subtitle, items, renderItem }: RecordCardProps<Item>) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  // Collapsing a single row would save no space.
  const isCollapsed = !isExpanded && items.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <ListCard title={title} subtitle={subtitle}>
      {(isCollapsed ? items.slice(0, COLLAPSED_ROW_COUNT) : items).map(renderItem)}
      {isCollapsed && (
        <Button
          variant="text"
          label={`Show all ${items.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}
