import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/adapters/datePicker';
import { colors } from '@/theme';

import { DatePickerModal } from './DatePickerModal';

function IosDatePicker({ title, initialValue, onConfirm, onCancel, ...options }: DatePickerProps) {
  const [value, setValue] = useState(initialValue);

  return (
    <DatePickerModal title={title} onDone={() => onConfirm(value)} onCancel={onCancel}>
      <DateTimePicker
        {...options}
        value={value}
        display="spinner"
        themeVariant="dark"
        textColor={colors.text}
        onValueChange={(_event, date) => setValue(date)}
      />
    </DatePickerModal>
  );
}

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
function AndroidDatePicker(props: DatePickerProps) {
  const openDialogs = useEffectEvent(() => {
    const { mode, initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;

    function openTimeDialog(date: Date) {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        onValueChange: (_event, dateTime) => onConfirm(dateTime),
        onDismiss: onCancel,
      });
    }

    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialValue,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => (mode === 'date' ? onConfirm(date) : openTimeDialog(date)),
      onError: onCancel,
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    openDialogs();
  }, []);

  return null;
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
