import { randomUUID } from 'node:crypto';

import type { PickedMedia } from '@/adapters/media';
import type { MediaResponse } from '@/api/generated';

export const MEGABYTE = 1024 * 1024;

export function buildMediaItem(fields: Partial<MediaResponse> = {}): MediaResponse {
  const id = fields.id ?? randomUUID();
  return {
    id,
    profileId: randomUUID(),
    kind: 'video',
    title: 'Fall highlights',
    durationSec: 192,
    sizeBytes: 80 * MEGABYTE,
    featured: false,
    status: 'ready',
    failureReason: null,
    streamUrl: `/media/${id}/stream?grant=signed`,
    posterUrl: `/media/${id}/stream?grant=signed&variant=poster`,
    ...fields,
  };
}

export function buildPickedMedia(fields: Partial<PickedMedia> = {}): PickedMedia {
  return {
    uri: 'file:///state_semifinal.mov',
    name: 'state_semifinal.mov',
    mimeType: 'video/quicktime',
    sizeBytes: 220 * MEGABYTE,
    ...fields,
  };
}
