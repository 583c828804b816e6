import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton, MAX_FONT_SCALE, Text } from '@/components/ui';
import { colors, fonts, sizes } from '@/theme';
import { formatNumber } from '@/utils/numbers';

/** The counter appears past this fraction of `maxLength`. */
const COUNTER_THRESHOLD = 0.9;

interface ComposerProps {
  /** The placeholder and the accessible name. */
  label: string;
  sendLabel?: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text. */
  onSend: (body: string) => unknown;
  /** Longer text is kept, so a paste loses nothing, but cannot be sent. */
  maxLength: number;
  isSending?: boolean;
}

export function Composer({
  label,
  sendLabel = 'Send',
  value,
  onChangeText,
  onSend,
  maxLength,
  isSending,
}: ComposerProps) {
  const body = value.trim();
  const isTooLong = body.length > maxLength;

  return (
    <>
      {body.length > maxLength * COUNTER_THRESHOLD && (
        <Text variant="caption" color={isTooLong ? 'danger' : 'textMuted'} align="right">
          {isTooLong && 'Too long to send · '}
          {formatNumber(body.length)} / {formatNumber(maxLength)}
        </Text>
      )}
      <View className="flex-row items-end gap-3">
        <TextInput
          aria-label={label}
          placeholder={label}
          multiline
          value={value}
          onChangeText={onChangeText}
          keyboardAppearance="dark"
          placeholderTextColor={colors.iconMuted}
          selectionColor={colors.accentStroke}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, value === '' && styles.emptyInput]}
        />
        <View className="pb-1">
          <IconButton
            icon="arrow-up"
            label={sendLabel}
            variant="accent"
            isLoading={isSending}
            isDisabled={body === '' || isTooLong}
            onPress={() => onSend(body)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.control,
    maxHeight: 132,
    paddingHorizontal: 18,
    paddingVertical: 13,
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
    includeFontPadding: false,
    outlineColor: colors.accentStroke,
  },
  // A multiline input does not shrink by itself when its value is cleared from code.
  emptyInput: { height: sizes.control },
});
