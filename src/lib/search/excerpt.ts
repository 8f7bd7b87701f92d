import { removeDuplicates } from '../collections';
import { findWordStarts, foldText, splitByMatches } from '../textMatches';
import type { SearchTerm } from './query';

/** A row shows about 40 characters of its snippet on the narrowest phone. */
const MAX_LEADING_LENGTH = 20;
const MAX_CONTEXT_LENGTH = 140;

const OUTER_PUNCTUATION = /^\p{P}+|\p{P}+$/gu;

/** Returns each term as typed, in its compatibility form (NFKC), and with curly apostrophes. */
export function listHighlightTerms(terms: SearchTerm[]): string[] {
  const spellings = terms
    .map((term) => term.text.replace(OUTER_PUNCTUATION, ''))
    .flatMap((text) => [text, text.normalize('NFKC'), text.replace(/'/g, '’')]);
  return removeDuplicates(spellings).filter(Boolean);
}

export function containsMatch(text: string, highlightTerms: string[]): boolean {
  return splitByMatches(text, highlightTerms).some((segment) => segment.isMatch);
}

/** Converts an offset in `foldText(text)` to an offset in `text`, by bisection. */
function findSourceOffset(text: string, foldedOffset: number): number {
  if (foldedOffset === 0 || text.length <= 1) return 0;
  const middle = Math.floor(text.length / 2);
  const foldedHeadLength = foldText(text.slice(0, middle)).length;
  return foldedOffset < foldedHeadLength
    ? findSourceOffset(text.slice(0, middle), foldedOffset)
    : middle + findSourceOffset(text.slice(middle), foldedOffset - foldedHeadLength);
}

function shortenLeadingText(text: string): string {
  const characters = Array.from(text.slice(-MAX_CONTEXT_LENGTH));
  if (characters.length <= MAX_LEADING_LENGTH) return text;
  const tail = characters.slice(-MAX_LEADING_LENGTH).join('');
  return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}

function cutExcerpt(line: string, matchOffset: number): string {
  const trailingText = line.slice(matchOffset, matchOffset + MAX_CONTEXT_LENGTH);
  return `${shortenLeadingText(line.slice(0, matchOffset))}${trailingText}`;
}

/** Returns one line that starts just before the first match in `text`, or null without a match. */
export function buildExcerpt(text: string, highlightTerms: string[]): string | null {
  const foldedTerms = highlightTerms.map(foldText).filter(Boolean);
  for (const paragraph of text.split(/\n\s*\n/)) {
    const line = paragraph.replace(/\s+/g, ' ').trim();
    const foldedLine = foldText(line);
    // splitByMatches folds each character separately, which is too slow for a whole body.
    const offsets = foldedTerms.flatMap((term) => findWordStarts(foldedLine, term).slice(0, 1));
    if (offsets.length > 0) return cutExcerpt(line, findSourceOffset(line, Math.min(...offsets)));
  }
  return null;
}
