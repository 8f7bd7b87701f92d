interface TreeMailbox {
  accountId: string;
  path: string;
  parentPath: string | null;
}

/** Returns the ancestors of `mailbox` that are in `mailboxes`, outermost first. */
export function listAncestors<Mailbox extends TreeMailbox>(
  mailbox: Mailbox,
  mailboxes: readonly Mailbox[],
): Mailbox[] {
  const parent = mailboxes.find(
    ({ accountId, path }) => accountId === mailbox.accountId && path === mailbox.parentPath,
  );
  return parent && parent !== mailbox ? [...listAncestors(parent, mailboxes), parent] : [];
}
