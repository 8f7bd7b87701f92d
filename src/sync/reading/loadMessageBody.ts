import { requestMessageBody, type MessageBodyResponse } from '@/api/messages';
import type { Queryable } from '@/db/database';
import { findMessage } from '@/db/messages';
import { listMessageAttachments, replaceMessageAttachments } from '@/db/reading/attachments';
import { findMessageBody, insertMessageBody, setMessagePreview } from '@/db/reading/messageBodies';
import { refreshThreads } from '@/db/refreshThreads';
import type { Account } from '@/db/schema/accounts';
import type { StoredMessageBody } from '@/db/schema/messages';

import type { MailContext } from '../context';
import { withAuthorization } from '../credentials';
import { resolveServerLocation } from '../serverLocation';
import { storeAttachmentFile } from './attachmentFiles';
import { getStoredMessage } from './getStoredMessage';

/** A POP message up to this size arrives with its files in one response; larger ones stream. */
const MAX_SINGLE_RESPONSE_BYTES = 4 * 1024 * 1024;

type ResponseAttachments = NonNullable<MessageBodyResponse['attachments']>;

/** Returns the stored body, downloading it first if needed. Rejects with a `GatewayError`. */
export function loadMessageBody(
  context: MailContext,
  messageId: string,
): Promise<StoredMessageBody> {
  return context.runExclusive(
    `body:${messageId}`,
    async () =>
      (await findMessageBody(context.db, messageId)) ?? downloadMessageBody(context, messageId),
  );
}

async function downloadMessageBody(
  context: MailContext,
  messageId: string,
): Promise<StoredMessageBody> {
  const location = await resolveServerLocation(context, messageId);
  const { message, account } = await getStoredMessage(context, messageId);
  const response = await withAuthorization(context, account.id, (headers) =>
    requestMessageBody(context.gateway, headers, {
      ...location,
      bodyRef: message.bodyRef ?? undefined,
      includeAttachmentContent:
        account.protocol === 'POP' && message.sizeBytes <= MAX_SINGLE_RESPONSE_BYTES,
    }),
  );

  const { bodyHtml, bodyText, hasRemoteContent } = response;
  const body = { messageId, bodyHtml, bodyText, hasRemoteContent };
  const hasSummaryChanged = await context.db.transaction((tx) =>
    storeBody(context, tx, body, response),
  );
  await storeAttachmentContents(context, account, messageId, response.attachments ?? []);
  if (hasSummaryChanged) context.changes.emit('mail');
  return body;
}

/** Returns true if the message's row or attachment list changed. */
async function storeBody(
  context: MailContext,
  tx: Queryable,
  body: StoredMessageBody,
  response: MessageBodyResponse,
): Promise<boolean> {
  // A sync may have removed the message, or merged its thread, during the request.
  const message = await findMessage(tx, body.messageId);
  if (!message) return false;
  await insertMessageBody(tx, body);

  // A POP summary comes from the first lines alone, and may lack the snippet and attachments.
  const snippet = message.snippet || response.snippet;
  const parts = response.attachments ?? [];
  if (snippet === message.snippet && parts.length === 0) return false;

  if (parts.length > 0) await storeAttachmentRows(context, tx, message.id, parts);
  const hasAttachment = message.hasAttachment || parts.some(({ isInline }) => !isInline);
  await setMessagePreview(tx, message.id, { snippet, hasAttachment });
  await refreshThreads(tx, message.accountId, [message.threadId]);
  return true;
}

async function storeAttachmentRows(
  context: MailContext,
  tx: Queryable,
  messageId: string,
  parts: ResponseAttachments,
): Promise<void> {
  const storedRows = await listMessageAttachments(tx, messageId);
  const rows = parts.map(({ partId, filename, mimeType, sizeBytes, isInline }) => {
    const storedRow = storedRows.find((row) => row.partId === partId);
    const id = storedRow?.id ?? context.services.createUuid();
    const localPath = storedRow?.localPath ?? null;
    return { id, messageId, partId, filename, mimeType, sizeBytes, isInline, localPath };
  });
  await replaceMessageAttachments(tx, messageId, rows);
}

async function storeAttachmentContents(
  context: MailContext,
  account: Account,
  messageId: string,
  parts: ResponseAttachments,
): Promise<void> {
  for (const attachment of await listMessageAttachments(context.db, messageId)) {
    const content = parts.find(({ partId }) => partId === attachment.partId)?.contentBase64;
    // The body already holds each inline image.
    if (typeof content !== 'string' || attachment.isInline) continue;
    await storeAttachmentFile(context, account, attachment, (path) =>
      context.services.files.writeBase64(path, content),
    );
  }
}
