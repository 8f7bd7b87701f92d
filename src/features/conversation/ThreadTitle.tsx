import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountDot } from '@/components/AccountDot';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/useAccounts';
import { useMailboxes } from '@/hooks/useMailboxes';
import type { MailboxRole, ThreadListItem } from '@/lib/mailTypes';
import { formatSubject } from '@/lib/text';
import { getAccountColor, spacing } from '@/theme';

import { PAGE_MARGIN } from './layout';

/** The thread is described by the first of these that holds one of its messages. */
const LOCATIONS: [MailboxRole, string][] = [
  ['INBOX', 'Inbox'],
  ['SPAM', 'Spam'],
  ['TRASH', 'Trash'],
  ['ARCHIVE', 'Archive'],
  ['SENT', 'Sent'],
  ['DRAFTS', 'Drafts'],
  ['ALL', 'Archive'],
];

/** The subject, above the thread's account, folder and labels. */
export function ThreadTitle({ thread }: { thread: ThreadListItem }): ReactElement {
  const account = useAccount(thread.accountId);
  const { data: mailboxes = [] } = useMailboxes(thread.accountId);
  const roles = mailboxes
    .filter(({ id }) => thread.mailboxIds.includes(id))
    .map(({ role }) => role);
  const location = LOCATIONS.find(([role]) => roles.includes(role))?.[1];
  const names = [account?.shortName, location, ...thread.labels.map(({ name }) => name)];

  return (
    <View style={styles.title}>
      <Text variant="heading" role="heading" selectable>
        {formatSubject(thread.subject)}
      </Text>
      <View style={styles.location}>
        {account && <AccountDot color={getAccountColor(account)} />}
        <Text variant="caption" color="textTertiary" style={styles.names}>
          {names.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.xs, paddingHorizontal: PAGE_MARGIN },
  location: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  names: { flex: 1 },
});
