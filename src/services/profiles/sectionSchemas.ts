import { z } from 'zod';

import type { Catalog, ProfileDetail } from '@/api/generated';
import {
  zAcademicsUpdate,
  zBasicsUpdate,
  zBioUpdate,
  zExamScoreInput,
} from '@/api/generated/zod.gen';
import { createRequiredTextSchema } from '@/utils/textSchemas';

import { createIntegerTextSchema, listGradYears } from './fieldSchemas';

/** An unchanged year is always valid, so that a graduate can still save. */
function createGradYearSchema(profile: ProfileDetail, catalog: Catalog) {
  const allowedYears = listGradYears(catalog.limits.maxYearsToGraduation);
  const isAllowed = (year: number | null) =>
    year === profile.sections.basics.gradYear ||
    (year === null ? profile.isUnder13 : allowedYears.includes(year));
  const message = `Enter a year from ${Math.min(...allowedYears)} to ${Math.max(...allowedYears)}.`;

  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : Number(text)))
    .refine(isAllowed, message);
}

export function createBasicsSchema(profile: ProfileDetail, catalog: Catalog) {
  return zBasicsUpdate
    .omit({ version: true })
    .required()
    .extend({
      displayName: createRequiredTextSchema(
        zBasicsUpdate.shape.displayName.unwrap(),
        'Enter a name.',
      ),
      gradYear: createGradYearSchema(profile, catalog),
    });
}

const gpaSchema = z
  .string()
  .trim()
  // The decimal keypad of many locales has a comma and no point.
  .regex(/^(\d([.,]\d{0,2})?)?$/, 'Enter a GPA like 3.75.')
  .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))));

const testScoreSchema = z.object({
  name: createRequiredTextSchema(zExamScoreInput.shape.name, 'Name the test.'),
  score: createIntegerTextSchema(zExamScoreInput.shape.score, 'Enter a score.'),
});

export const academicsSchema = z
  .object({
    gpa: gpaSchema,
    gpaScale: zAcademicsUpdate.shape.gpaScale.unwrap(),
    testScores: z.array(testScoreSchema),
  })
  .refine(({ gpa, gpaScale }) => gpa === null || gpa <= gpaScale, {
    path: ['gpa'],
    message: 'A GPA can’t be higher than its scale.',
  });

export const bioSchema = zBioUpdate.omit({ version: true });
