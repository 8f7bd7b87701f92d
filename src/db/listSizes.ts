import { and, count, eq } from 'drizzle-orm';

import type { MailView } from '@/lib/mailTypes';

import { inList, type Queryable } from './database';
import { threadListEntries } from './schema/threads';

/** Counts the stored threads of `accountIds` in `view`, read or not. */
export async function countViewThreads(
  db: Queryable,
  accountIds: string[],
  view: MailView,
): Promise<number> {
  const [row] = await db
    .select({ threadCount: count() })
    .from(threadListEntries)
    .where(
      and(inList(threadListEntries.accountId, accountIds), eq(threadListEntries.listKey, view)),
    );
  return row?.threadCount ?? 0;
}
