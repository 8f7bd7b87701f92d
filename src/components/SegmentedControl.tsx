import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { maxFontScale, MIN_TOUCH_SIZE, radius, springs, useTheme } from '@/theme';

import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Drawn in place of `label`, which stays the accessible name. */
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  /** No segment is selected if none has this value. */
  value: Value | null;
  onChange(value: Value): void;
}

const THUMB_INSET = 4;

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const segmentWidth = trackWidth / segments.length;

  return (
    <View
      role="tablist"
      aria-label={label}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {selectedIndex >= 0 && trackWidth > 0 && (
        <Thumb offset={selectedIndex * segmentWidth} width={segmentWidth - 2 * THUMB_INSET} />
      )}
      {segments.map(({ icon: Icon, ...segment }, index) => {
        const ink = index === selectedIndex ? 'onPrimary' : 'textTertiary';
        return (
          <SpringPressable
            key={segment.value}
            role="tab"
            aria-label={segment.label}
            aria-selected={index === selectedIndex}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, Icon ? styles.iconSegment : styles.textSegment]}
          >
            {Icon ? (
              <Icon size={18} color={colors[ink]} />
            ) : (
              <Text
                variant="footnote"
                weight="heavy"
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale.control}
              >
                {segment.label}
              </Text>
            )}
          </SpringPressable>
        );
      })}
    </View>
  );
}

function Thumb({ offset, width }: { offset: number; width: number }): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(offset, springs.settle) }],
  }));
  return (
    <Animated.View
      style={[styles.thumb, { width, backgroundColor: colors.primary }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.full },
  segment: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  iconSegment: { width: MIN_TOUCH_SIZE },
  textSegment: { flex: 1 },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: THUMB_INSET,
    borderRadius: radius.full,
  },
});
