import { eq } from 'drizzle-orm';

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
import { indexedBodyText, updateSearchIndex } from './searchIndex';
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

/** Shows the text around a term that the row's sender and subject do not already show. */
async function loadExcerpt(db: Queryable, message: Message, terms: SearchTerm[]): Promise<string> {
  const heading = `${message.senderName ?? message.senderEmail} ${message.subject}`;
  const hiddenTerms = listHighlightTerms(terms.filter(({ field }) => field === 'text')).filter(
    (term) => !containsMatch(heading, [term]),
  );
  if (hiddenTerms.length === 0) return message.snippet;
  const snippetExcerpt = buildExcerpt(message.snippet, hiddenTerms);
  if (snippetExcerpt !== null) return snippetExcerpt;

  const [body] = await db
    .select({ text: indexedBodyText })
    .from(messageBodies)
    .where(eq(messageBodies.messageId, message.id));
  return buildExcerpt(body?.text ?? '', hiddenTerms) ?? message.snippet;
}

/** The row's picture must follow the matching message: a newer one may differ in `dmarc`. */
function buildSender(message: Message, isSpam: boolean, ownAddresses: Set<string>): Participant {
  const { senderName: name, senderEmail: email, dmarc } = message;
  return { name, email, dmarc, isSpam, isSelf: ownAddresses.has(email) && dmarc !== 'fail' };
}

function putSenderFirst(item: ThreadListItem, sender: Participant): Participant[] {
  if (item.showsRecipients) return item.participants;
  // Authors behind one mailing list address differ by name.
  const isSender = ({ email, name, isSelf }: Participant) =>
    (isSelf && sender.isSelf) || (email === sender.email && name === sender.name);
  return [sender, ...item.participants.filter((participant) => !isSender(participant))];
}

async function readResults(db: Queryable, search: ThreadSearch): Promise<SearchResults> {
  const { query, scope, maxResultCount, serverMessageIds = [], retainedMessageIds = [] } = search;
  const mailboxes = await listLocalMailboxes(db, scope);
  const mailboxIds = mailboxes.map(({ id }) => id);
  const condition = buildMessageCondition(mailboxIds, query.filters, retainedMessageIds);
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
  const ownAddresses = await listOwnAddresses(db);

  const results: SearchResult[] = [];
  // Duplicate threads of several accounts have the same `threadIds`.
  for (const item of keepFirstPerKey(items, (each) => each.threadIds[0])) {
    const message = messageByThread.get(item.id);
    const messageMailboxes = mailboxes.filter(({ id }) => message?.mailboxIds.includes(id));
    const mailbox = messageMailboxes.find(({ role }) => role === 'DRAFTS') ?? messageMailboxes[0];
    if (!message || !mailbox) throw new Error(`Thread ${item.id} has no matching message.`);
    const snippet = await loadExcerpt(db, message, query.terms);
    const sender = buildSender(message, mailbox.role === 'SPAM', ownAddresses);
    results.push({
      item: { ...item, snippet, date: message.date, participants: putSenderFirst(item, sender) },
      messageId: message.id,
      mailbox: { id: mailbox.id, role: mailbox.role },
    });
  }
  const highlightTerms = listHighlightTerms(query.terms);
  return { results, highlightTerms, hasMore: matches.length > maxResultCount };
}

/** Returns one row for each thread that has a matching message, newest match first. */
export async function searchThreads(db: Database, search: ThreadSearch): Promise<SearchResults> {
  await updateSearchIndex(db);
  return db.transaction((tx) => readResults(tx, search));
}
