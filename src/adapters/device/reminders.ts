import type { ReminderAdapters } from '@/adapters/reminders';

import { pushGateway } from './pushGateway';

export const reminderAdapters: ReminderAdapters = { pushGateway };
