import { getYear } from 'date-fns';

import { updateAwardsSection, type AwardInput, type AwardResponse } from '@/api/generated';
import { zAwardInput } from '@/api/generated/zod.gen';
import { FormTextField } from '@/components/ui';
import { awardSchema } from '@/services/profiles/itemSchemas';
import { getMaxLength } from '@/utils/textSchemas';

import type { ItemFieldsProps, ListDefinition } from './types';
import { YearField } from './YearField';

function AwardFields({ profile }: ItemFieldsProps) {
  const example = profile.prompts.find(({ section }) => section === 'awards')?.example;
  return (
    <>
      <FormTextField
        name="title"
        label="Award"
        hint={example && `For example: ${example}`}
        maxLength={getMaxLength(zAwardInput.shape.title)}
      />
      <YearField />
    </>
  );
}

export const awardList: ListDefinition<AwardInput, AwardResponse> = {
  section: 'awards',
  noun: 'award',
  empty: {
    icon: 'trophy',
    title: 'No awards yet',
    message: 'Big or small, add anything you were chosen for.',
  },
  getItems: (profile) => profile.sections.awards.items,
  request: updateAwardsSection,
  schema: awardSchema,
  createValues: () => ({ title: '', year: String(getYear(new Date())) }),
  toValues: (award) => ({ ...award, year: String(award.year) }),
  Fields: AwardFields,
  describeItem: ({ title, year }) => ({
    icon: 'trophy',
    iconColor: 'warning',
    title,
    value: String(year),
  }),
};
