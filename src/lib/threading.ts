import { appendToGroup, groupBy, removeDuplicates } from './collections';
import type { Address } from './mailTypes';
import { collapseWhitespace } from './text';

export const SUBJECT_WINDOW_MS = 30 * 24 * 60 * 60 * 1000;

const SUBJECT_PREFIXES =
  're|fwd?|aw|wg|sv|vs|vb|vl|antw|doorst|tr|rv|res|enc|rif|odp|pd|ynt|ilt|отв|ответ|пересл|' +
  'απ|σχετ|πρθ|回复|回覆|答复|转发|轉寄|返信|転送|회신|답장|전달';

// A prefix may follow a list tag and carry a counter: "[dev] RE[2]: ".
const PREFIX_PATTERN = new RegExp(
  `^(\\[[^\\]]*\\] ?)?(?:(?:${SUBJECT_PREFIXES}) ?(?:\\[\\d+\\]|\\(\\d+\\))? ?[:：] ?)+`,
  'i',
);

export function stripSubjectPrefixes(subject: string): string {
  return collapseWhitespace(subject).replace(PREFIX_PATTERN, '$1').trim();
}

export function normalizeSubject(subject: string): string {
  return stripSubjectPrefixes(subject).toLowerCase();
}

export interface ThreadingFields {
  messageIdHeader: string | null;
  inReplyTo: string | null;
  references: string[];
  subject: string;
  normalizedSubject: string;
  date: number;
  senderEmail: string;
  to: Address[];
  cc: Address[];
}

/** Returns the message's own Message-ID and those that it refers to. */
export function listLinkedHeaders(message: ThreadingFields): string[] {
  const headers = [...message.references, message.inReplyTo, message.messageIdHeader];
  return removeDuplicates(headers.filter((header): header is string => Boolean(header)));
}

interface SubjectCandidate {
  threadId: string;
  date: number;
  hasReferences: boolean;
  hasPrefix: boolean;
  correspondents: string[];
}

function describeCandidate(
  message: ThreadingFields,
  ownAddresses: Set<string>,
): Omit<SubjectCandidate, 'threadId'> {
  const emails = [message.senderEmail, ...[...message.to, ...message.cc].map(({ email }) => email)];
  return {
    date: message.date,
    hasReferences: message.references.length > 0 || Boolean(message.inReplyTo),
    hasPrefix: PREFIX_PATTERN.test(collapseWhitespace(message.subject)),
    correspondents: emails
      .map((email) => email.toLowerCase())
      .filter((email) => !ownAddresses.has(email)),
  };
}

/** Symmetric, so that the result does not depend on the order of arrival. */
function isGroupedBySubject(
  left: Omit<SubjectCandidate, 'threadId'>,
  right: Omit<SubjectCandidate, 'threadId'>,
): boolean {
  if (Math.abs(left.date - right.date) > SUBJECT_WINDOW_MS) return false;
  const laterLacksReferences =
    (left.date >= right.date && !left.hasReferences) ||
    (right.date >= left.date && !right.hasReferences);
  if (!laterLacksReferences) return false;
  if (left.hasPrefix || right.hasPrefix) return true;
  return left.correspondents.some((email) => right.correspondents.includes(email));
}

export interface KnownThreads {
  threadIdByHeader: Map<string, string>;
  /** Stored messages whose subject and date may match one of the new messages. */
  subjectMatches: (ThreadingFields & { threadId: string })[];
  ownAddresses: Set<string>;
}

export interface ThreadAssignment<Message> {
  messages: (Message & { threadId: string })[];
  /** Maps each thread that a new message joined to another, to the thread that remains. */
  mergedInto: Map<string, string>;
}

export function assignThreads<Message extends ThreadingFields>(
  newMessages: Message[],
  known: KnownThreads,
  createThreadId: () => string,
): ThreadAssignment<Message> {
  const threadIdByHeader = new Map(known.threadIdByHeader);
  const parentByThreadId = new Map<string, string>();
  const candidatesBySubject = new Map<string, SubjectCandidate[]>();
  for (const [subject, matches] of groupBy(known.subjectMatches, (m) => m.normalizedSubject)) {
    candidatesBySubject.set(
      subject,
      matches.map((match) => ({
        ...describeCandidate(match, known.ownAddresses),
        threadId: match.threadId,
      })),
    );
  }

  function findRoot(threadId: string): string {
    const parentId = parentByThreadId.get(threadId);
    return parentId === undefined ? threadId : findRoot(parentId);
  }

  const assigned = newMessages.map((message) => {
    const headers = listLinkedHeaders(message);
    const candidate = describeCandidate(message, known.ownAddresses);
    const linkedIds = [
      ...headers.flatMap((header) => threadIdByHeader.get(header) ?? []),
      ...(candidatesBySubject.get(message.normalizedSubject) ?? [])
        .filter((other) => isGroupedBySubject(candidate, other))
        .map((other) => other.threadId),
    ];
    const [threadId = createThreadId(), ...joinedIds] = removeDuplicates(linkedIds.map(findRoot));

    for (const joinedId of joinedIds) parentByThreadId.set(joinedId, threadId);
    for (const header of headers) threadIdByHeader.set(header, threadId);
    if (message.normalizedSubject) {
      appendToGroup(candidatesBySubject, message.normalizedSubject, { ...candidate, threadId });
    }
    return { ...message, threadId };
  });

  return {
    messages: assigned.map((message) => ({ ...message, threadId: findRoot(message.threadId) })),
    mergedInto: new Map([...parentByThreadId.keys()].map((id) => [id, findRoot(id)])),
  };
}
