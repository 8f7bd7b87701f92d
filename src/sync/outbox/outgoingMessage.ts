import { formatISO } from 'date-fns';

import type { OutgoingMessage, UploadFile } from '@/api/outgoing';
import type { Draft, Submission } from '@/db/schema/drafts';
import { isValidEmail } from '@/lib/addresses';
import { buildBodyHtml, buildBodyText } from '@/lib/compose/messageBody';
import type { Address } from '@/lib/mailTypes';
import type { FileService } from '@/services/types';

const MAX_HEADER_TEXT_LENGTH = 1000;
const MESSAGE_ID_PATTERN = /^[!-;=?-~]{1,900}$/;

/** Uses the sender's domain, so that the header names neither the phone nor the gateway. */
export function createMessageIdHeader(uniqueId: string, sender: Address): string {
  const domain = sender.email.slice(sender.email.lastIndexOf('@') + 1);
  return `${uniqueId}@${domain.replace(/[^a-z0-9.-]/gi, '-')}`;
}

/** Text copied from received mail can break the gateway's single-line and length rules. */
function toHeaderText(text: string): string {
  return [...text.replace(/[\r\n\0]+/g, ' ')].slice(0, MAX_HEADER_TEXT_LENGTH).join('');
}

function toOutgoingAddress({ name, email }: Address): Address {
  return { name: name && toHeaderText(name), email };
}

/** Only a saved draft can hold an invalid address, since Send refuses one. */
function toOutgoingAddresses(addresses: Address[]): Address[] {
  return addresses.filter(({ email }) => isValidEmail(email)).map(toOutgoingAddress);
}

export function buildOutgoingMessage(
  draft: Draft,
  { messageIdHeader, date }: Pick<Submission, 'messageIdHeader' | 'date'>,
): OutgoingMessage {
  return {
    messageIdHeader,
    date: formatISO(date),
    sender: toOutgoingAddress(draft.sender),
    to: toOutgoingAddresses(draft.to),
    cc: toOutgoingAddresses(draft.cc),
    bcc: toOutgoingAddresses(draft.bcc),
    subject: toHeaderText(draft.subject),
    bodyText: buildBodyText(draft),
    bodyHtml: buildBodyHtml(draft),
    inReplyTo: MESSAGE_ID_PATTERN.test(draft.inReplyTo ?? '') ? draft.inReplyTo : null,
    references: draft.references.filter((id) => MESSAGE_ID_PATTERN.test(id)),
    attachments: draft.attachments.map(({ filename, mimeType }) => ({
      filename: toHeaderText(filename),
      mimeType: toHeaderText(mimeType),
    })),
  };
}

/** Returns null if any attachment is not on the phone. */
export async function findUploadFiles(
  files: FileService,
  draft: Pick<Draft, 'attachments'>,
): Promise<UploadFile[] | null> {
  const uploadFiles: UploadFile[] = [];
  for (const { path, sizeBytes } of draft.attachments) {
    if (path === null || (await files.getSize(path)) === null) return null;
    uploadFiles.push({ path, sizeBytes });
  }
  return uploadFiles;
}
