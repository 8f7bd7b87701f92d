import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { radius, spacing, useTheme } from '@/theme';

interface AccountCardProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  isSubtitleAlert?: boolean;
  unreadCount: number;
  isSelected: boolean;
  onPress(): void;
}

export function AccountCard({
  picture,
  title,
  subtitle,
  isSubtitleAlert = false,
  unreadCount,
  isSelected,
  onPress,
}: AccountCardProps): ReactElement {
  const { colors } = useTheme();
  const subtitleColor = isSelected ? 'textSecondary' : 'textTertiary';

  return (
    <SpringPressable
      aria-label={`${title}, ${subtitle}, ${unreadCount} unread`}
      aria-selected={isSelected}
      pressedScale={0.98}
      onPress={() => onPress()}
      style={[
        styles.card,
        { backgroundColor: colors[isSelected ? 'primaryTint' : 'surfaceRaised'] },
      ]}
    >
      {picture}
      <View style={styles.titles}>
        <Text weight="heavy" numberOfLines={1}>
          {title}
        </Text>
        <Text
          variant="caption"
          color={isSubtitleAlert ? 'dangerText' : subtitleColor}
          numberOfLines={1}
        >
          {subtitle}
        </Text>
      </View>
      {unreadCount > 0 && (
        <Badge label={unreadCount} size="regular" tone={isSelected ? 'primary' : 'neutral'} />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  titles: { flex: 1 },
});
