import { GatewayError, type ErrorResponse } from '@/api/errors';
import type {
  MailboxChanges,
  MailboxSyncRequest,
  MessageSummary,
  Schemas,
  ServerAction,
  ServerActionResult,
  SyncResponse,
} from '@/api/types';
import { compressUids } from '@/lib/uidSet';

import type { FakeMailServer } from './FakeMailServer';

const DEFAULT_LIMIT = 50;

export function toErrorResponse(error: unknown): ErrorResponse {
  if (!(error instanceof GatewayError) || error.code === 'gateway_unreachable') throw error;
  return { code: error.code, message: error.message, host: error.host, refusedRecipients: null };
}

function expandUidSet(uidSet: string[] = []): Set<number> {
  return new Set(
    uidSet.flatMap((entry) => {
      const [first = 0, last = first] = entry.split(':').map(Number);
      return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
    }),
  );
}

function syncMailbox(server: FakeMailServer, request: MailboxSyncRequest): MailboxChanges {
  const { path, uidValidity, nextUid, messages } = server.getMailbox(request.path);
  const [cursorValidity, cursorUid = Infinity, cursorModSeq = 0] =
    request.cursor?.split(':').map(Number) ?? [];
  const isReset = cursorValidity !== undefined && cursorValidity !== uidValidity;
  const knownUids = expandUidSet(isReset ? [] : request.knownUids);
  const since = request.since ? Date.parse(request.since) : 0;

  const unknown = [...messages]
    .filter(([uid]) => !knownUids.has(uid))
    .map(([uid, message]) => ({ uid, message, receivedAt: Date.parse(message.receivedAt) }))
    .sort((left, right) => right.receivedAt - left.receivedAt);
  const requested = unknown.filter(
    ({ uid, receivedAt }) => receivedAt >= since || (!isReset && uid >= cursorUid),
  );
  const page = requested.slice(0, request.limit ?? DEFAULT_LIMIT);
  const nextRequested = requested[page.length];
  const pendingAddedUids = requested
    .slice(page.length)
    .flatMap(({ uid }) => (!isReset && uid >= cursorUid ? uid : []));
  const syncedSince = Math.max(since, nextRequested ? nextRequested.receivedAt + 1 : 0);

  return {
    path,
    uidValidity,
    cursor: [uidValidity, Math.min(nextUid, ...pendingAddedUids), server.highestModSeq].join(':'),
    isReset,
    messages: page.map(({ uid, message }) => server.describeMessage(uid, message)),
    flagChanges: [...messages]
      .filter(([uid]) => server.kind !== 'pop' && knownUids.has(uid))
      .filter(([, message]) => server.isChangedSince(message, cursorModSeq))
      .map(([uid, message]) => server.describeMessage(uid, message))
      .map(({ uid, seen, flagged, labels }) => ({ uid, seen, flagged, labels })),
    removedUids: [...knownUids].filter((uid) => !messages.has(uid)).map(String),
    remainingCount: requested.length - page.length,
    hasMore: nextRequested !== undefined,
    syncedSince: unknown.length === page.length ? null : new Date(syncedSince).toISOString(),
  };
}

export function handleSync(server: FakeMailServer, body: Schemas['SyncRequest']): SyncResponse {
  server.updateModSeqs();
  const response: SyncResponse = {
    capabilities: server.capabilities,
    mailboxList: body.includeMailboxList ? server.describeMailboxes() : null,
    changes: [],
    failures: [],
  };
  for (const request of body.mailboxes) {
    try {
      response.changes.push(syncMailbox(server, request));
    } catch (error) {
      response.failures.push({ path: request.path, error: toErrorResponse(error) });
    }
  }
  return response;
}

function transferMessages(
  server: FakeMailServer,
  action: Schemas['TransferAction'],
  selected: [number, MessageSummary][],
): Partial<ServerActionResult> {
  const destination = server.getMailbox(action.destination);
  const destinationUids: Record<string, string> = {};
  for (const [uid, message] of selected) {
    const isCopied = server
      .listMessages(destination.path)
      .some((copy) => copy.messageIdHeader === message.messageIdHeader);
    if (action.kind === 'copy' && action.isRetry && isCopied) continue;
    destinationUids[uid] = String(
      action.kind === 'copy'
        ? server.copyMessage(message, destination.path)
        : server.moveMessage(message, action.mailbox, destination.path),
    );
  }
  if (!server.reportsDestinationUids) return {};
  return { destinationUids, destinationUidValidity: destination.uidValidity };
}

