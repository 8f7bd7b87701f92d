import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, radius, spacing, springs, ThemeOverride, useTheme } from '@/theme';

import { projectPosition } from '../gestures';
import { useBottomBarInset } from '../Screen';
import { Text } from '../Text';
import { useAndroidBack } from '../useAndroidBack';

export interface SheetPanelProps {
  isOpen: boolean;
  /** The user asked to dismiss the sheet. The owner responds by clearing `isOpen`. */
  onClose(): void;
  /** The closing animation has finished. */
  onClosed?(): void;
  title?: string;
  message?: string;
  /** The accessible name of a sheet without a `title`. */
  label?: string;
  /** Where content that overflows starts: 0 is its top and 1 its end. */
  initialScrollFraction?: number;
  /** Pass false for content with a vertical drag of its own, such as a picker wheel. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

const DISMISS_DISTANCE = 110;
const FADE = { reduceMotion: ReduceMotion.Never, easing: Easing.out(Easing.cubic) };

/** A scrim and a sheet that fill their parent. A transparent modal route renders this directly. */
export function SheetPanel({
  isOpen,
  onClose,
  onClosed,
  title,
  message,
  label = title,
  initialScrollFraction = 0,
  isContentDraggable = true,
  children,
}: SheetPanelProps): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  const sheetTheme = useMemo(
    () => ({ ...theme, colors: { ...theme.colors, surface: theme.colors.sheetSurface } }),
    [theme],
  );
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomBarInset();
  const isMotionReduced = useReducedMotion();
  const keyboard = useReanimatedKeyboardAnimation();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = viewportHeight > 0 && contentHeight > viewportHeight + 1;
  const scrollViewRef = useRef<ScrollView>(null);

  const scrollToInitialOffset = useEffectEvent(() => {
    const y = initialScrollFraction * (contentHeight - viewportHeight);
    if (y > 0) scrollViewRef.current?.scrollTo({ y, animated: false });
  });
  useEffect(() => {
    if (isScrollable) scrollToInitialOffset();
  }, [isScrollable]);

  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    dragOffset.set(0);
    progress.set(withTiming(1, { ...FADE, duration: 300 }));
  }, [isOpen, progress, dragOffset]);

  useEffect(() => {
    if (isOpen) return;
    progress.set(
      withTiming(0, { ...FADE, duration: durations.normal }, (isFinished) => {
        if (isFinished && onClosed) scheduleOnRN(onClosed);
      }),
    );
  }, [isOpen, progress, onClosed]);

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetY(8)
      .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
      .onEnd((event, isCompleted) => {
        const projectedOffset = projectPosition(event.translationY, event.velocityY);
        if (isCompleted && projectedOffset > DISMISS_DISTANCE) scheduleOnRN(onClose);
        else dragOffset.set(withSpring(0, springs.settle));
      });
  }

  const scrimStyle = useAnimatedStyle(() => ({
    opacity: progress.get() * Math.max(0, 1 - dragOffset.get() / panelHeight.get()),
  }));
  const panelStyle = useAnimatedStyle(() => {
    const hiddenOffset = isMotionReduced ? 0 : (1 - progress.get()) * panelHeight.get();
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      // `keyboard.height` is negative while the keyboard is open.
      paddingBottom: Math.max(0, spacing.lg - keyboard.height.get() - bottomInset),
      transform: [{ translateY: hiddenOffset + dragOffset.get() }],
    };
  });

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={() => onClose()}
      style={[styles.container, { paddingTop: insets.top + spacing.md }, !isOpen && styles.closing]}
    >
      <Animated.View style={[styles.scrim, { backgroundColor: colors.scrim }, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onClose()}
          style={styles.scrim}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={label}
        onLayout={(event) => panelHeight.set(Math.max(1, event.nativeEvent.layout.height))}
        style={[styles.panel, { backgroundColor: colors.sheet }, panelStyle]}
      >
        <ThemeOverride value={sheetTheme}>
          <GestureDetector gesture={createDragGesture()}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.grabber, { backgroundColor: colors.track }]} />
              {title !== undefined && (
                <Text variant="heading" role="heading" numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            ref={scrollViewRef}
            scrollEnabled={isScrollable}
            keyboardShouldPersistTaps="handled"
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            style={styles.scrollView}
          >
            <GestureDetector
              gesture={createDragGesture()
                .withTestId('sheet-content-drag')
                .enabled(isContentDraggable && !isScrollable)}
              touchAction="pan-y"
            >
              <View collapsable={false} style={[styles.content, { paddingBottom: bottomInset }]}>
                {message !== undefined && (
                  <Text color="textSecondary" style={styles.message}>
                    {message}
                  </Text>
                )}
                {children}
              </View>
            </GestureDetector>
          </ScrollView>
        </ThemeOverride>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderCurve: 'continuous',
  },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: 20 },
  grabber: { alignSelf: 'center', width: 38, height: 5, borderRadius: radius.full },
  title: { marginTop: spacing.lg },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  message: { paddingHorizontal: spacing.xs, marginBottom: spacing.xs },
});
