import { isTag, type ChildNode } from 'domhandler';

import {
  parseDocumentLines,
  type DocumentLine,
  type DocumentLines,
  type LineRange,
} from './documentLines';
import { announcesInlineReplies, hasInsertedText } from './inlineReplies';

export const FOLD_CLASS = 'braid-fold';

const FOLD_START = `<details class="${FOLD_CLASS}"><summary aria-label="Quoted text"></summary>`;
const FOLD_END = '</details>';

const ORIGINAL_MESSAGE_LINE =
  /^-{2,} ?(?:original|reply|urspr|message d|mensaje|messaggio|oorspr|исходное).*--$/i;
const FROM_LINE = /^\*?(?:from|von|de|da|van|från|fra|od|от|差出人|发件人) ?[:：]/i;
const DATE_LINE =
  /^\*?(?:sent|date|gesendet|datum|envoyé|enviad[oa]|inviato|verzonden|skickat|sendt|wysłano|отправлено|送信日時|发送时间)(?: el)? ?[:：]/i;
const FORWARD_LINE = /^(?:-+ ?forwarded message|begin forwarded message)/i;
const RULE_LINE = /^[_-]{10,}$/;
const SIGNATURE_LINE = /^(?:--|_{20,}|-----BEGIN PGP SIGNATURE-----|Sent from my .{1,30})$/;
const ATTRIBUTION_START = /^(?:On|Am|Le|El|Il|Op|Em|Den) /;
const WRAPPED_ATTRIBUTION = new RegExp(`${ATTRIBUTION_START.source}|&lt;$`);
const ATTRIBUTION_DETAIL = /\d|@|(?:wrote|writes|said|schrieb|écrit|escribió|scritto) ?:$/;
const MAX_SIGNATURE_LINE_COUNT = 12;
const MAX_HEADER_LINE_COUNT = 4;
const TABLE_STRUCTURE_TAG = /^(?:table|thead|tbody|tfoot|tr)$/;

/** Outlook and its imitators do not mark the history: it is all that follows a header block. */
function findHeaderedHistory(lines: DocumentLine[]): LineRange | null {
  const index = lines.findIndex(({ text, isQuoted }, lineIndex) => {
    if (isQuoted) return false;
    if (ORIGINAL_MESSAGE_LINE.test(text)) return true;
    if (!FROM_LINE.test(text)) return false;
    const headerLines = lines.slice(lineIndex + 1, lineIndex + MAX_HEADER_LINE_COUNT);
    return headerLines.some((line) => DATE_LINE.test(line.text));
  });
  // Quote marks after the header block mean that the sender answers between them.
  const isMarked = lines
    .slice(index, index + 2 * MAX_HEADER_LINE_COUNT)
    .some((line) => line.isQuoted);
  if (index < 0 || isMarked) return null;
  const hasRule = RULE_LINE.test(lines[index - 1]?.text ?? '');
  return { first: hasRule ? index - 1 : index, last: lines.length - 1 };
}

/** Returns how many lines before `quoteIndex` say "On Monday, Ann wrote:". */
function countAttributionLines(lines: DocumentLine[], quoteIndex: number): number {
  const lastText = lines[quoteIndex - 1]?.text ?? '';
  const previousText = lines[quoteIndex - 2]?.text ?? '';
  if (!/[:：]$|&gt;$/.test(lastText) || !ATTRIBUTION_DETAIL.test(lastText)) return 0;
  const isWrapped = !ATTRIBUTION_START.test(lastText) && WRAPPED_ATTRIBUTION.test(previousText);
  return isWrapped && /\d:\d\d/.test(previousText) ? 2 : 1;
}

/** Finds a quote that nothing but a signature follows: with its attribution, then without. */
function findTrailingQuote(lines: DocumentLine[]): LineRange[] {
  const last = lines.findLastIndex((line) => line.isQuoted);
  const followingLines = lines.slice(last + 1);
  const isSignature =
    SIGNATURE_LINE.test(followingLines[0]?.text ?? '') &&
    followingLines.length <= MAX_SIGNATURE_LINE_COUNT;
  if (last < 0 || (followingLines.length > 0 && !isSignature)) return [];

  const first = lines.slice(0, last).findLastIndex((line) => !line.isQuoted) + 1;
  const attributionIndex = first - countAttributionLines(lines, first);
  if (attributionIndex === 0) return [];
  return [attributionIndex, first].map((index) => ({ first: index, last }));
}

/** Returns the siblings that hold exactly the lines of `range`, or nothing if there are none. */
function findSiblings({ lines, ranges }: DocumentLines, range: LineRange): ChildNode[] {
  function isInRange(node: ChildNode): boolean {
    const { first, last } = ranges.get(node) ?? range;
    return first >= range.first && last <= range.last;
  }

  let firstNode = lines[range.first]?.firstNode;
  if (!firstNode) return [];
  while (firstNode.parent && isTag(firstNode.parent) && isInRange(firstNode.parent)) {
    firstNode = firstNode.parent;
  }
  const { parent } = firstNode;
  if (parent && isTag(parent) && TABLE_STRUCTURE_TAG.test(parent.name)) return [];

  const siblings: ChildNode[] = [];
  for (let node: ChildNode | null = firstNode; node && isInRange(node); node = node.next) {
    siblings.push(node);
  }
  return siblings.some((node) => ranges.get(node)?.last === range.last) ? siblings : [];
}

/**
 * Wraps the quoted history at the end of sanitized `html` in a closed `details` element.
 * A quote stays visible if it is the whole message or may hold the sender's own text.
 * `getParentHtml` returns the body of the message that `html` replies to, where that is known.
 */
export function foldQuotedHistory(html: string, getParentHtml?: () => string): string {
  const document = parseDocumentLines(html);
  const { lines } = document;
  if (lines.some((line) => !line.isQuoted && FORWARD_LINE.test(line.text))) return html;

  const history = findHeaderedHistory(lines);
  if (history && getParentHtml) {
    const parentLines = parseDocumentLines(getParentHtml()).lines;
    if (hasInsertedText(lines.slice(history.first), parentLines)) return html;
  }

  const ranges = [...(history ? [history] : []), ...findTrailingQuote(lines)];
  const ownLines = lines.slice(0, ranges[0]?.first ?? 0).filter((line) => !line.isQuoted);
  if (announcesInlineReplies(ownLines)) return html;

  const siblings = ranges
    .filter((range) => range.first > 0)
    .map((range) => findSiblings(document, range))
    .find((nodes) => nodes.length > 0);
  const start = siblings?.[0]?.startIndex;
  const end = siblings?.at(-1)?.endIndex;
  if (typeof start !== 'number' || typeof end !== 'number') return html;
  return (
    html.slice(0, start) + FOLD_START + html.slice(start, end + 1) + FOLD_END + html.slice(end + 1)
  );
}
