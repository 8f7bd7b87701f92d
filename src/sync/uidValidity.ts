import type { Queryable } from '@/db/database';
import { clearUids } from '@/db/locations';
import { getMailbox, setMailboxFields } from '@/db/mailboxes';

/**
 * Records the mailbox's UIDVALIDITY and returns true if it changed. The messages then lose their
 * UIDs but keep their ids, so that a sync can match them again and their pending actions survive.
 */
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
  await clearUids(tx, mailboxId);
  await setMailboxFields(tx, mailboxId, {
    uidValidity,
    cursor: null,
    searchProgress: null,
    lastMarkedUids: null,
  });
  return true;
}
