import { z } from 'zod';

type TextSchema = { maxLength: number | null } | { unwrap(): TextSchema };

/** The `maxLength` of a generated string schema, which may be optional, nullable or defaulted. */
export function getMaxLength(schema: TextSchema): number | undefined {
  return 'unwrap' in schema ? getMaxLength(schema.unwrap()) : (schema.maxLength ?? undefined);
}

/** Trims the text and refuses an empty one with `message`, before `generatedSchema` checks it. */
export function createRequiredTextSchema(generatedSchema: z.ZodString, message: string) {
  return z.string().trim().min(1, message).pipe(generatedSchema);
}

/** Few people type the scheme on a phone. */
export function addUrlScheme(url: string): string {
  return url.includes('://') ? url : `https://${url}`;
}
