/** A change to the messages that are linked to the pending action. */
export type MessageChange =
  | { kind: 'SET_SEEN'; value: boolean }
  | { kind: 'SET_FLAG'; value: boolean }
  | { kind: 'ADD_LABEL'; mailboxId: string }
  | { kind: 'REMOVE_LABEL'; mailboxId: string }
  | { kind: 'MOVE'; sourceMailboxId: string; mailboxId: string }
  | { kind: 'DELETE'; mailboxId: string };

/** A change that the server makes to a mailbox, or to messages that are not stored. */
export type MailboxChange =
  | { kind: 'CREATE_MAILBOX'; mailboxId: string }
  | {
      kind: 'MARK_ALL_SEEN';
      mailboxId: string;
      uidValidity: number;
      /** The UID set that was stored when the user acted. SET_SEEN covers those messages. */
      knownUids: string[];
      flaggedOnly: boolean;
    }
  | { kind: 'UNDO_MARK_ALL_SEEN'; mailboxId: string }
  | { kind: 'DELETE_FROM_POP_SERVER'; mailboxId: string; uidl: string };

export type ActionPayload = MessageChange | MailboxChange;

export type ActionKind = ActionPayload['kind'];
