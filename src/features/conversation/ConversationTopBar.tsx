import { ChevronDown, Ellipsis } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/Screen';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { maxFontScale, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';

interface ConversationTopBarProps {
  index: number;
  messageCount: number;
  onBack(): void;
  onOpenNavigator(): void;
  onOpenMenu(): void;
}

export function ConversationTopBar({
  index,
  messageCount,
  onBack,
  onOpenNavigator,
  onOpenMenu,
}: ConversationTopBarProps): ReactElement {
  const { colors } = useTheme();
  const position = `${index + 1} of ${messageCount}`;

  return (
    <ScreenHeader
      onBack={onBack}
      trailing={<IconButton icon={Ellipsis} label="More actions" onPress={onOpenMenu} />}
    >
      <SpringPressable
        aria-label={`Message ${position}`}
        accessibilityHint="Lists every message in this conversation"
        onPress={onOpenNavigator}
        style={styles.target}
      >
        <View style={[styles.pill, { backgroundColor: colors.surface }]}>
          <Text variant="subhead" weight="heavy" maxFontSizeMultiplier={maxFontScale.control}>
            {position}
          </Text>
          <ChevronDown size={17} color={colors.textPrimary} />
        </View>
      </SpringPressable>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.full,
  },
});
