import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';

import { TONE_COLORS, type Tone } from './Badge';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

export interface LabeledAction {
  label: string;
  onPress(): void;
}

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'neutral',
  icon: Icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = TONE_COLORS[tone];

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      {Icon && <Icon size={17} color={colors[ink]} />}
      <Text variant="footnote" weight="bold" color={ink} style={styles.message}>
        {message}
      </Text>
      {action && (
        <SpringPressable
          aria-label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="footnote" weight="heavy" color={tone === 'neutral' ? 'primaryText' : ink}>
            {action.label}
          </Text>
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    borderCurve: 'continuous',
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: -14,
    paddingLeft: spacing.md,
    paddingRight: 14,
  },
});
