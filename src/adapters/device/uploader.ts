import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { Uploader } from '@/adapters/media';

// Derived on each call because iOS moves the app's container when the app is updated.
function getStoredFile(uploadId: string): File {
  const directory = new Directory(Paths.document, 'uploads');
  directory.create({ idempotent: true });
  return new File(directory, uploadId);
}

export const uploader: Uploader = {
  storeFile: (uploadId, { uri }) =>
    new File(uri).move(getStoredFile(uploadId), { overwrite: true }),

  async deleteFile(uploadId) {
    const file = getStoredFile(uploadId);
    if (file.exists) file.delete();
  },

  sendFile: ({ uploadId, url, headers, fields, signal, onProgress }) =>
    getStoredFile(uploadId)
      .createUploadTask(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'application/octet-stream',
        parameters: fields,
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      })
      .uploadAsync(),
};
