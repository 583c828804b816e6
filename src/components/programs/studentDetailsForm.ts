import { z } from 'zod';

import type { ImportRow } from '@/api/generated';
import { zRosterRowInput } from '@/api/generated/zod.gen';
import { emailSchema } from '@/utils/accountSchemas';
import { createRequiredTextSchema, getMaxLength } from '@/utils/textSchemas';

const { name, gradYear, birthDate, team } = zRosterRowInput.shape;

const optionalEmailSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(emailSchema.nullable());

export const MAX_ROSTER_TEXT_LENGTH = getMaxLength(name);

export const teamSchema = z
  .string()
  .transform((text): string | null | undefined => text.trim() || null)
  .pipe(team);

/** Checks each value's format. The server decides who may be mailed and what is a duplicate. */
export const studentDetailsSchema = z.object({
  name: createRequiredTextSchema(name, 'Enter the student’s name.'),
  email: optionalEmailSchema,
  parentEmail: optionalEmailSchema,
  birthDate,
  gradYear,
  discipline: z.string('Choose a sport or art.'),
  team: teamSchema,
});

export type StudentDetails = Pick<ImportRow, keyof z.input<typeof studentDetailsSchema>>;

export function buildFormValues(student: StudentDetails) {
  return {
    name: student.name,
    email: student.email ?? '',
    parentEmail: student.parentEmail ?? '',
    birthDate: student.birthDate,
    gradYear: student.gradYear,
    discipline: student.discipline,
    team: student.team ?? '',
  };
}
