export const TONES = [
  'accent',
  'neutral',
  'success',
  'warning',
  'danger',
  'fuel',
  'service',
  'expense',
  'modification',
] as const;

/** A colour with a meaning. It is readable as text on the background, a surface and its own tint. */
export type Tone = (typeof TONES)[number];

const sharedColors = {
  primary: '#F59E0B',
  onPrimary: '#1C1300',
  onHero: '#FFFFFF',
  /** Decoration and tracks on a hero card. */
  heroDecoration: '#FFFFFF33',
  /** Darkens a photo so that `onHero` text is readable on it. */
  photoOverlay: '#0B132299',
  scrim: '#030712A6',
  switchThumb: '#FFFFFF',
  addButtonShadow: '#F59E0B59',
  textSelection: '#F59E0B4D',
  transparent: '#00000000',
};

const darkColors = {
  ...sharedColors,
  background: '#0B1322',
  surface: '#16223B',
  border: '#263657',
  controlBorder: '#66789C',
  text: '#E8EDF5',
  textSecondary: '#9FAEC4',
  accent: '#FBB040',
  neutral: '#9FAEC4',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#FC9090',
  fuel: '#FBB040',
  service: '#7DB8FF',
  expense: '#C4A7FF',
  modification: '#4FD8C8',
  // Bars need less contrast than text, which lets the light theme use brighter colours.
  fuelBar: '#FBB040',
  serviceBar: '#7DB8FF',
  expenseBar: '#C4A7FF',
  modificationBar: '#4FD8C8',
};

export type ColorName = keyof typeof darkColors;
type Colors = Record<ColorName, string>;

const lightColors: Colors = {
  ...sharedColors,
  background: '#F3F4F7',
  surface: '#FFFFFF',
  border: '#E2E5EB',
  controlBorder: '#7F8897',
  text: '#111827',
  textSecondary: '#525C6B',
  accent: '#9A4A08',
  neutral: '#525C6B',
  success: '#166534',
  warning: '#854D0E',
  danger: '#B91C1C',
  fuel: '#9A4A08',
  service: '#1D4ED8',
  expense: '#6D28D9',
  modification: '#0F6B63',
  fuelBar: '#D97706',
  serviceBar: '#3B82F6',
  expenseBar: '#8B5CF6',
  modificationBar: '#0D9488',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tints: Record<Tone, string>;
}

/** 13% opacity as the alpha byte of a hexadecimal colour. */
const TINT_ALPHA = '21';
const LIGHT_AMBER_TINT = '#FEEFD0';

function createTints(colors: Colors, amberTint?: string): Theme['tints'] {
  return {
    accent: amberTint ?? colors.accent + TINT_ALPHA,
    warning: amberTint ?? colors.warning + TINT_ALPHA,
    fuel: amberTint ?? colors.fuel + TINT_ALPHA,
    neutral: colors.neutral + TINT_ALPHA,
    success: colors.success + TINT_ALPHA,
    danger: colors.danger + TINT_ALPHA,
    service: colors.service + TINT_ALPHA,
    expense: colors.expense + TINT_ALPHA,
    modification: colors.modification + TINT_ALPHA,
  };
}

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tints: createTints(darkColors),
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: createTints(lightColors, LIGHT_AMBER_TINT),
};
