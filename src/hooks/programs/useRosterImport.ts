import {
  keepPreviousData,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useId, useState } from 'react';

import type { PickedFile } from '@/adapters/filePicker';
import {
  importRoster,
  type ImportResult,
  type ImportRosterData,
  type ImportRow,
  type RosterRowInput,
} from '@/api/generated';
import { zImportResult } from '@/api/generated/zod.gen';
import { useAdapters } from '@/contexts/AdaptersContext';

import { useRefreshPrograms } from './useRefreshPrograms';

export type ImportOptions = Omit<ImportRosterData['body'], 'file' | 'dryRun' | 'editedRows'>;
type EditsByIndex = Record<number, RosterRowInput>;

const UPLOAD_TIMEOUT_MS = 120_000;
const PREVIEW_CACHE_TIME_MS = 10_000;

/** The server keeps nothing between calls: each one sends the file, the options and the edits. */
export function useRosterImport(file: PickedFile) {
  const { filePicker } = useAdapters();
  const queryClient = useQueryClient();
  const refreshPrograms = useRefreshPrograms();
  const importId = useId();
  const [options, setOptions] = useState<ImportOptions>({});
  const [edits, setEdits] = useState<EditsByIndex>({});

  async function uploadRoster(rowEdits: EditsByIndex, dryRun: boolean): Promise<ImportResult> {
    const editedRows = Object.entries(rowEdits).map(([index, details]) => ({
      ...details,
      index: Number(index),
    }));
    const { data } = await importRoster({
      ...filePicker.uploadOptions,
      timeout: UPLOAD_TIMEOUT_MS,
      body: {
        ...options,
        dryRun,
        editedRows: JSON.stringify(editedRows),
        file: await filePicker.createFormPart(file),
      },
    });
    return zImportResult.parse(data);
  }

  function getPreviewOptions(rowEdits: EditsByIndex) {
    return queryOptions({
      queryKey: ['rosterPreview', importId, options, rowEdits],
      queryFn: () => uploadRoster(rowEdits, true),
      staleTime: Infinity,
      gcTime: PREVIEW_CACHE_TIME_MS,
      retry: false,
    });
  }

  const preview = useQuery({ ...getPreviewOptions(edits), placeholderData: keepPreviousData });

  const send = useMutation({
    mutationFn: () => uploadRoster(edits, false),
    onSuccess() {
      void refreshPrograms();
      void queryClient.invalidateQueries({ queryKey: ['rosterPreview', importId] });
    },
  });

  /** Returns the row as the server validated it. An edit that still has errors is not kept. */
  async function editRow(index: number, details: RosterRowInput): Promise<ImportRow> {
    const nextEdits = { ...edits, [index]: details };
    // Offline, the default network mode would leave the form waiting instead of failing.
    const { rows } = await queryClient.fetchQuery({
      ...getPreviewOptions(nextEdits),
      networkMode: 'always',
    });
    const editedRow = rows[index];
    if (editedRow.errors.length === 0) setEdits(nextEdits);
    return editedRow;
  }

  const hasUnsentEdits = (preview.data?.rows ?? []).some(
    (row) => row.index in edits && row.errors.length === 0,
  );

  return { preview, options, setOptions, editRow, hasUnsentEdits, send };
}

export type RosterImport = ReturnType<typeof useRosterImport>;
