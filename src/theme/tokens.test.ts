import { COLORS, GRADIENTS, TINTS, type ColorRole } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

const SURFACES_BY_TEXT_ROLE: [ColorRole, ColorRole[]][] = [
  ['foreground', ['background', 'card', 'tonal']],
  ['secondary', ['background', 'card', 'tonal']],
  ['link', ['background', 'card', 'tonal']],
  ['income', ['background', 'card']],
  ['warning', ['background', 'card']],
  ['danger', ['background', 'card']],
  ['onPrimary', ['primary']],
  ['onPrimarySoft', ['primarySoft']],
  ['onInverseSecondary', ['inverse']],
  ['onInverseLink', ['inverse']],
];

function readChannel(color: string, index: number) {
  return parseInt(color.slice(1 + index * 2, 3 + index * 2) || 'FF', 16) / 255;
}

/** The WCAG relative luminance of `color` drawn over the opaque `baseColor`. */
function calculateLuminance(color: string, baseColor: string) {
  const alpha = readChannel(color, 3);
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const channel = readChannel(color, index) * alpha + readChannel(baseColor, index) * (1 - alpha);
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrast(textColor: string, surfaceColor: string, baseColor = surfaceColor) {
  const luminances = [textColor, surfaceColor].map((color) => calculateLuminance(color, baseColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
  const colors = COLORS[scheme];
  const rolePairs = SURFACES_BY_TEXT_ROLE.flatMap(([text, surfaces]) => surfaces.map((surface) => ({ text, surface })));

  test.each(rolePairs)('$text on $surface meets the WCAG AA contrast', ({ text, surface }) => {
    expect(calculateContrast(colors[text], colors[surface], colors.card)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(TINTS[scheme]))('the %s tint meets the WCAG AA contrast', (_, tint) => {
    expect(calculateContrast(tint.foreground, tint.background, colors.card)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

test.each(Object.values(GRADIENTS).flat())('text on the gradient colour %s meets the WCAG AA contrast', (color) => {
  expect(calculateContrast(COLORS.light.onPrimary, color)).toBeGreaterThan(MIN_TEXT_CONTRAST);
});
