import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScale, radius, useTheme, type ColorName } from '@/theme';

import { Text } from './Text';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { fill: ColorName; ink: ColorName }> = {
  neutral: { fill: 'surface', ink: 'textSecondary' },
  info: { fill: 'primaryTint', ink: 'primaryText' },
  success: { fill: 'successTint', ink: 'successText' },
  warning: { fill: 'warningTint', ink: 'warningText' },
  danger: { fill: 'dangerTint', ink: 'dangerText' },
};

const MAX_DISPLAYED_COUNT = 999;

export function formatCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

interface BadgeProps {
  label: string | number;
  tone?: Tone | 'primary';
  size?: 'small' | 'regular';
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  size = 'small',
  style,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } =
    tone === 'primary' ? ({ fill: 'primary', ink: 'onPrimary' } as const) : TONE_COLORS[tone];

  return (
    <View style={[styles.badge, styles[size], { backgroundColor: colors[fill] }, style]}>
      <Text
        variant={size === 'small' ? 'micro' : 'caption'}
        weight="heavy"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.control}
      >
        {typeof label === 'number' ? formatCount(label) : label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  small: { minWidth: 19, minHeight: 18, paddingHorizontal: 6 },
  regular: { minWidth: 26, minHeight: 24, paddingHorizontal: 9 },
});
