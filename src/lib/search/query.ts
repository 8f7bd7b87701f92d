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

/** Replaces the iOS keyboard's smart punctuation, and the line breaks of pasted text. */
function normalizeInput(input: string): string {
  return input
    .normalize('NFC')
    .replace(/[“”„«»「」]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/[\s\p{Cc}]+/gu, ' ');
}

/** Parses words, quoted phrases, `from:`, `to:` and `subject:`. Every input is valid. */
export function parseSearchTerms(input: string): SearchTerm[] {
  return [...normalizeInput(input).matchAll(TERM_PATTERN)]
    .map(([, operator = '', phrase, closingQuote, word]) => ({
      field: FIELD_BY_OPERATOR[operator.toLowerCase()] ?? 'text',
      text: (phrase ?? word ?? '').trim(),
      isExact: closingQuote === '"',
    }))
    .filter((term) => term.text !== '');
}

export function hasFilters(filters: SearchFilters): boolean {
  return Object.values(filters).includes(true);
}

export function listTermTexts(terms: SearchTerm[], field: SearchField): string[] {
  return terms.filter((term) => term.field === field).map((term) => term.text);
}
