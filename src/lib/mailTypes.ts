export interface Address {
  name: string | null;
  email: string;
}

export type DmarcResult = 'pass' | 'fail' | 'none';

export type MailboxRole =
  | 'INBOX'
  | 'SENT'
  | 'DRAFTS'
  | 'ARCHIVE'
  | 'ALL'
  | 'TRASH'
  | 'SPAM'
  | 'IMPORTANT'
  | 'STARRED'
  | 'LABEL'
  | 'FOLDER';

export interface Capabilities {
  hasServerMailboxes: boolean;
  hasLabels: boolean;
  hasPriority: boolean;
  hasServerSearch: boolean;
}

/** The last failure of an account's sync. `code` is a `GatewayErrorCode`. */
export interface AccountError {
  code: string;
  host: string | null;
}

/** One account, or every account that is included in All inboxes. */
export type MailScope = { kind: 'unified' } | { kind: 'account'; accountId: string };

export const UNIFIED_SCOPE: MailScope = { kind: 'unified' };

export const MAIL_VIEWS = [
  'inbox',
  'priority',
  'unread',
  'starred',
  'sent',
  'drafts',
  'archive',
  'spam',
  'trash',
] as const;

export type MailView = (typeof MAIL_VIEWS)[number];

/** Identifies a list: a view of a scope, or one label or folder. */
export type ThreadListSelector =
  | { scope: MailScope; view: MailView }
  | { scope: { kind: 'account'; accountId: string }; view: 'mailbox'; mailboxId: string };

/** A sender or recipient, with the facts of their newest message that decide the picture. */
export interface Participant extends Address {
  isSelf: boolean;
  dmarc: DmarcResult;
  isSpam: boolean;
  bimiSelector?: string | null;
}

/** What a list shows of one account's thread. Computed when its messages change. */
export interface ThreadSummary {
  subject: string;
  snippet: string;
  /** Newest first, at most `MAX_PARTICIPANTS`. */
  participants: Participant[];
  /** True if `participants` are recipients: in Sent and Drafts, or when only the user wrote. */
  showsRecipients: boolean;
  messageCount: number;
  unreadCount: number;
  isStarred: boolean;
  isImportant: boolean;
  hasAttachment: boolean;
  latestMessageId: string;
  /** Every mailbox that holds one of the summarized messages. */
  mailboxIds: string[];
}

export interface ThreadLabel {
  mailboxId: string;
  name: string;
}

export interface ThreadListItem extends ThreadSummary {
  /** The thread to open: among merged duplicates, that of the first account. */
  id: string;
  accountId: string;
  /** `id` and its merged duplicates. Actions take all of them. */
  threadIds: string[];
  /** The accounts of `threadIds`, in the user's order. */
  accountIds: string[];
  date: number;
  labels: ThreadLabel[];
}
