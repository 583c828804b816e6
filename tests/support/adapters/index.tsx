import { parseISO } from 'date-fns';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/adapters/datePicker';
import type { PickedFile } from '@/adapters/filePicker';
import type { CreateSocket } from '@/adapters/socket';
import type { Credentials, TokenStore } from '@/adapters/tokenStore';
import { createFakeReminderAdapters } from '@dev/fakePush';

import { createFakeMediaAdapters } from './media';

function createMemoryTokenStore(initialCredentials: Credentials | null): TokenStore {
  let storedCredentials = initialCredentials;
  return {
    load: async () => storedCredentials,
    save: async (credentials) => void (storedCredentials = credentials),
    clear: async () => void (storedCredentials = null),
  };
}

function DatePicker({ onConfirm }: DatePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onConfirm(parseISO(text))} />;
}

function createFakeFilePicker() {
  const filesByUri = new Map<string, File>();
  let nextFile: PickedFile | null = null;

  return {
    /** Sets the file that the user picks from now on. */
    setNextFile(name: string, mimeType: string, content: string | Uint8Array<ArrayBuffer>) {
      const file = new File([content], name, { type: mimeType });
      nextFile = { uri: `file:///${name}`, name, mimeType, sizeBytes: file.size };
      filesByUri.set(nextFile.uri, file);
    },
    pickFile: async () => nextFile,
    uploadOptions: {},
    async createFormPart({ uri }: PickedFile) {
      const file = filesByUri.get(uri);
      if (!file) throw new Error(`No file was set for uri ${uri}.`);
      return file;
    },
  };
}

/** A socket that never opens, which leaves the app on its polling fallback. */
const createIdleSocket: CreateSocket = () =>
  Object.assign(new EventTarget(), { send: jest.fn(), close: jest.fn() }) as unknown as WebSocket;

export function createTestAdapters(credentials: Credentials | null) {
  return {
    ...createFakeMediaAdapters(),
    ...createFakeReminderAdapters(),
    tokenStore: createMemoryTokenStore(credentials),
    DatePicker,
    filePicker: createFakeFilePicker(),
    fileSharing: {
      shareRemoteFile: jest.fn(),
      shareTextFile: jest.fn(),
      deleteSharedFiles: jest.fn(),
    },
    createSocket: createIdleSocket,
  };
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
