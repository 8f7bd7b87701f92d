import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import type { Account } from '@/db/schema/accounts';
import { useSyncProgress } from '@/hooks/useSyncStatus';
import { radius, spacing, useTheme } from '@/theme';

/** The progress of the syncs of `accounts` that take several pages, such as a first sync. */
export function SyncProgressBar({ accounts }: { accounts: Account[] }): ReactElement | null {
  const { colors } = useTheme();
  const progressByAccount = useSyncProgress();
  const syncs = accounts.flatMap(({ id, shortName }) => {
    const progress = progressByAccount[id];
    return progress ? [{ ...progress, shortName }] : [];
  });
  const totalCount = syncs.reduce((sum, sync) => sum + sync.totalCount, 0);
  const storedCount = Math.min(
    totalCount,
    syncs.reduce((sum, sync) => sum + sync.storedCount, 0),
  );
  if (totalCount === 0) return null;

  const label = `Getting mail for ${syncs.map((sync) => sync.shortName).join(', ')}…`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={storedCount}
      style={[styles.container, { backgroundColor: colors.primaryTint }]}
    >
      <View style={styles.texts}>
        <Text
          variant="footnote"
          weight="bold"
          color="primaryText"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        <Text variant="footnote" weight="heavy" color="primaryText">
          {storedCount.toLocaleString()} of {totalCount.toLocaleString()}
        </Text>
      </View>
      <View style={[styles.track, { backgroundColor: colors.separator }]}>
        <ProgressFill fraction={storedCount / totalCount} />
      </View>
    </View>
  );
}

function ProgressFill({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({ width: withTiming(`${fraction * 100}%`) }));
  return (
    <Animated.View style={[styles.track, { backgroundColor: colors.primary }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  container: {
    gap: 6,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.input,
  },
  texts: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  track: { height: 4, borderRadius: radius.full },
});
