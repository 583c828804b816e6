import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/adapters/fileSharing';

function getSharingDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'sharing');
  directory.create({ idempotent: true });
  return directory;
}

export const fileSharing: FileSharing = {
  async shareRemoteFile({ url, fileName, mimeType }) {
    const file = new File(getSharingDirectory(), fileName);
    await File.downloadFileAsync(url, file, { idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
  async shareTextFile({ text, fileName, mimeType }) {
    const file = new File(getSharingDirectory(), fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles: () => getSharingDirectory().delete(),
};
