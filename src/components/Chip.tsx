import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, MIN_TOUCH_SIZE, radius, useTheme } from '@/theme';

import { AccountDot } from './AccountDot';
import { formatCount } from './Badge';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';

export interface ChipProps extends Omit<SpringPressableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  icon?: LucideIcon;
  dotColor?: string;
  /** Hidden when 0. */
  count?: number;
}

export function Chip({
  label,
  isSelected = false,
  icon: Icon,
  dotColor,
  count = 0,
  style,
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const ink = isSelected ? 'background' : 'textSecondary';

  return (
    <SpringPressable
      aria-label={label}
      aria-selected={isSelected}
      {...props}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary }
            : { borderColor: colors.separator },
        ]}
      >
        {dotColor !== undefined && <AccountDot color={dotColor} />}
        {Icon && <Icon size={14} color={colors[ink]} />}
        <Text
          variant="caption"
          weight="heavy"
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.control}
          style={styles.label}
        >
          {label}
        </Text>
        {count > 0 && (
          <Text
            variant="caption"
            weight="bold"
            color={isSelected ? 'background' : 'textTertiary'}
            maxFontSizeMultiplier={maxFontScale.control}
          >
            {formatCount(count)}
          </Text>
        )}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
