import type { StoredMessageBody } from '@/db/schema/messages';
import { FOLD_CLASS, foldQuotedHistory } from '@/lib/reading/foldQuotedHistory';
import { convertPlainTextToHtml } from '@/lib/reading/plainText';
import { themes, type Theme } from '@/theme/tokens';

type Body = Pick<StoredMessageBody, 'bodyHtml' | 'bodyText'>;

export interface MessageContent {
  html: string;
  /** Designed mail brings its own layout and colours; personal mail takes the app's. */
  isDesigned: boolean;
}

export interface DocumentOptions {
  theme: Theme;
  fontSize: number;
  /** `@font-face` rules for the family "Braid Text". */
  fontFaces: string;
  allowsRemoteContent: boolean;
}

const FORWARD_SUBJECT = /^\s*(?:\[[^\]]*\]\s*)?(?:fwd?|wg|tr|rv|enc|vb|doorst|i)\s*:/i;
const REMOTE_IMAGE_SOURCE = /(<img(?:\s+[\w-]+="[^"]*")*?)\s+src="https?:[^"<>]*"/gi;
const STYLED_TABLE = /<(?:table|td)\b[^>]*(?:bgcolor|background)/i;
const WIDE_TABLE = /<table\b[^>]*width(?:="|:\s*)(?:100%|[5-9]\d\d)/i;
const BACKGROUND_COLOR =
  /(?:bgcolor="|background(?:-color|-image)?\s*:\s*)(?!\s|none|transparent|inherit|initial)/i;
const BACKGROUND_IMAGE = /\sbackground="|background(?:-image)?\s*:[^;"}]{0,80}url\(/i;

function isDesignedHtml(html: string): boolean {
  const [ownHtml = ''] = html.split(`<details class="${FOLD_CLASS}"`);
  if (BACKGROUND_IMAGE.test(ownHtml)) return true;
  return WIDE_TABLE.test(ownHtml) && (STYLED_TABLE.test(ownHtml) || BACKGROUND_COLOR.test(ownHtml));
}

/** Removes the CSS that depends on a viewport or colour scheme that the document does not have. */
function removeDeviceDependence(html: string): string {
  return (
    html
      // The viewport grows to the content's height, so such a height would grow without end.
      .replace(/(height\s*:\s*)[\d.]+[dls]?vh\b/gi, '$1auto')
      // The media feature follows the system, which may differ from the document's background.
      .replace(/\(\s*prefers-color-scheme\s*:\s*dark\s*\)/gi, '(max-width: 0)')
  );
}

function convertBodyToHtml({ bodyHtml, bodyText }: Body): string {
  return bodyHtml ? removeDeviceDependence(bodyHtml) : convertPlainTextToHtml(bodyText ?? '');
}

/** Returns null for a message with no text. `parentBody` is that of the message it replies to. */
export function prepareContent(
  body: Body,
  subject: string,
  parentBody?: Body,
): MessageContent | null {
  const { bodyHtml, bodyText } = body;
  if (!bodyHtml && !bodyText?.trim()) return null;
  const source = convertBodyToHtml(body);
  const getParentHtml = parentBody && (() => convertBodyToHtml(parentBody));
  // In a forward, the quoted message is the content.
  const html = FORWARD_SUBJECT.test(subject) ? source : foldQuotedHistory(source, getParentHtml);
  return { html, isDesigned: Boolean(bodyHtml) && isDesignedHtml(html) };
}

/** The policy does the blocking. This only keeps the web view from drawing broken images. */
function markBlockedImages(html: string): string {
  return html.replace(REMOTE_IMAGE_SOURCE, '$1 data-blocked');
}

function buildSecurityPolicy(allowsRemoteContent: boolean): string {
  const remoteSources = allowsRemoteContent ? ' https: http:' : '';
  return [
    "default-src 'none'",
    `style-src 'unsafe-inline'${remoteSources}`,
    `img-src data:${remoteSources}`,
    `font-src data:${remoteSources}`,
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');
}

function buildSharedStyles({ colors }: Theme): string {
  const dot = `radial-gradient(circle, ${colors.textSecondary} 1.8px, transparent 2.3px)`;
  return `
    html { -webkit-text-size-adjust: 100%; }
    braid-frame { display: block; overflow: hidden; }
    braid-content { display: flow-root; transform-origin: 0 0; overflow-wrap: break-word; }
    img[data-blocked] { background-color: rgba(128, 128, 128, 0.14); clip-path: inset(1px round 6px); }
    .${FOLD_CLASS} > summary { display: block; width: 56px; padding: 8px 0; outline: none; }
    .${FOLD_CLASS} > summary::-webkit-details-marker { display: none; }
    .${FOLD_CLASS} > summary::before {
      content: ''; display: block; width: 44px; height: 28px; border-radius: 14px;
      background: ${dot} 11px 50% / 7px 7px no-repeat, ${dot} 18.5px 50% / 7px 7px no-repeat,
        ${dot} 26px 50% / 7px 7px no-repeat, ${colors.surface};
    }`;
}

const DESIGNED_STYLES = `
  html { background: #FFFFFF; color: #0B0C0F; font-family: -apple-system, system-ui, sans-serif; }`;

function buildPersonalStyles({ theme: { colors }, fontSize, fontFaces }: DocumentOptions): string {
  return `${fontFaces}
    html {
      background: ${colors.background}; color: ${colors.textPrimary};
      font: 500 ${fontSize}px/1.45 'Braid Text', -apple-system, system-ui, sans-serif;
    }
    a { color: ${colors.primaryText}; overflow-wrap: anywhere; }
    img { max-width: 100%; height: auto; }
    pre { white-space: pre-wrap; }
    hr { border: 0; border-top: 1px solid ${colors.separator}; }
    braid-content > p:first-child { margin-top: 0; }
    blockquote {
      margin: 4px 0 !important; padding: 0 0 0 10px !important; color: ${colors.textSecondary};
      border: 0 !important; border-left: 2px solid ${colors.track} !important;
    }`;
}

/** Inline and important, so that no style sheet of the message can change what is measured. */
const ROOT_STYLE =
  'margin:0!important;width:auto!important;min-width:0!important;height:auto!important';

/** Builds the document for `HtmlView`. Its policy comes first, so it covers all that follows. */
export function buildMessageDocument(content: MessageContent, options: DocumentOptions): string {
  const theme = content.isDesigned ? themes.light : options.theme;
  const adaptsColors = theme.scheme === 'dark';
  const styles = content.isDesigned ? DESIGNED_STYLES : buildPersonalStyles(options);
  const html = options.allowsRemoteContent ? content.html : markBlockedImages(content.html);
  return `<!doctype html>
<html style="${ROOT_STYLE}"><head>
<meta http-equiv="Content-Security-Policy" content="${buildSecurityPolicy(options.allowsRemoteContent)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta charset="utf-8">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">
<style>${styles}${buildSharedStyles(theme)}</style>
</head><body style="${ROOT_STYLE}"><braid-frame${adaptsColors ? ' data-adapts-colors' : ''}><braid-content dir="auto">${html}</braid-content></braid-frame></body></html>`;
}
