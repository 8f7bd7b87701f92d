import { setAccountFields } from '@/db/accounts';
import type { Queryable } from '@/db/database';
import { insertMailbox, loadAccountMailboxes } from '@/db/mailboxes';
import { insertPendingAction } from '@/db/pendingActions';
import type { Mailbox } from '@/db/schema/mailboxes';
import type { MailboxRole } from '@/lib/mailTypes';

import type { MailContext } from '../context';
import { changeMailboxRole } from '../mailboxList';
import { emitQueueChange } from './performAction';

function normalizeName(name: string): string {
  return name.replace(/\s+/g, ' ').trim();
}

/** Matches a path before a display name, which nested mailboxes can share. Ignores case. */
export function findMailboxByName(mailboxes: Mailbox[], name: string): Mailbox | undefined {
  const isMatch = (text: string) => text.toLowerCase() === normalizeName(name).toLowerCase();
  const selectable = mailboxes.filter((mailbox) => mailbox.isSelectable);
  return (
    mailboxes.find((mailbox) => isMatch(mailbox.path)) ??
    selectable.find((mailbox) => isMatch(mailbox.displayName))
  );
}

/** Returns the mailbox named `name`. A new one is usable at once, and its creation is queued. */
export async function findOrCreateMailbox(
  { services }: MailContext,
  tx: Queryable,
  accountId: string,
  name: string,
  role?: MailboxRole,
): Promise<Mailbox> {
  const path = normalizeName(name);
  if (!path) throw new Error('The mailbox name is empty.');
  const { account, mailboxes, layout } = await loadAccountMailboxes(tx, accountId);
  const existing = findMailboxByName(mailboxes, path);
  if (existing) return existing;

  const mailbox = await insertMailbox(tx, {
    id: services.createUuid(),
    accountId,
    path,
    displayName: path,
    role: role ?? (layout.hasLabels ? 'LABEL' : 'FOLDER'),
    isLocal: true,
  });
  if (account.capabilities.hasServerMailboxes) {
    const payload = { kind: 'CREATE_MAILBOX', mailboxId: mailbox.id } as const;
    await insertPendingAction(tx, { accountId, payload, createdAt: services.clock.now() });
  }
  return mailbox;
}

export async function createMailbox(
  context: MailContext,
  accountId: string,
  name: string,
  role?: MailboxRole,
): Promise<Mailbox> {
  const created = await context.db.transaction(async (tx) => {
    const mailbox = await findOrCreateMailbox(context, tx, accountId, name, role);
    if (role !== 'ARCHIVE') return mailbox;
    await setAccountFields(tx, accountId, { archiveMailboxId: mailbox.id });
    await changeMailboxRole(tx, mailbox, role);
    return { ...mailbox, role };
  });
  emitQueueChange(context);
  return created;
}
