import type { ComponentProps } from 'react';

import type { Catalog } from '@/api/generated';
import { Banner, FieldFrame, FormSelectField, type SelectOption } from '@/components/ui';
import { useCatalog } from '@/hooks/profiles/useCatalog';

type SelectProps = Omit<ComponentProps<typeof FormSelectField>, 'options'>;

interface CatalogSelectFieldProps extends SelectProps {
  getOptions: (catalog: Catalog) => SelectOption<string | number>[];
}

/** A Formik select whose options come from the catalog. */
export function CatalogSelectField({ getOptions, ...props }: CatalogSelectFieldProps) {
  const { data: catalog, isFetching, refetch } = useCatalog();

  if (catalog) return <FormSelectField {...props} options={getOptions(catalog)} />;
  if (isFetching)
    return <FormSelectField {...props} options={[]} placeholder="Loading…" isDisabled />;
  return (
    <FieldFrame label={props.label}>
      <Banner
        tone="warning"
        message="We couldn’t load the choices."
        actionLabel="Retry"
        onAction={() => void refetch()}
      />
    </FieldFrame>
  );
}
