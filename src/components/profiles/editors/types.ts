import type { Catalog, CompletenessItem, ProfileDetail } from '@/api/generated';

export interface EditorProps {
  title: string;
  profile: ProfileDetail;
  catalog: Catalog;
  /** The missing item that the user came to add. */
  focus?: CompletenessItem;
}
