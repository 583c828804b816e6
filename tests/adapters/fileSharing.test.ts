import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from '@/adapters/device/fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ROSTER = { fileName: 'roster.csv', mimeType: 'text/csv', text: 'Name\nMaya' };
const RESUME = {
  fileName: 'resume.pdf',
  mimeType: 'application/pdf',
  url: 'https://api.example.com/resume',
};

function getSharedFile(): File {
  const [[uri]] = jest.mocked(shareAsync).mock.calls;
  return new File(uri);
}

it('shares a file that holds the text', async () => {
  await fileSharing.shareTextFile(ROSTER);

  expect(getSharedFile().textSync()).toBe(ROSTER.text);
});

it('shares a download under the given file name', async () => {
  await fileSharing.shareRemoteFile(RESUME);

  expect(getSharedFile()).toMatchObject({ name: 'resume.pdf', exists: true });
});

it('shares the same download twice', async () => {
  await fileSharing.shareRemoteFile(RESUME);
  await fileSharing.shareRemoteFile(RESUME);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});

it('opens no share sheet when the download fails', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('Status 404.'));

  await expect(fileSharing.shareRemoteFile(RESUME)).rejects.toThrow('Status 404.');
  expect(shareAsync).not.toHaveBeenCalled();
});

it('deletes the local copies', async () => {
  await fileSharing.shareTextFile(ROSTER);

  fileSharing.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
