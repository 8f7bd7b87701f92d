import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, springs } from '@/theme';

import {
  dampOverdrag,
  DRAG_ACTIVATION_DISTANCE,
  EDGE_SWIPE_WIDTH,
  projectPosition,
} from '../gestures';

export type SwipeSide = 'leading' | 'trailing';

interface SwipeGestureOptions {
  testId: string;
  isEnabled: boolean;
  hasFullSwipe: boolean;
  leadingWidth: number;
  trailingWidth: number;
  rowWidth: SharedValue<number>;
  offset: SharedValue<number>;
  /** Animates to 1 while a release would complete a full swipe. */
  expansion: SharedValue<number>;
  onReveal(side: SwipeSide): void;
  onThresholdCross(): void;
  onFullSwipe(): void;
  /** The drag ended too early to leave the row open. */
  onCancel(): void;
}

/** The part of the row's width, beyond the revealed tiles, that makes a full swipe. */
const FULL_SWIPE_MARGIN = 0.17;
/** A row stays open if it would come to rest beyond this part of its tiles' width. */
const OPEN_FRACTION = 0.4;

/**
 * The pan gesture that drives `offset`. Pass stable callbacks: each new gesture has its worklets
 * copied to the UI thread, which would otherwise happen for every row that a scroll recycles.
 */
export function useSwipeGesture({
  testId,
  isEnabled,
  hasFullSwipe,
  leadingWidth,
  trailingWidth,
  rowWidth,
  offset,
  expansion,
  onReveal,
  onThresholdCross,
  onFullSwipe,
  onCancel,
}: SwipeGestureOptions): PanGesture {
  const startOffset = useSharedValue(0);
  const isPastThreshold = useSharedValue(false);

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testId)
        .enabled(isEnabled)
        .hitSlop({ left: -EDGE_SWIPE_WIDTH })
        .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
        .failOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
        .onStart(() => {
          startOffset.set(offset.get());
          isPastThreshold.set(false);
          expansion.set(0);
        })
        .onUpdate((event) => {
          const minOffset = hasFullSwipe ? -rowWidth.get() : -trailingWidth;
          const draggedOffset = startOffset.get() + event.translationX;
          const position = dampOverdrag(draggedOffset, minOffset, leadingWidth);
          if (position !== 0 && Math.sign(position) !== Math.sign(offset.get())) {
            scheduleOnRN(onReveal, position > 0 ? 'leading' : 'trailing');
          }
          offset.set(position);

          const threshold = trailingWidth + rowWidth.get() * FULL_SWIPE_MARGIN;
          const isPast = hasFullSwipe && -position > threshold;
          if (isPast === isPastThreshold.get()) return;
          isPastThreshold.set(isPast);
          expansion.set(withTiming(isPast ? 1 : 0, { duration: durations.fast }));
          scheduleOnRN(onThresholdCross);
        })
        .onEnd((event, isCompleted) => {
          const openOffset = offset.get() > 0 ? leadingWidth : -trailingWidth;
          const openFraction = projectPosition(offset.get(), event.velocityX) / openOffset;
          if (isCompleted && isPastThreshold.get()) {
            scheduleOnRN(onFullSwipe);
          } else if (isCompleted && openFraction > OPEN_FRACTION) {
            offset.set(withSpring(openOffset, springs.settle));
            scheduleOnRN(onReveal, openOffset > 0 ? 'leading' : 'trailing');
          } else {
            scheduleOnRN(onCancel);
          }
        }),
    [
      testId,
      isEnabled,
      hasFullSwipe,
      leadingWidth,
      trailingWidth,
      rowWidth,
      offset,
      expansion,
      startOffset,
      isPastThreshold,
      onReveal,
      onThresholdCross,
      onFullSwipe,
      onCancel,
    ],
  );
}
