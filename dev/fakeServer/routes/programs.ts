import { z } from 'zod';

import type { ImportResult, ImportRow } from '@/api/generated';

import { FakeApiError, parseInput, type FakeRoutes } from '../http';

const importFormSchema = z.object({ file: z.instanceof(Blob), dryRun: z.stringbool().optional() });

export interface ProgramsState {
  /** The rows of every uploaded file: the fake parses no CSV. */
  importRows: ImportRow[];
}

export function createProgramsState(): ProgramsState {
  return { importRows: [] };
}

function markAsInvited(row: ImportRow): ImportRow {
  if (row.errors.length > 0) return row;
  return {
    ...row,
    recipient: null,
    errors: [{ field: 'email', code: 'already_invited', value: '' }],
  };
}

export const programsRoutes: FakeRoutes = {
  'POST /roster/import': ({ user, body, state }): ImportResult => {
    if (user.role !== 'leader') throw new FakeApiError(403, 'forbidden');
    if (user.membership?.status !== 'active') throw new FakeApiError(403, 'verification_pending');

    const { dryRun } = parseInput(importFormSchema, body);
    const rows = state.programs.importRows;
    if (rows.length === 0) throw new FakeApiError(422, 'roster_file_empty');
    if (!dryRun) state.programs.importRows = rows.map(markAsInvited);

    return {
      columns: [],
      ignoredColumnCount: 0,
      dateOrder: 'monthFirst',
      isDateOrderAmbiguous: false,
      rows,
      invitedCount: dryRun ? 0 : rows.filter(({ errors }) => errors.length === 0).length,
    };
  },
};
