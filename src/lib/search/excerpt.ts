import { foldText, splitByMatches } from '../textMatches';
import type { SearchTerm } from './query';

/** A row shows about 40 characters of its snippet on the narrowest phone. */
const MAX_LEADING_LENGTH = 20;
const MAX_EXCERPT_LENGTH = 160;

const OUTER_PUNCTUATION = /^\p{P}+|\p{P}+$/gu;

export function listHighlightTerms(terms: SearchTerm[]): string[] {
  return terms.map((term) => term.text.replace(OUTER_PUNCTUATION, '')).filter(Boolean);
}

export function containsMatch(text: string, highlightTerms: string[]): boolean {
  return splitByMatches(text, highlightTerms).some((segment) => segment.isMatch);
}

function shortenLeadingText(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_LEADING_LENGTH) return text;
  const tail = characters.slice(-MAX_LEADING_LENGTH).join('');
  return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}

/** Returns one line that starts just before the first match in `text`, or null without a match. */
export function buildExcerpt(text: string, highlightTerms: string[]): string | null {
  const foldedTerms = highlightTerms.map(foldText);
  for (const paragraph of text.split(/\n\s*\n/)) {
    const line = paragraph.replace(/\s+/g, ' ').trim();
    // splitByMatches folds each character separately, which is too slow for a whole body.
    const foldedLine = foldText(line);
    if (!foldedTerms.some((term) => foldedLine.includes(term))) continue;

    const segments = splitByMatches(line, highlightTerms);
    const matchIndex = segments.findIndex((segment) => segment.isMatch);
    if (matchIndex === -1) continue;
    const texts = segments.map((segment) => segment.text);
    const leadingText = shortenLeadingText(texts.slice(0, matchIndex).join(''));
    return `${leadingText}${texts.slice(matchIndex).join('')}`.slice(0, MAX_EXCERPT_LENGTH);
  }
  return null;
}
