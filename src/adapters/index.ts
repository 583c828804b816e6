import type { DatePicker } from './datePicker';
import type { FilePicker } from './filePicker';
import type { FileSharing } from './fileSharing';
import type { MediaAdapters } from './media';
import type { ReminderAdapters } from './reminders';
import type { CreateSocket } from './socket';
import type { TokenStore } from './tokenStore';

/** Everything that the app needs from the device. The entry point chooses the implementations. */
export interface Adapters extends MediaAdapters, ReminderAdapters {
  tokenStore: TokenStore;
  DatePicker: DatePicker;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  createSocket: CreateSocket;
}
