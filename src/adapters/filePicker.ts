import type { Config } from '@/api/generated/client';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. `mimeTypes` may hold wildcards such as `video/*`. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Returns the value that represents `file` in a multipart request of the generated client. */
  createFormPart(file: PickedFile): Promise<Blob>;
  /** Spread into the generated call that sends such a part. */
  uploadOptions: Pick<Config, 'adapter' | 'bodySerializer' | 'headers' | 'transformRequest'>;
}
