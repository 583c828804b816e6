import { FormikProvider, useField, type FormikContextType } from 'formik';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { CheckboxRow, type CheckboxRowProps } from './Checkbox';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { ChoiceGroup, type ChoiceGroupProps } from './ChoiceGroup';
import { DateField, type DateFieldProps } from './DateField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';

interface FormProps<Values> extends PropsWithChildren {
  form: FormikContextType<Values>;
  className?: string;
}

export function Form<Values>({ form, className = '', children }: FormProps<Values>) {
  return (
    <FormikProvider value={form}>
      <View className={`gap-4 ${className}`}>{children}</View>
    </FormikProvider>
  );
}

/** A control's props, with the path of a Formik value in place of the controlled ones. */
type BoundProps<Props> = { name: string } & Omit<
  Props,
  'value' | 'values' | 'isChecked' | 'isOn' | 'onChange' | 'onChangeText' | 'error'
>;

/** `error` is set once the field has been blurred or the form has been submitted. */
function useBoundField<Value>(name: string) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<Value>(name);
  return {
    value,
    error: touched && typeof error === 'string' ? error : undefined,
    onChange: (nextValue: Value) => void setValue(nextValue),
    onBlur: () => void setTouched(true),
  };
}

export function FormTextField({ name, ...props }: BoundProps<TextFieldProps>) {
  const { onChange, ...field } = useBoundField<string>(name);
  return <TextField {...field} onChangeText={onChange} {...props} />;
}

export function FormSelectField<Value extends string | number>({
  name,
  ...props
}: BoundProps<SelectFieldProps<Value>>) {
  const { value, error, onChange } = useBoundField<Value | null>(name);
  return <SelectField {...props} value={value} error={error} onChange={onChange} />;
}

export function FormDateField({ name, ...props }: BoundProps<DateFieldProps>) {
  const { value, error, onChange } = useBoundField<string | null>(name);
  return <DateField {...props} value={value} error={error} onChange={onChange} />;
}

export function FormChoiceGroup<Value extends string | number>({
  name,
  ...props
}: BoundProps<ChoiceGroupProps<Value>>) {
  const { value, error, onChange } = useBoundField<Value | null>(name);
  return <ChoiceGroup {...props} value={value} error={error} onChange={onChange} />;
}

export function FormChipGroup<Value extends string | number>({
  name,
  ...props
}: BoundProps<ChipGroupProps<Value>>) {
  const { value, error, onChange } = useBoundField<Value[]>(name);
  return <ChipGroup {...props} values={value} error={error} onChange={onChange} />;
}

export function FormCheckboxRow({ name, ...props }: BoundProps<CheckboxRowProps>) {
  const { value, error, onChange } = useBoundField<boolean>(name);
  return <CheckboxRow {...props} isChecked={value} error={error} onChange={onChange} />;
}

export function FormSwitchRow({ name, ...props }: BoundProps<SwitchRowProps>) {
  const { value, onChange } = useBoundField<boolean>(name);
  return <SwitchRow {...props} isOn={value} onChange={onChange} />;
}
