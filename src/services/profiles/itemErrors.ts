import { getFieldErrors } from '@/api/errors';

/** The field errors of `items[index]` in a list section's save, keyed by the item's field names. */
export function getItemFieldErrors(error: unknown, index: number): Record<string, string> {
  const prefix = `items.${index}.`;
  return Object.fromEntries(
    Object.entries(getFieldErrors(error))
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, message]) => [path.slice(prefix.length), message]),
  );
}
