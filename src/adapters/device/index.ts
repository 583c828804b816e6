import type { Adapters } from '@/adapters';
import type { ReminderAdapters } from '@/adapters/reminders';

import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { mediaAdapters } from './media';
import { tokenStore } from './tokenStore';

/** The reminder adapters are separate because Notifee throws on import without its native module. */
export const deviceAdapters: Omit<Adapters, keyof ReminderAdapters> = {
  ...mediaAdapters,
  tokenStore,
  DatePicker,
  filePicker,
  fileSharing,
  createSocket: (url) => new WebSocket(url),
};
