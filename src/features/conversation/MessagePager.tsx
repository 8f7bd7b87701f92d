import { ChevronDown, ChevronUp } from 'lucide-react-native';
import { useEffect, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  Easing,
} from 'react-native-reanimated';

import { useBottomBarInset } from '@/components/Screen';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { durations, MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import { ACTION_BAR_HEIGHT, PAGE_MARGIN } from './layout';
import { PULL_THRESHOLD, type Step } from './messageSwipe';
import { useMessageSwipe } from './useMessageSwipe';

const PULL_RESISTANCE = 0.55;
const ENTRY_DISTANCE = 160;
const ENTRY_TIMING = {
  duration: durations.normal,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

/** Leaves to the scroll view only the directions in which it has room, and the rest to the pan. */
const TOUCH_ACTIONS = { none: 'pan-y', top: 'pan-down', end: 'pan-up', both: 'none' } as const;

interface MessagePagerProps {
  /** Names the neighbour, such as "Maya’s reply". Null at that end of the thread. */
  previousLabel: string | null;
  nextLabel: string | null;
  /** The step that led to this message, which it slides in from. */
  entryStep: Step | null;
  isSwipeEnabled: boolean;
  scrollRef: RefObject<Animated.ScrollView | null>;
  onStep(step: Step): void;
  children: ReactNode;
}

/** Scrolls one message. Pulling past its top or end steps to a neighbour. */
export function MessagePager({
  previousLabel,
  nextLabel,
  entryStep,
  isSwipeEnabled,
  scrollRef,
  onStep,
  children,
}: MessagePagerProps): ReactElement {
  const { colors } = useTheme();
  const bottomPadding = useBottomBarInset() + ACTION_BAR_HEIGHT;
  const hasPrevious = previousLabel !== null;
  const hasNext = nextLabel !== null;
  const { pull, edges, panGesture, scrollGesture, handleScroll, viewportHeight, contentHeight } =
    useMessageSwipe({ isEnabled: isSwipeEnabled, hasPrevious, hasNext, onStep });

  const entryOffset = useReducedMotion() ? 0 : (entryStep ?? 0) * ENTRY_DISTANCE;
  const entryProgress = useSharedValue(entryStep === null ? 1 : 0);
  useEffect(() => entryProgress.set(withTiming(1, ENTRY_TIMING)), [entryProgress]);

  const pageStyle = useAnimatedStyle(() => ({
    opacity: entryProgress.get(),
    transform: [
      { translateY: pull.get() * PULL_RESISTANCE + entryOffset * (1 - entryProgress.get()) },
    ],
  }));
  const previousHintStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pull.get(), [PULL_THRESHOLD / 2, PULL_THRESHOLD], [0, 1], 'clamp'),
  }));
  const nextHintStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(-pull.get(), [0, PULL_THRESHOLD], [1, 1.12], 'clamp') }],
  }));

  return (
    <View style={styles.viewport}>
      {hasPrevious && (
        <Animated.View aria-hidden style={[styles.hint, styles.previousHint, previousHintStyle]}>
          <ChevronDown size={15} color={colors.primaryText} />
          <Text variant="caption" color="primaryText" numberOfLines={1} style={styles.hintText}>
            Back to {previousLabel}
          </Text>
        </Animated.View>
      )}
      <Animated.View style={[styles.fill, pageStyle]}>
        <GestureDetector gesture={scrollGesture} touchAction="pan-y">
          <Animated.ScrollView
            ref={scrollRef}
            // In a thread the pull replaces the bounce; both would move the page twice.
            bounces={!hasPrevious && !hasNext}
            overScrollMode="never"
            onScroll={handleScroll}
            scrollEventThrottle={16}
            onLayout={({ nativeEvent }) => viewportHeight.set(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => contentHeight.set(height)}
            contentContainerStyle={[styles.grow, { touchAction: TOUCH_ACTIONS[edges] }]}
          >
            <GestureDetector gesture={panGesture} touchAction="pan-y">
              <View collapsable={false} style={[styles.grow, { paddingBottom: bottomPadding }]}>
                <View style={styles.content}>{children}</View>
                {hasNext && (
                  <Animated.View style={nextHintStyle}>
                    <SpringPressable
                      aria-label={`Next message, ${nextLabel}`}
                      onPress={() => onStep(1)}
                      style={styles.hint}
                    >
                      <ChevronUp size={15} color={colors.textTertiary} />
                      <Text
                        variant="caption"
                        color="textTertiary"
                        numberOfLines={1}
                        style={styles.hintText}
                      >
                        Swipe up for {nextLabel}
                      </Text>
                    </SpringPressable>
                  </Animated.View>
                )}
              </View>
            </GestureDetector>
          </Animated.ScrollView>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 14, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  hint: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: PAGE_MARGIN,
  },
  previousHint: { position: 'absolute', left: 0, right: 0 },
  hintText: { flexShrink: 1 },
});
