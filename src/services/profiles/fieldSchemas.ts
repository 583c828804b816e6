import { getYear } from 'date-fns';
import { z } from 'zod';

/** The `maxLength` of a generated string schema, for a text input. */
export function getMaxLength(schema: z.ZodString): number | undefined {
  return schema.maxLength ?? undefined;
}

export function createRequiredTextSchema(generatedSchema: z.ZodString, message: string) {
  return z.string().trim().min(1, message).pipe(generatedSchema);
}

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
