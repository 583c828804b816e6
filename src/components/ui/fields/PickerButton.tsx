import { Keyboard, Pressable, View } from 'react-native';

import { Icon, type IconName } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { getInputBoxClassName } from './FieldFrame';

interface PickerButtonProps {
  label: string;
  valueText?: string;
  placeholder: string;
  icon: IconName;
  isOpen: boolean;
  hasError: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** The input-like box that opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isOpen,
  hasError,
  isDisabled = false,
  onPress,
  onClear,
}: PickerButtonProps) {
  const clearButton = valueText && onClear && !isDisabled && (
    <IconButton
      icon="close-circle"
      label={`Clear ${label}`}
      variant="plain"
      color="iconMuted"
      onPress={onClear}
    />
  );

  return (
    <View
      className={`${getInputBoxClassName({ hasError, isActive: isOpen })} ${isDisabled ? 'opacity-60' : ''}`}
    >
      <Pressable
        role="button"
        aria-label={label}
        aria-expanded={isOpen}
        accessibilityValue={{ text: valueText ?? placeholder }}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={`min-h-[50px] flex-1 flex-row items-center gap-2 pl-3.5 active:opacity-70 ${clearButton ? '' : 'pr-3.5'}`}
      >
        <Text
          color={valueText ? 'text' : 'iconMuted'}
          numberOfLines={1}
          className="flex-1"
          style={{ fontSize: 15 }}
        >
          {valueText ?? placeholder}
        </Text>
        {clearButton ? null : <Icon name={icon} size={18} color="iconMuted" />}
      </Pressable>
      {clearButton || null}
    </View>
  );
}
