import { deviceAdapters } from '@/adapters/device';
import { reminderAdapters } from '@/adapters/device/reminders';
import { buildSettings } from '@/config/buildSettings';
import { registerApp } from '@/registerApp';

registerApp({ ...deviceAdapters, ...reminderAdapters }, buildSettings.apiUrl);
