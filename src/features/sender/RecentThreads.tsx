import { CircleAlert } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountDot } from '@/components/AccountDot';
import { Banner } from '@/components/Banner';
import { ListSection } from '@/components/ListSection';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { useAccounts } from '@/hooks/useAccounts';
import { useNow } from '@/hooks/useNow';
import { formatListDate } from '@/lib/formatDate';
import type { ThreadListItem } from '@/lib/mailTypes';
import { formatSubject } from '@/lib/text';
import { getAccountColor, spacing } from '@/theme';

import { useRecentThreads } from './useSender';

interface RecentThreadsProps {
  email: string;
  onOpen(threadId: string): void;
}

export function RecentThreads({ email, onOpen }: RecentThreadsProps): ReactElement {
  const { data: threads, isLoadingError, refetch } = useRecentThreads(email);

  if (isLoadingError) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        message="Couldn’t load your conversations"
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  return (
    <ListSection title="Recent conversations">
      {threads === undefined && (
        <SkeletonGroup label="Loading conversations" style={styles.row}>
          <Skeleton width="60%" />
        </SkeletonGroup>
      )}
      {threads?.length === 0 && (
        <View style={styles.row}>
          <Text variant="footnote" color="textTertiary" style={styles.subject}>
            None on this phone. Tap Write to start one.
          </Text>
        </View>
      )}
      {threads?.map((thread) => (
        <RecentThreadRow key={thread.id} thread={thread} onPress={() => onOpen(thread.id)} />
      ))}
    </ListSection>
  );
}

interface RecentThreadRowProps {
  thread: ThreadListItem;
  onPress(): void;
}

function RecentThreadRow({ thread, onPress }: RecentThreadRowProps): ReactElement {
  const { data: allAccounts = [] } = useAccounts();
  const accounts =
    allAccounts.length > 1 ? allAccounts.filter(({ id }) => thread.accountIds.includes(id)) : [];
  const subject = formatSubject(thread.subject);
  const date = formatListDate(thread.date, useNow('day'));

  return (
    <SpringPressable
      aria-label={[subject, date, ...accounts.map((account) => account.shortName)].join(', ')}
      pressedScale={0.985}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="subhead" weight="bold" numberOfLines={1} style={styles.subject}>
        {subject}
      </Text>
      <Text variant="caption" weight="semibold" color="textTertiary">
        {date}
      </Text>
      {accounts.length > 0 && (
        <View style={styles.dots}>
          {accounts.map((account) => (
            <AccountDot key={account.id} color={getAccountColor(account)} />
          ))}
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  subject: { flex: 1 },
  dots: { flexDirection: 'row', gap: 3 },
});
