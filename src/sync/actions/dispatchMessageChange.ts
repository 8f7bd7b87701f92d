import type { ServerAction, ServerActionResult } from '@/api/types';
import type { Queryable } from '@/db/database';
import {
  listLocationsByMessage,
  listUnresolvedOfMessages,
  updateLocations,
  type UnresolvedLocation,
} from '@/db/locations';
import { loadAccountMailboxes, type AccountMailboxes } from '@/db/mailboxes';
import { listMessageStates } from '@/db/messages';
import { groupBy, splitIntoChunks } from '@/lib/collections';
import { addLocation, applyConfirmedChange } from '@/lib/locations';
import type { MailboxLayout } from '@/lib/mailboxRoles';
import type { Location } from '@/lib/messageState';
import type { MessageChange } from '@/lib/pendingActionTypes';
import { planServerOperations, type ServerOperation } from '@/lib/serverOperations';
import { compressUids } from '@/lib/uidSet';

import type { MailContext } from '../context';
import { syncUnresolvedLocations } from '../serverLocation';
import { syncMailboxes } from '../syncMailboxes';
import { recordUidValidity } from '../uidValidity';
import type { Commit, Dispatch } from './dispatch';
import {
  createUidValidityError,
  getActionMailbox,
  MAX_UIDS_PER_ACTION,
  sendServerActions,
} from './serverActions';

/** One operation on several copies in one mailbox. */
interface OperationBatch {
  operation: ServerOperation;
  copies: { messageId: string; location: Location }[];
}

/** Returns the locations that `change` needs and whose UID is unknown. */
async function listMissingUids(
  db: Queryable,
  layout: MailboxLayout,
  change: MessageChange,
  messageIds: string[],
): Promise<UnresolvedLocation[]> {
  const locationsByMessage = await listLocationsByMessage(db, messageIds);
  return (await listUnresolvedOfMessages(db, messageIds)).filter(({ messageId, mailboxId }) =>
    planServerOperations(locationsByMessage.get(messageId) ?? [], change, layout).some(
      ({ location }) => location.uid === null && location.mailboxId === mailboxId,
    ),
  );
}

/** Learns what the change needs from the server. Runs before the account's lock is taken. */
export async function prepareMessageChange(
  context: MailContext,
  accountId: string,
  change: MessageChange,
  messageIds: string[],
): Promise<void> {
  const { db } = context;
  const { layout } = await loadAccountMailboxes(db, accountId);

  if (change.kind === 'REMOVE_LABEL' && !layout.hasLabels) {
    // The copy is expunged, so another copy must be known to exist now.
    await syncUnresolvedLocations(
      context,
      accountId,
      await listUnresolvedOfMessages(db, messageIds),
    );
    const locations = [...(await listLocationsByMessage(db, messageIds)).values()].flat();
    const mailboxIds = new Set(locations.map((location) => location.mailboxId));
    await syncMailboxes(context, accountId, { selectMailbox: ({ id }) => mailboxIds.has(id) });
  }

  // With labels, a sync that disproves one location leaves the next one to try.
  const syncedMailboxIds = new Set<string>();
  for (;;) {
    const missing = (await listMissingUids(db, layout, change, messageIds)).filter(
      (location) => !syncedMailboxIds.has(location.mailboxId),
    );
    if (missing.length === 0) return;
    await syncUnresolvedLocations(context, accountId, missing);
    for (const location of missing) syncedMailboxIds.add(location.mailboxId);
  }
}

function groupOperations(
  locationsByMessage: Map<string, Location[]>,
  change: MessageChange,
  layout: MailboxLayout,
): OperationBatch[] {
  const planned = [...locationsByMessage].flatMap(([messageId, locations]) =>
    planServerOperations(locations, change, layout)
      .filter(({ location }) => location.uid !== null)
      .map((step) => ({ ...step, messageId })),
  );
  const groups = groupBy(planned, (step) =>
    JSON.stringify([step.location.mailboxId, step.operation]),
  );
  return [...groups.values()]
    .flatMap((group) => splitIntoChunks(group, MAX_UIDS_PER_ACTION))
    .flatMap((copies) => (copies[0] ? { operation: copies[0].operation, copies } : []));
}

function buildServerAction(
  { operation, copies }: OperationBatch,
  accountMailboxes: AccountMailboxes,
  isRetry: boolean,
): ServerAction {
  const source = getActionMailbox(accountMailboxes, copies[0]?.location.mailboxId ?? '');
  if (source.uidValidity === null) throw createUidValidityError(source.id);
  const target = {
    mailbox: source.path,
    uidValidity: source.uidValidity,
    uids: compressUids(copies.flatMap(({ location }) => location.uid ?? [])),
  };
  const getPath = (mailboxId: string) => getActionMailbox(accountMailboxes, mailboxId).path;

  switch (operation.kind) {
    case 'set_label':
      return {
        ...target,
        kind: 'set_label',
        label: getPath(operation.mailboxId),
        value: operation.value,
      };
    case 'copy':
    case 'move':
      return {
        ...target,
        kind: operation.kind,
        destination: getPath(operation.mailboxId),
        isRetry,
      };
    default:
      return { ...target, ...operation };
  }
}

/** Stores the UIDs that the server gave to the copies that `batch` moved or copied. */
async function storeDestinationUids(
  tx: Queryable,
  { operation, copies }: OperationBatch,
  { destinationUids, destinationUidValidity }: ServerActionResult,
): Promise<void> {
  if (!('mailboxId' in operation) || !destinationUids || destinationUidValidity === null) return;
  const { mailboxId } = operation;
  await recordUidValidity(tx, mailboxId, destinationUidValidity);
  const copiesByMessage = groupBy(copies, (copy) => copy.messageId);
  await updateLocations(tx, [...copiesByMessage.keys()], (locations, messageId) =>
    (copiesByMessage.get(messageId) ?? []).reduce((updated, { location }) => {
      const uid = destinationUids[location.uid ?? ''];
      return uid ? addLocation(updated, { ...location, mailboxId, uid }) : updated;
    }, locations),
  );
}

export async function dispatchMessageChange(
  context: MailContext,
  { accountMailboxes, messageIds, isRetry }: Dispatch,
  change: MessageChange,
): Promise<Commit> {
  const { account, layout } = accountMailboxes;
  if ('mailboxId' in change) getActionMailbox(accountMailboxes, change.mailboxId);
  const [cleared] = await listMissingUids(context.db, layout, change, messageIds);
  if (cleared) throw createUidValidityError(cleared.mailboxId);

  const locationsByMessage = await listLocationsByMessage(context.db, messageIds);
  const batches = groupOperations(locationsByMessage, change, layout);
  const actions = batches.map((batch) => buildServerAction(batch, accountMailboxes, isRetry));
  const results = await sendServerActions(context, account.id, actions);

  // Without an operation the server is unchanged, unless an earlier attempt reached it.
  const sentIds = batches.flatMap((batch) => batch.copies.map((copy) => copy.messageId));
  const wasMovedBefore = isRetry && change.kind === 'MOVE';
  const confirmedIds = wasMovedBefore ? messageIds : sentIds;

  return async (tx) => {
    const stateById = new Map((await listMessageStates(tx, confirmedIds)).map((m) => [m.id, m]));
    await updateLocations(tx, [...stateById.keys()], (locations, messageId) =>
      applyConfirmedChange(locations, change, layout, stateById.get(messageId)),
    );
    for (const [index, batch] of batches.entries()) {
      const result = results[index];
      if (result) await storeDestinationUids(tx, batch, result);
    }
  };
}
