import { z } from 'zod';

import { zMediaUpdate } from '@/api/generated/zod.gen';

export const MAX_TITLE_LENGTH = zMediaUpdate.shape.title.unwrap().unwrap().maxLength ?? undefined;

export const titleSchema = z.string().trim().min(1, 'Give it a title.');
