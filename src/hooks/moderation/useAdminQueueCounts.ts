import { useQuery } from '@tanstack/react-query';

import { getQueueCountsOptions } from '@/api/generated/@tanstack/react-query.gen';

const POLL_INTERVAL_MS = 60_000;

export function useAdminQueueCounts(): { accountCount: number; reportCount: number } {
  const { data } = useQuery({ ...getQueueCountsOptions(), refetchInterval: POLL_INTERVAL_MS });
  return {
    accountCount: data?.pendingMembershipCount ?? 0,
    reportCount: data?.openReportCount ?? 0,
  };
}
