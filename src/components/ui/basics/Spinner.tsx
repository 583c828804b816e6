import { ActivityIndicator } from 'react-native';

import { colors, type ColorName } from '@/theme';

interface SpinnerProps {
  color?: ColorName;
  label?: string;
}

export function Spinner({ color = 'accentText', label = 'Loading' }: SpinnerProps) {
  return <ActivityIndicator color={colors[color]} aria-label={label} />;
}
