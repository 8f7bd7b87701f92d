import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomBarInset } from '@/components/Screen';
import { applyOpacity, spacing, useTheme } from '@/theme';

export const BOTTOM_BAR_HEIGHT = 58;

/** A row of floating controls, above a fade that the list scrolls under. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { background } = useTheme().colors;
  const bottomInset = useBottomBarInset();

  return (
    <View style={[styles.container, { paddingBottom: bottomInset - spacing.xs }]}>
      <LinearGradient
        colors={[applyOpacity(background, 0), applyOpacity(background, 0.88), background]}
        locations={[0, 0.45, 0.8]}
        style={styles.fade}
      />
      <View role="toolbar" style={styles.controls}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  controls: {
    height: BOTTOM_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
