import { Inbox, PanelLeft } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  dampOverdrag,
  DRAG_ACTIVATION_DISTANCE,
  EDGE_SWIPE_WIDTH,
  projectPosition,
} from '@/components/gestures';
import { IconButton } from '@/components/IconButton';
import { VIEW_APPEARANCE } from '@/components/mailViews';
import { ScreenHeader } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { isTopBarView, TOP_BAR_VIEWS, type TopBarView } from '@/hooks/useListSelection';
import type { ThreadListSelector } from '@/lib/mailTypes';
import { useServices } from '@/services/ServicesProvider';
import { maxFontScale, spacing, springs } from '@/theme';

import type { ListHeading } from './useListHeading';

interface TopBarProps {
  view: ThreadListSelector['view'];
  heading: ListHeading;
  onSelectView(view: TopBarView): void;
  onShowFolders(): void;
  onRefresh(): void;
}

const SWIPE_DISTANCE = 48;
/** Below this width the large title and the whole subtitle do not fit beside the view control. */
const COMPACT_WIDTH = 360;

const SEGMENTS = TOP_BAR_VIEWS.map((view) => ({
  value: view,
  label: VIEW_APPEARANCE[view].title,
  icon: VIEW_APPEARANCE[view].icon,
}));

/** From a list outside the cycle, either direction returns to the Inbox. */
function getAdjacentView(view: ThreadListSelector['view'], step: 1 | -1): TopBarView {
  if (!isTopBarView(view)) return 'inbox';
  const index = (TOP_BAR_VIEWS.indexOf(view) + step + TOP_BAR_VIEWS.length) % TOP_BAR_VIEWS.length;
  return TOP_BAR_VIEWS[index] ?? 'inbox';
}

export function TopBar({
  view,
  heading: { title, scopeName, status },
  onSelectView,
  onShowFolders,
  onRefresh,
}: TopBarProps): ReactElement {
  const { system } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = isTopBarView(view) && width / fontScale < COMPACT_WIDTH;
  const subtitle = status === null ? scopeName : `${scopeName} · ${status}`;
  const isMotionReduced = useReducedMotion();
  const titleOffset = useSharedValue(0);

  function selectView(nextView: TopBarView): void {
    system.playHaptic('selection');
    onSelectView(nextView);
  }

  function cycleView(step: 1 | -1): void {
    selectView(getAdjacentView(view, step));
  }

  const pan = Gesture.Pan()
    .withTestId('top-bar-swipe')
    .hitSlop({ left: -EDGE_SWIPE_WIDTH })
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate((event) => {
      if (!isMotionReduced) titleOffset.set(dampOverdrag(event.translationX, 0, 0));
    })
    .onEnd((event, isCompleted) => {
      titleOffset.set(withSpring(0, springs.settle));
      const distance = projectPosition(event.translationX, event.velocityX);
      if (isCompleted && Math.abs(distance) > SWIPE_DISTANCE) {
        scheduleOnRN(cycleView, distance < 0 ? 1 : -1);
      }
    });
  const titleStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0.3, 1 - Math.abs(titleOffset.get()) / SWIPE_DISTANCE),
    transform: [{ translateX: titleOffset.get() }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View testID="top-bar" collapsable={false}>
        <ScreenHeader
          trailing={
            isTopBarView(view) ? (
              <SegmentedControl
                label="View"
                segments={SEGMENTS}
                value={view}
                onChange={selectView}
              />
            ) : (
              <IconButton icon={Inbox} label="Back to Inbox" onPress={() => selectView('inbox')} />
            )
          }
        >
          <View style={styles.content}>
            <IconButton icon={PanelLeft} label="Folders" onPress={() => onShowFolders()} />
            <SpringPressable
              testID="list-title"
              aria-label={`${title}, ${subtitle}`}
              accessibilityHint={`Shows ${VIEW_APPEARANCE[getAdjacentView(view, 1)].title}`}
              accessibilityActions={[{ name: 'refresh', label: 'Check for mail' }]}
              onAccessibilityAction={onRefresh}
              pressedScale={0.97}
              onPress={() => cycleView(1)}
              style={styles.titles}
            >
              <Animated.View style={titleStyle}>
                <Text
                  variant={isCompact ? 'heading' : 'title'}
                  role="heading"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  minimumFontScale={0.7}
                >
                  {title}
                </Text>
                <Text
                  variant="caption"
                  color="textTertiary"
                  numberOfLines={1}
                  maxFontSizeMultiplier={maxFontScale.control}
                  style={styles.subtitle}
                >
                  {isCompact ? (status ?? scopeName) : subtitle}
                </Text>
              </Animated.View>
            </SpringPressable>
          </View>
        </ScreenHeader>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, minHeight: 48, justifyContent: 'center', marginRight: -spacing.sm },
  subtitle: { marginTop: -2 },
});
