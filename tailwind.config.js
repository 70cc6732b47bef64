const path = require('node:path');

const { COLORS, RADII, SCREEN_MARGIN } = require('./src/theme/tokens');

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));
}

module.exports = {
  content: ['App.tsx', 'src/**/*.{ts,tsx}'].map((pattern) => path.join(__dirname, pattern)),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeProvider sets the variables, so one class serves both colour schemes.
    colors: { transparent: 'transparent', ...mapValues(COLORS.light, (_, role) => `var(--color-${role})`) },
    extend: {
      spacing: { gutter: `${SCREEN_MARGIN}px` },
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
};
