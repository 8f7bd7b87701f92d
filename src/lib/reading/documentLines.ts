import { isTag, isText, type ChildNode, type Element } from 'domhandler';
import { parseDocument } from 'htmlparser2';

/** A line of an HTML document that has text or an image. */
export interface DocumentLine {
  /** With entities left as they are written, except for spaces. */
  text: string;
  isQuoted: boolean;
  firstNode: ChildNode;
}

export interface LineRange {
  first: number;
  last: number;
}

export interface DocumentLines {
  lines: DocumentLine[];
  /** The indices of the lines in each node that has any. */
  ranges: Map<ChildNode, LineRange>;
}

const LINE_BREAKING_TAG = /^(?:br|hr|div|p|blockquote|pre|li|tr|table|h[1-6])$/;
const IMAGE_TEXT = '\ufffc';

function isQuote({ name, attribs }: Element): boolean {
  return name === 'blockquote' || /\byahoo_quoted\b/.test(attribs.class ?? '');
}

function getContent(node: ChildNode): string {
  if (isText(node)) return node.data.replace(/(?:\s|&nbsp;)+/g, ' ');
  const isImage = isTag(node) && node.name === 'img';
  const isTrackingPixel = isImage && node.attribs.width === '1';
  return isImage && !isTrackingPixel ? IMAGE_TEXT : '';
}

/** Splits sanitized `html` into lines. Its nodes carry their positions in `html`. */
export function parseDocumentLines(html: string): DocumentLines {
  const lines: DocumentLine[] = [];
  const ranges = new Map<ChildNode, LineRange>();
  let openLine: DocumentLine | null = null;

  function visitContent(node: ChildNode, content: string, isQuoted: boolean): void {
    if (content !== ' ' && !openLine) {
      const hasQuoteMark = content.trimStart().startsWith('&gt;');
      openLine = { text: '', isQuoted: isQuoted || hasQuoteMark, firstNode: node };
      lines.push(openLine);
    }
    if (openLine) openLine.text += content;
    if (content !== ' ') ranges.set(node, { first: lines.length - 1, last: lines.length - 1 });
  }

  function visitNode(node: ChildNode, isQuoted: boolean): void {
    const content = getContent(node);
    if (content) return visitContent(node, content, isQuoted);
    if (!isTag(node) || node.name === 'style') return;

    const breaksLine = LINE_BREAKING_TAG.test(node.name);
    if (breaksLine) openLine = null;
    for (const child of node.children) {
      visitNode(child, isQuoted || isQuote(node));
      const range = ranges.get(child);
      if (range) ranges.set(node, { first: (ranges.get(node) ?? range).first, last: range.last });
    }
    if (breaksLine) openLine = null;
  }

  const options = { decodeEntities: false, withStartIndices: true, withEndIndices: true };
  for (const node of parseDocument(html, options).children) visitNode(node, false);
  return { lines: lines.map((line) => ({ ...line, text: line.text.trim() })), ranges };
}
