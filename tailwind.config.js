const path = require('node:path');

const { palettes } = require('./src/theme/palette.ts');

function toCssVariables(palette) {
  return Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}'), path.join(__dirname, 'dev/app/**/*.tsx')],
  presets: [require('nativewind/preset')],
  // The media query below sets the theme, and no `dark:` class is used. With 'media', NativeWind
  // throws when it loads the stylesheet in the browser preview.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((token) => [token, `var(--${token})`])),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toCssVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(palettes.dark) },
      }),
  ],
};
