import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { ThreadList } from '@/hooks/useThreadList';
import { spacing } from '@/theme';

export function ListFooter({ list }: { list: ThreadList }): ReactElement | null {
  if (list.isLoadingMore) return <SkeletonRows rowCount={2} />;
  if (!list.hasMore) return null;

  return (
    <View style={styles.footer}>
      {list.loadMoreError && (
        <Text variant="footnote" color="textTertiary" align="center">
          Couldn’t get your older mail.
        </Text>
      )}
      <Button
        label={list.loadMoreError ? 'Try again' : 'Load older mail'}
        variant="secondary"
        size="small"
        onPress={() => list.loadMore()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
