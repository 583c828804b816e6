import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Button, FormSheet, useConfirm, useToast } from '@/components/ui';
import { useSaveSection } from '@/hooks/profiles/useSaveSection';
import { useZodForm } from '@/hooks/useZodForm';
import { getItemFieldErrors } from '@/services/profiles/itemErrors';

import type { Identified, ItemFieldsProps, ListDefinition } from './types';

interface ItemSheetProps<
  Input extends Partial<Identified>,
  Item extends Input & Identified,
> extends ItemFieldsProps {
  list: ListDefinition<Input, Item>;
  /** Null adds an item. */
  item: Item | null;
  onClose: () => void;
}

/**
 * Adds, edits or deletes one item. Mount it for each edit. Its change is applied to the latest
 * list, so a save after a conflict keeps the other person's items.
 */
export function ItemSheet<Input extends Partial<Identified>, Item extends Input & Identified>({
  list,
  item,
  profile,
  catalog,
  onClose,
}: ItemSheetProps<Input, Item>) {
  const confirm = useConfirm();
  const toast = useToast();
  const items = list.getItems(profile);
  const [version, setVersion] = useState(profile.sections[list.section].version);
  const [initialValues] = useState(() =>
    item
      ? { ...list.toValues(item), id: item.id }
      : { ...list.createValues(items), id: randomUUID() },
  );
  const saveSection = useSaveSection({
    profileId: profile.id,
    section: list.section,
    request: list.request,
    onConflict: setVersion,
  });

  async function saveItems(nextItems: Input[], successMessage: string) {
    await saveSection.mutateAsync({ version, items: nextItems });
    onClose();
    toast.showSuccess(successMessage);
  }

  const form = useZodForm({
    schema: list.schema,
    initialValues,
    async onSubmit(input, { setErrors }) {
      const nextItems = items.some(({ id }) => id === input.id)
        ? items.map((other) => (other.id === input.id ? input : other))
        : [...items, input];
      try {
        await saveItems(nextItems, 'Saved');
      } catch (error) {
        const fieldErrors = getItemFieldErrors(error, nextItems.indexOf(input));
        if (Object.keys(fieldErrors).length === 0) throw error;
        setErrors(fieldErrors);
      }
    },
  });

  async function deleteItem() {
    const isConfirmed = await confirm({
      title: `Delete this ${list.noun}?`,
      message: 'It will be removed from the profile.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const remainingItems = items.filter(({ id }) => id !== initialValues.id);
    await saveItems(remainingItems, 'Deleted').catch(form.setStatus);
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={`${item ? 'Edit' : 'New'} ${list.noun}`}
      form={form}
      error={form.submitError}
      submitLabel="Save"
    >
      <list.Fields profile={profile} catalog={catalog} />
      {item && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={`Delete ${list.noun}`}
          onPress={deleteItem}
        />
      )}
    </FormSheet>
  );
}
