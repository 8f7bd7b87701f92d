import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { maxFontScale, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';

import { getControlAppearance, type ControlVariant } from './controlAppearance';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';

export interface ButtonProps extends Omit<SpringPressableProps, 'children'> {
  label: string;
  variant?: ControlVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isLoading = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const appearance = getControlAppearance(theme, variant);
  const inkColor = theme.colors[appearance.ink];
  const isSmall = size === 'small';

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      pressedScale={0.97}
      {...props}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isSmall && styles.small, appearance.style, style]}
    >
      {isLoading && <ActivityIndicator color={inkColor} />}
      {Icon && !isLoading && <Icon size={isSmall ? 17 : 19} color={inkColor} />}
      <Text
        variant={isSmall ? 'footnote' : 'callout'}
        weight="heavy"
        color={appearance.ink}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.control}
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    borderRadius: radius.full,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, gap: 6 },
  label: { flexShrink: 1 },
});
