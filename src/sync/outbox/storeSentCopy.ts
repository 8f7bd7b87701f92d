import { getAccount } from '@/db/accounts';
import { listMessageAttachments } from '@/db/reading/attachments';
import { insertMessageBody } from '@/db/reading/messageBodies';
import type { Draft } from '@/db/schema/drafts';
import type { Mailbox } from '@/db/schema/mailboxes';
import { getTotalBytes } from '@/lib/compose/attachments';
import { buildBodyHtml, buildBodyText, buildSnippet } from '@/lib/compose/messageBody';

import type { MailContext } from '../context';
import { storeAttachmentFile } from '../reading/attachmentFiles';
import { storeLocalMessage } from '../storeMessages';
import { getSubmission } from './outboxCommands';

/** Shows a sent message in its thread at once. On POP this is the only copy. */
export async function storeSentCopy(
  context: MailContext,
  draft: Draft,
  sentMailbox: Mailbox,
): Promise<void> {
  const { db, services } = context;
  const submission = getSubmission(draft);
  const date = new Date(submission.date).toISOString();
  const bodyText = buildBodyText(draft);

  const messageId = await storeLocalMessage(context, sentMailbox.id, {
    messageIdHeader: submission.messageIdHeader,
    inReplyTo: draft.inReplyTo,
    references: draft.references,
    sender: draft.sender,
    to: draft.to,
    cc: draft.cc,
    bcc: draft.bcc,
    replyTo: [],
    deliveredTo: [],
    listId: null,
    subject: draft.subject,
    date,
    headerDate: date,
    receivedAt: date,
    snippet: buildSnippet(draft.body) || buildSnippet(bodyText),
    sizeBytes: bodyText.length + getTotalBytes(draft.attachments),
    attachments: draft.attachments.map(({ id, filename, mimeType, sizeBytes }) => ({
      partId: id,
      filename,
      mimeType,
      sizeBytes,
      isInline: false,
    })),
    bodyRef: null,
    dmarc: 'none',
    bimiSelector: null,
    seen: true,
    flagged: false,
  });
  await insertMessageBody(db, {
    messageId,
    bodyText,
    bodyHtml: buildBodyHtml(draft),
    hasRemoteContent: draft.quote?.hasRemoteContent ?? false,
  });

  const account = await getAccount(db, draft.accountId);
  for (const attachment of await listMessageAttachments(db, messageId)) {
    const sourcePath = draft.attachments.find(({ id }) => id === attachment.partId)?.path;
    if (!sourcePath) continue;
    await storeAttachmentFile(context, account, attachment, (path) =>
      services.files.importFile(services.files.getUri(sourcePath), path),
    );
  }
  context.changes.emit('mail');
}
