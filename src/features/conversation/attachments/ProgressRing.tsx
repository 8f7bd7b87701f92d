import { X } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 28;
const STROKE_WIDTH = 2.5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

/** A ring that fills clockwise around a cancel mark. */
export function ProgressRing({ percent, color }: { percent: number; color: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...CIRCLE_PROPS} stroke={color} strokeOpacity={0.2} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
        />
      </Svg>
      <X size={13} strokeWidth={3} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
