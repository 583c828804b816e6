import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { MediaKind, MediaResponse } from '@/api/generated';
import { zUploadMediaBody } from '@/api/generated/zod.gen';

import {
  FakeApiError,
  FakeResponse,
  parseInput,
  type AuthenticatedRequest,
  type FakeRoutes,
} from '../http';

const MEGABYTE = 1024 * 1024;
const MAX_ITEM_COUNT = 40;
const MAX_FILE_BYTES: Record<MediaKind, number> = {
  video: 500 * MEGABYTE,
  audio: 100 * MEGABYTE,
  image: 20 * MEGABYTE,
  document: 20 * MEGABYTE,
};

// Multipart fields arrive as text, and only the size of the file matters here.
const uploadFormSchema = zUploadMediaBody.extend({
  featured: z.stringbool().default(false),
  file: z.object({ size: z.number() }),
});

export interface MediaState {
  /** In display order. An item stays `uploading` until a test changes it, as no worker runs. */
  items: MediaResponse[];
}

export function createMediaState(): MediaState {
  return { items: [] };
}

function requireItem({ state, params, user }: AuthenticatedRequest): MediaResponse {
  const item = state.media.items.find(({ id }) => id === params.id);
  const isFamily = user.students.some(({ profileId }) => profileId === item?.profileId);
  const isReviewer = user.membership?.status === 'active' && item?.status === 'ready';
  if (!item || !(isFamily || isReviewer)) throw new FakeApiError(404, 'not_found');
  return item;
}

function requireEditableProfile({ user }: AuthenticatedRequest, profileId?: string | null): string {
  const student = user.students.find((candidate) =>
    profileId ? candidate.profileId === profileId : user.role === 'student',
  );
  if (!student) throw new FakeApiError(404, 'not_found');
  if (!student.canEdit) throw new FakeApiError(403, 'read_only_access');
  return student.profileId;
}

export const mediaRoutes: FakeRoutes = {
  'POST /media'(request) {
    const { state, user, body } = request;
    if (user.role !== 'student' && user.role !== 'parent') throw new FakeApiError(403, 'forbidden');
    const { id, title, kind, featured, file, ...form } = parseInput(uploadFormSchema, body);
    if (file.size > MAX_FILE_BYTES[kind]) throw new FakeApiError(413, 'media_too_large');
    const profileId = requireEditableProfile(request, form.profileId);

    const existingItem = state.media.items.find((item) => item.id === id);
    if (existingItem && existingItem.status !== 'failed')
      return new FakeResponse(201, existingItem);
    const otherItems = state.media.items.filter((item) => item !== existingItem);
    if (otherItems.filter((item) => item.profileId === profileId).length >= MAX_ITEM_COUNT) {
      throw new FakeApiError(409, 'media_limit_reached');
    }

    const item: MediaResponse = {
      id: id ?? randomUUID(),
      profileId,
      kind,
      title,
      featured,
      sizeBytes: file.size,
      status: 'uploading',
      durationSec: null,
      failureReason: null,
      streamUrl: null,
      posterUrl: null,
    };
    state.media.items = [...otherItems, item];
    return new FakeResponse(201, item);
  },

  'GET /media/:id': requireItem,

  'GET /media/:id/stream'(request) {
    if (requireItem(request).status !== 'ready') throw new FakeApiError(404, 'not_found');
    return new FakeResponse(200, '', { 'accept-ranges': 'bytes' });
  },

  'DELETE /media/:id'(request) {
    const item = requireItem(request);
    requireEditableProfile(request, item.profileId);
    request.state.media.items = request.state.media.items.filter((other) => other !== item);
  },
};
