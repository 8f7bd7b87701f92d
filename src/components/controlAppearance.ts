import type { ViewStyle } from 'react-native';

import type { ColorName, Theme } from '@/theme';

export type ControlVariant =
  'primary' | 'secondary' | 'tinted' | 'danger' | 'dangerTinted' | 'floating' | 'plain';

const CONTROL_COLORS: Record<ControlVariant, { fill: ColorName | null; ink: ColorName }> = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'surface', ink: 'textPrimary' },
  tinted: { fill: 'primaryTint', ink: 'primaryText' },
  danger: { fill: 'danger', ink: 'onPrimary' },
  dangerTinted: { fill: 'dangerTint', ink: 'dangerText' },
  floating: { fill: 'surfaceRaised', ink: 'textPrimary' },
  plain: { fill: null, ink: 'primaryText' },
};

/** The fill, outline and shadow of anything that floats above scrolling content. */
export function getFloatingStyle({ colors, shadows }: Theme): ViewStyle {
  return {
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderColor: colors.separator,
    boxShadow: shadows.floating,
  };
}

export function getControlAppearance(
  theme: Theme,
  variant: ControlVariant,
): { style: ViewStyle; ink: ColorName } {
  const { fill, ink } = CONTROL_COLORS[variant];
  if (variant === 'floating') return { style: getFloatingStyle(theme), ink };
  return { style: fill ? { backgroundColor: theme.colors[fill] } : {}, ink };
}
