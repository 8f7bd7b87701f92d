import type { Queryable } from '@/db/database';
import type { AccountMailboxes } from '@/db/mailboxes';

/** One attempt to send a pending action. */
export interface Dispatch {
  accountMailboxes: AccountMailboxes;
  messageIds: string[];
  /** True if an earlier attempt may have reached the server. */
  isRetry: boolean;
}

/** Stores what the server confirmed, in the transaction that removes the pending action. */
export type Commit = (tx: Queryable) => Promise<void>;
