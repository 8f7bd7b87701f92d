import type { Mailbox } from '@/db/schema/mailboxes';
import { removeDuplicates } from '@/lib/collections';
import { isUserMailbox } from '@/lib/mailboxRoles';
import { listAncestors } from '@/lib/mailboxTree';
import type { ThreadListItem } from '@/lib/mailTypes';

import type { MailboxOption } from './MailboxPicker';

export function listAccountIds(items: ThreadListItem[]): string[] {
  return removeDuplicates(items.flatMap((item) => item.accountIds));
}

/** Lists the labels and folders of `accountIds`. Across accounts, each name appears once. */
export function listMailboxOptions(mailboxes: Mailbox[], accountIds: string[]): MailboxOption[] {
  const userMailboxes = mailboxes.filter(
    (mailbox) => accountIds.includes(mailbox.accountId) && isUserMailbox(mailbox),
  );
  if (accountIds.length > 1) {
    const names = removeDuplicates(userMailboxes.map((mailbox) => mailbox.displayName));
    return names.sort((first, second) => first.localeCompare(second)).map((name) => ({ name }));
  }
  return userMailboxes.map((mailbox) => ({
    name: mailbox.displayName,
    mailboxId: mailbox.id,
    location:
      listAncestors(mailbox, mailboxes)
        .filter((ancestor) => ancestor.role !== 'INBOX')
        .map((ancestor) => ancestor.displayName)
        .join(' / ') || undefined,
  }));
}

export function hasLabel(item: ThreadListItem, { mailboxId, name }: MailboxOption): boolean {
  return item.labels.some((label) =>
    mailboxId === undefined ? label.name === name : label.mailboxId === mailboxId,
  );
}
