import type { FormikValues } from 'formik';
import type { ComponentProps, ComponentType } from 'react';
import type { z } from 'zod';

import type { Catalog, ProfileDetail, SectionName } from '@/api/generated';
import type { IconName, ListRow } from '@/components/ui';
import type { SectionRequest } from '@/hooks/profiles/useSaveSection';

export interface Identified {
  id: string;
}

export interface ItemFieldsProps {
  profile: ProfileDetail;
  catalog: Catalog;
}

/** Describes a list section. `Input` is an item as it is sent, and `Item` as it is received. */
export interface ListDefinition<
  Input extends Partial<Identified>,
  Item extends Input & Identified,
> {
  section: SectionName;
  /** Completes "Add …" and "Delete this …?". */
  noun: string;
  empty: { icon: IconName; title: string; message: string };
  getItems: (profile: ProfileDetail) => Item[];
  request: SectionRequest<{ items: Input[] }>;
  schema: z.ZodType<Input>;
  /** The form's values, apart from `id`, for a new item and for an existing one. */
  createValues: (items: Item[]) => FormikValues;
  toValues: (item: Item) => FormikValues;
  Fields: ComponentType<ItemFieldsProps>;
  describeItem: (item: Item) => ComponentProps<typeof ListRow>;
  /** Items with the same title share a card. */
  getGroupTitle?: (item: Item) => string;
}
