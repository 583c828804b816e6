import type { NewReport } from '@/api/generated';
import { zNewReport } from '@/api/generated/zod.gen';

import { FakeApiError, parseInput, type FakeRoutes } from '../http';

const MAX_DAILY_REPORT_COUNT = 50;
const DAY_SECONDS = 24 * 60 * 60;

export interface ModerationState {
  reports: Map<string, NewReport & { reporterId: string }>;
}

export function createModerationState(): ModerationState {
  return { reports: new Map() };
}

export const moderationRoutes: FakeRoutes = {
  'POST /reports': ({ body, state, user }) => {
    const report = parseInput(zNewReport, body);
    const { reports } = state.moderation;
    const { id = crypto.randomUUID() } = report;
    if (reports.has(id)) return;

    const ownReports = [...reports.values()].filter(({ reporterId }) => reporterId === user.id);
    if (ownReports.length >= MAX_DAILY_REPORT_COUNT) {
      throw new FakeApiError(429, 'report_limit_reached', { retryAfterSeconds: DAY_SECONDS });
    }
    reports.set(id, { ...report, reporterId: user.id });
  },
};
