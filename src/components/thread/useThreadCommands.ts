import { Archive, FolderInput, Inbox, OctagonAlert, Tag, Trash2 } from 'lucide-react-native';
import { useMemo } from 'react';

import { listMailboxes } from '@/db/mailboxes';
import { useMailContext } from '@/hooks/useMailContext';
import { formatQuantity } from '@/lib/formatQuantity';
import type { ThreadListItem } from '@/lib/mailTypes';
import {
  archiveThreads,
  deleteThreadsPermanently,
  listAccountsWithoutArchive,
  moveThreads,
  moveThreadsByName,
  moveThreadsToInbox,
  setThreadsLabel,
  setThreadsLabelByName,
  setThreadsSeen,
  setThreadsSpam,
  setThreadsStarred,
  trashThreads,
  type ThreadTarget,
  type Undoable,
} from '@/sync/actions/threadActions';
import type { MailContext } from '@/sync/context';
import { actionTints } from '@/theme';

import { useDialogs, type Dialogs } from '../overlay/DialogProvider';
import type { Toast } from '../overlay/ToastView';
import { promptForArchiveMailbox, promptForDestination, promptForLabel } from './mailboxPrompts';
import { useChangeReporter, type ChangeReporter } from './useChangeReporter';

export type ThreadSource = ThreadTarget['source'];

/** Each command shows its own sheets and toast, never rejects, and resolves to true if applied. */
export interface ThreadCommands {
  archive(items: ThreadListItem[]): Promise<boolean>;
  /** Moves to Trash. In Trash, deletes for good after a confirmation. */
  remove(items: ThreadListItem[]): Promise<boolean>;
  moveToInbox(items: ThreadListItem[]): Promise<boolean>;
  move(items: ThreadListItem[]): Promise<boolean>;
  label(items: ThreadListItem[]): Promise<boolean>;
  setSpam(items: ThreadListItem[], isSpam: boolean): Promise<boolean>;
  setStarred(items: ThreadListItem[], isStarred: boolean): Promise<boolean>;
  setSeen(items: ThreadListItem[], isSeen: boolean): Promise<boolean>;
}

/** `source` is the list that the user acts in. */
export function useThreadCommands(source?: ThreadSource): ThreadCommands {
  const context = useMailContext();
  const dialogs = useDialogs();
  const reporter = useChangeReporter();
  return useMemo(
    () => createThreadCommands(context, dialogs, reporter, source),
    [context, dialogs, reporter, source],
  );
}

async function isInTrash(
  { db }: MailContext,
  items: ThreadListItem[],
  source: ThreadSource,
): Promise<boolean> {
  if (source && !('mailboxId' in source)) return source.view === 'trash';
  const mailboxIds = source ? [source.mailboxId] : items.flatMap((item) => item.mailboxIds);
  const trashIds = (await listMailboxes(db))
    .filter((mailbox) => mailbox.role === 'TRASH')
    .map((mailbox) => mailbox.id);
  return mailboxIds.length > 0 && mailboxIds.every((mailboxId) => trashIds.includes(mailboxId));
}

function createThreadCommands(
  context: MailContext,
  dialogs: Dialogs,
  { runAndReport, showResultToast }: ChangeReporter,
  source: ThreadSource,
): ThreadCommands {
  function toTarget(items: ThreadListItem[]): ThreadTarget {
    return { threadIds: items.flatMap((item) => item.threadIds), source };
  }

  async function applyChange(
    items: ThreadListItem[],
    toast: Toast | null,
    change: (target: ThreadTarget) => Promise<Undoable | void>,
  ): Promise<boolean> {
    const undoable = (await change(toTarget(items))) ?? undefined;
    const suffix = items.length > 1 ? ` · ${formatQuantity(items.length, 'conversation')}` : '';
    if (toast) showResultToast({ ...toast, message: toast.message + suffix }, undoable);
    return true;
  }

  async function archiveItems(items: ThreadListItem[]): Promise<boolean> {
    for (const account of await listAccountsWithoutArchive(context, toTarget(items).threadIds)) {
      if (!(await promptForArchiveMailbox(context, dialogs, account.id))) return false;
    }
    const toast = { message: 'Archived', icon: Archive, iconTint: actionTints.archive };
    return applyChange(items, toast, (target) => archiveThreads(context, target));
  }

  async function removeItems(items: ThreadListItem[]): Promise<boolean> {
    const icon = { icon: Trash2, iconTint: actionTints.delete };
    if (!(await isInTrash(context, items, source))) {
      return applyChange(items, { message: 'Moved to Trash', ...icon }, (target) =>
        trashThreads(context, target),
      );
    }
    const subject =
      items.length === 1 ? 'this conversation' : formatQuantity(items.length, 'conversation');
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${subject} forever?`,
      message: 'You can’t undo this.',
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return applyChange(items, { message: 'Deleted forever', ...icon }, (target) =>
      deleteThreadsPermanently(context, target),
    );
  }

  async function labelItems(items: ThreadListItem[]): Promise<boolean> {
    const option = await promptForLabel(context, dialogs, items);
    if (option === null) return false;
    const { name, mailboxId, isChecked } = option;
    const message = isChecked ? `Removed “${name}”` : `Labeled “${name}”`;
    return applyChange(items, { message, icon: Tag, iconTint: actionTints.label }, (target) =>
      mailboxId === undefined
        ? setThreadsLabelByName(context, target, name, !isChecked)
        : setThreadsLabel(context, target, mailboxId, !isChecked),
    );
  }

  async function moveItems(items: ThreadListItem[]): Promise<boolean> {
    const option = await promptForDestination(context, dialogs, items);
    if (option === null) return false;
    const { name, mailboxId } = option;
    return applyChange(items, { message: `Moved to “${name}”`, icon: FolderInput }, (target) =>
      mailboxId === undefined
        ? moveThreadsByName(context, target, name)
        : moveThreads(context, target, mailboxId),
    );
  }

  function runChange(...parameters: Parameters<typeof applyChange>): Promise<boolean> {
    return runAndReport(() => applyChange(...parameters));
  }

  return {
    remove: (items) => runAndReport(() => removeItems(items)),
    label: (items) => runAndReport(() => labelItems(items)),
    move: (items) => runAndReport(() => moveItems(items)),
    archive: (items) => runAndReport(() => archiveItems(items)),
    moveToInbox: (items) =>
      runChange(items, { message: 'Moved to Inbox', icon: Inbox }, (target) =>
        moveThreadsToInbox(context, target),
      ),
    setSpam: (items, isSpam) =>
      runChange(
        items,
        isSpam
          ? { message: 'Moved to Spam', icon: OctagonAlert, iconTint: actionTints.delete }
          : { message: 'Moved to Inbox', icon: Inbox },
        (target) => setThreadsSpam(context, target, isSpam),
      ),
    setStarred: (items, isStarred) =>
      runChange(items, null, (target) => setThreadsStarred(context, target, isStarred)),
    setSeen: (items, isSeen) =>
      runChange(items, null, (target) => setThreadsSeen(context, target, isSeen)),
  };
}
