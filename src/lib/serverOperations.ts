import type { MailboxLayout } from './mailboxRoles';
import type { Location } from './messageState';
import type { MessageChange } from './pendingActionTypes';

/** What the server is asked to do with one copy. `mailboxId` is the label or the destination. */
export type ServerOperation =
  | { kind: 'set_seen'; value: boolean }
  | { kind: 'set_flagged'; value: boolean }
  | { kind: 'set_label'; mailboxId: string; value: boolean }
  | { kind: 'copy'; mailboxId: string }
  | { kind: 'move'; mailboxId: string }
  | { kind: 'expunge' };

export interface PlannedOperation {
  location: Location;
  operation: ServerOperation;
}

function applyToEach(locations: Location[], operation: ServerOperation): PlannedOperation[] {
  return locations.map((location) => ({ location, operation }));
}

function hasUid(location: Location): boolean {
  return location.uid !== null;
}

/** Returns the first location that has a UID, or else the first one. */
function selectOne(locations: Location[]): Location[] {
  const resolved = locations.filter(hasUid);
  return (resolved.length > 0 ? resolved : locations).slice(0, 1);
}

function filterByMailbox(locations: Location[], mailboxId: string | undefined): Location[] {
  return locations.filter((location) => location.mailboxId === mailboxId);
}

/** Without labels each copy is a message of its own. */
function planForCopies(locations: Location[], change: MessageChange): PlannedOperation[] {
  switch (change.kind) {
    case 'SET_SEEN':
      return applyToEach(locations, { kind: 'set_seen', value: change.value });
    case 'SET_FLAG':
      return applyToEach(locations, { kind: 'set_flagged', value: change.value });
    case 'ADD_LABEL':
      if (filterByMailbox(locations, change.mailboxId).length > 0) return [];
      return applyToEach(selectOne(locations), { kind: 'copy', mailboxId: change.mailboxId });
    case 'REMOVE_LABEL': {
      const labelCopies = filterByMailbox(locations, change.mailboxId);
      const isOnlyCopy = labelCopies.length === locations.length;
      return isOnlyCopy ? [] : applyToEach(labelCopies, { kind: 'expunge' });
    }
    case 'MOVE':
      return applyToEach(filterByMailbox(locations, change.sourceMailboxId), {
        kind: 'move',
        mailboxId: change.mailboxId,
      });
    case 'DELETE':
      return applyToEach(filterByMailbox(locations, change.mailboxId), { kind: 'expunge' });
  }
}

/** Gmail ignores the removal of the selected mailbox's own label, and a move reports the UID. */
function planLabelRemoval(
  targets: Location[],
  mailboxId: string,
  allMailId: string | undefined,
): PlannedOperation[] {
  const removal = { kind: 'set_label', mailboxId, value: false } as const;
  const others = targets.filter((location) => location.mailboxId !== mailboxId);
  // Without All Mail, the gateway adds a fallback label when it removes a mailbox's own label.
  if (!allMailId) return applyToEach(others.length > 0 ? others : targets, removal);
  return [
    ...applyToEach(filterByMailbox(targets, mailboxId), { kind: 'move', mailboxId: allMailId }),
    ...applyToEach(others, removal),
  ];
}

/**
 * With labels any location addresses the one message. The server ignores a UID that another
 * client has replaced since that mailbox's last sync, so an operation names every known UID.
 */
function planForLabels(
  locations: Location[],
  change: MessageChange,
  layout: MailboxLayout,
): PlannedOperation[] {
  const allMailId = layout.findId('ALL');
  const resolved = locations.filter(hasUid);
  const targets =
    resolved.length > 0
      ? resolved
      : selectOne([...filterByMailbox(locations, allMailId), ...locations]);

  switch (change.kind) {
    case 'SET_SEEN':
    case 'SET_FLAG':
      return planForCopies(targets, change);
    case 'ADD_LABEL':
      return applyToEach(targets, { kind: 'set_label', mailboxId: change.mailboxId, value: true });
    case 'REMOVE_LABEL':
      return planLabelRemoval(targets, change.mailboxId, allMailId);
    case 'MOVE': {
      if (filterByMailbox(locations, change.mailboxId).length > 0) return [];
      // The source's UID spares a message that has left it, such as a draft that was sent.
      const sources = filterByMailbox(targets, change.sourceMailboxId);
      const move = { kind: 'move', mailboxId: change.mailboxId } as const;
      return applyToEach(sources.length > 0 ? sources : targets, move);
    }
    case 'DELETE':
      return planForCopies(locations, change);
  }
}

/** Returns the operations that make `change` on the server, given one message's locations. */
export function planServerOperations(
  locations: Location[],
  change: MessageChange,
  layout: MailboxLayout,
): PlannedOperation[] {
  return layout.hasLabels
    ? planForLabels(locations, change, layout)
    : planForCopies(locations, change);
}
