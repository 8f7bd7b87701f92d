import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface GlowProps {
  color: string;
  size: number;
  opacity?: number;
  style?: StyleProp<ViewStyle>;
}

/** An absolutely positioned disc of colour that fades to nothing at its edge. */
export function Glow({ color, size, opacity = 0.24, style }: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, style]}>
      <Svg width={size} height={size} viewBox="0 0 2 2">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.42} />
            <Stop offset={0.8} stopColor={color} stopOpacity={opacity * 0.08} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ glow: { position: 'absolute', pointerEvents: 'none' } });
