import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** Presents itself over the screen for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
