import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { springs } from '@/theme';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onDismiss(): void;
  onError(): void;
}

/** Zooms with a pinch or a double tap, and pans. Unzoomed, a drag down dismisses it. */
export function ZoomableImage({
  uri,
  label,
  onDismiss,
  onError,
}: ZoomableImageProps): ReactElement {
  const center = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Springs to `targetScale` and the nearest offsets that leave no gap at an edge. */
  function animateTransform(targetScale: number, x: number, y: number): void {
    'worklet';
    const maxX = center.get().x * (targetScale - 1);
    const maxY = center.get().y * (targetScale - 1);
    scale.set(withSpring(targetScale, springs.settle));
    offsetX.set(withSpring(clamp(x, -maxX, maxX), springs.settle));
    offsetY.set(withSpring(clamp(y, -maxY, maxY), springs.settle));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const factor = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
      scale.set(scale.get() * factor);
      // The point between the fingers stays where it is.
      offsetX.set(offsetX.get() * factor + (focalX - center.get().x) * (1 - factor));
      offsetY.set(offsetY.get() * factor + (focalY - center.get().y) * (1 - factor));
    })
    .onEnd(() => animateTransform(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(() => {
      if (scale.get() === 1 && offsetY.get() > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else animateTransform(scale.get(), offsetX.get(), offsetY.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const shift = 1 - targetScale;
      animateTransform(targetScale, (x - center.get().x) * shift, (y - center.get().y) * shift);
    });

  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  function measureCenter({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    center.set({ x: layout.width / 2, y: layout.height / 2 });
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} onLayout={measureCenter} style={styles.viewport}>
        <Animated.View testID="zoomable-image" style={[styles.fill, imageStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            // A downscaled bitmap would blur when zoomed.
            allowDownscaling={false}
            cachePolicy="none"
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
