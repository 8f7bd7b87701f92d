import { Check, CircleAlert, type LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, MIN_TOUCH_SIZE, radius, spacing, useTheme, type Tint } from '@/theme';

import type { LabeledAction } from '../Banner';
import { getFloatingStyle } from '../controlAppearance';
import { useBottomBarInset } from '../Screen';
import { SpringPressable } from '../SpringPressable';
import { Text } from '../Text';

export interface Toast {
  message: string;
  isError?: boolean;
  icon?: LucideIcon;
  iconTint?: Tint;
  action?: LabeledAction;
  durationMs?: number;
}

interface ToastViewProps {
  toast: Toast;
  isVisible: boolean;
  onHide(): void;
  onHidden(): void;
}

/** Clears the floating bar that most screens have at the bottom. */
const BOTTOM_BAR_CLEARANCE = 70;
const SLIDE_DISTANCE = 14;

export function ToastView({ toast, isVisible, onHide, onHidden }: ToastViewProps): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  const bottom = useBottomBarInset() + BOTTOM_BAR_CLEARANCE;
  const keyboard = useReanimatedKeyboardAnimation();
  const slideDistance = useReducedMotion() ? 0 : SLIDE_DISTANCE;
  const progress = useSharedValue(0);

  useEffect(() => {
    const config = { duration: durations.normal, reduceMotion: ReduceMotion.Never };
    progress.set(
      withTiming(isVisible ? 1 : 0, config, (isFinished) => {
        if (isFinished && !isVisible) scheduleOnRN(onHidden);
      }),
    );
  }, [isVisible, onHidden, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: keyboard.height.get() + (1 - progress.get()) * slideDistance }],
  }));

  const { action, isError } = toast;
  const Icon = toast.icon ?? (isError ? CircleAlert : Check);
  const tint = toast.iconTint ?? {
    fill: isError ? colors.danger : colors.primary,
    ink: colors.onPrimary,
  };

  return (
    <View aria-hidden={!isVisible} style={[styles.anchor, { bottom }]}>
      <Animated.View role="status" style={[styles.toast, getFloatingStyle(theme), animatedStyle]}>
        <View style={[styles.icon, { backgroundColor: tint.fill }]}>
          <Icon size={16} strokeWidth={2.25} color={tint.ink} />
        </View>
        <Text variant="subhead" weight="heavy" numberOfLines={4} style={styles.message}>
          {toast.message}
        </Text>
        {action && (
          <SpringPressable
            aria-label={action.label}
            onPress={() => {
              if (!isVisible) return;
              onHide();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="subhead" weight="heavy" color="primaryText">
              {action.label}
            </Text>
          </SpringPressable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: 24,
  },
  icon: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  message: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
});
