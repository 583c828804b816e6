import { format, isValid, parseISO } from 'date-fns';
import { useState, type CSSProperties } from 'react';

import type { DatePickerProps } from '@/adapters/datePicker';
import { DatePickerModal } from '@/adapters/device/DatePickerModal';
import { colors, radii, typography } from '@/theme';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

const inputStyle: CSSProperties = {
  margin: 16,
  padding: 14,
  border: `1px solid ${colors.inputOutline}`,
  borderRadius: radii.input,
  background: colors.background,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: typography.body.fontFamily,
  fontSize: 16,
};

export function DatePicker(props: DatePickerProps) {
  const { title, mode, initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { type, pattern } = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(initialValue, pattern));

  function confirmDate() {
    const date = parseISO(text);
    if (isValid(date)) onConfirm(date);
  }

  return (
    <DatePickerModal title={title} onDone={confirmDate} onCancel={onCancel}>
      <input
        aria-label="Date picker"
        type={type}
        value={text}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        style={inputStyle}
        onChange={(event) => setText(event.target.value)}
      />
    </DatePickerModal>
  );
}
