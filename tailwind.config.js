const path = require('node:path');

const { FONT_FAMILIES } = require('./src/theme/font-families');
const { DEFAULT_PALETTE } = require('./src/theme/palette');

const paletteColors = Object.fromEntries(
  Object.keys(DEFAULT_PALETTE).map((token) => [token, `var(--color-${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because each Expo project root re-exports this config.
  content: [path.join(__dirname, '{app,src,watch/src}/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-medium` and its siblings select a font family instead.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...paletteColors, transparent: 'transparent' },
    extend: { fontFamily: FONT_FAMILIES },
  },
};
