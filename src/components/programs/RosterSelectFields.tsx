import type { ComponentProps } from 'react';

import type { Catalog } from '@/api/generated';
import { CatalogSelectField } from '@/components/profiles/CatalogSelectField';
import { listDisciplineOptions } from '@/components/profiles/labels';
import { listGradYears } from '@/services/profiles/fieldSchemas';

type RosterSelectProps = Omit<ComponentProps<typeof CatalogSelectField>, 'label' | 'getOptions'>;

function listGradYearOptions({ limits }: Catalog) {
  return listGradYears(limits.maxYearsToGraduation).map((year) => ({
    value: year,
    label: String(year),
  }));
}

export function GradYearSelect(props: RosterSelectProps) {
  return <CatalogSelectField {...props} label="Grad year" getOptions={listGradYearOptions} />;
}

export function DisciplineSelect(props: RosterSelectProps) {
  return <CatalogSelectField {...props} label="Sport or art" getOptions={listDisciplineOptions} />;
}
