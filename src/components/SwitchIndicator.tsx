import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { radius, springs, useTheme } from '@/theme';

const THUMB_TRAVEL = 20;

/** Draws a switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, springs.settle) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.track }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 2, borderRadius: radius.full },
  thumb: { width: 27, height: 27, borderRadius: radius.full },
});
