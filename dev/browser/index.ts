import type { deviceAdapters } from '@/adapters/device';
import { navigationRef } from '@/navigation/navigationRef';

import { API_PORT, API_URL_STORAGE_KEY } from '../settings';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { mediaAdapters } from './media';
import { tokenStore } from './tokenStore';

export const adapters: typeof deviceAdapters = {
  ...mediaAdapters,
  tokenStore,
  DatePicker,
  filePicker,
  fileSharing,
  createSocket: (url) => new WebSocket(url),
};

export const apiUrl =
  localStorage.getItem(API_URL_STORAGE_KEY) ?? `http://${location.hostname}:${API_PORT}`;

declare global {
  interface Window {
    /** Lets a screenshot scenario or the browser console open any route. */
    navigationRef: typeof navigationRef;
  }
}
window.navigationRef = navigationRef;
