import { getYear } from 'date-fns';
import { z } from 'zod';

/** Parses typed digits within the bounds of `generatedSchema`. Every failure gives `message`. */
export function createIntegerTextSchema(generatedSchema: z.ZodNumber, message: string) {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((value) => generatedSchema.safeParse(value).success, message);
}

export function listGradYears(maxYearsToGraduation: number): number[] {
  const currentYear = getYear(new Date());
  return Array.from({ length: maxYearsToGraduation + 1 }, (_, index) => currentYear + index);
}
