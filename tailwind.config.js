const path = require('node:path');

const { colors, radii, spacing } = require('./src/theme/tokens');

function toPixels(tokens) {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, `${value}px`]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because dev/ is a second Expo project root that shares this file.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Replaces Tailwind's palette, so that a color outside the tokens has no class.
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: toPixels(radii), spacing: toPixels(spacing) },
  },
};
