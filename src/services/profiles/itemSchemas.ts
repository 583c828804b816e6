import { z } from 'zod';

import {
  zAwardInput,
  zCreditInput,
  zFilmLinkInput,
  zScheduleEventInput,
  zStatLineInput,
} from '@/api/generated/zod.gen';
import { addUrlScheme, createRequiredTextSchema } from '@/utils/textSchemas';

import { createIntegerTextSchema } from './fieldSchemas';

const yearSchema = createIntegerTextSchema(zAwardInput.shape.year, 'Enter a four-digit year.');

export const statSchema = zStatLineInput.extend({
  season: createRequiredTextSchema(zStatLineInput.shape.season, 'Enter the season.'),
  label: createRequiredTextSchema(zStatLineInput.shape.label, 'Choose or name the stat.'),
  value: createRequiredTextSchema(zStatLineInput.shape.value, 'Enter the result.'),
});

export const creditSchema = zCreditInput.extend({
  role: createRequiredTextSchema(zCreditInput.shape.role, 'Enter the role.'),
  production: createRequiredTextSchema(zCreditInput.shape.production, 'Enter the production.'),
  year: yearSchema,
});

export const awardSchema = zAwardInput.extend({
  title: createRequiredTextSchema(zAwardInput.shape.title, 'Name the award.'),
  year: yearSchema,
});

export const eventSchema = zScheduleEventInput.extend({
  title: createRequiredTextSchema(zScheduleEventInput.shape.title, 'Name the event.'),
  startsAt: z.string('Choose a date and time.'),
});

export const filmLinkSchema = zFilmLinkInput.extend({
  title: createRequiredTextSchema(zFilmLinkInput.shape.title, 'Give the link a title.'),
  url: z
    .string()
    .trim()
    .transform(addUrlScheme)
    .pipe(
      z
        .string()
        .regex(/^https:\/\/[^\s/@]+\.[^\s/@]+(\/\S*)?$/i, 'Paste a link that starts with https://'),
    ),
});
