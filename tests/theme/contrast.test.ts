import { colors, tones, type ColorName } from '@/theme';

const MIN_TEXT_CONTRAST = 4.5;

/** The WCAG 2 relative luminance. */
function getLuminance(name: ColorName): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(colors[name].slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: ColorName, second: ColorName): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each<ColorName>([
  'text',
  'textMuted',
  'iconMuted',
  'accentText',
  'success',
  'info',
  'warning',
  'danger',
])('%s is legible on a screen and on a sheet', (name) => {
  expect(getContrast(name, 'background')).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  expect(getContrast(name, 'surface')).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each(Object.entries(tones))('text is legible on the %s fill', (_name, { fill, onFill }) => {
  expect(getContrast(fill, onFill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
