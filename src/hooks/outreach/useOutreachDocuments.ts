import { useMutation, useQuery } from '@tanstack/react-query';

import { resolveApiUrl } from '@/api/client';
import { getResumeLink } from '@/api/generated';
import { getIntroductionOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useAdapters } from '@/contexts/AdaptersContext';

/** Never cached, so that a draft cannot carry a link that was turned off since. */
export function useIntroduction(profileId: string, applicationId: string) {
  const path = { profile_id: profileId, application_id: applicationId };
  return useQuery({ ...getIntroductionOptions({ path }), gcTime: 0 });
}

export function useShareResume(profileId: string) {
  const { fileSharing } = useAdapters();
  return useMutation({
    async mutationFn() {
      const { data } = await getResumeLink({ path: { profile_id: profileId } });
      await fileSharing.shareRemoteFile({
        url: resolveApiUrl(data.url),
        fileName: 'resume.pdf',
        mimeType: 'application/pdf',
      });
    },
  });
}
