import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { CameraRoll } from '@/adapters/media';

/** The system photo picker runs outside the app, so it needs no library permission. */
export const cameraRoll: CameraRoll = {
  async pickMedia() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['videos', 'images'],
      quality: 1,
      shouldDownloadFromNetwork: true,
    });
    if (result.canceled) return null;

    const [asset] = result.assets;
    const file = new File(asset.uri);
    return {
      uri: asset.uri,
      name: asset.fileName ?? file.name,
      mimeType: asset.mimeType ?? file.type,
      sizeBytes: file.size,
      durationSeconds: asset.duration ? asset.duration / 1000 : undefined,
    };
  },
};
