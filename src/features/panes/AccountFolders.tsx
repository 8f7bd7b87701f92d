import { Folder, Plus, Tag } from 'lucide-react-native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDialogs } from '@/components/overlay/DialogProvider';
import { SectionLabel } from '@/components/SectionLabel';
import { MailboxNameForm } from '@/components/thread/MailboxNameForm';
import { useChangeReporter } from '@/components/thread/useChangeReporter';
import type { Account } from '@/db/schema/accounts';
import type { Mailbox } from '@/db/schema/mailboxes';
import { useMailboxes, useUnreadCounts } from '@/hooks/useMailboxes';
import { useMailContext } from '@/hooks/useMailContext';
import { createMailbox } from '@/sync/actions/createMailbox';
import { spacing } from '@/theme';

import { buildFolderTree } from './folderTree';
import { PaneRow } from './PaneRow';

interface AccountFoldersProps {
  account: Account;
  selectedMailboxId: string | undefined;
  onSelect(mailbox: Mailbox): void;
}

/** One account's labels or folders, and the row that creates one. */
export function AccountFolders({
  account,
  selectedMailboxId,
  onSelect,
}: AccountFoldersProps): ReactElement {
  const context = useMailContext();
  const dialogs = useDialogs();
  const reporter = useChangeReporter();
  const mailboxes = useMailboxes(account.id).data;
  const unreadCounts = useUnreadCounts().data?.byAccount[account.id];
  const nodes = useMemo(() => buildFolderTree(mailboxes ?? []), [mailboxes]);
  const { hasLabels, hasServerMailboxes } = account.capabilities;
  const noun = hasServerMailboxes && !hasLabels ? 'folder' : 'label';

  async function addMailbox(): Promise<boolean> {
    const name = await dialogs.present<string>({
      title: `New ${noun}`,
      message: hasServerMailboxes
        ? undefined
        : 'This account uses POP, so labels stay on this phone.',
      renderContent: (resolve) => <MailboxNameForm noun={noun} onSubmit={resolve} />,
    });
    if (name === null) return false;
    await createMailbox(context, account.id, name);
    return true;
  }

  return (
    <>
      <SectionLabel style={styles.heading}>{noun === 'label' ? 'Labels' : 'Folders'}</SectionLabel>
      {nodes.map(({ mailbox, depth }) => (
        <PaneRow
          key={mailbox.id}
          title={mailbox.displayName}
          icon={noun === 'label' ? Tag : Folder}
          depth={depth}
          count={unreadCounts?.[mailbox.id]}
          isSelected={mailbox.id === selectedMailboxId}
          onPress={mailbox.isSelectable ? () => onSelect(mailbox) : undefined}
        />
      ))}
      <PaneRow title={`New ${noun}`} icon={Plus} onPress={() => reporter.run(addMailbox)} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 20, marginBottom: spacing.sm, paddingHorizontal: 14 },
});
