import {
  getArchiveRole,
  isDiscarded,
  isDiscardRole,
  isInConversation,
  isOutgoing,
  isUserRole,
  type MailboxLayout,
} from './mailboxRoles';
import type { MessageState } from './messageState';
import type { MessageChange } from './pendingActionTypes';

interface PlannedMessage extends MessageState {
  id: string;
  date: number;
}

/** Decides what an action changes in each message of one thread. */
export type ThreadPlanner = (
  messages: PlannedMessage[],
  layout: MailboxLayout,
) => { message: PlannedMessage; changes: MessageChange[] }[];

/** Returns the items that match, or all of them if none does. */
function preferMatching<Item>(items: Item[], isPreferred: (item: Item) => boolean): Item[] {
  const preferred = items.filter(isPreferred);
  return preferred.length > 0 ? preferred : items;
}

/** Returns the messages in the viewed mailbox, without the user's own unless there is no other. */
function selectTargets(
  messages: PlannedMessage[],
  viewedMailboxId: string | undefined,
  layout: MailboxLayout,
): PlannedMessage[] {
  const visible = viewedMailboxId
    ? messages.filter((message) => message.mailboxIds.includes(viewedMailboxId))
    : preferMatching(messages, (message) => !isDiscarded(message, layout));
  return preferMatching(visible, (message) => !isOutgoing(message, layout));
}

export function planForAll(change: MessageChange): ThreadPlanner {
  return (messages) => messages.map((message) => ({ message, changes: [change] }));
}

/** One unread or starred message is enough to mark the thread. */
export function planForNewest(
  change: MessageChange,
  viewedMailboxId: string | undefined,
): ThreadPlanner {
  return (messages, layout) => {
    const isViewed = (message: PlannedMessage) =>
      message.mailboxIds.includes(viewedMailboxId ?? '');
    return selectTargets(preferMatching(messages, isViewed), undefined, layout)
      .sort((left, right) => right.date - left.date)
      .slice(0, 1)
      .map((message) => ({ message, changes: [change] }));
  };
}

/** With labels, only Trash and Spam are exclusive. Any other move is a change of labels. */
function planLabelMove(
  sourceIds: string[],
  mailboxId: string,
  layout: MailboxLayout,
): MessageChange[] {
  const isFiling = (id: string) => layout.getRole(id) === 'INBOX' || isUserRole(layout.getRole(id));
  const [sourceMailboxId] = preferMatching(sourceIds, isFiling);
  if (!sourceMailboxId) return [];
  if ([sourceMailboxId, mailboxId].some((id) => isDiscardRole(layout.getRole(id)))) {
    return [{ kind: 'MOVE', sourceMailboxId, mailboxId }];
  }
  const removals = sourceIds
    .filter(isFiling)
    .map((id): MessageChange => ({ kind: 'REMOVE_LABEL', mailboxId: id }));
  const isArchiving = layout.getRole(mailboxId) === 'ALL';
  return isArchiving ? removals : [{ kind: 'ADD_LABEL', mailboxId }, ...removals];
}

function listSourceIds(
  message: PlannedMessage,
  destinationId: string,
  layout: MailboxLayout,
): string[] {
  const isDiscard = isDiscardRole(layout.getRole(destinationId));
  if (isDiscard) return message.mailboxIds;
  // Filing a message elsewhere keeps its labels.
  return preferMatching(message.mailboxIds, (id) => !isUserRole(layout.getRole(id)));
}

export function planMove(mailboxId: string, viewedMailboxId: string | undefined): ThreadPlanner {
  return (messages, layout) =>
    selectTargets(messages, viewedMailboxId, layout).map((message) => {
      const sourceIds = (
        viewedMailboxId ? [viewedMailboxId] : listSourceIds(message, mailboxId, layout)
      ).filter((id) => id !== mailboxId);
      const changes: MessageChange[] = layout.hasLabels
        ? planLabelMove(sourceIds, mailboxId, layout)
        : sourceIds.map((sourceMailboxId) => ({ kind: 'MOVE', sourceMailboxId, mailboxId }));
      return { message, changes };
    });
}

/** With labels, a message cannot be in Trash or Spam and in a label, so it moves out. */
export function planAddLabel(mailboxId: string): ThreadPlanner {
  return (messages, layout) =>
    preferMatching(messages, (message) => isInConversation(message, layout)).map((message) => ({
      message,
      changes:
        layout.hasLabels && isDiscarded(message, layout)
          ? planLabelMove(message.mailboxIds, mailboxId, layout)
          : [{ kind: 'ADD_LABEL', mailboxId }],
    }));
}

/** Where the folder holds a message's only copy, the copy is archived instead of removed. */
export function planRemoveLabel(mailboxId: string): ThreadPlanner {
  return (messages, layout) => {
    const fallbackId = layout.findId(getArchiveRole(layout.hasLabels)) ?? layout.findId('INBOX');
    return messages.map((message) => {
      const isOnlyCopy = !layout.hasLabels && message.mailboxIds.length === 1;
      const change: MessageChange =
        isOnlyCopy && fallbackId
          ? { kind: 'MOVE', sourceMailboxId: mailboxId, mailboxId: fallbackId }
          : { kind: 'REMOVE_LABEL', mailboxId };
      return { message, changes: [change] };
    });
  };
}

/** With labels, an expunge outside Trash and Spam only removes a label. */
export function planPermanentDelete(mailboxId: string): ThreadPlanner {
  return (messages, layout) => {
    const trashId = layout.findId('TRASH');
    const needsTrash = layout.hasLabels && !isDiscardRole(layout.getRole(mailboxId));
    const changes: MessageChange[] =
      needsTrash && trashId
        ? [
            { kind: 'MOVE', sourceMailboxId: mailboxId, mailboxId: trashId },
            { kind: 'DELETE', mailboxId: trashId },
          ]
        : [{ kind: 'DELETE', mailboxId }];
    return messages
      .filter((message) => message.mailboxIds.includes(mailboxId))
      .map((message) => ({ message, changes }));
  };
}
