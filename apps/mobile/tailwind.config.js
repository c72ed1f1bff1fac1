const { palettes, radii, touchTarget } = require('@hansojeol/design/tokens');
const { mapValues } = require('es-toolkit/object');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    // ThemeProvider sets these variables, so one class serves light and dark.
    colors: mapValues(palettes.light, (_, role) => `var(--${role})`),
    extend: {
      borderRadius: mapValues(radii, radius => `${radius}px`),
      spacing: { target: `${touchTarget}px` },
    },
  },
};
