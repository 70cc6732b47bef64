export { FONT_FAMILIES, getFontFamily, type FontWeight } from './fonts';
export { ThemeProvider } from './ThemeProvider';
export * from './tokens';
export { useTheme } from './useTheme';
export { useWindowMetrics } from './useWindowMetrics';
