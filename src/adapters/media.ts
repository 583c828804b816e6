import type { PickedFile } from './filePicker';

export interface PickedMedia extends PickedFile {
  /** Only the camera roll reports the length of a video. */
  durationSeconds?: number;
}

export interface CameraRoll {
  /** Resolves to null when the user cancels. */
  pickMedia(): Promise<PickedMedia | null>;
}

export interface UploadRequest {
  uploadId: string;
  url: string;
  headers: Record<string, string>;
  /** The multipart text fields. The stored file is sent as the field `file`. */
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface Uploader {
  /** Keeps `file` under `uploadId`, because the system may purge a picker's temporary copy. */
  storeFile(uploadId: string, file: PickedFile): Promise<void>;
  deleteFile(uploadId: string): Promise<void>;
  /** Resolves for any HTTP status. Rejects on a network failure or an abort; has no timeout. */
  sendFile(request: UploadRequest): Promise<UploadResponse>;
}

export interface MediaAdapters {
  cameraRoll: CameraRoll;
  uploader: Uploader;
}
