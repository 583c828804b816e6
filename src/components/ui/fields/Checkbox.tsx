import { Pressable, View } from 'react-native';

import { playImpactHaptic } from '@/utils/haptics';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { FieldFrame } from './FieldFrame';

interface CheckboxProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

function getPressableProps({ label, isChecked, onChange, isDisabled }: CheckboxProps) {
  return {
    role: 'checkbox',
    'aria-label': label,
    'aria-checked': isChecked,
    disabled: isDisabled,
    onPress: () => {
      playImpactHaptic();
      onChange(!isChecked);
    },
  } as const;
}

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={`h-[26px] w-[26px] items-center justify-center rounded-full border-2 ${isChecked ? 'border-success bg-success' : 'border-inputOutline'}`}
    >
      {isChecked && <Icon name="checkmark" size={17} color="background" />}
    </View>
  );
}

/** The negative margin aligns the mark, not its 44-point target, with the content around it. */
export function Checkbox(props: CheckboxProps) {
  return (
    <Pressable
      {...getPressableProps(props)}
      className={`-mx-[9px] h-11 w-11 items-center justify-center active:opacity-70 ${props.isDisabled ? 'opacity-60' : ''}`}
    >
      <CheckMark isChecked={props.isChecked} />
    </Pressable>
  );
}

export interface CheckboxRowProps extends CheckboxProps {
  description?: string;
  error?: string;
}

export function CheckboxRow({ description, error, ...props }: CheckboxRowProps) {
  return (
    <FieldFrame error={error}>
      <Pressable
        {...getPressableProps(props)}
        className="min-h-[44px] flex-row items-center gap-3 active:opacity-70"
      >
        <CheckMark isChecked={props.isChecked} />
        <View className="flex-1">
          <Text>{props.label}</Text>
          {description ? (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </FieldFrame>
  );
}
