import { getDomainWithoutSuffix } from 'tldts';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { foldText } from '../textMatches';

interface NamedAddress {
  name?: string | null;
  email: string;
}

/** Bounds the work of the patterns below, since the sender chooses the name. */
const MAX_NAME_LENGTH = 200;
const BRACKETED_TEXT = /\([^)]*\)|\[[^\]]*\]|<[^>]*>|\{[^}]*\}|（[^）]*）|【[^】]*】/g;
/** "Maya via Design List", "Maya from Harbor", "Maya | Harbor", "Maya - Harbor". */
const AFFILIATION_SEPARATOR = /\s(?:via|from|at|on behalf of|[-–—|·•@/])\s/;
const TITLE = /^(?:dr|dra|prof|mr|mrs|ms|mx|miss|sir|rev|herr|frau|mme|sra|dott|ing)\.?$|^med\.$/i;
const SUFFIX = /^(?:jr|sr|ii|iii|iv|ph\.?d|m\.?d|mba|esq|cpa|inc|llc|ltd|gmbh|corp|plc)\.?$/i;
const AUTOMATED_LOCAL_PART = /no[-_. ]?reply|do[-_. ]?not[-_. ]?reply|^mailer-daemon$/i;
const ROLE_LOCAL_PART =
  /^(?:info|hello|contact|support|help|team|news|newsletters?|notifications?|alerts?|updates?|billing|receipts?|orders?|sales|admin|service|mail|postmaster)$/i;
const LEADING_SYMBOLS = /^[^\p{L}\p{N}]+/u;
const LETTER = /\p{L}/u;
const EMOJI = /\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]/u;
/** In these scripts two initials would join, or read as an unrelated word. */
const SINGLE_INITIAL_SCRIPT =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Arabic}\p{Script=Thai}\p{Script=Devanagari}]/u;

/** Returns one or two graphemes that stand for `address`. */
export function getInitials(address: NamedAddress): string {
  const initials = getNameWords(address).map(getInitial);
  const first = initials[0] ?? '?';
  const last = initials.slice(1).pop() ?? '';
  return SINGLE_INITIAL_SCRIPT.test(first + last) ? first : first + last;
}

/**
 * Returns an unsigned hash that selects the colour of the initials. It depends on the name, so it
 * is equal across a person's addresses and differs between authors who share one address.
 */
export function getColorSeed(address: NamedAddress): number {
  const key = foldText(getNameWords(address).join(' '));
  // FNV-1a.
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index += 1) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns the words that name the person or company, given name first. */
export function getNameWords({ name, email }: NamedAddress): string[] {
  const displayName = name?.trim().slice(0, MAX_NAME_LENGTH) ?? '';
  const [localPart = ''] = email.split('@');
  if (displayName === localPart) return parseEmail(email);
  if (/^\S+@\S+\.\S+$/.test(displayName)) return parseEmail(displayName);

  const words = parseDisplayName(displayName, localPart);
  const ownName = words.join(' ');
  if (AUTOMATED_LOCAL_PART.exec(ownName)?.[0] === ownName) return parseEmail(email);
  if (words.length > 0) return words;
  const emoji = [...splitGraphemes(displayName)].find((grapheme) => EMOJI.test(grapheme));
  return emoji ? [emoji] : parseEmail(email);
}

function parseDisplayName(displayName: string, localPart: string): string[] {
  const withoutBrackets = displayName.replace(BRACKETED_TEXT, ' ');
  const text = LETTER.test(withoutBrackets) ? withoutBrackets : displayName;
  const [ownName = ''] = text.trim().split(AFFILIATION_SEPARATOR);
  const [beforeComma = [], afterComma = []] = ownName.split(/[,，،]/).map(splitNameWords);
  // "Carvalho, Inês" is inverted; in "Hana Sato, Head of Design" a job title follows the comma.
  // Only the address tells that "García López, María" is inverted too.
  const isInAddress = ([word]: string[]) =>
    word !== undefined && foldText(localPart).includes(foldText(word));
  const isInverted =
    beforeComma.filter(isCapitalized).length <= 1 || [beforeComma, afterComma].every(isInAddress);
  const words = isInverted ? [...afterComma, ...beforeComma] : beforeComma;
  return words.length > 0 ? words : splitWords(ownName, /\s+/);
}

function splitNameWords(text: string): string[] {
  return splitWords(text, /\s+/).filter((word) => !TITLE.test(word) && !SUFFIX.test(word));
}

function parseEmail(email: string): string[] {
  const [taggedLocalPart = '', domain = ''] = email.split('@');
  const [localPart = ''] = taggedLocalPart.split('+');
  const isImpersonal = AUTOMATED_LOCAL_PART.test(localPart) || ROLE_LOCAL_PART.test(localPart);
  const text = isImpersonal ? (getDomainWithoutSuffix(domain) ?? localPart) : localPart;
  return splitWords(text, /[._-]/);
}

/** Drops punctuation and emoji around each word, and numbers unless nothing else is left. */
function splitWords(text: string, separator: RegExp): string[] {
  const words = text
    .split(separator)
    .map((word) => word.replace(LEADING_SYMBOLS, '').replace(/["'”’»)\]]+$/, ''))
    .filter((word) => word !== '');
  const alphabeticWords = words.filter((word) => LETTER.test(word));
  return alphabeticWords.length > 0 ? alphabeticWords : words;
}

function isCapitalized(word: string): boolean {
  return /^\p{Lu}/u.test(word);
}

function getInitial(word: string): string {
  // Upper-casing comes first because it can lengthen a letter: "ß" becomes "SS".
  const [initial = ''] = splitGraphemes(word.toUpperCase());
  return initial;
}
