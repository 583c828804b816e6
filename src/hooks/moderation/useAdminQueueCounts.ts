import { useQuery } from '@tanstack/react-query';

import { getQueueCountsOptions } from '@/api/generated/@tanstack/react-query.gen';

import { QUEUE_POLL_INTERVAL_MS } from './useAdminQueues';

export function useAdminQueueCounts(): { accountCount: number; reportCount: number } {
  const { data } = useQuery({
    ...getQueueCountsOptions(),
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
  });
  return {
    accountCount: data?.pendingMembershipCount ?? 0,
    reportCount: data?.openReportCount ?? 0,
  };
}
