import { removeDuplicates } from './collections';
import { isDiscardRole, type MailboxLayout } from './mailboxRoles';
import type { MembershipChange, MessageChange } from './pendingActionTypes';

export interface MessageState {
  seen: boolean;
  flagged: boolean;
  /** Sorted. */
  mailboxIds: string[];
}

/** The server's state of one copy of a message. */
export interface Location {
  mailboxId: string;
  uid: string | null;
  seen: boolean;
  flagged: boolean;
}

export function isSameState(left: MessageState, right: MessageState): boolean {
  return (
    left.seen === right.seen &&
    left.flagged === right.flagged &&
    left.mailboxIds.join() === right.mailboxIds.join()
  );
}

/** Where copies disagree, the Inbox copy decides, because it is synced most often. */
export function getServerState(locations: Location[], layout: MailboxLayout): MessageState {
  const inboxCopies = locations.filter(({ mailboxId }) => layout.getRole(mailboxId) === 'INBOX');
  const copies = inboxCopies.length > 0 ? inboxCopies : locations;
  return {
    seen: copies.every((copy) => copy.seen),
    flagged: copies.some((copy) => copy.flagged),
    mailboxIds: removeDuplicates(locations.map(({ mailboxId }) => mailboxId)).sort(),
  };
}

function applyMembershipChange(
  mailboxIds: string[],
  change: MembershipChange,
  layout: MailboxLayout,
): string[] {
  switch (change.kind) {
    case 'ADD_LABEL':
      return [...mailboxIds, change.mailboxId];
    case 'REMOVE_LABEL':
    case 'DELETE':
      return mailboxIds.filter((id) => id !== change.mailboxId);
    case 'MOVE': {
      if (!layout.hasLabels) {
        return [...mailboxIds.filter((id) => id !== change.sourceMailboxId), change.mailboxId];
      }
      // With labels, a move enters or leaves Trash or Spam, which exclude every other mailbox.
      const allMailId = layout.findId('ALL');
      const isDiscard = isDiscardRole(layout.getRole(change.mailboxId));
      return isDiscard || !allMailId ? [change.mailboxId] : [change.mailboxId, allMailId];
    }
  }
}

export function applyChange(
  state: MessageState,
  change: MessageChange,
  layout: MailboxLayout,
): MessageState {
  if (change.kind === 'SET_SEEN') return { ...state, seen: change.value };
  if (change.kind === 'SET_FLAG') return { ...state, flagged: change.value };
  const mailboxIds = applyMembershipChange(state.mailboxIds, change, layout);
  return { ...state, mailboxIds: removeDuplicates(mailboxIds).sort() };
}

export function hasEffect(
  state: MessageState,
  change: MessageChange,
  layout: MailboxLayout,
): boolean {
  if (change.kind === 'MOVE' && !state.mailboxIds.includes(change.sourceMailboxId)) return false;
  return !isSameState(state, applyChange(state, change, layout));
}

/** Returns the changes that lead back to `stateBefore`. A permanent delete has none. */
export function invertChange(
  stateBefore: MessageState,
  change: MessageChange,
  layout: MailboxLayout,
): MessageChange[] {
  switch (change.kind) {
    case 'SET_SEEN':
    case 'SET_FLAG':
      return [{ kind: change.kind, value: !change.value }];
    case 'ADD_LABEL':
      return [{ kind: 'REMOVE_LABEL', mailboxId: change.mailboxId }];
    case 'REMOVE_LABEL':
      return [{ kind: 'ADD_LABEL', mailboxId: change.mailboxId }];
    case 'DELETE':
      return [];
    case 'MOVE': {
      const { sourceMailboxId, mailboxId } = change;
      if (stateBefore.mailboxIds.includes(mailboxId)) {
        return [{ kind: 'ADD_LABEL', mailboxId: sourceMailboxId }];
      }
      const lostLabelIds = stateBefore.mailboxIds.filter(
        (id) => layout.hasLabels && id !== sourceMailboxId && isRestorableLabel(id, layout),
      );
      return [
        { kind: 'MOVE', sourceMailboxId: mailboxId, mailboxId: sourceMailboxId },
        ...lostLabelIds.map((id) => ({ kind: 'ADD_LABEL' as const, mailboxId: id })),
      ];
    }
  }
}

/** The server itself derives the other labels, such as All Mail, Sent and Starred. */
function isRestorableLabel(mailboxId: string, layout: MailboxLayout): boolean {
  const role = layout.getRole(mailboxId);
  return role === 'INBOX' || role === 'IMPORTANT' || role === 'LABEL';
}

/** True if both changes write the same part of a message's state. */
export function isSameField(left: MessageChange, right: MessageChange): boolean {
  return left.kind === right.kind || ('mailboxId' in left && 'mailboxId' in right);
}

export function isOppositeChange(earlier: MessageChange, later: MessageChange): boolean {
  switch (earlier.kind) {
    case 'SET_SEEN':
    case 'SET_FLAG':
      return later.kind === earlier.kind && later.value !== earlier.value;
    case 'ADD_LABEL':
      return later.kind === 'REMOVE_LABEL' && later.mailboxId === earlier.mailboxId;
    case 'REMOVE_LABEL':
      return later.kind === 'ADD_LABEL' && later.mailboxId === earlier.mailboxId;
    case 'MOVE':
      return (
        later.kind === 'MOVE' &&
        later.sourceMailboxId === earlier.mailboxId &&
        later.mailboxId === earlier.sourceMailboxId
      );
    case 'DELETE':
      return false;
  }
}
