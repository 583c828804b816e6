import { Chip, ChipRow } from '../basics/Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface ChipGroupProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  /** At this count, a new selection replaces the oldest one. */
  maxCount?: number;
}

export function ChipGroup<Value extends string | number>({
  options,
  values,
  onChange,
  maxCount = options.length,
  ...fieldProps
}: ChipGroupProps<Value>) {
  function toggleValue(value: Value) {
    onChange(
      values.includes(value)
        ? values.filter((other) => other !== value)
        : [...values, value].slice(-maxCount),
    );
  }

  return (
    <FieldFrame {...fieldProps}>
      <ChipRow>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            icon={values.includes(value) ? 'checkmark' : undefined}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
