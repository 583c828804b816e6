import type { Stage } from '@/api/generated';
import type { ColorName, Tone } from '@/theme';

export const STAGE_APPEARANCES = {
  prepare: { label: 'Prepare', tone: 'success', ringColor: 'success' },
  reach_out: { label: 'Reach out', tone: 'info', ringColor: 'info' },
  register: { label: 'Register', tone: 'warning', ringColor: 'warning' },
  apply: { label: 'Apply', tone: 'accent', ringColor: 'accentStroke' },
} as const satisfies Record<Stage, { label: string; tone: Tone; ringColor: ColorName }>;
