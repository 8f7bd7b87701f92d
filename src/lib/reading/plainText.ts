import { find as findLinks } from 'linkifyjs';

import { escapeHtml } from '../escapeHtml';

const QUOTE_PREFIX = /^(?:> ?)+/;
const MAX_QUOTE_DEPTH = 8;
/** Mailers wrap at 65 to 80 columns, so a line in this range was probably broken by one. */
const WRAPPED_LINE = /^\S.{54,78}$/;
const COLUMN_GAP = /\t|\S {3,}\S/;
const CONTINUATION = /^[\p{L}("“]/u;

interface TextLine {
  quoteDepth: number;
  text: string;
}

function parseLine(line: string): TextLine {
  const prefix = QUOTE_PREFIX.exec(line)?.[0] ?? '';
  const quoteDepth = Math.min(prefix.replaceAll(' ', '').length, MAX_QUOTE_DEPTH);
  return { quoteDepth, text: line.slice(prefix.length).trimEnd() };
}

function continuesParagraph(previous: TextLine, line: TextLine): boolean {
  if (previous.quoteDepth !== line.quoteDepth || !WRAPPED_LINE.test(previous.text)) return false;
  if (COLUMN_GAP.test(previous.text) || /^[\w-]+: /.test(line.text)) return false;
  const endsMidSentence = /[\p{L},]$/u.test(previous.text) && !previous.text.includes('://');
  return /^\p{Ll}/u.test(line.text) || (endsMidSentence && CONTINUATION.test(line.text));
}

/** Joins prose that was wrapped for a wider screen, which would alternate long and short lines. */
function joinWrappedLines(lines: TextLine[]): TextLine[] {
  const paragraphs: TextLine[] = [];
  lines.forEach((line, index) => {
    const paragraph = paragraphs.at(-1);
    const previous = lines[index - 1];
    if (paragraph && previous && continuesParagraph(previous, line)) {
      paragraph.text += ` ${line.text}`;
    } else {
      paragraphs.push({ ...line });
    }
  });
  return paragraphs;
}

function renderLinks(text: string): string {
  // Linkify is slow on Hermes, and most lines have nothing that could be an address.
  const links = /\w\.\w|:\/\//.test(text) ? findLinks(text, { defaultProtocol: 'https' }) : [];
  let html = '';
  let index = 0;
  for (const { start, end, href, value } of links) {
    html += `${escapeHtml(text.slice(index, start))}<a href="${escapeHtml(href)}">${escapeHtml(value)}</a>`;
    index = end;
  }
  return html + escapeHtml(text.slice(index));
}

/** Converts a plain body to HTML with links, and with a block quote for each level of ">". */
export function convertPlainTextToHtml(text: string): string {
  let html = '';
  let openDepth = 0;
  for (const line of joinWrappedLines(text.trimEnd().split(/\r?\n/).map(parseLine))) {
    html += '<blockquote>'.repeat(Math.max(0, line.quoteDepth - openDepth));
    html += '</blockquote>'.repeat(Math.max(0, openDepth - line.quoteDepth));
    html += `<div dir="auto">${renderLinks(line.text) || '<br>'}</div>`;
    openDepth = line.quoteDepth;
  }
  return `<div style="white-space:pre-wrap">${html}${'</blockquote>'.repeat(openDepth)}</div>`;
}
