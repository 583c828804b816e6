import { z } from 'zod';

import { zMediaUpdate } from '@/api/generated/zod.gen';
import { getMaxLength } from '@/utils/textSchemas';

export const MAX_TITLE_LENGTH = getMaxLength(zMediaUpdate.shape.title);

export const titleSchema = z.string().trim().min(1, 'Give it a title.');
