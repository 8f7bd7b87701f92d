import { groupBy } from '@/lib/collections';
import type { Participant, ThreadListItem } from '@/lib/mailTypes';
import { buildExcerpt, containsMatch, listHighlightTerms } from '@/lib/search/excerpt';
import type { SearchQuery, SearchTerm } from '@/lib/search/query';

import { listOwnAddresses } from '../accounts';
import { inList, type Database, type Queryable } from '../database';
import type { Mailbox } from '../schema/mailboxes';
import { messageBodies, messages, type Message } from '../schema/messages';
import { listThreadItemsByIds } from '../threadList';
import {
  buildMessageCondition,
  listIndexMatches,
  listMatchesByIds,
  type MessageMatch,
} from './messageMatches';
import { indexedBodyText, indexNextBatch } from './searchIndex';
import { getDiscardView, getMailScope, listLocalMailboxes, type SearchScope } from './searchScope';

export const SEARCH_PAGE_SIZE = 50;

export interface ThreadSearch {
  query: SearchQuery;
  scope: SearchScope;
  maxResultCount: number;
  /** What a server search found. The index may lack these messages' bodies. */
  serverMessageIds?: string[];
  /** Opened results, which stay under the unread filter. */
  retainedMessageIds?: string[];
}

export interface SearchResult {
  /** The thread's row, with the date, sender and text of the matching message. */
  item: ThreadListItem;
  /** The newest matching message of the thread. */
  messageId: string;
  /** A searched mailbox that holds that message: Drafts, if it is a draft. */
  mailbox: Pick<Mailbox, 'id' | 'role'>;
}

export interface SearchResults {
  results: SearchResult[];
  highlightTerms: string[];
  hasMore: boolean;
  /** True while stored mail is still queued for the index, so that results may be missing. */
  isIndexing: boolean;
}

function keepFirstPerKey<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
  return [...groupBy(items, getKey).values()].flatMap((group) => group.slice(0, 1));
}

function sortNewestFirst(matches: MessageMatch[]): MessageMatch[] {
  return [...matches].sort((left, right) => right.date - left.date);
}

/** Prefers a thread's index match to its server match, whose text the phone may not have. */
function selectMatchPerThread(
  indexMatches: MessageMatch[],
  serverMatches: MessageMatch[],
): MessageMatch[] {
  const candidates = [...sortNewestFirst(indexMatches), ...sortNewestFirst(serverMatches)];
  return sortNewestFirst(keepFirstPerKey(candidates, (match) => match.threadId));
}

/** Returns the highlight terms that the row's sender and subject do not already show. */
function listHiddenTerms(message: Message, terms: SearchTerm[]): string[] {
  const heading = `${message.senderName ?? message.senderEmail} ${message.subject}`;
  return terms
    .filter(({ field }) => field === 'text')
    .map((term) => listHighlightTerms([term]))
    .filter((spellings) => !containsMatch(heading, spellings))
    .flat();
}

/** Maps message ids to the text around a hidden term. Reads a body only if its snippet has none. */
async function loadExcerpts(
  db: Queryable,
  shownMessages: Message[],
  terms: SearchTerm[],
): Promise<Map<string, string | null>> {
  const excerpts = new Map<string, string | null>();
  const bodyTermsById = new Map<string, string[]>();
  for (const message of shownMessages) {
    const hiddenTerms = listHiddenTerms(message, terms);
    if (hiddenTerms.length === 0) continue;
    const excerpt = buildExcerpt(message.snippet, hiddenTerms);
    if (excerpt === null) bodyTermsById.set(message.id, hiddenTerms);
    else excerpts.set(message.id, excerpt);
  }

  const bodies = await db
    .select({ messageId: messageBodies.messageId, text: indexedBodyText })
    .from(messageBodies)
    .where(inList(messageBodies.messageId, bodyTermsById.keys()));
  for (const { messageId, text } of bodies) {
    excerpts.set(messageId, buildExcerpt(text, bodyTermsById.get(messageId) ?? []));
  }
  return excerpts;
}

/** The row's picture must follow the matching message: a newer one may differ in `dmarc`. */
function buildSender(message: Message, isSpam: boolean, ownAddresses: Set<string>): Participant {
  const { senderName: name, senderEmail: email, dmarc, bimiSelector } = message;
  const isSelf = ownAddresses.has(email) && dmarc !== 'fail';
  return { name, email, isSelf, dmarc, isSpam, bimiSelector };
}

function putSenderFirst(item: ThreadListItem, sender: Participant): Participant[] {
  if (item.showsRecipients) return item.participants;
  // Authors behind one mailing list address differ by name.
  const isSender = ({ email, name, isSelf }: Participant) =>
    (isSelf && sender.isSelf) || (email === sender.email && name === sender.name);
  return [sender, ...item.participants.filter((participant) => !isSender(participant))];
}

async function runSearch(db: Queryable, search: ThreadSearch): Promise<SearchResults> {
  // One batch covers the mail that was just stored. A larger backlog must not delay the results.
  const isIndexing = await indexNextBatch(db);
  const { query, scope, maxResultCount, serverMessageIds = [], retainedMessageIds = [] } = search;
  const mailboxes = await listLocalMailboxes(db, scope);
  const mailboxIds = mailboxes.map(({ id }) => id);
  const condition = buildMessageCondition(mailboxIds, query, retainedMessageIds);
  const matches = selectMatchPerThread(
    await listIndexMatches(db, query.terms, condition, maxResultCount + 1),
    await listMatchesByIds(db, serverMessageIds, condition),
  );

  const shownMatches = matches.slice(0, maxResultCount);
  const threadIds = shownMatches.map((match) => match.threadId);
  const messageIds = shownMatches.map((match) => match.messageId);
  const listOptions = { listKey: getDiscardView(scope), scope: getMailScope(scope) };
  const items = await listThreadItemsByIds(db, threadIds, listOptions);
  const shownMessages = await db.select().from(messages).where(inList(messages.id, messageIds));
  const messageByThread = new Map(shownMessages.map((message) => [message.threadId, message]));
  const excerpts = await loadExcerpts(db, shownMessages, query.terms);
  const ownAddresses = await listOwnAddresses(db);

  const results: SearchResult[] = [];
  // Duplicate threads of several accounts have the same `threadIds`.
  for (const item of keepFirstPerKey(items, (each) => each.threadIds[0])) {
    const message = messageByThread.get(item.id);
    const messageMailboxes = mailboxes.filter(({ id }) => message?.mailboxIds.includes(id));
    const mailbox = messageMailboxes.find(({ role }) => role === 'DRAFTS') ?? messageMailboxes[0];
    if (!message || !mailbox) throw new Error(`Thread ${item.id} has no matching message.`);
    const snippet = excerpts.get(message.id) ?? message.snippet;
    const sender = buildSender(message, mailbox.role === 'SPAM', ownAddresses);
    results.push({
      item: { ...item, snippet, date: message.date, participants: putSenderFirst(item, sender) },
      messageId: message.id,
      mailbox: { id: mailbox.id, role: mailbox.role },
    });
  }
  const highlightTerms = listHighlightTerms(query.terms);
  return { results, highlightTerms, hasMore: matches.length > maxResultCount, isIndexing };
}

/**
 * Returns one row for each thread that has a matching message, newest match first. Rejects if
 * `signal` aborts before the database is free, so that fast typing queues no work.
 */
export function searchThreads(
  db: Database,
  search: ThreadSearch,
  signal?: AbortSignal,
): Promise<SearchResults> {
  return db.transaction(async (tx) => {
    if (signal?.aborted) throw new Error('The search was aborted.');
    return runSearch(tx, search);
  });
}
