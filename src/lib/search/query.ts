/** "text" is any part of a message. The names are those of the gateway's search criteria. */
export type SearchField = 'text' | 'sender' | 'recipient' | 'subject';

export interface SearchTerm {
  field: SearchField;
  text: string;
  /** True between two quotation marks. Otherwise the last word may be a prefix. */
  isExact: boolean;
}

export interface SearchFilters {
  unread: boolean;
  flagged: boolean;
  hasAttachment: boolean;
}

/** A message matches when every term and every true filter does. */
export interface SearchQuery {
  terms: SearchTerm[];
  filters: SearchFilters;
}

export const NO_FILTERS: SearchFilters = { unread: false, flagged: false, hasAttachment: false };

const FIELD_BY_OPERATOR: Record<string, SearchField> = {
  from: 'sender',
  to: 'recipient',
  subject: 'subject',
};

const TERM_PATTERN = /(?:(from|to|subject)[:：] ?)?(?:"([^"]*)("?)|([^ "]*))/gi;

/** Soft hyphens, zero-width spaces and direction marks, which come with pasted text. */
const INVISIBLE_CHARACTER = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Sentence punctuation, brackets and wildcards. Signs such as those in "C#" and "$5" remain. */
const OUTER_DELIMITERS =
  /^[,.;:!?¡¿…'*()[\]{}<>、。，！？（）]+|[,.;:!?…'*()[\]{}<>、。，！？（）]+$/g;
const SEARCHABLE_CHARACTER = /[\p{L}\p{N}\p{So}]/u;

/** Replaces the iOS keyboard's smart punctuation, line breaks and unpaired surrogates. */
function normalizeInput(input: string): string {
  return input
    .replace(INVISIBLE_CHARACTER, '')
    .normalize('NFC')
    .replace(/[“”„«»「」]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ');
}

/**
 * Parses words, quoted phrases, `from:`, `to:` and `subject:`. Every input is valid. The index
 * ignores punctuation and a server does not, so the terms omit what only surrounds a word.
 */
export function parseSearchTerms(input: string): SearchTerm[] {
  const terms = [...normalizeInput(input).matchAll(TERM_PATTERN)]
    .map(([, operator = '', phrase, closingQuote, word = '']) => ({
      field: FIELD_BY_OPERATOR[operator.toLowerCase()] ?? 'text',
      text: phrase?.trim() ?? (word.replace(OUTER_DELIMITERS, '') || word),
      isExact: closingQuote === '"',
    }))
    .filter((term) => term.text !== '');
  const searchableTerms = terms.filter((term) => SEARCHABLE_CHARACTER.test(term.text));
  return searchableTerms.length > 0 ? searchableTerms : terms;
}

export function hasFilters(filters: SearchFilters): boolean {
  return Object.values(filters).includes(true);
}

/**
 * Returns the substrings that a server must find in `field`. A server distinguishes ' from ’, and
 * mail contains both, so the parts around an apostrophe are separate substrings.
 */
export function listServerTerms(terms: SearchTerm[], field: SearchField): string[] {
  return terms
    .filter((term) => term.field === field)
    .flatMap(({ text }) => text.match(/[^']+/g) ?? text);
}
