import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { resolveApiUrl } from '@/api/client';
import { createExport, getExport, type ExportSummary } from '@/api/generated';
import { listExportsOptions, listExportsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { useAdapters } from '@/contexts/AdaptersContext';
import { parseDate, toCalendarDate } from '@/utils/dates';

const POLL_INTERVAL_MS = 2_000;

export function useExports() {
  return useQuery({
    ...listExportsOptions(),
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ status }) => status === 'pending') ? POLL_INTERVAL_MS : false,
  });
}

/** The mutation takes a student's profile id, or null for the caller's own account. */
export function useCreateExport() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (profileId: string | null) =>
      createExport({ body: { id: randomUUID(), profileId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: listExportsQueryKey() }),
  });
}

export function useShareExport() {
  const { fileSharing } = useAdapters();
  return useMutation({
    async mutationFn({ id, createdAt }: ExportSummary) {
      // The signed URL in the list may have expired while the screen was open.
      const { data } = await getExport({ path: { export_id: id } });
      if (!data.downloadUrl) throw new Error(`Export ${id} has status ${data.status}.`);
      await fileSharing.shareRemoteFile({
        url: resolveApiUrl(data.downloadUrl),
        fileName: `marquee-export-${toCalendarDate(parseDate(createdAt))}.zip`,
        mimeType: 'application/zip',
      });
    },
  });
}
