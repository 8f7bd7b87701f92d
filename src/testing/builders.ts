import type { MessageSummary } from '@/api/types';
import type { ThreadListItem } from '@/lib/mailTypes';

import { TEST_NOW } from './FakeClock';

const MINUTE_MS = 60_000;

let summaryCount = 0;

export function minutesAgo(minutes: number): string {
  return new Date(TEST_NOW - minutes * MINUTE_MS).toISOString();
}

export function daysAgo(days: number): string {
  return minutesAgo(days * 24 * 60);
}

/**
 * Returns an unread message with its own Message-ID and subject, a little newer than the last one.
 * `date` also sets the header date and the arrival time.
 */
export function buildSummary(overrides: Partial<MessageSummary> = {}): MessageSummary {
  summaryCount += 1;
  const date = overrides.date ?? new Date(TEST_NOW - 60 * MINUTE_MS + summaryCount).toISOString();
  return {
    uid: String(summaryCount),
    seen: false,
    flagged: false,
    labels: null,
    stableId: null,
    messageIdHeader: `message-${summaryCount}@example.test`,
    inReplyTo: null,
    references: [],
    sender: { name: 'Maya Lindqvist', email: 'maya@example.test' },
    to: [{ name: 'Sam Rivera', email: 'sam@example.test' }],
    cc: [],
    bcc: [],
    replyTo: [],
    deliveredTo: [],
    listId: null,
    subject: `Subject ${summaryCount}`,
    date,
    headerDate: date,
    receivedAt: date,
    snippet: 'The first words of the message',
    sizeBytes: 2000,
    attachments: [],
    bodyRef: null,
    dmarc: 'none',
    bimiSelector: null,
    ...overrides,
  };
}

export function buildThreadListItem(overrides: Partial<ThreadListItem> = {}): ThreadListItem {
  const { id = 'thread-1', accountId = 'account-1' } = overrides;
  return {
    id,
    accountId,
    threadIds: [id],
    accountIds: [accountId],
    date: TEST_NOW - 60 * MINUTE_MS,
    subject: 'Launch plan',
    snippet: 'The first words of the message',
    participants: [
      {
        name: 'Maya Lindqvist',
        email: 'maya@example.test',
        isSelf: false,
        dmarc: 'none',
        isSpam: false,
      },
    ],
    showsRecipients: false,
    messageCount: 1,
    unreadCount: 0,
    isStarred: false,
    isImportant: false,
    hasAttachment: false,
    latestMessageId: 'message-1',
    mailboxIds: [],
    labels: [],
    ...overrides,
  };
}
