import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { useThreadList } from '@/hooks/useThreadList';
import { spacing } from '@/theme';

export function ListFooter({
  list,
}: {
  list: ReturnType<typeof useThreadList>;
}): ReactElement | null {
  const isOnline = useIsOnline();
  if (list.isLoadingMore) return <SkeletonRows rowCount={2} />;
  if (!list.hasMore) return null;

  const failureNote = list.loadMoreError ? 'Couldn’t get your older mail.' : null;
  const note = isOnline ? failureNote : 'Go online to get older mail.';
  return (
    <View style={styles.footer}>
      {note !== null && (
        <Text variant="footnote" color="textTertiary" align="center">
          {note}
        </Text>
      )}
      {isOnline && (
        <Button
          label={list.loadMoreError ? 'Try again' : 'Load older mail'}
          variant="secondary"
          size="small"
          onPress={() => list.loadMore()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
