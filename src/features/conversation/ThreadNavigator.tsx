import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar/Avatar';
import { Badge } from '@/components/Badge';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import type { ThreadMessage } from '@/db/threads';
import { useNow } from '@/hooks/useNow';
import { getSenderName } from '@/lib/addresses';
import { getSenderFacts } from '@/lib/avatars/resolveAvatar';
import { formatListDate } from '@/lib/formatDate';
import { radius, spacing, useTheme } from '@/theme';

import { getSender } from './messageAddresses';
import { useOwnAddresses } from './useOwnAddresses';

const AVATAR_SIZE = 40;

interface ThreadNavigatorProps {
  messages: ThreadMessage[];
  currentIndex: number;
  /** The messages that were unread when the thread opened. */
  newMessageIds: ReadonlySet<string>;
  onSelect(index: number): void;
}

export function ThreadNavigator({
  messages,
  currentIndex,
  newMessageIds,
  onSelect,
}: ThreadNavigatorProps): ReactElement {
  const { colors } = useTheme();
  const ownAddresses = useOwnAddresses();
  const now = useNow('day');

  function renderEntry(message: ThreadMessage, index: number): ReactElement {
    const sender = getSender(message);
    const isOwn = ownAddresses.has(sender.email) && message.dmarc !== 'fail';
    const name = isOwn ? 'You' : getSenderName(sender);
    const date = formatListDate(message.date, now);
    const isCurrent = index === currentIndex;
    const isNew = newMessageIds.has(message.id) || !message.seen;
    const status = message.isDraft ? 'Draft' : isNew && 'New';
    return (
      <SpringPressable
        key={message.id}
        role="radio"
        aria-checked={isCurrent}
        aria-label={[name, status, date, message.snippet].filter(Boolean).join(', ')}
        pressedScale={0.98}
        onPress={() => onSelect(index)}
        style={[styles.entry, isCurrent && { backgroundColor: colors.primaryTint }]}
      >
        <Avatar address={sender} {...getSenderFacts(message)} size={AVATAR_SIZE} />
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text variant="subhead" weight="heavy" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            {status && <Badge label={status} tone={message.isDraft ? 'danger' : 'primary'} />}
            <Text variant="caption" color="textSecondary" style={styles.date}>
              {date}
            </Text>
          </View>
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {message.snippet}
          </Text>
        </View>
      </SpringPressable>
    );
  }

  return (
    <View role="radiogroup" style={styles.list}>
      {messages.map(renderEntry)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2, marginHorizontal: -spacing.xs },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  date: { marginLeft: 'auto', flexShrink: 0 },
});
