import type { PickedMedia, UploadRequest, UploadResponse } from '@/adapters/media';

export interface FakeTransfer {
  request: UploadRequest;
  respond(response: UploadResponse): void;
  dropConnection(): void;
}

function createFakeCameraRoll() {
  let nextMedia: PickedMedia | null = null;
  return {
    /** Sets the item that the user picks from now on. */
    setNextMedia: (media: PickedMedia) => void (nextMedia = media),
    pickMedia: async () => nextMedia,
  };
}

/** Each transfer stays open until the test settles it. */
export function createFakeUploader() {
  const storedFiles = new Map<string, PickedMedia>();
  const transfers: FakeTransfer[] = [];

  return {
    storedFiles,
    transfers,
    storeFile: async (uploadId: string, file: PickedMedia) => void storedFiles.set(uploadId, file),
    deleteFile: async (uploadId: string) => void storedFiles.delete(uploadId),
    sendFile: (request: UploadRequest) =>
      new Promise<UploadResponse>((resolve, reject) => {
        const dropConnection = () => reject(new Error('The connection was lost.'));
        request.signal.addEventListener('abort', dropConnection);
        transfers.push({ request, respond: resolve, dropConnection });
      }),
  };
}

export function createFakeMediaAdapters() {
  return { cameraRoll: createFakeCameraRoll(), uploader: createFakeUploader() };
}
