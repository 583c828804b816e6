import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import { cameraRoll } from '@/adapters/device/cameraRoll';
import { filePicker } from '@/adapters/device/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const CANCELED_RESULT = { canceled: true, assets: null } as const;
const pickedFile = new File(Paths.cache, 'picked.mov');
pickedFile.write('12345');

describe('filePicker', () => {
  function pickDocument(overrides: Partial<DocumentPickerAsset> = {}) {
    const asset = { uri: pickedFile.uri, name: 'Final.mov', lastModified: 0, ...overrides };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    return filePicker.pickFile(['video/*']);
  }

  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue(CANCELED_RESULT);

    expect(await filePicker.pickFile(['video/*'])).toBeNull();
  });

  it('reads the size from the copied file', async () => {
    expect(await pickDocument({ size: 0 })).toMatchObject({ name: 'Final.mov', sizeBytes: 5 });
  });

  it('uses a generic MIME type when the provider reports none', async () => {
    expect(await pickDocument()).toMatchObject({ mimeType: 'application/octet-stream' });
  });
});

describe('cameraRoll', () => {
  function pickAsset(overrides: Partial<ImagePickerAsset>) {
    const asset = { uri: pickedFile.uri, width: 1920, height: 1080, ...overrides };
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    return cameraRoll.pickMedia();
  }

  it('resolves to null when the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELED_RESULT);

    expect(await cameraRoll.pickMedia()).toBeNull();
  });

  it('converts the duration from milliseconds to seconds', async () => {
    expect(await pickAsset({ duration: 90_500 })).toMatchObject({ durationSeconds: 90.5 });
  });

  it('reports no duration for a photo', async () => {
    expect(await pickAsset({ duration: null })).toMatchObject({ durationSeconds: undefined });
  });

  it('uses the name of the copy when the library withholds the original name', async () => {
    expect(await pickAsset({ fileName: null })).toMatchObject({ name: 'picked.mov' });
  });
});
