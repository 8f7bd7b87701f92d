import { parseOneAddress } from 'email-addresses';

import { isValidEmail } from '../addresses';
import type { Address } from '../mailTypes';
import { RECIPIENT_FIELDS, type RecipientField, type Recipients } from './types';

const MAX_SEGMENT_LENGTH = 1000;

const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\0]/g;
const SEPARATOR = /[,;\r\n，；、]/;
const SEGMENT = /(?:"[^"\r\n]*"|\([^()@\r\n]*\)|[^,;\r\n，；、])+/g;
// Sticky and bounded, so that pasted prose is scanned in linear time.
const NAME_AND_ADDRESS = /(.*?)([<([]?)\s*([^\s<>()[\]"]{1,254}@[^\s<>()[\]"]+)\s*[>)\]]?/gy;
// "Rivera, Sam <sam@…>", as Outlook copies it. A lowercase word is a mistyped address instead.
const UNQUOTED_SURNAME = /(^|[;\n>,])\s*(\p{Lu}[^,;\n<>@"]*),([^,;\n<>@"]+?) *</gu;

/** Keeps the first occurrence of each address, with the first name that any occurrence has. */
export function deduplicateRecipients(recipients: Address[]): Address[] {
  const recipientsByEmail = new Map<string, Address>();
  for (const { name, email } of recipients) {
    const first = recipientsByEmail.get(email.toLowerCase());
    recipientsByEmail.set(email.toLowerCase(), {
      name: first?.name ?? name,
      email: first?.email ?? email,
    });
  }
  return [...recipientsByEmail.values()];
}

export function listRecipients(recipients: Recipients): Address[] {
  return RECIPIENT_FIELDS.flatMap((field) => recipients[field]);
}

export function mapRecipients(getAddresses: (field: RecipientField) => Address[]): Recipients {
  return { to: getAddresses('to'), cc: getAddresses('cc'), bcc: getAddresses('bcc') };
}

export function formatRecipient({ name, email }: Address): string {
  if (!name) return email;
  return SEPARATOR.test(name) ? `"${name}" <${email}>` : `${name} <${email}>`;
}

function trimPunctuation(text: string): string {
  return text.replace(/^[\s"'<:]+|[\s"'>:]+$/g, '');
}

/** Reads text that is not RFC 5322, such as addresses separated only by spaces. */
function parseLooseSegment(segment: string): Address[] {
  const recipients: Address[] = [];
  const remainder = segment.replace(
    NAME_AND_ADDRESS,
    (match, prefix: string, bracket: string, address: string) => {
      const name = trimPunctuation(prefix);
      // In "sam rivera@…" the first word is more likely part of the address than a name.
      const isMistyped = !bracket && /^\p{Ll}/u.test(name);
      recipients.push(
        isMistyped
          ? { name: null, email: match.trim() }
          : { name: name || null, email: trimPunctuation(address).replace(/\.$/, '') },
      );
      return '';
    },
  );
  const unparsedText = trimPunctuation(remainder).replace(/^\.$/, '');
  return unparsedText ? [...recipients, { name: null, email: unparsedText }] : recipients;
}

function parseSegment(segment: string): Address[] {
  const isParsable = segment.includes('<') && segment.length <= MAX_SEGMENT_LENGTH;
  const mailbox = isParsable ? parseOneAddress({ input: segment, rfc6532: true }) : null;
  return mailbox?.type === 'mailbox'
    ? [{ name: mailbox.name || null, email: mailbox.address }]
    : parseLooseSegment(segment);
}

/** Parses a typed or pasted list. Text that is no address is kept, as an invalid recipient. */
export function parseRecipients(text: string): Address[] {
  const cleanText = text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[^\S\r\n]+/g, ' ')
    .replace(/mailto:([^\s?<>,;\]]*)(?:\?[^\s<>,;\]]*)?/gi, '$1')
    .replace(/ ?[@＠] ?/g, '@')
    .replace(UNQUOTED_SURNAME, '$1"$2,$3" <');
  return deduplicateRecipients((cleanText.match(SEGMENT) ?? []).flatMap(parseSegment));
}

/** Returns the address in a single entry such as `Name <address>`. Other text is unchanged. */
export function extractEmail(text: string): string {
  const [recipient, ...others] = parseRecipients(text);
  return recipient && others.length === 0 ? recipient.email : text;
}

/** True once the text in a recipient field should become chips without a further key press. */
export function isRecipientInputComplete(text: string): boolean {
  if (!text.includes('@')) return false;
  const lastCharacter = text.slice(-1);
  if (SEPARATOR.test(lastCharacter) || lastCharacter === '>') return true;
  const validCount = parseRecipients(text).filter(({ email }) => isValidEmail(email)).length;
  return validCount > 1 || (validCount === 1 && lastCharacter === ' ' && !text.endsWith('. '));
}
