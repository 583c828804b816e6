import { useMutation } from '@tanstack/react-query';

import { exportRoster, getRosterTemplate } from '@/api/generated';
import { useAdapters } from '@/contexts/AdaptersContext';

import type { RosterQuery } from './useRoster';

// Android lists CSV files under several types. A workbook is selectable so that the leader gets
// an explanation instead of a disabled file.
const ROSTER_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/octet-stream',
];

/** Decoding a response drops its byte order mark, without which Excel misreads accents. */
function restoreByteOrderMark(text: string): string {
  return text.replace(/^\uFEFF?/, '\uFEFF');
}

export function usePickRosterFile() {
  const { filePicker } = useAdapters();
  return () => filePicker.pickFile(ROSTER_MIME_TYPES);
}

function useShareCsv() {
  const { fileSharing } = useAdapters();
  return (fileName: string, text: string) =>
    fileSharing.shareTextFile({ fileName, mimeType: 'text/csv', text: restoreByteOrderMark(text) });
}

export function useSaveTemplate() {
  const shareCsv = useShareCsv();
  return useMutation({
    mutationFn: async () => shareCsv('roster-template.csv', (await getRosterTemplate()).data),
  });
}

export function useExportRoster() {
  const shareCsv = useShareCsv();
  return useMutation({
    mutationFn: async (query: RosterQuery) =>
      shareCsv('roster.csv', (await exportRoster({ query })).data),
  });
}
