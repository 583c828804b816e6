import type { Uploader, UploadRequest } from '@/adapters/media';
import { getAccessToken, reportUnauthorized, resolveApiUrl } from '@/api/client';
import type { ErrorCode, ErrorResponse, MediaKind, MediaResponse } from '@/api/generated';

export interface UploadDetails {
  /** Also the id of the media item, so that sending twice creates one item. */
  id: string;
  profileId: string;
  kind: MediaKind;
  title: string;
  featured: boolean;
}

export type UploadFailure = ErrorCode | 'connection_lost' | 'interrupted';

type UploadResult = { item: MediaResponse } | { failure: UploadFailure };

/** Sends one stored file to `POST /media`. Every failure is a result, so this never rejects. */
export async function sendUpload(
  uploader: Uploader,
  { id, profileId, kind, title, featured }: UploadDetails,
  transferOptions: Pick<UploadRequest, 'signal' | 'onProgress'>,
): Promise<UploadResult> {
  try {
    const { status, body } = await uploader.sendFile({
      uploadId: id,
      url: resolveApiUrl('/media'),
      headers: { Authorization: `Bearer ${getAccessToken()}` },
      fields: { id, profileId, kind, title, featured: String(featured) },
      ...transferOptions,
    });
    if (status === 401) {
      reportUnauthorized();
      return { failure: 'interrupted' };
    }
    if (status === 201) return { item: JSON.parse(body) };

    const error: ErrorResponse = JSON.parse(body);
    const isTitleRefused = error.fields?.title === 'contains_contact_details';
    return { failure: isTitleRefused ? 'contains_contact_details' : error.code };
  } catch {
    // A body that is not JSON comes from a proxy, so the API was not reached in that case either.
    return { failure: 'connection_lost' };
  }
}
