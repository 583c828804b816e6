import axios from 'axios';

import type { CameraRoll, MediaAdapters, Uploader } from '@/adapters/media';

import { filePicker } from './filePicker';

// The Cache API keeps a file across page reloads, as the phone's document directory does.
const openFileStore = () => caches.open('marquee-uploads');
const getFileKey = (uploadId: string) => `/uploads/${uploadId}`;

const cameraRoll: CameraRoll = {
  pickMedia: () => filePicker.pickFile(['video/*', 'image/*']),
};

const uploader: Uploader = {
  async storeFile(uploadId, { uri }) {
    const store = await openFileStore();
    const response = await fetch(uri);
    await store.put(getFileKey(uploadId), new Response(await response.blob()));
  },

  async deleteFile(uploadId) {
    const store = await openFileStore();
    await store.delete(getFileKey(uploadId));
  },

  async sendFile({ uploadId, url, headers, fields, signal, onProgress }) {
    const store = await openFileStore();
    const storedFile = await store.match(getFileKey(uploadId));
    if (!storedFile) throw new Error(`No file is stored for uploadId ${uploadId}.`);

    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await storedFile.blob(), uploadId);
    const response = await axios.post<string>(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return { status: response.status, body: response.data };
  },
};

export const mediaAdapters: MediaAdapters = { cameraRoll, uploader };
