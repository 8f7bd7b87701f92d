import { useRouter } from 'expo-router';
import { ChevronDown, ChevronUp } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar/Avatar';
import { ForgeryNotice } from '@/components/avatar/ForgeryNotice';
import { VerifiedMark } from '@/components/avatar/VerifiedMark';
import { Badge } from '@/components/Badge';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import type { ThreadMessage } from '@/db/threads';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { getSenderName } from '@/lib/addresses';
import { getSenderFacts } from '@/lib/avatars/resolveAvatar';
import { formatListDate } from '@/lib/formatDate';
import { summarizeRecipients } from '@/lib/reading/recipientSummary';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import { PAGE_MARGIN } from './layout';
import { getSender } from './messageAddresses';
import { MessageDetails } from './MessageDetails';
import { useOwnAddresses } from './useOwnAddresses';

export function MessageHeader({ message }: { message: ThreadMessage }): ReactElement {
  const { colors } = useTheme();
  const { showAvatars } = useSettings();
  const router = useRouter();
  const [isExpanded, setIsExpanded] = useState(false);

  const sender = getSender(message);
  const senderProps = { address: sender, ...getSenderFacts(message) };
  const name = getSenderName(sender);
  const recipients = summarizeRecipients(message, useOwnAddresses());
  const date = formatListDate(message.date, useNow('day'));
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  function openSenderCard(): void {
    const params = { email: sender.email, name: sender.name ?? undefined, messageId: message.id };
    router.push({ pathname: '/sender', params });
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {showAvatars && (
          <SpringPressable
            aria-label={`About ${name}`}
            disabled={sender.email === ''}
            onPress={openSenderCard}
          >
            <Avatar {...senderProps} />
          </SpringPressable>
        )}
        <SpringPressable
          aria-label={`Details. From ${name}, ${recipients}, ${date}`}
          aria-expanded={isExpanded}
          pressedScale={0.99}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.row, styles.summary]}
        >
          <View style={styles.names}>
            <View style={styles.line}>
              <Text weight="heavy" numberOfLines={1} style={styles.shrink}>
                {name}
              </Text>
              <VerifiedMark {...senderProps} />
              {message.isDraft && <Badge label="Draft" tone="danger" />}
            </View>
            <View style={styles.line}>
              <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.shrink}>
                {recipients}
              </Text>
              <View>
                <Chevron size={14} color={colors.textTertiary} />
              </View>
            </View>
          </View>
          <Text variant="caption" color="textTertiary">
            {date}
          </Text>
        </SpringPressable>
      </View>
      {isExpanded && <MessageDetails message={message} />}
      <ForgeryNotice {...senderProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: PAGE_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  names: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
});
