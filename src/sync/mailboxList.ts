import type { MailboxInfo } from '@/api/types';
import type { Queryable } from '@/db/database';
import { countUnreadLocationsByMailbox, listMessageIdsInMailbox } from '@/db/locations';
import {
  deleteMailboxRow,
  INBOX_PATH,
  insertMailbox,
  listMailboxes,
  setMailboxFields,
} from '@/db/mailboxes';
import { listMessageStates } from '@/db/messages';
import { refreshMessages } from '@/db/refreshMessages';
import { refreshThreads } from '@/db/refreshThreads';
import type { Account } from '@/db/schema/accounts';
import type { Mailbox } from '@/db/schema/mailboxes';
import type { MailboxRole } from '@/lib/mailTypes';

/** Deletes the mailbox, and the messages that no other mailbox holds. */
export async function removeMailbox(tx: Queryable, mailbox: Mailbox): Promise<void> {
  const messageIds = await listMessageIdsInMailbox(tx, mailbox.id);
  await deleteMailboxRow(tx, mailbox.id);
  await refreshMessages(tx, mailbox.accountId, messageIds);
}

export async function changeMailboxRole(
  tx: Queryable,
  mailbox: Mailbox,
  role: MailboxRole,
): Promise<void> {
  if (mailbox.role === role) return;
  await setMailboxFields(tx, mailbox.id, { role });
  const messages = await listMessageStates(tx, await listMessageIdsInMailbox(tx, mailbox.id));
  const threadIds = messages.map((message) => message.threadId);
  await refreshThreads(tx, mailbox.accountId, threadIds);
}

/** Makes the stored mailboxes match the server's list. Local mailboxes stay. */
export async function applyMailboxList(
  tx: Queryable,
  createUuid: () => string,
  account: Account,
  infos: MailboxInfo[],
): Promise<void> {
  const storedByPath = new Map((await listMailboxes(tx, account.id)).map((m) => [m.path, m]));
  const declaresArchive = infos.some((info) => info.role === 'ARCHIVE');

  for (const { path, displayName, parentPath, isSelectable, role } of infos) {
    const fields = { displayName, parentPath, isSelectable, isLocal: false };
    const stored = storedByPath.get(path);
    if (!stored) {
      await insertMailbox(tx, { ...fields, id: createUuid(), accountId: account.id, path, role });
      continue;
    }
    storedByPath.delete(path);
    const keys = Object.keys(fields) as (keyof typeof fields)[];
    if (keys.some((key) => fields[key] !== stored[key])) {
      await setMailboxFields(tx, stored.id, fields);
    }
    const isChosenArchive = !declaresArchive && stored.id === account.archiveMailboxId;
    await changeMailboxRole(tx, stored, isChosenArchive ? 'ARCHIVE' : role);
  }

  for (const unlisted of storedByPath.values()) {
    if (!unlisted.isLocal && unlisted.path !== INBOX_PATH) await removeMailbox(tx, unlisted);
  }
}

/** Runs after the response's changes are stored, so that both sides count the same messages. */
export async function applyUnreadCounts(
  tx: Queryable,
  accountId: string,
  infos: MailboxInfo[],
): Promise<void> {
  const serverCountByPath = new Map(infos.map((info) => [info.path, info.unreadCount]));
  const storedCountById = await countUnreadLocationsByMailbox(tx, accountId);
  for (const mailbox of await listMailboxes(tx, accountId)) {
    const serverCount = serverCountByPath.get(mailbox.path) ?? 0;
    const unloadedUnreadCount = Math.max(0, serverCount - (storedCountById.get(mailbox.id) ?? 0));
    if (unloadedUnreadCount !== mailbox.unloadedUnreadCount) {
      await setMailboxFields(tx, mailbox.id, { unloadedUnreadCount });
    }
  }
}
