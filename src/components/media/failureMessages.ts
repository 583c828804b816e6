import { getErrorCodeMessage } from '@/api/errors';
import type { Limits, MediaResponse } from '@/api/generated';
import { describeDurationLimit } from '@/services/media/fileChecks';
import type { UploadFailure } from '@/services/media/sendUpload';

import { MEDIA_KINDS } from './mediaKinds';

const PIXELS_PER_MEGAPIXEL = 1_000_000;

/** Explains why a file never reached the server. */
export function describeUploadFailure(failure: UploadFailure): string {
  if (failure === 'connection_lost') return 'Connection dropped';
  if (failure === 'interrupted') return 'Stopped before it finished';
  return getErrorCodeMessage(failure);
}

/** Explains why the server could not use a file that it received. */
export function describeProcessingFailure(item: MediaResponse, limits: Limits): string {
  switch (item.failureReason) {
    case 'empty':
      return 'This file is empty.';
    case 'wrong_type':
      return `This isn’t ${MEDIA_KINDS[item.kind].noun} we can open.`;
    case 'unreadable':
      return 'This file is damaged or incomplete.';
    case 'too_long':
      return describeDurationLimit(limits);
    case 'too_many_pixels':
      return `Images can be up to ${limits.imagePixels / PIXELS_PER_MEGAPIXEL} megapixels.`;
    case 'password_protected':
      return 'This PDF has a password. Save a copy without one.';
    case 'processing_error':
    case null:
      return 'Something went wrong on our side.';
  }
}
