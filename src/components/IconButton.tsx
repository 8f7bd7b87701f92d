import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, useTheme } from '@/theme';

import { getControlAppearance, type ControlVariant } from './controlAppearance';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

export interface IconButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: ControlVariant;
  /** The diameter. The touch target never falls below 44 pt. */
  size?: number;
  iconColor?: string;
  isIconFilled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'secondary',
  size = MIN_TOUCH_SIZE,
  iconColor,
  isIconFilled = false,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const appearance = getControlAppearance(theme, variant);
  const color = iconColor ?? theme.colors[variant === 'plain' ? 'textPrimary' : appearance.ink];

  return (
    <SpringPressable
      aria-label={label}
      pressedScale={0.9}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      {...props}
      style={[styles.button, { width: size, height: size }, appearance.style, style]}
    >
      <Icon
        size={Math.round(Math.min(24, size * 0.47))}
        color={color}
        fill={isIconFilled ? color : 'none'}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
