import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getThreadRowHeight } from '@/components/thread/ThreadRow';
import { durations } from '@/theme';

/** Starts as tall as a row and collapses. */
export function ClosingGap(): ReactElement {
  const height = useSharedValue(getThreadRowHeight(useWindowDimensions().fontScale));
  useEffect(() => {
    height.set(withTiming(0, { duration: durations.normal, easing: Easing.out(Easing.cubic) }));
  }, [height]);
  const animatedStyle = useAnimatedStyle(() => ({ height: height.get() }));
  return <Animated.View style={animatedStyle} />;
}
