import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { springs } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { ...springs.press, reduceMotion: ReduceMotion.Never };
const DISABLED_OPACITY = 0.45;

export interface SpringPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The scale while pressed. Wide controls look right with a value nearer to 1. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: shrinks on a spring while pressed, or dims with Reduce Motion. */
export function SpringPressable({
  pressedScale = 0.95,
  style,
  disabled,
  onPressIn,
  onPressOut,
  ...props
}: SpringPressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - progress.get() * (isMotionReduced ? 0.4 : 0.15),
    transform: [{ scale: isMotionReduced ? 1 : 1 - progress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={(event) => {
        progress.set(withSpring(1, PRESS_SPRING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        progress.set(withSpring(0, PRESS_SPRING));
        onPressOut?.(event);
      }}
      style={[style, animatedStyle]}
    />
  );
}
