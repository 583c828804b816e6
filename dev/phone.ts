import Constants from 'expo-constants';

import { API_PORT } from './settings';

export { deviceAdapters as adapters } from '@/adapters/device';

// The API runs on the computer that serves the bundle.
const [metroHost] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
export const apiUrl = `http://${metroHost}:${API_PORT}`;
