import { deduplicateRecipients, includesEmail, listRecipients } from './recipients';
import type { Recipient, Recipients } from './types';

const MAX_REFERENCE_COUNT = 20;

export interface OriginalAddresses {
  sender: Recipient;
  replyTo: Recipient[];
  to: Recipient[];
  cc: Recipient[];
}

export interface ReplyRecipients {
  reply: Recipients;
  replyAll: Recipients;
}

export interface ThreadingHeaders {
  inReplyTo: string | null;
  references: string[];
}

function excludeAddresses(recipients: Recipient[], excluded: { email: string }[]): Recipient[] {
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

/** The people whom reply-all adds to a reply. */
export function getReplyAllAdditions({ reply, replyAll }: ReplyRecipients): Recipients {
  return { ...replyAll, to: excludeAddresses(replyAll.to, reply.to) };
}

/** Adds or removes only `additions`, so that the user's own changes stay. */
export function switchReplyMode(
  current: Recipients,
  additions: Recipients,
  mode: 'reply' | 'replyAll',
): Recipients {
  const updateField = (field: 'to' | 'cc'): Recipient[] =>
    mode === 'replyAll'
      ? [...current[field], ...excludeAddresses(additions[field], listRecipients(current))]
      : excludeAddresses(current[field], additions[field]);
  return { to: updateField('to'), cc: updateField('cc'), bcc: current.bcc };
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
  const references = [...new Set([...ancestors, original.messageIdHeader])].filter(
    (id) => id !== null,
  );
  references.splice(1, Math.max(0, references.length - MAX_REFERENCE_COUNT));
  return { inReplyTo: original.messageIdHeader, references };
}
