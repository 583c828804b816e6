import { FormTextField } from '@/components/ui';

export function YearField() {
  return <FormTextField name="year" label="Year" keyboardType="number-pad" maxLength={4} />;
}
