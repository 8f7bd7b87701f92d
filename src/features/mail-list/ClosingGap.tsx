import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useThreadListContext } from '@/components/thread/ThreadListProvider';
import { getThreadRowHeight } from '@/components/thread/ThreadRow';
import { durations, radius, spacing } from '@/theme';

/** Starts as tall as the removed row and collapses. After a swipe, it continues the action's tile. */
export function ClosingGap({ itemId }: { itemId: string }): ReactElement {
  const { swipeGroup } = useThreadListContext();
  const [tileColor] = useState(() => swipeGroup.removalColors.get(itemId));
  const rowHeight = getThreadRowHeight(useWindowDimensions().fontScale);
  const openFraction = useSharedValue(1);

  useEffect(() => {
    openFraction.set(
      withTiming(0, { duration: durations.normal, easing: Easing.out(Easing.cubic) }),
    );
  }, [openFraction]);
  const animatedStyle = useAnimatedStyle(() => ({
    height: rowHeight * openFraction.get(),
    opacity: openFraction.get(),
  }));

  return (
    <Animated.View style={animatedStyle}>
      {tileColor !== undefined && (
        <View testID="closing-tile" style={[styles.tile, { backgroundColor: tileColor }]} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
});
