import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

function isIconName(name: string): name is IconName {
  return name in Ionicons.glyphMap;
}

/** Narrows a name from the server, whose catalog can be newer than the app's icon font. */
export function toIconName(name: string | null | undefined): IconName {
  return name && isIconName(name) ? name : 'sparkles';
}
