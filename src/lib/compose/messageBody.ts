import { format } from 'date-fns';

import { escapeHtml } from '../escapeHtml';
import type { Address } from '../mailTypes';
import { collapseWhitespace } from '../text';
import { formatRecipient } from './recipients';
import type { DraftContent, Quote } from './types';

interface QuotableMessage {
  sender: Address;
  to: Address[];
  cc: Address[];
  subject: string;
  date: number;
  bodyText: string | null;
  bodyHtml: string | null;
  hasRemoteContent: boolean;
}

type BodyParts = Pick<DraftContent, 'body' | 'signature' | 'quote'>;

function formatQuoteDate(date: number): string {
  return format(date, "EEE, MMM d, yyyy 'at' HH:mm");
}

function convertTextToHtml(text: string): string {
  const lines = escapeHtml(text).replace(/\r?\n/g, '<br>');
  return `<div dir="auto" style="white-space:pre-wrap">${lines}</div>`;
}

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs
    .map((paragraph) => paragraph.trimEnd())
    .filter(Boolean)
    .join('\n\n');
}

export function buildReplyQuote(
  original: Pick<QuotableMessage, 'sender' | 'date' | 'bodyText'>,
): Quote {
  const attribution = `On ${formatQuoteDate(original.date)}, ${formatRecipient(original.sender)} wrote:`;
  const quotedLines = (original.bodyText ?? '')
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => (line === '' || line.startsWith('>') ? `>${line}` : `> ${line}`));
  return { text: [attribution, ...quotedLines].join('\n'), html: null, hasRemoteContent: false };
}

export function buildForwardQuote(original: QuotableMessage): Quote {
  const fields = {
    From: formatRecipient(original.sender),
    Date: formatQuoteDate(original.date),
    Subject: original.subject,
    To: original.to.map(formatRecipient).join(', '),
    Cc: original.cc.map(formatRecipient).join(', '),
  };
  const header = [
    '---------- Forwarded message ----------',
    ...Object.entries(fields).flatMap(([name, value]) => (value ? `${name}: ${value}` : [])),
  ].join('\n');
  return {
    text: joinParagraphs([header, original.bodyText ?? '']),
    html: original.bodyHtml && `${convertTextToHtml(header)}<br>${original.bodyHtml}`,
    hasRemoteContent: original.hasRemoteContent,
  };
}

export function buildBodyText({ body, signature, quote }: BodyParts): string {
  return joinParagraphs([body, signature, quote?.text ?? '']);
}

/** Null unless the quoted original has formatting to keep. */
export function buildBodyHtml({ body, signature, quote }: BodyParts): string | null {
  if (!quote?.html) return null;
  return `${convertTextToHtml(joinParagraphs([body, signature]))}<br>${quote.html}`;
}

export function buildSnippet(body: string): string {
  return collapseWhitespace(body).slice(0, 200);
}
