import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { radius, spacing, type Tint } from '@/theme';

import { SpringPressable } from '../SpringPressable';
import { Text } from '../Text';
import type { SwipeSide } from './useSwipeGesture';

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tint: Tint;
  /** True if the row slides out, because the action normally removes it from the list. */
  isRemoval?: boolean;
  run(): Promise<unknown>;
}

const TILE_WIDTH = 74;
const TILE_GAP = 6;

/** The distance that a row moves to reveal `actionCount` tiles. */
export function getRevealWidth(actionCount: number): number {
  return actionCount === 0 ? 0 : actionCount * (TILE_WIDTH + TILE_GAP) + spacing.xs;
}

interface SwipeActionTilesProps {
  side: SwipeSide;
  actions: SwipeAction[];
  /** The row's horizontal offset. */
  offset: SharedValue<number>;
  /** Goes from 0 to 1 as the tile at `expandedIndex` takes the whole revealed width. */
  expansion: SharedValue<number>;
  expandedIndex: number;
  onPress(index: number): void;
}

export function SwipeActionTiles(props: SwipeActionTilesProps): ReactElement {
  return (
    <View style={[styles.tiles, styles[props.side]]}>
      {props.actions.map((action, index) => (
        <Tile key={index} {...props} action={action} index={index} />
      ))}
    </View>
  );
}

function Tile({
  side,
  actions,
  offset,
  expansion,
  expandedIndex,
  onPress,
  action: { label, icon: Icon, tint },
  index,
}: SwipeActionTilesProps & { action: SwipeAction; index: number }): ReactElement {
  const actionCount = actions.length;
  const slotStyle = useAnimatedStyle(() => {
    const distance = side === 'leading' ? offset.get() : -offset.get();
    const evenShare = 1 / actionCount;
    const expandedShare = index === expandedIndex ? 1 : 0;
    const share = evenShare + (expandedShare - evenShare) * expansion.get();
    const width = Math.max(0, distance - spacing.xs) * share;
    return { width, opacity: Math.min(1, width / (TILE_WIDTH * 0.6)) };
  });

  return (
    <Animated.View style={[styles.slot, slotStyle]}>
      <SpringPressable
        aria-label={label}
        onPress={() => onPress(index)}
        style={[styles.tile, { backgroundColor: tint.fill }]}
      >
        <View style={styles.content}>
          <Icon size={22} color={tint.ink} />
          <Text
            variant="micro"
            maxFontSizeMultiplier={1.2}
            style={[styles.label, { color: tint.ink }]}
          >
            {label}
          </Text>
        </View>
      </SpringPressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tiles: { position: 'absolute', top: spacing.xs, bottom: spacing.xs, flexDirection: 'row' },
  leading: { left: spacing.xs },
  trailing: { right: spacing.xs },
  slot: { overflow: 'hidden' },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: TILE_GAP / 2,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  content: { width: TILE_WIDTH, alignItems: 'center', gap: spacing.xs },
  label: { fontSize: 12 },
});
