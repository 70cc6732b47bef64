// tailwind.config.js loads this file under Node, so it may import types only.
import type { Tint as CategoryTint } from '@safi/core/records';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F7F4EF',
  card: '#FFFFFF',
  border: '#E7E2D8',
  outline: '#D6D0C3',
  tonal: '#EDE8DD',
  track: '#E7E2D8',
  foreground: '#26231D',
  secondary: '#69655C',
  primary: '#0066FF',
  onPrimary: '#FFFFFF',
  onPrimaryTrack: '#FFFFFF40',
  primarySoft: '#DCE6FB',
  onPrimarySoft: '#0A2C66',
  link: '#0059E0',
  income: '#3E7049',
  incomeSoft: '#DDF0E0',
  warning: '#7A5312',
  warningSoft: '#F6E8CF',
  danger: '#A8392E',
  dangerSoft: '#F6DAD2',
  inverse: '#26231D',
  onInverse: '#F7F4EF',
  onInverseSecondary: '#A6A095',
  onInverseLink: '#7FA9FF',
  scrim: '#000000',
} as const;

/** A role is a key of `useTheme().colors` and a class suffix: `bg-card`, `border-border`, `bg-dangerSoft`. */
export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, `#${string}`>;

const DARK_COLORS: Colors = {
  background: '#15130F',
  card: '#1D1B16',
  border: '#2B2820',
  outline: '#423E34',
  tonal: '#2B2820',
  track: '#353128',
  foreground: '#F2EFE8',
  secondary: '#A6A095',
  primary: '#0066FF',
  onPrimary: '#FFFFFF',
  onPrimaryTrack: '#FFFFFF40',
  primarySoft: '#7FA9FF24',
  onPrimarySoft: '#C5D8FF',
  link: '#7FA9FF',
  income: '#7FB389',
  incomeSoft: '#7FB38924',
  warning: '#E0BE6A',
  warningSoft: '#E0BE6A24',
  danger: '#E5948A',
  dangerSoft: '#E5948A24',
  inverse: '#F2EFE8',
  onInverse: '#15130F',
  onInverseSecondary: '#69655C',
  onInverseLink: '#0059E0',
  scrim: '#000000',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** `red` means over budget or an error, so no category has it. */
export type Tint = CategoryTint | 'red';

export interface TintColors {
  /** Text and icons. */
  foreground: string;
  background: string;
  /** Bars, arcs and lines. */
  fill: string;
}

function createDarkTint(color: string): TintColors {
  return { foreground: color, background: `${color}24`, fill: color };
}

export const TINTS: Record<ColorScheme, Record<Tint, TintColors>> = {
  light: {
    blue: { foreground: LIGHT_COLORS.link, background: LIGHT_COLORS.primarySoft, fill: LIGHT_COLORS.primary },
    green: { foreground: LIGHT_COLORS.income, background: LIGHT_COLORS.incomeSoft, fill: LIGHT_COLORS.income },
    amber: { foreground: LIGHT_COLORS.warning, background: LIGHT_COLORS.warningSoft, fill: '#C58F1B' },
    red: { foreground: LIGHT_COLORS.danger, background: LIGHT_COLORS.dangerSoft, fill: LIGHT_COLORS.danger },
    orange: { foreground: '#A24A28', background: '#FCE4D6', fill: '#B85C38' },
    purple: { foreground: '#6D3FA0', background: '#EBE1F6', fill: '#6D3FA0' },
    teal: { foreground: '#0E6E7C', background: '#D9EEF1', fill: '#0E6E7C' },
    rose: { foreground: '#8C3A4B', background: '#F6E0E4', fill: '#8C3A4B' },
    neutral: { foreground: '#5F5A4E', background: LIGHT_COLORS.tonal, fill: '#8A857A' },
  },
  dark: {
    blue: { ...createDarkTint(DARK_COLORS.link), fill: '#3D87FF' },
    green: createDarkTint(DARK_COLORS.income),
    amber: createDarkTint(DARK_COLORS.warning),
    red: createDarkTint(DARK_COLORS.danger),
    orange: createDarkTint('#E08A60'),
    purple: createDarkTint('#B79CE0'),
    teal: createDarkTint('#6FC4D4'),
    rose: createDarkTint('#D98A9C'),
    neutral: createDarkTint('#CBC5B6'),
  },
};

/** The start and end colours of a gradient card. Both schemes share them, with `onPrimary` text. */
export const GRADIENTS: Record<Tint, readonly [string, string]> = {
  blue: [LIGHT_COLORS.primary, '#0047B8'],
  green: ['#3E7049', '#2A4F33'],
  amber: ['#8C6A14', '#63480A'],
  red: ['#A8392E', '#7C261E'],
  orange: ['#A24A28', '#7A3419'],
  purple: ['#6D3FA0', '#4E2A78'],
  teal: ['#0E6E7C', '#094E59'],
  rose: ['#8C3A4B', '#6B2837'],
  neutral: ['#4A463C', '#2B2820'],
};

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  floating: '0 8px 20px #0000002E',
  raised: '0 8px 20px #4A3F281F',
};

/** The font size and line height of each text size, in points. */
export const TEXT_SIZES = {
  display: [30, 38],
  title: [24, 32],
  heading: [20, 28],
  body: [15, 21],
  callout: [14, 20],
  label: [13, 19],
  caption: [12.5, 18],
  micro: [11, 16],
} as const;

export const SCREEN_MARGIN = 18;
export const RADII = { inset: 12, field: 14, card: 16, hero: 20, sheet: 24, button: 26 };
