import type { Queryable } from '@/db/database';
import { listSourceRoles } from '@/db/listSources';
import { listMessageStatesInThreads, type MessageWithState } from '@/db/messages';
import { resolveThreadIds } from '@/db/threads';
import type { MailboxLayout } from '@/lib/mailboxRoles';
import type { ThreadListSelector } from '@/lib/mailTypes';

import type { MailContext } from '../context';
import { performAction, type CreatePlanner, type Undoable } from './performAction';

export interface ThreadTarget {
  threadIds: string[];
  /** The list in which the user acted. A move takes the messages out of its mailbox. */
  source?: ThreadListSelector | { mailboxId: string };
  /** Limits the action to these messages of the threads. */
  messageIds?: string[];
}

/** Returns undefined if the list is not one mailbox of this account, as in Starred or Search. */
export function findViewedMailboxId(
  { source }: ThreadTarget,
  layout: MailboxLayout,
): string | undefined {
  if (!source) return undefined;
  if ('mailboxId' in source) return layout.getRole(source.mailboxId) && source.mailboxId;
  if (source.view === 'starred') return undefined;
  const [role] = listSourceRoles(source.view, layout.hasLabels);
  return role && layout.findId(role);
}

export async function loadTargetMessages(
  db: Queryable,
  { threadIds, messageIds }: ThreadTarget,
): Promise<MessageWithState[]> {
  const messages = await listMessageStatesInThreads(db, await resolveThreadIds(db, threadIds));
  return messageIds ? messages.filter((message) => messageIds.includes(message.id)) : messages;
}

export function actOnThreads(
  context: MailContext,
  target: ThreadTarget,
  createPlanner: CreatePlanner,
): Promise<Undoable> {
  return performAction(context, (tx) => loadTargetMessages(tx, target), createPlanner);
}
