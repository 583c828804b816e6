import { useState } from 'react';
import { View } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { OptionSelector, type SelectOption } from './OptionSelector';
import { PickerButton } from './PickerButton';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Adds a clear button while a value is selected. */
  onClear?: () => void;
  placeholder?: string;
  isDisabled?: boolean;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  onClear,
  placeholder = 'Choose',
  isDisabled,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame {...fieldProps}>
      <View>
        <PickerButton
          label={fieldProps.label}
          valueText={options.find((option) => option.value === value)?.label}
          placeholder={placeholder}
          icon="chevron-down"
          isOpen={isOpen}
          hasError={Boolean(fieldProps.error)}
          isDisabled={isDisabled}
          onPress={() => setIsOpen(true)}
          onClear={onClear}
        />
        {isOpen && (
          <OptionSelector
            title={fieldProps.label}
            options={options}
            value={value}
            onSelect={onChange}
            onClose={() => setIsOpen(false)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
