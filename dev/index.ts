import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';

import { createFakeReminderAdapters } from './fakePush';

// `require` evaluates only the chosen module, and each one uses APIs that the other platform lacks.
const { adapters, apiUrl }: typeof import('./phone') =
  Platform.OS === 'web' ? require('./browser') : require('./phone');

registerApp({ ...adapters, ...createFakeReminderAdapters() }, apiUrl);
