import { includesEmail } from '../addresses';
import { removeDuplicates } from '../collections';
import type { Address } from '../mailTypes';
import { deduplicateRecipients, listRecipients, mapRecipients } from './recipients';
import type { Recipients } from './types';

const MAX_REFERENCE_COUNT = 20;

export interface OriginalAddresses {
  sender: Address;
  replyTo: Address[];
  to: Address[];
  cc: Address[];
}

export interface ReplyRecipients {
  reply: Recipients;
  replyAll: Recipients;
}

export interface ThreadingHeaders {
  inReplyTo: string | null;
  references: string[];
}

function excludeAddresses(recipients: Address[], excluded: { email: string }[]): Address[] {
  const remaining = recipients.filter(({ email }) => email && !includesEmail(excluded, email));
  return deduplicateRecipients(remaining);
}

/** A reply to the user's own message goes to that message's recipients. */
export function getReplyRecipients(
  original: OriginalAddresses,
  ownAddresses: { email: string }[],
): ReplyRecipients {
  const isOwnMessage = includesEmail(ownAddresses, original.sender.email);
  const candidateLists = isOwnMessage
    ? [original.replyTo, original.to, original.cc]
    : [original.replyTo, [original.sender]];
  const to =
    candidateLists
      .map((candidates) => excludeAddresses(candidates, ownAddresses))
      .find((candidates) => candidates.length > 0) ?? excludeAddresses([original.sender], []);

  const allTo = deduplicateRecipients([...to, ...excludeAddresses(original.to, ownAddresses)]);
  const allCc = excludeAddresses(original.cc, [...ownAddresses, ...allTo]);
  return { reply: { to, cc: [], bcc: [] }, replyAll: { to: allTo, cc: allCc, bcc: [] } };
}

/** The people in `replyAll` whom `current` does not have in any field. */
export function getReplyAllAdditions(current: Recipients, replyAll: Recipients): Recipients {
  const present = listRecipients(current);
  return {
    to: excludeAddresses(replyAll.to, present),
    cc: excludeAddresses(replyAll.cc, present),
    bcc: [],
  };
}

export function addRecipients(current: Recipients, added: Recipients): Recipients {
  return mapRecipients((field) => deduplicateRecipients([...current[field], ...added[field]]));
}

export function removeRecipients(current: Recipients, removed: Recipients): Recipients {
  return mapRecipients((field) => excludeAddresses(current[field], removed[field]));
}

export function getReplySubject(subject: string): string {
  return /^\s*(re|aw|sv)(\[\d+\])?\s*:/i.test(subject) ? subject : `Re: ${subject}`.trim();
}

export function getForwardSubject(subject: string): string {
  return /^\s*fwd?\s*:/i.test(subject) ? subject : `Fwd: ${subject}`.trim();
}

/** A long chain keeps its root and its most recent identifiers, as RFC 5537 advises. */
export function getThreadingHeaders(
  original: ThreadingHeaders & { messageIdHeader: string | null },
): ThreadingHeaders {
  const ancestors = original.references.length > 0 ? original.references : [original.inReplyTo];
  const references = removeDuplicates([...ancestors, original.messageIdHeader]).filter(
    (id) => id !== null,
  );
  references.splice(1, Math.max(0, references.length - MAX_REFERENCE_COUNT));
  return { inReplyTo: original.messageIdHeader, references };
}
