import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { TONE_COLORS, type Tone } from './Badge';
import type { LabeledAction } from './Banner';
import { Button } from './Button';
import { Glow } from './Glow';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** "primary" is the solid, glowing tile that marks an achievement. */
  tone?: Tone | 'primary';
  action?: LabeledAction & { isLoading?: boolean };
  style?: StyleProp<ViewStyle>;
}

const TILE_SIZE = 104;
const GLOW_SIZE = 320;

export function EmptyState({
  icon: Icon,
  title,
  message,
  tone = 'info',
  action,
  style,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } =
    tone === 'primary' ? ({ fill: 'primary', ink: 'onPrimary' } as const) : TONE_COLORS[tone];

  return (
    <View style={[styles.container, style]}>
      <View style={styles.illustration}>
        {tone === 'primary' && <Glow color={colors.primary} size={GLOW_SIZE} opacity={0.32} />}
        <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
          <Icon size={50} color={colors[ink]} />
        </View>
      </View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && (
        <Button
          label={action.label}
          variant="tinted"
          isLoading={action.isLoading}
          onPress={() => action.onPress()}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  illustration: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.xl },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 34,
    borderCurve: 'continuous',
    transform: [{ rotate: '-6deg' }],
  },
  message: { maxWidth: 300, marginTop: spacing.xs },
  action: { marginTop: spacing.xl },
});
