import { ChevronRight, Cloud, CloudCheck, CloudOff } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { getFloatingStyle } from '@/components/controlAppearance';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { maxFontScale, radius, spacing, useTheme } from '@/theme';

import type { ServerStatus } from './serverStatus';

interface ServerSearchCardProps {
  status: ServerStatus;
  /** Draws the card as a control that rows scroll under. */
  isFloating?: boolean;
  onPress(): void;
}

const APPEARANCE = {
  available: { icon: Cloud, fill: 'primaryTint', ink: 'primaryText' },
  searching: { icon: null, fill: 'primaryTint', ink: 'primaryText' },
  complete: { icon: CloudCheck, fill: 'successTint', ink: 'successText' },
  unavailable: { icon: CloudOff, fill: 'separator', ink: 'textTertiary' },
} as const;

const ICON_TILE_SIZE = 40;

export function ServerSearchCard({
  status,
  isFloating = false,
  onPress,
}: ServerSearchCardProps): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  const { icon: Icon, fill, ink } = APPEARANCE[status.kind];
  const isAvailable = status.kind === 'available';
  // A disabled SpringPressable is dimmed, and the explanation must stay legible.
  const Container = isAvailable ? SpringPressable : Pressable;

  return (
    <Container
      role="button"
      aria-label={`${status.title}, ${status.detail}`}
      aria-busy={status.kind === 'searching'}
      aria-live="polite"
      disabled={!isAvailable}
      {...(isAvailable && { pressedScale: 0.98 })}
      onPress={() => onPress()}
      style={[
        styles.card,
        isFloating ? getFloatingStyle(theme) : { backgroundColor: colors.surface },
      ]}
    >
      <View style={[styles.iconTile, { backgroundColor: colors[fill] }]}>
        {Icon ? <Icon size={19} color={colors[ink]} /> : <ActivityIndicator color={colors[ink]} />}
      </View>
      <View style={styles.texts}>
        <Text
          variant="subhead"
          weight="heavy"
          color={status.kind === 'unavailable' ? 'textTertiary' : 'textPrimary'}
          maxFontSizeMultiplier={maxFontScale.control}
        >
          {status.title}
        </Text>
        <Text
          variant="caption"
          color="textTertiary"
          numberOfLines={isFloating ? 2 : undefined}
          maxFontSizeMultiplier={maxFontScale.control}
        >
          {status.detail}
        </Text>
      </View>
      {isAvailable && <ChevronRight size={18} color={colors.textTertiary} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  texts: { flex: 1 },
});
