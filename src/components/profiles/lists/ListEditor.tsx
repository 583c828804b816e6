import { useState } from 'react';

import { Banner, Button, Card, EmptyState, ListCard, ListRow } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/profiles/useProfile';
import { groupItems } from '@/services/profiles/sections';

import { EditorScreen } from '../editors/EditorScreen';
import type { EditorProps } from '../editors/types';
import { ItemSheet } from './ItemSheet';
import type { Identified, ListDefinition } from './types';

interface ListEditorProps<
  Input extends Partial<Identified>,
  Item extends Input & Identified,
> extends EditorProps {
  list: ListDefinition<Input, Item>;
}

export function ListEditor<Input extends Partial<Identified>, Item extends Input & Identified>({
  list,
  title,
  profile,
  catalog,
  focus,
}: ListEditorProps<Input, Item>) {
  const isReadOnly = useIsReadOnly(profile);
  const [edit, setEdit] = useState<{ item: Item | null } | null>(
    focus && !isReadOnly ? { item: null } : null,
  );
  const items = list.getItems(profile);
  const maxCount = catalog.limits.sectionRowCount;
  const isFull = items.length >= maxCount;

  const footer = (
    <>
      {isFull && <Banner message={`This list holds ${maxCount}. Delete one to add another.`} />}
      <Button
        icon="add"
        label={`Add ${list.noun}`}
        isDisabled={isReadOnly || isFull}
        onPress={() => setEdit({ item: null })}
      />
    </>
  );

  return (
    <EditorScreen title={title} profile={profile} section={list.section} footer={footer}>
      {items.length === 0 && (
        <Card>
          <EmptyState {...list.empty} isCompact />
        </Card>
      )}
      {groupItems(items, (item) => list.getGroupTitle?.(item) ?? '').map((group) => (
        <ListCard key={group.title} title={group.title}>
          {group.items.map((item) => (
            <ListRow
              key={item.id}
              {...list.describeItem(item)}
              onPress={isReadOnly ? undefined : () => setEdit({ item })}
            />
          ))}
        </ListCard>
      ))}
      {edit && (
        <ItemSheet
          list={list}
          item={edit.item}
          profile={profile}
          catalog={catalog}
          onClose={() => setEdit(null)}
        />
      )}
    </EditorScreen>
  );
}
