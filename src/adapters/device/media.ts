import type { MediaAdapters } from '@/adapters/media';

import { cameraRoll } from './cameraRoll';
import { uploader } from './uploader';

export const mediaAdapters: MediaAdapters = { cameraRoll, uploader };
