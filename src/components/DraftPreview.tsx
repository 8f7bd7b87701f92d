import { Paperclip } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DraftSummary } from '@/db/schema/drafts';
import { useAccount } from '@/hooks/useAccounts';
import { useNow } from '@/hooks/useNow';
import { buildSnippet } from '@/lib/compose/messageBody';
import { listRecipients } from '@/lib/compose/recipients';
import { formatListDate } from '@/lib/formatDate';
import { formatSubject } from '@/lib/text';
import { getAccountColor, spacing, useTheme } from '@/theme';

import { AccountDot } from './AccountDot';
import { Avatar } from './avatar/Avatar';
import { Text } from './Text';

const NO_RECIPIENT = { name: null, email: '' };

export function getDraftTitles(draft: DraftSummary): { recipients: string; subject: string } {
  const names = listRecipients(draft).map(({ name, email }) => name ?? email);
  return {
    recipients: names.length > 0 ? `To: ${names.join(', ')}` : 'No recipients',
    subject: formatSubject(draft.subject),
  };
}

/** A message that is still on the phone, in the layout of a mail row. */
export function DraftPreview({ draft }: { draft: DraftSummary }): ReactElement {
  const { colors } = useTheme();
  const account = useAccount(draft.accountId);
  const nowMs = useNow('day');
  const { recipients, subject } = getDraftTitles(draft);

  return (
    <View style={styles.row}>
      <Avatar address={listRecipients(draft)[0] ?? NO_RECIPIENT} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text weight="semibold" numberOfLines={1} style={styles.fill}>
            {recipients}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatListDate(draft.updatedAt, nowMs)}
          </Text>
          {account && <AccountDot color={getAccountColor(account)} />}
        </View>
        <View style={styles.line}>
          <Text variant="subhead" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {subject}
          </Text>
          {draft.attachments.length > 0 && <Paperclip size={14} color={colors.textTertiary} />}
        </View>
        <Text variant="footnote" color="textTertiary" numberOfLines={1}>
          {buildSnippet(draft.body) || 'No text'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  fill: { flex: 1 },
});
