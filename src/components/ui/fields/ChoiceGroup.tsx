import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/utils/haptics';

import { Icon, type IconName } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface Choice {
  title: string;
  description?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

interface ChoiceCardProps extends Choice {
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  title,
  description,
  icon,
  isDisabled,
  isSelected,
  onPress,
}: ChoiceCardProps) {
  return (
    <Pressable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={`flex-row items-center gap-3 rounded-poster border p-3.5 active:opacity-70 ${isSelected ? 'border-accentStroke bg-accent/15' : 'border-inputOutline/40'} ${isDisabled ? 'opacity-50' : ''}`}
    >
      {icon && <IconTile icon={icon} size={44} />}
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'accentText' : 'inputOutline'}
      />
    </Pressable>
  );
}

export interface ChoiceOption<Value> extends Choice {
  value: Value;
}

export interface ChoiceGroupProps<Value> extends Partial<FieldProps> {
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceGroupProps<Value>) {
  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="gap-2.5">
        {options.map(({ value: optionValue, ...choice }) => (
          <ChoiceCard
            key={optionValue}
            {...choice}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
