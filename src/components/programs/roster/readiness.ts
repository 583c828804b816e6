import type { Readiness, RosterStudent } from '@/api/generated';
import type { ColorName } from '@/theme';
import { formatRelativeDay } from '@/utils/dates';

export const READINESS_COLORS: Record<Readiness, ColorName> = {
  ready: 'success',
  onTheWay: 'accentStroke',
  needsHelp: 'danger',
};

export const READINESS_LABELS: Record<Readiness, string> = {
  ready: 'Ready',
  onTheWay: 'On their way',
  needsHelp: 'Need help',
};

export function describeActivity({ lastActiveAt }: RosterStudent): string {
  return lastActiveAt ? `Active ${formatRelativeDay(lastActiveAt)}` : 'Not active yet';
}
