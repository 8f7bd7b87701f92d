/** A change to the messages that are linked to the pending action. */
export type MessageChange =
  { kind: 'SET_SEEN'; value: boolean } | { kind: 'SET_FLAG'; value: boolean } | MembershipChange;

export type MembershipChange =
  | { kind: 'ADD_LABEL'; mailboxId: string }
  | { kind: 'REMOVE_LABEL'; mailboxId: string }
  | { kind: 'MOVE'; sourceMailboxId: string; mailboxId: string }
  | { kind: 'DELETE'; mailboxId: string };

export type MarkAllFilter = 'flaggedOnly' | 'importantOnly' | 'archivedOnly';

export interface MarkAllSeen {
  kind: 'MARK_ALL_SEEN';
  mailboxId: string;
  /** Null if the mailbox was never synced. */
  uidValidity: number | null;
  /** The UID set that was stored when the user acted. SET_SEEN covers those messages. */
  knownUids: string[];
  /** The mail that was not stored arrived before this time. */
  unloadedBefore: number;
  /** Set for a list that is only a part of the mailbox. */
  filter?: MarkAllFilter;
}

/** A change that leaves the state of the stored messages as it is. */
export type ServerOnlyChange =
  | MarkAllSeen
  | { kind: 'UNDO_MARK_ALL_SEEN'; mailboxId: string }
  | { kind: 'CREATE_MAILBOX'; mailboxId: string }
  /** `mailboxId` is the local mailbox that the linked messages return to after a revert. */
  | { kind: 'DELETE_FROM_POP_SERVER'; mailboxId: string };

export type ActionPayload = MessageChange | ServerOnlyChange;

export type ActionKind = ActionPayload['kind'];

const MESSAGE_CHANGE_KINDS: ActionKind[] = [
  'SET_SEEN',
  'SET_FLAG',
  'ADD_LABEL',
  'REMOVE_LABEL',
  'MOVE',
  'DELETE',
];

export function isMessageChange(payload: ActionPayload): payload is MessageChange {
  return MESSAGE_CHANGE_KINDS.includes(payload.kind);
}
