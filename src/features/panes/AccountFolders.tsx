import { Folder, Plus, Tag, type LucideIcon } from 'lucide-react-native';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDialogs } from '@/components/overlay/DialogProvider';
import { SectionLabel } from '@/components/SectionLabel';
import { MailboxNameForm } from '@/components/thread/MailboxNameForm';
import { useChangeReporter } from '@/components/thread/useChangeReporter';
import { useStableCallback } from '@/components/useStableCallback';
import type { Account } from '@/db/schema/accounts';
import type { Mailbox } from '@/db/schema/mailboxes';
import { useMailboxes, useUnreadCounts } from '@/hooks/useMailboxes';
import { useMailContext } from '@/hooks/useMailContext';
import { createMailbox } from '@/sync/actions/createMailbox';
import { spacing } from '@/theme';

import { buildFolderTree, type FolderNode } from './folderTree';
import { PaneRow } from './PaneRow';

interface AccountFoldersProps {
  account: Account;
  selectedMailboxId: string | undefined;
  onSelect(mailbox: Mailbox): void;
}

interface FolderRowProps extends FolderNode {
  icon: LucideIcon;
  count: number | undefined;
  isSelected: boolean;
  onSelect(mailbox: Mailbox): void;
}

/** Memoized, because the pane renders on each change of mail and may hold hundreds of folders. */
const FolderRow = memo(function FolderRow({
  mailbox,
  onSelect,
  ...props
}: FolderRowProps): ReactElement {
  return (
    <PaneRow
      {...props}
      title={mailbox.displayName}
      onPress={mailbox.isSelectable ? () => onSelect(mailbox) : undefined}
    />
  );
});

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
  const selectMailbox = useStableCallback(onSelect);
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
        <FolderRow
          key={mailbox.id}
          mailbox={mailbox}
          icon={noun === 'label' ? Tag : Folder}
          depth={depth}
          count={unreadCounts?.[mailbox.id]}
          isSelected={mailbox.id === selectedMailboxId}
          onSelect={selectMailbox}
        />
      ))}
      <PaneRow
        title={`New ${noun}`}
        icon={Plus}
        onPress={() => reporter.runAndReport(addMailbox)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 20, marginBottom: spacing.sm, paddingHorizontal: 14 },
});
