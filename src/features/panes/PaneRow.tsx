import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '@/components/Badge';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { radius, spacing, useTheme } from '@/theme';

interface PaneRowProps {
  title: string;
  icon: LucideIcon;
  count?: number;
  /** What a screen reader says after `count`. */
  countNoun?: string;
  isAlert?: boolean;
  isSelected?: boolean;
  /** The nesting level of a folder. */
  depth?: number;
  /** Absent for a folder that only contains other folders. */
  onPress?(): void;
}

const INDENT_WIDTH = 18;
const MAX_INDENT_DEPTH = 4;

export function PaneRow({
  title,
  icon: Icon,
  count = 0,
  countNoun = 'unread',
  isAlert = false,
  isSelected = false,
  depth = 0,
  onPress,
}: PaneRowProps): ReactElement {
  const { colors } = useTheme();
  const detailColor = isAlert ? 'dangerText' : isSelected ? 'primaryText' : 'textTertiary';

  return (
    <SpringPressable
      aria-label={count > 0 ? `${title}, ${count} ${countNoun}` : title}
      aria-selected={isSelected}
      disabled={!onPress}
      pressedScale={0.98}
      onPress={() => onPress?.()}
      style={[
        styles.row,
        { paddingLeft: 14 + Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH },
        isSelected && { backgroundColor: colors.primaryTint },
      ]}
    >
      <Icon size={20} color={colors[detailColor]} />
      <Text
        weight={isSelected ? 'heavy' : 'bold'}
        color={isSelected ? 'primaryText' : 'textPrimary'}
        numberOfLines={1}
        align="left"
        style={styles.title}
      >
        {title}
      </Text>
      {count > 0 && (
        <Text variant="footnote" weight="heavy" color={detailColor}>
          {formatCount(count)}
        </Text>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: 14,
    borderRadius: radius.full,
  },
  title: { flex: 1 },
});
