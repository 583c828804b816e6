import { z } from 'zod';

import { zParentAcceptance } from '@/api/generated/zod.gen';
import { FormCheckboxRow } from '@/components/ui';

/** The server accepts and records exactly this sentence. */
export const GUARDIAN_STATEMENT = zParentAcceptance.shape.guardianStatement.value;

export const guardianSchema = z.object({
  isGuardian: z.boolean().refine(Boolean, 'Please confirm this to continue.'),
});

export function GuardianStatementField() {
  return <FormCheckboxRow name="isGuardian" label={GUARDIAN_STATEMENT} />;
}
