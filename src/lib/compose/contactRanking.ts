import { millisecondsInWeek } from 'date-fns/constants';

import type { Address } from '../mailTypes';
import { foldText } from '../textMatches';

const MAX_SUGGESTION_COUNT = 8;
const SEND_WEIGHT = 3;
const RECENCY_BONUS = 10;

export interface RankableContact extends Address {
  sendCount: number;
  receiveCount: number;
  lastUsedAt: number;
}

export interface RankedContact {
  recipient: Address;
  foldedEmail: string;
  /** Each word of the name, preceded by a space. */
  foldedWords: string;
}

function splitWords(text: string): string[] {
  return text.split(/[\s,.'’"()-]+/).filter(Boolean);
}

export function getContactScore(contact: RankableContact, now: number): number {
  const isRecent = now - contact.lastUsedAt <= millisecondsInWeek;
  return contact.sendCount * SEND_WEIGHT + contact.receiveCount + (isRecent ? RECENCY_BONUS : 0);
}

/** Sorts and folds once, so that each keystroke only filters. */
export function rankContacts(contacts: RankableContact[], now: number): RankedContact[] {
  return [...contacts]
    .sort(
      (a, b) => getContactScore(b, now) - getContactScore(a, now) || b.lastUsedAt - a.lastUsedAt,
    )
    .map(({ name, email }) => ({
      recipient: { name, email },
      foldedEmail: foldText(email),
      foldedWords: ` ${splitWords(foldText(name ?? '')).join(' ')}`,
    }));
}

/** Matches a prefix of the address, or prefixes of the name's words in any order. */
export function suggestContacts(
  contacts: RankedContact[],
  query: string,
  excluded: Address[],
): Address[] {
  const foldedQuery = foldText(query.trim());
  const wordPrefixes = splitWords(foldedQuery).map((word) => ` ${word}`);
  if (wordPrefixes.length === 0) return [];
  const excludedEmails = new Set(excluded.map(({ email }) => email.toLowerCase()));

  const suggestions: Address[] = [];
  for (const { recipient, foldedEmail, foldedWords } of contacts) {
    const isMatch =
      foldedEmail.startsWith(foldedQuery) ||
      wordPrefixes.every((prefix) => foldedWords.includes(prefix));
    if (isMatch && !excludedEmails.has(recipient.email.toLowerCase())) suggestions.push(recipient);
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
  }
  return suggestions;
}