function applyAction(server: FakeMailServer, action: ServerAction): Partial<ServerActionResult> {
  if (action.kind === 'create_mailbox') {
    if (!server.mailboxes.has(action.name)) server.addMailbox(action.name);
    return { createdPath: action.name };
  }
  const { uidValidity, messages } = server.getMailbox(action.mailbox);
  if (uidValidity !== action.uidValidity) {
    throw new GatewayError({ code: 'uid_validity_changed', message: 'UIDVALIDITY changed.' });
  }
  if (action.kind === 'mark_all_seen') {
    const excludedUids = expandUidSet(action.excludedUids);
    const unread = [...messages]
      .filter(([uid]) => uid <= action.maxUid && !excludedUids.has(uid))
      .filter(([, message]) => !message.seen && (message.flagged || !action.flaggedOnly))
      .filter(([, message]) => !action.importantOnly || server.findUid('Important', message))
      .filter(([, message]) => !action.archivedOnly || !server.findUid('INBOX', message));
    for (const [, message] of unread) message.seen = true;
    return { affectedUids: compressUids(unread.map(([uid]) => String(uid))) };
  }

  const uids = expandUidSet(action.uids);
  const selected = [...messages].filter(([uid]) => uids.has(uid));
  if (action.kind === 'copy' || action.kind === 'move') {
    return transferMessages(server, action, selected);
  }
  for (const [uid, message] of selected) {
    if (action.kind === 'set_seen') message.seen = action.value;
    if (action.kind === 'set_flagged') message.flagged = action.value;
    if (action.kind === 'expunge') messages.delete(uid);
    if (action.kind === 'set_label' && action.value) server.copyMessage(message, action.label);
    if (action.kind === 'set_label' && !action.value) server.removeMessage(action.label, message);
  }
  return {};
}

export function handleActions(
  server: FakeMailServer,
  body: Schemas['ActionsRequest'],
): Schemas['ActionsResponse'] {
  const emptyResult: ServerActionResult = {
    error: null,
    destinationUidValidity: null,
    destinationUids: null,
    affectedUids: null,
    createdPath: null,
  };
  server.updateModSeqs();
  const results = body.actions.map((action) => {
    try {
      return { ...emptyResult, ...applyAction(server, action) };
    } catch (error) {
      return { ...emptyResult, error: toErrorResponse(error) };
    }
  });
  server.updateModSeqs();
  return { results };
}

function isMatch(message: MessageSummary, criteria: Schemas['SearchCriteria']): boolean {
  const containsAll = (value: unknown, terms: string[] = []) =>
    terms.every((term) => JSON.stringify(value).toLowerCase().includes(term.toLowerCase()));
  const { sender, to, cc, subject, snippet } = message;
  return (
    containsAll([sender, to, cc, subject, snippet], criteria.text) &&
    containsAll(sender, criteria.sender) &&
    containsAll([to, cc], criteria.recipient) &&
    containsAll(subject, criteria.subject) &&
    (!criteria.messageIdHeader || message.messageIdHeader === criteria.messageIdHeader) &&
    (!criteria.unread || !message.seen) &&
    (!criteria.flagged || message.flagged) &&
    (!criteria.hasAttachment || message.attachments.length > 0)
  );
}

export function handleSearch(
  server: FakeMailServer,
  body: Schemas['SearchRequest'],
): Schemas['SearchResponse'] {
  const { uidValidity, messages } = server.getMailbox(body.mailbox);
  const matches = [...messages]
    .filter(
      ([uid, message]) => uid < (body.beforeUid ?? Infinity) && isMatch(message, body.criteria),
    )
    .reverse();
  const page = matches.slice(0, body.limit ?? DEFAULT_LIMIT);
  return {
    uidValidity,
    messages: page.map(([uid, message]) => server.describeMessage(uid, message)),
    nextBeforeUid: matches.length > page.length ? (page.at(-1)?.[0] ?? null) : null,
  };
}

/** The body is the message's snippet, as plain text. */
export function handleMessage(
  server: FakeMailServer,
  query: Record<string, string>,
): Schemas['MessageBody'] {
  const message = server.getMailbox(query.mailbox ?? '').messages.get(Number(query.uid));
  if (!message) throw new GatewayError({ code: 'message_not_found', message: 'No such UID.' });
  const { snippet } = message;
  return { bodyHtml: null, bodyText: snippet, snippet, hasRemoteContent: false, attachments: null };
}
