import type { Mailbox } from '@/db/schema/mailboxes';
import { isUserMailbox } from '@/lib/mailboxRoles';
import { listAncestors } from '@/lib/mailboxTree';

export interface FolderNode {
  mailbox: Mailbox;
  depth: number;
}

/**
 * Returns the user's mailboxes, and the unselectable containers above them, in the order given.
 * A mailbox with a role is a view, so it adds no level: "INBOX.Receipts" is at depth 0.
 */
export function buildFolderTree(mailboxes: Mailbox[]): FolderNode[] {
  const candidates = mailboxes.filter((mailbox) => isUserMailbox(mailbox) || !mailbox.isSelectable);
  const containers = new Set(
    candidates.filter(isUserMailbox).flatMap((mailbox) => listAncestors(mailbox, candidates)),
  );
  return candidates
    .filter((mailbox) => isUserMailbox(mailbox) || containers.has(mailbox))
    .map((mailbox) => ({ mailbox, depth: listAncestors(mailbox, candidates).length }));
}
