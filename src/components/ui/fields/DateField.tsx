import { useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/contexts/AdaptersContext';
import { formatDate, formatDateTime, parseDate, toCalendarDate } from '@/utils/dates';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

export interface DateFieldProps extends FieldProps {
  /** `yyyy-MM-dd` in `date` mode, an ISO timestamp in `datetime` mode. */
  value: string | null;
  /** Receives null only from the clear button, which `isOptional` adds. */
  onChange: (value: string | null) => void;
  mode?: 'date' | 'datetime';
  minimumDate?: Date;
  maximumDate?: Date;
  placeholder?: string;
  isDisabled?: boolean;
}

export function DateField({
  value,
  onChange,
  mode = 'date',
  minimumDate,
  maximumDate,
  placeholder = 'Choose a date',
  isDisabled,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatDate : formatDateTime;

  return (
    <FieldFrame {...fieldProps}>
      <View>
        <PickerButton
          label={fieldProps.label}
          valueText={value ? formatValue(value) : undefined}
          placeholder={placeholder}
          icon="calendar-outline"
          isOpen={isOpen}
          hasError={Boolean(fieldProps.error)}
          isDisabled={isDisabled}
          onPress={() => setIsOpen(true)}
          onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
        />
        {isOpen && (
          <DatePicker
            title={fieldProps.label}
            initialValue={value ? parseDate(value) : getDefaultDate(minimumDate, maximumDate)}
            mode={mode}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onConfirm={(date) => {
              setIsOpen(false);
              onChange(mode === 'date' ? toCalendarDate(date) : date.toISOString());
            }}
            onCancel={() => setIsOpen(false)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

/** Today, or the nearest date within the bounds. */
function getDefaultDate(minimumDate?: Date, maximumDate?: Date): Date {
  const now = new Date();
  if (minimumDate && now < minimumDate) return minimumDate;
  return maximumDate && now > maximumDate ? maximumDate : now;
}
