import { CatalogSelectField } from './CatalogSelectField';

export function StateField(props: { name: string; isDisabled?: boolean }) {
  return (
    <CatalogSelectField
      {...props}
      label="State"
      getOptions={({ states }) => states.map(({ code, label }) => ({ value: code, label }))}
    />
  );
}
