import { useMemo, useState } from 'react';
import { Gesture, type NativeGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
  withSpring,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/services/ServicesProvider';
import { springs } from '@/theme';

import {
  getScrollEdges,
  getSwipeStep,
  PULL_THRESHOLD,
  updatePull,
  type ScrollEdges,
  type Step,
} from './messageSwipe';

const ACTIVATION_DISTANCE = 10;
/** A sideways drag belongs to the back gesture. */
const FAILURE_DISTANCE = 20;

interface MessageSwipeOptions {
  isEnabled: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: Step): void;
}

interface MessageSwipe {
  /** How far the finger has moved past an edge: positive at the top, negative at the end. */
  pull: SharedValue<number>;
  edges: ScrollEdges;
  /** For the scroll view's content. */
  panGesture: PanGesture;
  /** For the scroll view, so that it scrolls during `panGesture`. */
  scrollGesture: NativeGesture;
  handleScroll: ScrollHandlerProcessed;
  viewportHeight: SharedValue<number>;
  contentHeight: SharedValue<number>;
}

/** Turns the part of a drag that the scroll view cannot use into a step through the thread. */
export function useMessageSwipe({
  isEnabled,
  hasPrevious,
  hasNext,
  onStep,
}: MessageSwipeOptions): MessageSwipe {
  const { system } = useServices();
  const scrollOffset = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const pull = useSharedValue(0);
  const startEdges = useSharedValue<ScrollEdges>('both');
  const [edges, setEdges] = useState<ScrollEdges>('both');

  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  function getEdges(): ScrollEdges {
    'worklet';
    return getScrollEdges(scrollOffset.get(), viewportHeight.get(), contentHeight.get());
  }

  useAnimatedReaction(
    () => getScrollEdges(scrollOffset.get(), viewportHeight.get(), contentHeight.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setEdges, current);
    },
  );

  function playThresholdHaptic(): void {
    system.playHaptic('selection');
  }

  const scrollGesture = useMemo(() => Gesture.Native(), []);
  const panGesture = Gesture.Pan()
    .withTestId('message-swipe')
    .enabled(isEnabled && (hasPrevious || hasNext))
    .maxPointers(1)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetX([-FAILURE_DISTANCE, FAILURE_DISTANCE])
    .simultaneousWithExternalGesture(scrollGesture)
    .onStart(() => {
      startEdges.set(getEdges());
      pull.set(0);
    })
    .onChange(({ changeY }) => {
      const previousPull = pull.get();
      const nextPull = updatePull(previousPull, changeY, getEdges());
      pull.set(nextPull);
      const hasCrossed =
        Math.abs(previousPull) < PULL_THRESHOLD && Math.abs(nextPull) >= PULL_THRESHOLD;
      if (hasCrossed && (nextPull > 0 ? hasPrevious : hasNext)) scheduleOnRN(playThresholdHaptic);
    })
    .onEnd(({ velocityY }, isCompleted) => {
      const step = isCompleted ? getSwipeStep(pull.get(), velocityY, startEdges.get()) : null;
      if (step !== null && (step < 0 ? hasPrevious : hasNext)) scheduleOnRN(onStep, step);
      else pull.set(withSpring(0, springs.settle));
    });

  return { pull, edges, panGesture, scrollGesture, handleScroll, viewportHeight, contentHeight };
}
