import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui';

export const CODE_LENGTH = 6;

/** Returns the code in typed or pasted `text`, such as `008 266` or a whole subject line. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** One invisible input lies over the boxes, so autofill, paste and screen readers see one field. */
export function CodeInput({ value, onChange, hasError }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClassName(index: number): string {
    if (hasError) return 'border-danger';
    return isFocused && index === value.length ? 'border-accentText' : 'border-inputOutline';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-[60px] flex-1 items-center justify-center rounded-input border bg-surface ${getBorderClassName(index)}`}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
