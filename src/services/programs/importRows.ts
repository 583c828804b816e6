import type { ImportRow } from '@/api/generated';

export type RowGroup = 'toFix' | 'ready' | 'invited';

export function getRowGroup({ errors }: ImportRow): RowGroup {
  if (errors.length === 0) return 'ready';
  return errors.some(({ code }) => code === 'already_invited') ? 'invited' : 'toFix';
}

export function groupRows(rows: ImportRow[]): Record<RowGroup, ImportRow[]> {
  const groups: Record<RowGroup, ImportRow[]> = { toFix: [], ready: [], invited: [] };
  for (const row of rows) groups[getRowGroup(row)].push(row);
  return groups;
}

export function describeRecipient(
  row: Pick<ImportRow, 'recipient' | 'email' | 'parentEmail'>,
): string {
  return row.recipient === 'parent' ? `${row.parentEmail ?? 'Parent'} (parent)` : (row.email ?? '');
}
