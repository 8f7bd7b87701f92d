import { removeDuplicates } from './collections';
import type { MailboxLayout } from './mailboxRoles';
import { applyChange, getServerState, type Location } from './messageState';
import type { MessageChange } from './pendingActionTypes';

/** Records a copy. It replaces the same copy and any entry of its mailbox that has no UID. */
export function addLocation(locations: Location[], added: Location): Location[] {
  const isReplaced = ({ mailboxId, uid }: Location) =>
    mailboxId === added.mailboxId && (uid === null || uid === added.uid);
  return [...locations.filter((location) => !isReplaced(location)), added];
}

/** Keeps the locations in `mailboxIds`, and adds one without a UID for each other mailbox. */
function setMailboxes(
  locations: Location[],
  mailboxIds: string[],
  { seen, flagged }: Pick<Location, 'seen' | 'flagged'>,
): Location[] {
  const kept = locations.filter(({ mailboxId }) => mailboxIds.includes(mailboxId));
  const addedIds = mailboxIds.filter((id) => !kept.some(({ mailboxId }) => mailboxId === id));
  return [...kept, ...addedIds.map((mailboxId) => ({ mailboxId, uid: null, seen, flagged }))];
}

/**
 * Applies what a sync reported about one copy. `labelMailboxIds` is null without labels; with
 * them there is one message, so its flags and labels hold for every location.
 */
export function applyReportedCopy(
  locations: Location[],
  copy: Location,
  labelMailboxIds: string[] | null,
): Location[] {
  const withCopy = addLocation(locations, copy);
  if (labelMailboxIds === null) return withCopy;
  const flags = { seen: copy.seen, flagged: copy.flagged };
  const mailboxIds = removeDuplicates([copy.mailboxId, ...labelMailboxIds]);
  return setMailboxes(withCopy, mailboxIds, flags).map((location) => ({ ...location, ...flags }));
}

/**
 * Applies a change that the server has confirmed. New locations have no UID yet. They take
 * `lastKnownFlags` if a sync has already removed every location of the message.
 */
export function applyConfirmedChange(
  locations: Location[],
  change: MessageChange,
  layout: MailboxLayout,
  lastKnownFlags?: Pick<Location, 'seen' | 'flagged'>,
): Location[] {
  if (change.kind === 'SET_SEEN') {
    return locations.map((location) => ({ ...location, seen: change.value }));
  }
  if (change.kind === 'SET_FLAG') {
    return locations.map((location) => ({ ...location, flagged: change.value }));
  }
  const state = applyChange(getServerState(locations, layout), change, layout);
  const flags = locations.length > 0 ? state : (lastKnownFlags ?? state);
  return setMailboxes(locations, state.mailboxIds, flags);
}
