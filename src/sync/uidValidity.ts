import type { Queryable } from '@/db/database';
import { clearUids } from '@/db/locations';
import { getMailbox, setMailboxFields } from '@/db/mailboxes';

/** The messages keep their ids, so that a sync matches them again and their actions survive. */
export async function resetUids(
  tx: Queryable,
  mailboxId: string,
  uidValidity: number | null,
): Promise<void> {
  await clearUids(tx, mailboxId);
  await setMailboxFields(tx, mailboxId, {
    uidValidity,
    cursor: null,
    searchProgress: null,
    lastMarkedUids: null,
  });
}

/** Records the mailbox's UIDVALIDITY. If it changed, resets the UIDs and returns true. */
export async function recordUidValidity(
  tx: Queryable,
  mailboxId: string,
  uidValidity: number,
): Promise<boolean> {
  const previous = (await getMailbox(tx, mailboxId)).uidValidity;
  if (previous === uidValidity) return false;
  if (previous === null) {
    await setMailboxFields(tx, mailboxId, { uidValidity });
    return false;
  }
  await resetUids(tx, mailboxId, uidValidity);
  return true;
}
