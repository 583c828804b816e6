import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/contexts/AdaptersContext';

const PERMISSION_QUERY_KEY = ['pushPermission'];

/** `hasPermission` is undefined until it is read, and follows changes made in system settings. */
export function usePushPermission() {
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();
  const { data: hasPermission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushGateway.hasPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<boolean> {
    const isGranted = await pushGateway.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, isGranted);
    return isGranted;
  }

  return { hasPermission, requestPermission };
}
