import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import type { LabeledAction } from '@/components/Banner';
import { applyOpacity, useTheme } from '@/theme';

/** The width of the strip of a pane that stays visible beside the pane below it. */
export const PEEK_WIDTH = 68;

export const PANE_INDEX = { list: 0, folders: 1, accounts: 2 } as const;

const PARALLAX_DISTANCE = 56;
const CORNER_RADIUS = 32;

interface PaneLayerProps {
  index: number;
  activeIndex: number;
  /** The active index as a continuous value that follows the finger. */
  position: SharedValue<number>;
  containerWidth: number;
  /** What a press on the visible strip of this pane does. */
  returnAction?: LabeledAction;
  children: ReactNode;
}

/** One of the stacked panes. It slides right to reveal the pane with the next index. */
export function PaneLayer({
  index,
  activeIndex,
  position,
  containerWidth,
  returnAction,
  children,
}: PaneLayerProps): ReactElement {
  const { colors, shadows } = useTheme();
  const isMotionReduced = useReducedMotion();
  const paneWidth = containerWidth - PEEK_WIDTH;
  const isActive = index === activeIndex;

  const layerStyle = useAnimatedStyle(() => {
    // -1: covered by the previous pane. 0: active. 1: a strip at the edge. 2: off screen.
    const stage = position.get() - index;
    const offsets = [-PARALLAX_DISTANCE, 0, paneWidth, containerWidth + CORNER_RADIUS];
    if (isMotionReduced) {
      return {
        borderRadius: stage >= 0.5 ? CORNER_RADIUS : 0,
        opacity: stage < 0 ? 1 : Math.abs(1 - 2 * (stage % 1)),
        transform: [{ translateX: stage < 0.5 ? 0 : (offsets[Math.round(stage) + 1] ?? 0) }],
      };
    }
    return {
      borderRadius: interpolate(stage, [0, 0.15], [0, CORNER_RADIUS], 'clamp'),
      opacity: 1,
      transform: [{ translateX: interpolate(stage, [-1, 0, 1, 2], offsets, 'clamp') }],
    };
  });
  const veilStyle = useAnimatedStyle(() => ({
    opacity: interpolate(position.get() - index, [0, 1], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View style={[styles.layer, { boxShadow: shadows.pane }, layerStyle]}>
      <View
        aria-hidden={!isActive}
        collapsable={false}
        style={[
          styles.content,
          { backgroundColor: colors.surface },
          index !== PANE_INDEX.list && { paddingRight: PEEK_WIDTH },
          !isActive && styles.inert,
        ]}
      >
        {children}
      </View>
      <Animated.View
        style={[
          styles.fill,
          styles.inert,
          { backgroundColor: applyOpacity(colors.background, 0.5) },
          veilStyle,
        ]}
      />
      {returnAction && index === activeIndex - 1 && (
        <Pressable
          role="button"
          aria-label={returnAction.label}
          onPress={() => returnAction.onPress()}
          style={styles.strip}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  content: { flex: 1 },
  fill: { position: 'absolute', inset: 0 },
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: PEEK_WIDTH },
  inert: { pointerEvents: 'none' },
});
