// tailwind.config.js loads this file in Node, so it must not import React Native.

export const colors = {
  background: '#181727',
  surface: '#262748',
  outline: '#34364A',
  /** For fills under white text only: its contrast on `background` is 2.7:1. */
  accent: '#5D3EDA',
  accentText: '#A594FF',
  accentStroke: '#7B61F0',
  inputOutline: '#74769B',
  text: '#FFFFFF',
  textMuted: '#B0B0B0',
  iconMuted: '#9BA1A6',
  success: '#2EC4B6',
  info: '#4F9DDE',
  warning: '#F3C44B',
  danger: '#F46D75',
  scrim: '#0C0B16B8',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  teal: ['#2EC4B6', '#144F73'],
  blue: ['#4F9DDE', '#2C3A9C'],
  coral: ['#F46D75', '#7A2868'],
  gold: ['#F3C44B', '#B9542E'],
  violet: ['#9B6BF2', '#35247E'],
  indigo: ['#5D3EDA', '#271C66'],
  slate: ['#4B4D78', '#262748'],
} as const;

export type GradientName = keyof typeof gradients;

export type Tone = 'accent' | 'success' | 'info' | 'warning' | 'danger' | 'neutral';

/** `fill` and `onFill` pair up at WCAG AA; `foreground` is legible on `background` and `surface`. */
export const tones = {
  accent: { fill: 'accent', onFill: 'text', foreground: 'accentText' },
  success: { fill: 'success', onFill: 'background', foreground: 'success' },
  info: { fill: 'info', onFill: 'background', foreground: 'info' },
  warning: { fill: 'warning', onFill: 'background', foreground: 'warning' },
  danger: { fill: 'danger', onFill: 'background', foreground: 'danger' },
  neutral: { fill: 'outline', onFill: 'text', foreground: 'accentText' },
} as const satisfies Record<Tone, Record<'fill' | 'onFill' | 'foreground', ColorName>>;

export const spacing = { gutter: 16, card: 14 } as const;

export const radii = { card: 28, poster: 18, button: 14, input: 12 } as const;

export const sizes = {
  control: 52,
  touchTarget: 44,
  ring: 74,
  /** Leaves room for a focused field's error message above the keyboard. */
  focusedFieldMargin: 40,
} as const;

/** In milliseconds. */
export const durations = { fill: 600, slide: 300, fade: 200 } as const;

/** One family per weight: Android does not select a weight within a family loaded at run time. */
export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 34 },
  kpi: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typography;
