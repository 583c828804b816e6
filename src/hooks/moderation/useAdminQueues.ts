import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { MembershipStatus, ReportStatus } from '@/api/generated';
import {
  getReportOptions,
  listMembershipsInfiniteOptions,
  listReportsInfiniteOptions,
  listSuspensionsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { cursorPagingOptions } from '@/api/queryOptions';

/** No live event announces a new application or report. */
export const QUEUE_POLL_INTERVAL_MS = 60_000;

// None of these queries is persisted: evidence about minors stays off the device.

export function useMemberships(status: MembershipStatus) {
  return useInfiniteQuery({
    ...listMembershipsInfiniteOptions({ query: { status } }),
    ...cursorPagingOptions,
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
  });
}

export function useReports(status: ReportStatus) {
  return useInfiniteQuery({
    ...listReportsInfiniteOptions({ query: { status } }),
    ...cursorPagingOptions,
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
  });
}

export function useSuspensions() {
  return useInfiniteQuery({ ...listSuspensionsInfiniteOptions(), ...cursorPagingOptions });
}

export function useReport(reportId: string) {
  // Uncached, so that each visit is logged by the server and gets fresh media URLs.
  return useQuery({ ...getReportOptions({ path: { report_id: reportId } }), gcTime: 0 });
}
