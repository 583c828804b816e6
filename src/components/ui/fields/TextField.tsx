import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, sizes } from '@/theme';
import { formatNumber } from '@/utils/numbers';

import { Icon, type IconName } from '../basics/Icon';
import { MAX_FONT_SCALE } from '../basics/Text';
import { FieldFrame, getInputBoxClassName, type FieldProps } from './FieldFrame';
import { useInputText } from './useInputText';

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  isOptional,
  isLabelHidden,
  className,
  icon,
  trailing,
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [text, handleChangeText] = useInputText(value, onChangeText);
  const { multiline, maxLength, editable = true } = inputProps;
  const counter =
    multiline && maxLength
      ? `${formatNumber(text.length)} / ${formatNumber(maxLength)}`
      : undefined;

  return (
    <FieldFrame {...{ label, error, hint, counter, isOptional, isLabelHidden, className }}>
      <View
        className={`${getInputBoxClassName({ hasError: Boolean(error), isActive: isFocused })} ${editable ? '' : 'opacity-60'}`}
      >
        {icon && (
          <View className="-mr-1 pl-3.5">
            <Icon name={icon} color="iconMuted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          // `aria-live` on the message announces it on Android only.
          accessibilityHint={error ?? hint}
          value={text}
          onChangeText={handleChangeText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          keyboardAppearance="dark"
          placeholderTextColor={colors.iconMuted}
          selectionColor={colors.accentStroke}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 14,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
    includeFontPadding: false,
    // The box around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 124, maxHeight: 220, paddingVertical: 12, textAlignVertical: 'top' },
});
