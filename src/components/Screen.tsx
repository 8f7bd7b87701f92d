import { ChevronLeft, X } from 'lucide-react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenProps extends ViewProps {
  /** Pass false in an iOS page sheet, which already starts below the status bar. */
  hasTopInset?: boolean;
}

/** The ground of a screen. The bottom inset is left to the content, which scrolls under it. */
export function Screen({ hasTopInset = true, style, ...props }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      {...props}
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: hasTopInset ? insets.top : spacing.sm },
        style,
      ]}
    />
  );
}

interface ScreenHeaderProps {
  title?: string;
  onBack?(): void;
  onClose?(): void;
  /** Replaces the title, for example with a search field. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  onClose,
  children,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />}
      {onClose && <IconButton icon={X} label="Close" onPress={() => onClose()} />}
      <View style={styles.headerContent}>
        {children ?? (
          <Text
            variant="title"
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.6}
          >
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

interface ScreenScrollViewProps extends ScrollViewProps {
  /** The space kept between the focused field and the keyboard. */
  bottomOffset?: number;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A padded column that keeps the focused field above the keyboard and clears the home bar. */
export function ScreenScrollView({
  contentContainerStyle,
  bottomOffset = spacing.xxl,
  ...props
}: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      bottomOffset={bottomOffset}
      {...props}
      contentContainerStyle={[
        styles.scrollContent,
        { paddingBottom: insets.bottom + spacing.xl },
        contentContainerStyle,
      ]}
    />
  );
}

/** The distance from the screen's bottom edge to a bar of controls. */
export function useBottomBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  headerContent: { flex: 1 },
  scrollContent: { gap: 20, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
