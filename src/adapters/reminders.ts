import type { PushGateway } from './pushGateway';

export interface ReminderAdapters {
  pushGateway: PushGateway;
}
