import { Send } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorScreen } from '@/components/ErrorScreen';
import { Screen, ScreenHeader, ScreenScrollView } from '@/components/Screen';
import { SkeletonRows } from '@/components/Skeleton';
import { useOutbox } from '@/hooks/useOutbox';
import { spacing } from '@/theme';

import { OutboxCard } from './OutboxCard';

export function OutboxScreen({ onBack }: { onBack(): void }): ReactElement {
  const { data: drafts, isPending, isError, refetch } = useOutbox();

  return (
    <Screen>
      <ScreenHeader title="Outbox" onBack={onBack} />
      {isPending && <SkeletonRows rowCount={2} />}
      {isError && <ErrorScreen onRetry={refetch} />}
      {drafts && !isError && (
        <ScreenScrollView contentContainerStyle={styles.content}>
          {drafts.map((draft) => (
            <OutboxCard key={draft.id} draft={draft} />
          ))}
          {drafts.length === 0 && (
            <EmptyState
              icon={Send}
              tone="primary"
              title="Nothing waiting"
              message="Messages stay here until they’re sent."
            />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
