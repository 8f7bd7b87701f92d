import { appendToGroup, removeDuplicates } from './collections';
import {
  isDiscarded,
  isInConversation,
  isInRole,
  isOutgoing,
  isUserRole,
  type MailboxLayout,
} from './mailboxRoles';
import type {
  Address,
  DmarcResult,
  MailboxRole,
  MailView,
  Participant,
  ThreadSummary,
} from './mailTypes';
import type { MessageState } from './messageState';
import { stripSubjectPrefixes } from './threading';

const MAX_PARTICIPANTS = 4;

/** The list key of the entry that every thread has, for lookups by id. */
export const ALL_THREADS_KEY = 'all';

export interface SummarizedMessage extends MessageState {
  id: string;
  messageIdHeader: string | null;
  senderName: string | null;
  senderEmail: string;
  to: Address[];
  cc: Address[];
  subject: string;
  snippet: string;
  date: number;
  headerDate: number | null;
  dmarc: DmarcResult;
  bimiSelector?: string | null;
  hasAttachment: boolean;
}

export interface ListEntry {
  listKey: string;
  sortDate: number;
  isUnread: boolean;
  duplicateKey: string | null;
  summary: ThreadSummary;
}

export const VIEW_BY_ROLE: Partial<Record<MailboxRole, MailView>> = {
  INBOX: 'inbox',
  SENT: 'sent',
  DRAFTS: 'drafts',
  ARCHIVE: 'archive',
  SPAM: 'spam',
  TRASH: 'trash',
};

/** These lists summarize only their own messages; the others summarize the conversation. */
const SELF_CONTAINED_LISTS = ['sent', 'drafts', 'spam', 'trash'];

const MERGEABLE_LISTS = ['inbox', 'unread', 'priority', 'starred', ALL_THREADS_KEY];

function listKeysOf(
  message: SummarizedMessage,
  isThreadInInbox: boolean,
  layout: MailboxLayout,
): string[] {
  const keys = message.mailboxIds.flatMap((mailboxId) => {
    const role = layout.getRole(mailboxId);
    if (isUserRole(role)) return mailboxId;
    if (role === 'ALL' && !isThreadInInbox && isInConversation(message, layout)) return 'archive';
    return (role && VIEW_BY_ROLE[role]) ?? [];
  });
  if (message.flagged && !isDiscarded(message, layout)) keys.push('starred');
  return removeDuplicates(keys);
}

function listParticipants(
  newestFirst: SummarizedMessage[],
  showsRecipients: boolean,
  layout: MailboxLayout,
  ownAddresses: Set<string>,
): Participant[] {
  const participants = new Map<string, Participant>();
  for (const message of newestFirst) {
    const addresses = showsRecipients
      ? [...message.to, ...message.cc]
      : [{ name: message.senderName, email: message.senderEmail }];
    for (const { name, email } of addresses) {
      const dmarc = showsRecipients ? 'none' : message.dmarc;
      const isSelf = ownAddresses.has(email.toLowerCase()) && dmarc !== 'fail';
      // Authors behind one list or notification address differ by name.
      const key = isSelf ? '' : `${email.toLowerCase()} ${showsRecipients ? '' : (name ?? '')}`;
      if (participants.has(key)) continue;
      const isSpam = isInRole(message, 'SPAM', layout);
      const { bimiSelector } = message;
      participants.set(key, { name, email, isSelf, dmarc, isSpam, bimiSelector });
      if (participants.size === MAX_PARTICIPANTS) return [...participants.values()];
    }
  }
  return [...participants.values()];
}

function summarizeMessages(
  newestFirst: SummarizedMessage[],
  layout: MailboxLayout,
  ownAddresses: Set<string>,
): { sortDate: number; summary: ThreadSummary } {
  const newest = newestFirst[0];
  const oldest = newestFirst.at(-1);
  if (!newest || !oldest) throw new Error('A thread summary needs at least one message.');
  const showsRecipients = newestFirst.every((message) => isOutgoing(message, layout));
  const summary = {
    subject: oldest === newest ? oldest.subject : stripSubjectPrefixes(oldest.subject),
    snippet: newest.snippet,
    participants: listParticipants(newestFirst, showsRecipients, layout, ownAddresses),
    showsRecipients,
    messageCount: newestFirst.length,
    unreadCount: newestFirst.filter((message) => !message.seen).length,
    isStarred: newestFirst.some((message) => message.flagged),
    isImportant: newestFirst.some((message) => isInRole(message, 'IMPORTANT', layout)),
    hasAttachment: newestFirst.some((message) => message.hasAttachment),
    latestMessageId: newest.id,
    mailboxIds: removeDuplicates(newestFirst.flatMap((message) => message.mailboxIds)),
  };
  return { sortDate: newest.date, summary };
}

/** Returns null if a message has no Message-ID, since nothing then proves it a duplicate. */
function getDuplicateKey(inboxMessages: SummarizedMessage[]): string | null {
  if (inboxMessages.length === 0) return null;
  if (inboxMessages.some((message) => !message.messageIdHeader)) return null;
  return inboxMessages
    .map((message) => `${message.messageIdHeader} ${message.senderEmail} ${message.headerDate}`)
    .sort()
    .join('\n');
}

/** Returns one entry for each list that shows the thread with these `messages`. */
export function buildListEntries(
  messages: SummarizedMessage[],
  layout: MailboxLayout,
  ownAddresses: Set<string>,
): ListEntry[] {
  const newestFirst = messages
    .filter((message) => message.mailboxIds.length > 0)
    .sort((left, right) => right.date - left.date);
  if (newestFirst.length === 0) return [];

  const inboxMessages = newestFirst.filter((message) => isInRole(message, 'INBOX', layout));
  const membersByListKey = new Map<string, SummarizedMessage[]>();
  for (const message of newestFirst) {
    for (const listKey of listKeysOf(message, inboxMessages.length > 0, layout)) {
      appendToGroup(membersByListKey, listKey, message);
    }
  }

  const conversationMessages = newestFirst.filter((message) => isInConversation(message, layout));
  const conversation = summarizeMessages(
    conversationMessages.length > 0 ? conversationMessages : newestFirst,
    layout,
    ownAddresses,
  );
  const listKeys = [ALL_THREADS_KEY, ...membersByListKey.keys()];
  if (inboxMessages.length > 0 && conversation.summary.unreadCount > 0) listKeys.push('unread');
  if (inboxMessages.length > 0 && conversation.summary.isImportant) listKeys.push('priority');

  const duplicateKey = getDuplicateKey(inboxMessages);
  return listKeys.map((listKey) => {
    const members = SELF_CONTAINED_LISTS.includes(listKey) && membersByListKey.get(listKey);
    const { sortDate, summary } = members
      ? summarizeMessages(members, layout, ownAddresses)
      : conversation;
    return {
      listKey,
      sortDate,
      isUnread: summary.unreadCount > 0,
      duplicateKey: MERGEABLE_LISTS.includes(listKey) ? duplicateKey : null,
      summary,
    };
  });
}
