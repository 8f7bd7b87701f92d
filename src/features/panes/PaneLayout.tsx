import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useDeferredValue,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAG_ACTIVATION_DISTANCE, EDGE_SWIPE_WIDTH, projectPosition } from '@/components/gestures';
import { useAndroidBack } from '@/components/useAndroidBack';
import { useServices } from '@/services/ServicesProvider';
import { durations, springs, useTheme } from '@/theme';

import { AccountsPane } from './AccountsPane';
import { FoldersPane } from './FoldersPane';
import { PANE_INDEX, PaneLayer, PEEK_WIDTH } from './PaneLayer';

interface PaneLayoutProps {
  ListPane: ComponentType<{ onShowFolders(): void }>;
}

/** Stacks the mail list on Folders, and Folders on Accounts. One swipe moves by one pane. */
export function PaneLayout({ ListPane }: PaneLayoutProps): ReactElement {
  const { system } = useServices();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [containerWidth, setContainerWidth] = useState(useWindowDimensions().width);
  const [activeIndex, setActiveIndex] = useState<number>(PANE_INDEX.list);
  const position = useSharedValue(0);
  const startPosition = useSharedValue(0);
  // The covered panes mount after the list's first frame, so that they do not delay the launch.
  const hasCoveredPanes = useDeferredValue(true, false);
  const travelDistance = containerWidth - PEEK_WIDTH;

  const animateTo = useCallback(
    (index: number, velocity: number) => {
      'worklet';
      position.set(
        isMotionReduced
          ? withTiming(index, { duration: durations.normal, reduceMotion: ReduceMotion.Never })
          : withSpring(index, { ...springs.settle, velocity }),
      );
    },
    [position, isMotionReduced],
  );

  const showPane = useCallback(
    (index: number) => {
      setActiveIndex(index);
      animateTo(index, 0);
    },
    [animateTo],
  );
  const showList = useCallback(() => showPane(PANE_INDEX.list), [showPane]);
  const showFolders = useCallback(() => showPane(PANE_INDEX.folders), [showPane]);

  useAndroidBack(useIsFocused() && activeIndex !== PANE_INDEX.list, () =>
    showPane(activeIndex - 1),
  );

  function commitSwipe(index: number): void {
    if (index !== activeIndex) system.playHaptic('selection');
    setActiveIndex(index);
  }

  const minIndex = Math.max(PANE_INDEX.list, activeIndex - 1);
  const maxIndex = Math.min(PANE_INDEX.accounts, activeIndex + 1);
  const pan = Gesture.Pan()
    .withTestId('pane-swipe')
    .hitSlop(activeIndex === PANE_INDEX.list ? { left: 0, width: EDGE_SWIPE_WIDTH } : 0)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .failOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onStart(() => startPosition.set(position.get()))
    .onUpdate((event) => {
      const dragged = startPosition.get() + event.translationX / travelDistance;
      position.set(Math.min(maxIndex, Math.max(minIndex, dragged)));
    })
    .onEnd((event) => {
      const velocity = event.velocityX / travelDistance;
      const nearestIndex = Math.round(projectPosition(position.get(), velocity));
      const index = Math.min(maxIndex, Math.max(minIndex, nearestIndex));
      animateTo(index, velocity);
      scheduleOnRN(commitSwipe, index);
    });

  const layerProps = { activeIndex, position, containerWidth };
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        collapsable={false}
        onAccessibilityEscape={showList}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that is covered by another may measure as empty.
          if (layout.width > 0) setContainerWidth(layout.width);
        }}
        style={[styles.container, { backgroundColor: colors.surface }]}
      >
        <PaneLayer {...layerProps} index={PANE_INDEX.accounts}>
          {hasCoveredPanes && <AccountsPane onShowList={showList} />}
        </PaneLayer>
        <PaneLayer
          {...layerProps}
          index={PANE_INDEX.folders}
          returnAction={{ label: 'Back to folders', onPress: showFolders }}
        >
          {hasCoveredPanes && (
            <FoldersPane
              onShowAccounts={() => showPane(PANE_INDEX.accounts)}
              onShowList={showList}
            />
          )}
        </PaneLayer>
        <PaneLayer
          {...layerProps}
          index={PANE_INDEX.list}
          returnAction={{ label: 'Back to messages', onPress: showList }}
        >
          <ListPane onShowFolders={showFolders} />
        </PaneLayer>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
