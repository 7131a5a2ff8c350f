export { createThemedStyles } from './createThemedStyles';
export { ThemeProvider, useTheme } from './ThemeProvider';
export * from './themes';
export * from './tokens';
export { useLayout } from './useLayout';
