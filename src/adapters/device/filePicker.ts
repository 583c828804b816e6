import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/adapters/filePicker';

import { fileUploadOptions } from './fileUpload';

export const filePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes });
    if (result.canceled) return null;

    const [asset] = result.assets;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: new File(asset.uri).size,
    };
  },
  createFormPart: async ({ uri }) => new File(uri),
  uploadOptions: fileUploadOptions,
};
