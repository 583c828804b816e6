import type { ApplicationStatus, RecommendationStatus } from '@/api/generated';
import { zApplicationStatus, zRecommendationStatus } from '@/api/generated/zod.gen';
import type { Tone } from '@/theme';

interface StatusAppearance {
  label: string;
  tone: Tone;
}

export const APPLICATION_STATUSES: Record<ApplicationStatus, StatusAppearance> = {
  interested: { label: 'Interested', tone: 'neutral' },
  contacted: { label: 'Contacted', tone: 'info' },
  applied: { label: 'Applied', tone: 'accent' },
  audition_or_visit: { label: 'Audition or visit', tone: 'warning' },
  offer: { label: 'Offer', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const RECOMMENDATION_STATUSES: Record<RecommendationStatus, StatusAppearance> = {
  requested: { label: 'Requested', tone: 'warning' },
  received: { label: 'Received', tone: 'info' },
  thanked: { label: 'Thanked', tone: 'success' },
};

export const APPLICATION_STATUS_OPTIONS = zApplicationStatus.options.map((value) => ({
  value,
  label: APPLICATION_STATUSES[value].label,
}));

export const RECOMMENDATION_STATUS_OPTIONS = zRecommendationStatus.options.map((value) => ({
  value,
  label: RECOMMENDATION_STATUSES[value].label,
}));
