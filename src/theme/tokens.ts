export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FFFFFF',
  surface: '#F3F4F6',
  surfaceRaised: '#FFFFFF',
  /** The ground of a sheet, and the fill of controls on it. */
  sheet: '#FFFFFF',
  sheetSurface: '#F3F4F6',
  textPrimary: '#0B0C0F',
  textSecondary: '#40434B',
  textTertiary: '#686C76',
  separator: 'rgba(0, 0, 0, 0.08)',
  track: '#D5D8DE',
  scrim: 'rgba(0, 0, 0, 0.45)',
  primary: '#1D5CF5',
  onPrimary: '#FFFFFF',
  primaryText: '#1A52DC',
  primaryTint: '#E6EEFF',
  warningText: '#8A5A00',
  warningTint: '#FFF3D1',
  danger: '#D5203F',
  dangerText: '#C01835',
  dangerTint: '#FFE6EA',
  successText: '#0A6E4B',
  successTint: '#D8F6EA',
  highlight: '#FFE9A8',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#000000',
  surface: '#141518',
  surfaceRaised: '#202227',
  sheet: '#141518',
  sheetSurface: '#202227',
  textPrimary: '#F5F6F8',
  textSecondary: '#B9BCC4',
  textTertiary: '#8E929C',
  separator: 'rgba(255, 255, 255, 0.11)',
  track: '#3A3D45',
  scrim: 'rgba(0, 0, 0, 0.6)',
  primary: '#2B66F6',
  onPrimary: '#FFFFFF',
  primaryText: '#8AB0FF',
  primaryTint: '#12203F',
  warningText: '#FFD15C',
  warningTint: '#2E2408',
  danger: '#D5203F',
  dangerText: '#FF8595',
  dangerTint: '#33121A',
  successText: '#6FE0B4',
  successTint: '#0C2E22',
  highlight: '#453508',
};

export type Hue = 'blue' | 'green' | 'pink' | 'orange' | 'purple' | 'teal' | 'yellow' | 'red';

/** A soft fill and the ink that keeps a 4.5 contrast on it. */
export interface Tint {
  fill: string;
  ink: string;
}

const lightTints: Record<Hue, Tint> = {
  blue: { fill: '#DAE6FB', ink: '#17459E' },
  green: { fill: '#D5F7EA', ink: '#0A6E4B' },
  pink: { fill: '#FAD9E8', ink: '#9A1552' },
  orange: { fill: '#F9E3D5', ink: '#8A3A0C' },
  purple: { fill: '#E8DAFA', ink: '#561CA3' },
  teal: { fill: '#D4F1F6', ink: '#0B6172' },
  yellow: { fill: '#FCEFC5', ink: '#755200' },
  red: { fill: '#FCDDDF', ink: '#A3162A' },
};

const darkTints: Record<Hue, Tint> = {
  blue: { fill: '#14295A', ink: '#A9C4FF' },
  green: { fill: '#0D4A35', ink: '#9DF0CF' },
  pink: { fill: '#501230', ink: '#FFB1D3' },
  orange: { fill: '#50260F', ink: '#FFC09B' },
  purple: { fill: '#351659', ink: '#D5B5FF' },
  teal: { fill: '#0C3F4A', ink: '#9AE4F2' },
  yellow: { fill: '#453508', ink: '#FFDF85' },
  red: { fill: '#54141D', ink: '#FFB0B8' },
};

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tints: Record<Hue, Tint>;
  /** Values for the `boxShadow` style. */
  shadows: { floating: string; primary: string; pane: string };
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    tints: lightTints,
    shadows: {
      floating: '0 8px 22px rgba(11, 12, 15, 0.14)',
      primary: '0 8px 22px rgba(29, 92, 245, 0.35)',
      pane: '-8px 0 24px rgba(11, 12, 15, 0.12)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    tints: darkTints,
    shadows: {
      floating: '0 8px 22px rgba(0, 0, 0, 0.6)',
      primary: '0 8px 22px rgba(43, 102, 246, 0.35)',
      pane: '-8px 0 24px rgba(0, 0, 0, 0.6)',
    },
  },
};

/** The same in both schemes. */
export const actionTints = {
  archive: { fill: '#0B8043', ink: '#FFFFFF' },
  delete: { fill: '#D5203F', ink: '#FFFFFF' },
  label: { fill: '#7A45E0', ink: '#FFFFFF' },
  star: { fill: '#FFB800', ink: '#0B0C0F' },
} satisfies Record<string, Tint>;

/** None is blue, which marks unread mail. */
export const accountColors = [
  { name: 'Orange', value: '#F2700D' },
  { name: 'Green', value: '#12A37F' },
  { name: 'Purple', value: '#A456F0' },
  { name: 'Pink', value: '#E8438F' },
  { name: 'Gold', value: '#C29200' },
  { name: 'Red', value: '#E0382D' },
  { name: 'Lime', value: '#6BA312' },
  { name: 'Brown', value: '#9C6B4E' },
] as const;

export function getAccountColor({ colorIndex }: { colorIndex: number }): string {
  return (accountColors[colorIndex % accountColors.length] ?? accountColors[0]).value;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { input: 14, card: 20, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const springs = {
  press: { damping: 18, stiffness: 420, mass: 0.6 },
  /** Critically damped, for surfaces that follow a finger. */
  settle: { damping: 37, stiffness: 340, mass: 1 },
} as const;

export const durations = { fast: 140, normal: 220 } as const;

/** Adds `opacity` (0 to 1) to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
