import { GatewayError } from '@/api/errors';
import { findDraft, findMessageIdByHeader } from '@/db/compose/drafts';
import { findMailboxByRole } from '@/db/mailboxes';
import type { Draft } from '@/db/schema/drafts';

import type { MailContext } from '../context';
import { deleteServerCopy, updateDraft } from '../drafts/draftCommands';
import { syncAccount } from '../syncAccount';
import { appendMessage } from './appendMessage';
import { buildOutgoingMessage, createMessageIdHeader, findUploadFiles } from './outgoingMessage';

/**
 * Appends a saved draft to the server's Drafts mailbox, then removes its previous copy.
 * The draft stays on the phone alone if there is no such mailbox or an attachment is missing.
 */
export async function uploadDraft(context: MailContext, draft: Draft): Promise<void> {
  const mailbox = await findMailboxByRole(context.db, draft.accountId, 'DRAFTS');
  const files = await findUploadFiles(context.services.files, draft);
  if (!mailbox || mailbox.isLocal || !files) return;

  // One Message-ID per revision: a retry finds its copy, and an edit does not.
  const messageIdHeader = createMessageIdHeader(`${draft.id}.${draft.updatedAt}`, draft.sender);
  const message = buildOutgoingMessage(draft, { messageIdHeader, date: draft.updatedAt });
  await appendMessage(context, mailbox, message, files);
  await syncAccount(context, draft.accountId, { mailboxIds: [mailbox.id] });

  const serverMessageId = await findMessageIdByHeader(context.db, mailbox.id, messageIdHeader);
  if (!serverMessageId) {
    throw new GatewayError({
      code: 'message_not_found',
      message: `The sync of mailbox ${mailbox.id} did not return the copy of draft ${draft.id}.`,
    });
  }

  // Precedes the new link, which replaces the only record of the previous copy.
  if (draft.serverMessageId !== serverMessageId) {
    await deleteServerCopy(context, draft.serverMessageId);
  }

  // The user may have edited, sent or discarded the draft during the upload.
  const currentDraft = await findDraft(context.db, draft.id);
  const isUnchanged = currentDraft?.updatedAt === draft.updatedAt;
  const isLinked = await updateDraft(context, draft.id, {
    serverMessageId,
    ...(isUnchanged && { saveState: 'UPLOADED' }),
  });
  if (!isLinked) await deleteServerCopy(context, serverMessageId);
}
