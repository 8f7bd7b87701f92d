interface NamedPart {
  filename: string;
  mimeType: string;
}

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_STEM_LENGTH = 55;
const EXTENSION = /\.[a-z0-9]{1,10}$/i;
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cf}\p{Cs}/\\:*?"<>|%#]/gu;

const DEFAULT_NAMES: Record<string, string | undefined> = {
  'application/pdf': 'Document.pdf',
  'image/gif': 'Image.gif',
  'image/heic': 'Image.heic',
  'image/jpeg': 'Image.jpg',
  'image/png': 'Image.png',
  'image/webp': 'Image.webp',
  'message/rfc822': 'Message.eml',
  'text/calendar': 'Invitation.ics',
  'text/html': 'Page.html',
  'text/plain': 'Text.txt',
  'text/rfc822-headers': 'Headers.txt',
  'text/vcard': 'Contact.vcf',
};

/** The name to display. An unnamed part gets one from its type. */
export function getAttachmentName({ filename, mimeType }: NamedPart): string {
  return filename || (DEFAULT_NAMES[mimeType] ?? 'Attachment');
}

/** One path segment that cannot leave its directory, with the extension that iOS types it by. */
export function getSafeFilename(part: NamedPart): string {
  const name = getAttachmentName(part).replace(UNSAFE_CHARACTERS, '_').trim();
  const extension = EXTENSION.exec(name) ?? EXTENSION.exec(DEFAULT_NAMES[part.mimeType] ?? '');
  const stem = [...name.replace(EXTENSION, '').replace(/^[.\s]+/, '')].slice(0, MAX_STEM_LENGTH);
  return (stem.join('') || 'Attachment') + (extension?.[0] ?? '');
}
