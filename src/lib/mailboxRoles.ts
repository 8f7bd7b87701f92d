import type { MailboxRole } from './mailTypes';

/** What the rules need to know about an account's mailboxes. */
export interface MailboxLayout {
  hasLabels: boolean;
  getRole(mailboxId: string): MailboxRole | undefined;
  findId(role: MailboxRole): string | undefined;
}

export function createMailboxLayout(
  mailboxes: { id: string; role: MailboxRole }[],
  hasLabels: boolean,
): MailboxLayout {
  const roleById = new Map(mailboxes.map(({ id, role }) => [id, role]));
  const idByRole = new Map(mailboxes.map(({ id, role }) => [role, id]));
  return {
    hasLabels,
    getRole: (mailboxId) => roleById.get(mailboxId),
    findId: (role) => idByRole.get(role),
  };
}

export function isUserRole(role: MailboxRole | undefined): boolean {
  return role === 'LABEL' || role === 'FOLDER';
}

export function isUserMailbox(mailbox: { role: MailboxRole; isSelectable: boolean }): boolean {
  return mailbox.isSelectable && isUserRole(mailbox.role);
}

export function isDiscardRole(role: MailboxRole | undefined): boolean {
  return role === 'TRASH' || role === 'SPAM';
}

/** On servers with labels, archived mail is All Mail without the Inbox. */
export function getArchiveRole(hasLabels: boolean): MailboxRole {
  return hasLabels ? 'ALL' : 'ARCHIVE';
}

interface Filed {
  mailboxIds: string[];
}

export function isInRole(message: Filed, role: MailboxRole, layout: MailboxLayout): boolean {
  return message.mailboxIds.some((mailboxId) => layout.getRole(mailboxId) === role);
}

export function isDiscarded(message: Filed, layout: MailboxLayout): boolean {
  return message.mailboxIds.every((mailboxId) => isDiscardRole(layout.getRole(mailboxId)));
}

/** False for drafts and for messages that are only in Trash or Spam. */
export function isInConversation(message: Filed, layout: MailboxLayout): boolean {
  return !isDiscarded(message, layout) && !isInRole(message, 'DRAFTS', layout);
}

/** True for the user's Sent copies and drafts, unless they also arrived in the Inbox. */
export function isOutgoing(message: Filed, layout: MailboxLayout): boolean {
  const isWritten = isInRole(message, 'SENT', layout) || isInRole(message, 'DRAFTS', layout);
  return isWritten && !isInRole(message, 'INBOX', layout);
}
