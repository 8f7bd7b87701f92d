import type { MessageSummary } from '@/api/types';
import type { NewMessage } from '@/db/insertMessages';
import type { ContactSource } from '@/db/learnContacts';
import { isDiscarded, isInRole, type MailboxLayout } from '@/lib/mailboxRoles';
import { normalizeSubject } from '@/lib/threading';

/** A message that the phone wrote, before the server reports its copy. */
export type LocalMessageSummary = Omit<MessageSummary, 'uid' | 'labels' | 'stableId'>;

/** Senders reuse Message-IDs, so without a stable id a copy must match in every other field. */
export function getIdentityKey(summary: MessageSummary): string {
  if (summary.stableId) return `id:${summary.stableId}`;
  const { messageIdHeader, sender, headerDate, sizeBytes, subject } = summary;
  const origin = messageIdHeader ?? [summary.receivedAt, summary.snippet];
  return JSON.stringify([origin, sender.email, headerDate, sizeBytes, subject]);
}

/** The row starts in no mailbox. `refreshMessages` derives its state from its locations. */
export function buildMessageRow(
  summary: LocalMessageSummary,
  identity: Pick<NewMessage, 'id' | 'accountId' | 'identityKey' | 'stableId'>,
): NewMessage {
  return {
    ...identity,
    messageIdHeader: summary.messageIdHeader,
    inReplyTo: summary.inReplyTo,
    references: summary.references,
    senderName: summary.sender.name,
    senderEmail: summary.sender.email.toLowerCase(),
    to: summary.to,
    cc: summary.cc,
    bcc: summary.bcc,
    replyTo: summary.replyTo,
    deliveredTo: summary.deliveredTo,
    listId: summary.listId,
    subject: summary.subject,
    normalizedSubject: normalizeSubject(summary.subject),
    date: Date.parse(summary.date),
    headerDate: summary.headerDate === null ? null : Date.parse(summary.headerDate),
    receivedAt: Date.parse(summary.receivedAt),
    snippet: summary.snippet,
    sizeBytes: summary.sizeBytes,
    bodyRef: summary.bodyRef,
    dmarc: summary.dmarc,
    bimiSelector: summary.bimiSelector,
    hasAttachment: summary.attachments.some((attachment) => !attachment.isInline),
    seen: summary.seen,
    flagged: summary.flagged,
    mailboxIds: [],
  };
}

/** Returns null for drafts, discarded mail and forgeries, which teach no contact. */
export function getContactSource(
  summary: LocalMessageSummary,
  mailboxIds: string[],
  layout: MailboxLayout,
): ContactSource | null {
  const filed = { mailboxIds };
  if (isDiscarded(filed, layout) || isInRole(filed, 'DRAFTS', layout)) return null;
  if (summary.dmarc === 'fail') return null;
  const isSent = isInRole(filed, 'SENT', layout);
  return {
    messageKey: `${summary.sender.email.toLowerCase()} ${summary.messageIdHeader ?? summary.date}`,
    direction: isSent ? 'sent' : 'received',
    addresses: isSent ? [...summary.to, ...summary.cc, ...summary.bcc] : [summary.sender],
    date: Date.parse(summary.date),
  };
}
