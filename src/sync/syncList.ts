import { hoursToMilliseconds } from 'date-fns';

import { GatewayError, requiresSignIn } from '@/api/errors';
import { requestSearch } from '@/api/mail';
import {
  getListBoundary,
  getLoadedSince,
  isReachable,
  isSearchedView,
  loadListSources,
  type ListSource,
} from '@/db/listSources';
import { getMailbox, setMailboxFields } from '@/db/mailboxes';
import type { Mailbox } from '@/db/schema/mailboxes';
import { listThreadPage } from '@/db/threadList';
import type { ThreadListSelector } from '@/lib/mailTypes';

import { recordAccountError } from './accountStatus';
import type { MailContext } from './context';
import { withAuthorization } from './credentials';
import { storeServerSummaries } from './storeMessages';
import { ALWAYS_SYNCED_ROLES, syncAccount } from './syncAccount';
import { syncMailboxes } from './syncMailboxes';

const SEARCH_PAGE_SIZE = 100;

/** Bounds the requests of one scroll, when pages hold nothing for the list. */
const MAX_OLDER_PAGES = 10;

/** Mailboxes that stop within this distance of the list's boundary load in parallel. */
const BOUNDARY_TOLERANCE_MS = hoursToMilliseconds(24);

/** Stores one page of the mailbox's unread or starred mail, below `beforeUid`. */
async function searchPage(
  context: MailContext,
  mailbox: Mailbox,
  view: 'unread' | 'starred',
  beforeUid: number | null,
): Promise<void> {
  const { uidValidity, messages, nextBeforeUid } = await withAuthorization(
    context,
    mailbox.accountId,
    (headers) =>
      requestSearch(context.gateway, headers, {
        mailbox: mailbox.path,
        criteria: { unread: view === 'unread', flagged: view === 'starred' },
        beforeUid,
        limit: SEARCH_PAGE_SIZE,
      }),
  );
  await storeServerSummaries(context, mailbox.id, uidValidity, messages);

  const lastMatch = nextBeforeUid === null ? undefined : messages.at(-1);
  const loadedSince = lastMatch ? Date.parse(lastMatch.receivedAt) : 0;
  const { searchProgress } = await getMailbox(context.db, mailbox.id);
  await setMailboxFields(context.db, mailbox.id, {
    searchProgress: { ...searchProgress, [view]: { loadedSince, nextBeforeUid } },
  });
  context.changes.emit('mail');
}

/** Stores a `GatewayError` of `operation` in the account's `lastError`, and returns it. */
async function captureAccountError(
  context: MailContext,
  accountId: string,
  operation: () => Promise<void>,
): Promise<GatewayError | null> {
  try {
    await operation();
    return null;
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    await recordAccountError(context, accountId, error);
    return error;
  }
}

async function searchFirstPages(
  context: MailContext,
  selector: ThreadListSelector,
  accountId: string,
): Promise<void> {
  const { view } = selector;
  if (!isSearchedView(view) || !context.services.isOnline.getValue()) return;
  const scope = { kind: 'account', accountId } as const;
  const [source] = await loadListSources(context.db, { scope, view });
  if (!source || !isReachable(source.account)) return;

  const incomplete = source.mailboxes.filter(
    (mailbox) => getLoadedSince(source.account, { ...mailbox, searchProgress: null }, view) > 0,
  );
  await captureAccountError(context, accountId, async () => {
    for (const mailbox of incomplete) {
      await context.runExclusive(accountId, () => searchPage(context, mailbox, view, null));
    }
  });
}

async function syncSource(
  context: MailContext,
  selector: ThreadListSelector,
  { account, mailboxes }: ListSource,
): Promise<void> {
  await syncAccount(context, account.id, { mailboxIds: mailboxes.map((mailbox) => mailbox.id) });
  await searchFirstPages(context, selector, account.id);
}

/** Pull to refresh: syncs every account of the list, in parallel. */
export async function refreshList(
  context: MailContext,
  selector: ThreadListSelector,
): Promise<void> {
  const sources = await loadListSources(context.db, selector);
  await Promise.all(sources.map((source) => syncSource(context, selector, source)));
}

/** Fetches what the list needs beyond the mailboxes that the scheduler keeps up to date. */
export async function syncOpenedList(
  context: MailContext,
  selector: ThreadListSelector,
): Promise<void> {
  const sources = await loadListSources(context.db, selector);
  await Promise.all(
    sources
      .filter(({ account }) => !requiresSignIn(account.lastError?.code))
      .map((source) =>
        source.mailboxes.every((mailbox) => ALWAYS_SYNCED_ROLES.includes(mailbox.role))
          ? searchFirstPages(context, selector, source.account.id)
          : syncSource(context, selector, source),
      ),
  );
}

async function loadOlderPage(
  context: MailContext,
  mailbox: Mailbox,
  view: ThreadListSelector['view'],
): Promise<void> {
  if (isSearchedView(view)) {
    const beforeUid = mailbox.searchProgress?.[view]?.nextBeforeUid ?? null;
    return context.runExclusive(mailbox.accountId, () =>
      searchPage(context, mailbox, view, beforeUid),
    );
  }
  await syncMailboxes(context, mailbox.accountId, {
    selectMailbox: ({ id }) => id === mailbox.id,
    getSince: () => 0,
    isSinglePage: true,
  });
}

/** Loads a page of each mailbox that holds the list back. Throws if all of them fail. */
async function moveBoundary(
  context: MailContext,
  sources: ListSource[],
  view: ThreadListSelector['view'],
): Promise<void> {
  const threshold = Math.max(0, getListBoundary(sources, view) - BOUNDARY_TOLERANCE_MS);
  const limiting = sources
    .filter(({ account }) => isReachable(account))
    .flatMap(({ account, mailboxes }) =>
      mailboxes.filter((mailbox) => getLoadedSince(account, mailbox, view) > threshold),
    );
  const errors = await Promise.all(
    limiting.map((mailbox) =>
      captureAccountError(context, mailbox.accountId, () => loadOlderPage(context, mailbox, view)),
    ),
  );
  const [firstError] = errors;
  if (firstError && errors.every((error) => error !== null)) throw firstError;
}

/** Loads older mail until the list shows a row below its current end, or the mail runs out. */
export async function loadOlderThreads(
  context: MailContext,
  selector: ThreadListSelector,
): Promise<void> {
  const { db } = context;
  const sortDate = getListBoundary(await loadListSources(db, selector), selector.view);
  const options = { after: { sortDate, threadId: '' }, isOnline: true };

  for (let pageIndex = 0; pageIndex < MAX_OLDER_PAGES; pageIndex += 1) {
    await moveBoundary(context, await loadListSources(db, selector), selector.view);
    const page = await listThreadPage(db, selector, options);
    if (page.items.length > 0 || !page.hasOlderOnServer) return;
  }
}
