import { foldText } from '../textMatches';
import type { SearchField, SearchTerm } from './query';

/** Thai, Lao, Khmer, kana, Han and Hangul, in which spaces do not delimit every word. */
const UNSPACED_CHARACTER =
  /[\u0e00-\u0eff\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{323af}]/gu;
/** A word, or one symbol such as an emoji. */
const TOKEN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{So}/gu;
/** Soft hyphens and zero-width characters, which senders put inside words. */
const FORMAT_CHARACTER = /\p{Cf}/gu;
const PUNCTUATION_AT_END = /[\p{P}\p{Sm}]$/u;

const COLUMN_FILTERS: Record<SearchField, string> = {
  text: '',
  sender: 'sender : ',
  recipient: 'recipients : ',
  subject: 'subject : ',
};

/**
 * Returns the folded tokens of `text`, separated by spaces. Each character of an unspaced script
 * is a token, so that a phrase query finds any run of them.
 */
export function tokenizeText(text: string): string {
  // foldText decomposes Hangul syllables and voiced kana, which NFC composes again.
  const foldedText = foldText(text.normalize('NFKC')).normalize('NFC');
  const spacedText = foldedText.replace(FORMAT_CHARACTER, '').replace(UNSPACED_CHARACTER, ' $& ');
  return spacedText.match(TOKEN)?.join(' ') ?? '';
}

/**
 * Returns the FTS5 expression for `terms`, or null if they contain only punctuation. Tokens hold
 * no quotation mark, so no input can leave its quoted string.
 */
export function buildMatchExpression(terms: SearchTerm[]): string | null {
  const phrases = terms.flatMap(({ field, text, isExact }) => {
    const tokens = tokenizeText(text);
    const isPrefix = !isExact && !PUNCTUATION_AT_END.test(text);
    return tokens === '' ? [] : `${COLUMN_FILTERS[field]}"${tokens}"${isPrefix ? '*' : ''}`;
  });
  return phrases.length > 0 ? phrases.join(' AND ') : null;
}
