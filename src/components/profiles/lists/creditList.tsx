import { getYear } from 'date-fns';

import { updateCreditsSection, type CreditInput, type CreditResponse } from '@/api/generated';
import { zCreditInput } from '@/api/generated/zod.gen';
import { FormTextField } from '@/components/ui';
import { creditSchema } from '@/services/profiles/itemSchemas';
import { getMaxLength } from '@/utils/textSchemas';

import type { ListDefinition } from './types';
import { YearField } from './YearField';

function CreditFields() {
  return (
    <>
      <FormTextField
        name="role"
        label="Role"
        placeholder="Lead, soloist, editor, artist…"
        maxLength={getMaxLength(zCreditInput.shape.role)}
      />
      <FormTextField
        name="production"
        label="Production or project"
        placeholder="Its title, and who presented it"
        maxLength={getMaxLength(zCreditInput.shape.production)}
      />
      <YearField />
    </>
  );
}

export const creditList: ListDefinition<CreditInput, CreditResponse> = {
  section: 'credits',
  noun: 'credit',
  empty: {
    icon: 'ticket',
    title: 'No credits yet',
    message: 'Shows, concerts, exhibitions and your own projects all count.',
  },
  getItems: (profile) => profile.sections.credits.items,
  request: updateCreditsSection,
  schema: creditSchema,
  createValues: () => ({ role: '', production: '', year: String(getYear(new Date())) }),
  toValues: (credit) => ({ ...credit, year: String(credit.year) }),
  Fields: CreditFields,
  describeItem: ({ role, production, year }) => ({
    title: role,
    subtitle: production,
    value: String(year),
  }),
};
