import { getNameWords } from '@/lib/avatars/initials';
import { formatQuantity } from '@/lib/formatQuantity';
import type { Participant, ThreadListItem } from '@/lib/mailTypes';
import { formatSubject } from '@/lib/text';

/** Returns the participants other than the user, or the user if nobody else takes part. */
export function getDisplayedParticipants(item: ThreadListItem): Participant[] {
  const others = item.participants.filter((participant) => !participant.isSelf);
  return others.length > 0 ? others : item.participants.slice(0, 1);
}

function getFullName({ name, email, isSelf }: Participant): string {
  if (isSelf) return 'Me';
  return name?.trim() || email || 'Unknown sender';
}

function getGivenName(participant: Participant): string {
  return getNameWords(participant)[0] ?? getFullName(participant);
}

/** Returns "Maya Lindqvist", "Maya, Jonas" or, for recipients, "To: Maya, Jonas". */
export function formatParticipants(item: ThreadListItem): string {
  const participants = getDisplayedParticipants(item);
  if (participants.length === 0) return item.showsRecipients ? 'No recipients' : 'Unknown sender';
  const names = participants.map(participants.length === 1 ? getFullName : getGivenName).join(', ');
  return item.showsRecipients ? `To: ${names}` : names;
}

export function formatSnippet(item: ThreadListItem): string {
  const isOwnReply = !item.showsRecipients && item.participants[0]?.isSelf === true;
  return isOwnReply && item.snippet !== '' ? `You: ${item.snippet}` : item.snippet;
}

interface RowDetails {
  dateText: string;
  accountNames: string[];
  senderNote: string | undefined;
}

/** The sentence that a screen reader speaks for a row. It holds every cue that the row draws. */
export function describeThread(item: ThreadListItem, details: RowDetails): string {
  return [
    item.unreadCount > 0 && 'Unread',
    formatParticipants(item),
    details.senderNote,
    formatSubject(item.subject),
    details.dateText,
    item.messageCount > 1 && formatQuantity(item.messageCount, 'message'),
    item.isStarred && 'Starred',
    item.hasAttachment && 'Has attachments',
    details.accountNames.length > 0 && `In ${details.accountNames.join(' and ')}`,
    item.labels.length > 0 && `Labeled ${item.labels.map((label) => label.name).join(', ')}`,
    formatSnippet(item),
  ]
    .filter(Boolean)
    .join('. ');
}
