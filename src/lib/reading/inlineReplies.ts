import type { DocumentLine } from './documentLines';

const INLINE_REPLY_NOTICE =
  /\b(?:in-?line|(?:see|answers?|repl(?:y|ies)|responses?|comments?|notes?|thoughts)\b.{0,30}\bbelow|in (?:red|blue|green|bold|caps|rot|blau|rojo|azul)|siehe unten|ci-dessous|en (?:rouge|bleu|rojo|azul)|más abajo)\b/i;
const HEADER_LINE = /^\*?[\p{L} ]{2,12}[:：]|^-{2,}/u;
/** What a mailer adds when it quotes HTML as text: link targets and image labels. */
const ADDED_MARKUP = /&lt;\S*?&gt;|\[(?:image|cid):[^\]]{0,200}\]|&#?\w+;/g;
/** Bounds the comparison, which is quadratic. */
const MAX_COMPARED_LINE_COUNT = 300;

function extractLetters({ text }: DocumentLine): string {
  return text.replace(ADDED_MARKUP, '').replace(/\P{L}/gu, '');
}

/** Whether the sender's `ownLines` say something like "my answers are below, in red". */
export function announcesInlineReplies(ownLines: DocumentLine[]): boolean {
  return ownLines.some(({ text }) => INLINE_REPLY_NOTICE.test(text));
}

/** Whether `historyLines`, after their header block, have text that `parentLines` lack. */
export function hasInsertedText(
  historyLines: DocumentLine[],
  parentLines: DocumentLine[],
): boolean {
  const parentLetters = parentLines.map(extractLetters).join('');
  const headerLineCount = historyLines.findIndex(
    (line) => extractLetters(line) !== '' && !HEADER_LINE.test(line.text),
  );
  return (
    headerLineCount >= 0 &&
    historyLines
      .slice(headerLineCount, MAX_COMPARED_LINE_COUNT)
      .some((line) => !parentLetters.includes(extractLetters(line)))
  );
}
