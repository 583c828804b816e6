import type { ProspectStatus } from '@/api/generated';
import { zProspectStatus } from '@/api/generated/zod.gen';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const PROSPECT_STATUS_ORDER = zProspectStatus.options;

export const PROSPECT_STATUSES: Record<
  ProspectStatus,
  { label: string; icon: IconName; tone: Tone }
> = {
  watching: { label: 'Watching', icon: 'eye', tone: 'accent' },
  evaluating: { label: 'Evaluating', icon: 'clipboard', tone: 'warning' },
  contacted: { label: 'Contacted', icon: 'chatbubble', tone: 'info' },
  offered: { label: 'Offered', icon: 'ribbon', tone: 'success' },
  archived: { label: 'Archived', icon: 'archive', tone: 'neutral' },
};
