import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing, useTheme } from '@/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonGroupProps {
  /** The accessible name, such as "Loading messages". */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses the `Skeleton` shapes inside it with one animation. */
export function SkeletonGroup({ label, style, children }: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height = 12,
  borderRadius = radius.full,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.separator }} />;
}

/** Placeholders in the shape of mail rows. */
export function SkeletonRows({ rowCount = 8 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup label="Loading messages">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={46} height={46} />
          <View style={styles.lines}>
            <Skeleton width={`${34 + (index % 3) * 9}%`} height={13} />
            <Skeleton width={`${76 - (index % 4) * 8}%`} height={11} />
            <Skeleton width="94%" height={11} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { height: 82, flexDirection: 'row', gap: spacing.md, paddingHorizontal: 20, paddingTop: 12 },
  lines: { flex: 1, gap: 9, paddingTop: 3 },
});
