import type { MediaResponse } from '@/api/generated';

/** A featured item gets its large card once it has something to show. */
export function isShownAsFeatured({ featured, status }: MediaResponse): boolean {
  return featured && status === 'ready';
}

/**
 * Returns every id after `item` trades positions with the neighbor that the screen shows `offset`
 * away, or null when it has no such neighbor. Featured items and the others are separate groups.
 */
export function getOrderAfterMove(
  items: MediaResponse[],
  item: MediaResponse,
  offset: -1 | 1,
): string[] | null {
  const group = items.filter((other) => isShownAsFeatured(other) === isShownAsFeatured(item));
  const neighbor = group[group.findIndex(({ id }) => id === item.id) + offset];
  if (!neighbor) return null;

  const swappedIds = { [item.id]: neighbor.id, [neighbor.id]: item.id };
  return items.map(({ id }) => swappedIds[id] ?? id);
}
