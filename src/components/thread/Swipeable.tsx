import { useRecyclingState } from '@shopify/flash-list';
import { useCallback, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/services/ServicesProvider';
import { runInBackground } from '@/sync/context';
import { durations, springs } from '@/theme';

import { useStableCallback } from '../useStableCallback';
import { getRevealWidth, SwipeActionTiles, type SwipeAction } from './SwipeActionTiles';
import type { SwipeGroup } from './swipeGroup';
import { useSwipeGesture, type SwipeSide } from './useSwipeGesture';

interface SwipeableProps {
  /** A change of `itemId` means that the list recycled this row, which resets it. */
  itemId: string;
  group: SwipeGroup;
  isEnabled: boolean;
  leadingActions: SwipeAction[];
  trailingActions: SwipeAction[];
  /** A swipe across most of the row runs the first trailing action. */
  hasFullSwipe: boolean;
  children: ReactNode;
}

/** A row that is still in the list this long after a removal action slides back. */
const REMOVAL_TIMEOUT_MS = 700;

export function Swipeable({
  itemId,
  group,
  isEnabled,
  leadingActions,
  trailingActions,
  hasFullSwipe,
  children,
}: SwipeableProps): ReactElement {
  const { clock, system } = useServices();
  const offset = useSharedValue(0);
  const rowWidth = useSharedValue(0);
  const expansion = useSharedValue(0);
  // Tiles are mounted only while a row is moved, which keeps scrolling cheap.
  const [side, setSide] = useRecyclingState<SwipeSide | null>(null, [itemId]);
  const [expandedIndex, setExpandedIndex] = useRecyclingState(0, [itemId]);

  const hideTiles = useCallback(() => {
    setSide(null, true);
    setExpandedIndex(0, true);
    expansion.set(0);
  }, [setSide, setExpandedIndex, expansion]);

  const closeAfter = useCallback(
    (delayMs: number) => {
      const spring = withSpring(0, springs.settle, (isFinished) => {
        if (isFinished) scheduleOnRN(hideTiles);
      });
      offset.set(delayMs > 0 ? withDelay(delayMs, spring, ReduceMotion.Never) : spring);
    },
    [offset, hideTiles],
  );
  const close = useCallback(() => closeAfter(0), [closeAfter]);

  useLayoutEffect(() => {
    return () => {
      group.clearOpenRow(close);
      offset.set(0);
      expansion.set(0);
    };
  }, [itemId, group, close, offset, expansion]);

  function showSide(nextSide: SwipeSide): void {
    group.setOpenRow(close);
    setSide(nextSide, true);
  }

  function releaseRow(): void {
    group.clearOpenRow(close);
    close();
  }

  async function runAction(action: SwipeAction, index: number): Promise<void> {
    if (!action.isRemoval) {
      releaseRow();
      await action.run();
      return;
    }
    group.clearOpenRow(close);
    group.removalColors.set(itemId, action.tint.fill);
    setExpandedIndex(index, true);
    expansion.set(withTiming(1, { duration: durations.fast }));
    offset.set(withTiming(-rowWidth.get(), { duration: durations.fast }));
    const isApplied = await action.run();
    const delayMs = isApplied ? REMOVAL_TIMEOUT_MS : 0;
    clock.schedule(() => group.removalColors.delete(itemId), delayMs);
    closeAfter(delayMs);
  }

  const actions = side === 'leading' ? leadingActions : trailingActions;

  function pressTile(index: number): void {
    const action = actions[index];
    if (action) runInBackground(runAction(action, index));
  }

  function completeFullSwipe(): void {
    const [action] = trailingActions;
    if (action) runInBackground(runAction(action, 0));
  }

  const testId = `swipe-${useId()}`;
  const pan = useSwipeGesture({
    testId,
    isEnabled,
    hasFullSwipe,
    leadingWidth: getRevealWidth(leadingActions.length),
    trailingWidth: getRevealWidth(trailingActions.length),
    rowWidth,
    offset,
    expansion,
    onReveal: useStableCallback(showSide),
    onThresholdCross: useStableCallback(() => system.playHaptic('impact')),
    onFullSwipe: useStableCallback(completeFullSwipe),
    onCancel: useStableCallback(releaseRow),
  });

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        testID={testId}
        collapsable={false}
        onLayout={(event) => rowWidth.set(event.nativeEvent.layout.width)}
        style={styles.container}
      >
        {side && (
          <SwipeActionTiles
            side={side}
            actions={actions}
            offset={offset}
            expansion={expansion}
            expandedIndex={expandedIndex}
            onPress={pressTile}
          />
        )}
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
