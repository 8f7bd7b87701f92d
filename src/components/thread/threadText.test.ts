import type { Participant } from '@/lib/mailTypes';
import { buildThreadListItem } from '@/testing/builders';

import { describeThread, formatParticipants, formatSnippet } from './threadText';

function buildParticipant(name: string | null, overrides: Partial<Participant> = {}): Participant {
  return { name, email: 'a@b.test', isSelf: false, dmarc: 'none', isSpam: false, ...overrides };
}

const MAYA = buildParticipant('Maya Lindqvist');
const JONAS = buildParticipant('Weber, Jonas');
const SELF = buildParticipant('Sam Rivera', { isSelf: true });

describe('formatParticipants', () => {
  it.each([
    ['one full name', [MAYA], 'Maya Lindqvist'],
    ['several given names', [MAYA, JONAS], 'Maya, Jonas'],
    ['the others without the user', [SELF, MAYA], 'Maya Lindqvist'],
    ['"Me" for the user alone', [SELF], 'Me'],
    ['the address when there is no name', [buildParticipant(null)], 'a@b.test'],
    ['a placeholder when there is no sender', [], 'Unknown sender'],
  ])('returns %s', (_description, participants, expected) => {
    expect(formatParticipants(buildThreadListItem({ participants }))).toBe(expected);
  });

  it('marks recipients', () => {
    const item = buildThreadListItem({ participants: [MAYA], showsRecipients: true });

    expect(formatParticipants(item)).toBe('To: Maya Lindqvist');
  });
});

it('marks the snippet of the user’s own reply', () => {
  const item = buildThreadListItem({ participants: [SELF, MAYA], snippet: 'Looks right.' });

  expect(formatSnippet(item)).toBe('You: Looks right.');
});

it('describes every cue of a row in one sentence', () => {
  const item = buildThreadListItem({
    participants: [MAYA],
    subject: 'Launch',
    snippet: 'See you',
    unreadCount: 1,
    messageCount: 3,
    isStarred: true,
    hasAttachment: true,
    labels: [{ mailboxId: 'label', name: 'Hiring' }],
  });

  const sentence = describeThread(item, {
    dateText: 'Yesterday',
    accountNames: ['Work', 'Home'],
    senderNote: 'Verified sender',
  });

  expect(sentence).toBe(
    'Unread. Maya Lindqvist. Verified sender. Launch. Yesterday. 3 messages. Starred. Has attachments. In Work and Home. Labeled Hiring. See you',
  );
});
