import { and, desc, eq, exists, max, ne, notInArray, or, sql, type SQLWrapper } from 'drizzle-orm';

import { getSenderFacts, type SenderFacts } from '@/lib/avatars/resolveAvatar';
import { isInRole } from '@/lib/mailboxRoles';
import type { ThreadListItem } from '@/lib/mailTypes';

import type { Queryable } from './database';
import { loadAccountMailboxes } from './mailboxes';
import { findMessage } from './messages';
import { mailboxes } from './schema/mailboxes';
import { messages } from './schema/messages';
import { listThreadItemsByIds } from './threadList';

/** Leaves room for copies in other accounts, which merge into one row. */
const CANDIDATES_PER_THREAD = 4;

/** Returns null unless `email` sent the message. */
export async function findSenderFacts(
  db: Queryable,
  messageId: string,
  email: string,
): Promise<SenderFacts | null> {
  const message = await findMessage(db, messageId);
  if (message?.senderEmail !== email.toLowerCase()) return null;
  const { layout } = await loadAccountMailboxes(db, message.accountId);
  return getSenderFacts({ ...message, isSpam: isInRole(message, 'SPAM', layout) });
}

/** The newest threads of all accounts that `email` wrote or received, without forged mail. */
export async function listThreadsWithPerson(
  db: Queryable,
  email: string,
  limit: number,
): Promise<ThreadListItem[]> {
  const lowerCaseEmail = email.toLowerCase();
  const hasRecipient = (addresses: SQLWrapper) =>
    sql`instr(lower(${addresses}), ${`"email":${JSON.stringify(lowerCaseEmail)}`}) > 0`;
  const keptMailboxes = db
    .select({ id: mailboxes.id })
    .from(mailboxes)
    .where(
      and(
        sql`${mailboxes.id} in (select value from json_each(${messages.mailboxIds}))`,
        notInArray(mailboxes.role, ['SPAM', 'TRASH', 'DRAFTS']),
      ),
    );
  const rows = await db
    .select({ threadId: messages.threadId })
    .from(messages)
    .where(
      and(
        or(
          eq(messages.senderEmail, lowerCaseEmail),
          hasRecipient(messages.to),
          hasRecipient(messages.cc),
        ),
        ne(messages.dmarc, 'fail'),
        exists(keptMailboxes),
      ),
    )
    .groupBy(messages.threadId)
    .orderBy(desc(max(messages.date)))
    .limit(limit * CANDIDATES_PER_THREAD);

  const threadIds = rows.map((row) => row.threadId);
  const items = await listThreadItemsByIds(db, threadIds);
  return items
    .filter(
      (item, index) => items.findIndex((other) => other.threadIds.includes(item.id)) === index,
    )
    .sort((left, right) => right.date - left.date)
    .slice(0, limit);
}
