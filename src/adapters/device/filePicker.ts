import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/adapters/filePicker';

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
  // React Native's FormData streams a `{ uri, name, type }` part from disk in place of a Blob.
  createFormPart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType }) as unknown as Blob,
};
