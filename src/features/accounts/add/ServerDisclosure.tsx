import { ChevronDown, ChevronUp } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

interface ServerDisclosureProps {
  summary: string;
  isExpanded: boolean;
  onToggle(): void;
}

export function ServerDisclosure({
  summary,
  isExpanded,
  onToggle,
}: ServerDisclosureProps): ReactElement {
  const { colors } = useTheme();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <SpringPressable
      aria-label={`Server settings, ${summary}`}
      aria-expanded={isExpanded}
      pressedScale={0.985}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="subhead" weight="bold" color="textSecondary">
          Server settings
        </Text>
        <Text variant="caption" color="textTertiary">
          {summary}
        </Text>
      </View>
      <Chevron size={19} color={colors.textTertiary} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  texts: { flex: 1 },
});
