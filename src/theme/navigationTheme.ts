import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { Theme } from '@react-navigation/native';

import { colors, fonts } from './tokens';

export const navigationTheme: Theme = {
  dark: true,
  colors: {
    primary: colors.accentText,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.outline,
    notification: colors.danger,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
    bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
  },
};

export const tabBarOptions = {
  headerShown: false,
  tabBarActiveTintColor: colors.accentText,
  tabBarInactiveTintColor: colors.iconMuted,
  tabBarLabelPosition: 'below-icon',
  tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
  tabBarBadgeStyle: { fontFamily: fonts.semibold, fontSize: 11, color: colors.background },
} as const satisfies BottomTabNavigationOptions;
