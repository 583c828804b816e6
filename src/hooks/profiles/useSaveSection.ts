import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/api/errors';
import type { ProfileDetail, SectionName } from '@/api/generated';
import { getProfileOptions } from '@/api/generated/@tanstack/react-query.gen';
import { persistedQueryOptions } from '@/api/queryOptions';
import { playSuccessHaptic } from '@/utils/haptics';

import { useCacheProfile } from './useProfile';

/** The generated function that saves one section, such as `updateBioSection`. */
export type SectionRequest<Content> = (options: {
  path: { profile_id: string };
  body: Content & { version: number };
}) => Promise<{ data: ProfileDetail }>;

interface SaveSectionOptions<Content> {
  profileId: string;
  section: SectionName;
  request: SectionRequest<Content>;
  /** Runs after a 409, once the profile is refetched. A save with `latestVersion` then wins. */
  onConflict: (latestVersion: number) => void;
}

export function isConflictError(error: unknown): boolean {
  return getErrorCode(error) === 'stale_section';
}

export function useSaveSection<Content>({
  profileId,
  section,
  request,
  onConflict,
}: SaveSectionOptions<Content>) {
  const queryClient = useQueryClient();
  const cacheProfile = useCacheProfile();
  const path = { profile_id: profileId };

  return useMutation({
    mutationFn: (body: Content & { version: number }) => request({ path, body }),
    async onSuccess({ data }) {
      playSuccessHaptic();
      await cacheProfile(data);
    },
    async onError(error) {
      if (!isConflictError(error)) return;
      const latest = await queryClient.fetchQuery({
        ...getProfileOptions({ path }),
        ...persistedQueryOptions,
        staleTime: 0,
      });
      onConflict(latest.sections[section].version);
    },
  });
}
