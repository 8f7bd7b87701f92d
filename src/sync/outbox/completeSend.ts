import { getAccount } from '@/db/accounts';
import { insertDraft, setDraftFields } from '@/db/compose/drafts';
import { findMailboxByRole } from '@/db/mailboxes';
import { listMessageStates } from '@/db/messages';
import type { Account } from '@/db/schema/accounts';
import type { Draft, SendResult } from '@/db/schema/drafts';
import type { Mailbox } from '@/db/schema/mailboxes';
import { includesEmail } from '@/lib/addresses';
import { removeDuplicates } from '@/lib/collections';
import { mapRecipients } from '@/lib/compose/recipients';

import { createMailbox } from '../actions/createMailbox';
import { archiveThreads, MissingMailboxError } from '../actions/threadActions';
import { runInBackground, type MailContext } from '../context';
import {
  deleteLocalDraft,
  deleteServerCopy,
  DRAFTS_TOPIC,
  EDITING_FIELDS,
  updateDraft,
} from '../drafts/draftCommands';
import { importDraftFile } from '../drafts/draftFiles';
import { syncAccount } from '../syncAccount';
import { appendMessage } from './appendMessage';
import { getBackoffFields } from './backoff';
import { createSubmission, getSubmission } from './outboxCommands';
import { buildOutgoingMessage, findUploadFiles } from './outgoingMessage';
import { storeSentCopy } from './storeSentCopy';

/** Returns undefined before the account's first sync, when its mailboxes are not known. */
async function ensureSentMailbox(
  context: MailContext,
  account: Account,
): Promise<Mailbox | undefined> {
  const mailbox = await findMailboxByRole(context.db, account.id, 'SENT');
  if (mailbox || account.lastSyncAt === null) return mailbox;
  return createMailbox(context, account.id, 'Sent', 'SENT');
}

async function archiveMessages(context: MailContext, messageIds: string[]): Promise<void> {
  const messages = await listMessageStates(context.db, messageIds);
  if (messages.length === 0) return;
  const threadIds = removeDuplicates(messages.map((message) => message.threadId));
  try {
    await archiveThreads(context, { threadIds, messageIds });
  } catch (error) {
    // The Archive mailbox was deleted after the user tapped Send. The thread stays in the Inbox.
    if (!(error instanceof MissingMailboxError)) throw error;
  }
}

/** Leaves a failed message in the outbox that is addressed only to the refused recipients. */
async function storeRefusedCopy(
  context: MailContext,
  draft: Draft,
  result: SendResult,
): Promise<void> {
  const { services } = context;
  const { refusedRecipients } = result;
  const id = `${draft.id}-refused`;
  const refusedAddresses = refusedRecipients.map((email) => ({ email }));
  const attachments = await Promise.all(
    draft.attachments.map(async (attachment) => ({
      ...attachment,
      ...(attachment.path &&
        (await importDraftFile(services, id, services.files.getUri(attachment.path)))),
    })),
  );
  const refusedCopy: Draft = {
    ...draft,
    ...EDITING_FIELDS,
    ...mapRecipients((field) =>
      draft[field].filter(({ email }) => includesEmail(refusedAddresses, email)),
    ),
    id,
    attachments,
    serverMessageId: null,
    state: 'FAILED',
    submission: createSubmission(context, draft),
    error: { code: 'partly_delivered', host: null, refusedRecipients, serverReply: null },
  };
  // Atomic, so that a copy which the user has since sent or deleted is never stored again.
  await context.db.transaction(async (tx) => {
    await insertDraft(tx, refusedCopy);
    await setDraftFields(tx, draft.id, { result: { ...result, refusedRecipients: [] } });
  });
  context.changes.emit(DRAFTS_TOPIC);
}

/** Each step is safe to repeat, because the app can be killed between any two. */
async function recordSend(
  context: MailContext,
  draft: Draft,
  result: SendResult,
  sentMailbox: Mailbox,
): Promise<void> {
  await storeSentCopy(context, draft, sentMailbox);
  await deleteServerCopy(context, draft.serverMessageId);
  await archiveMessages(context, getSubmission(draft).archiveMessageIds);
  await updateDraft(context, draft.id, { result: { ...result, isRecorded: true } });
}

/** Finishes a SENT draft. It is deleted only once the server's Sent mailbox has its copy. */
export async function completeSend(context: MailContext, draft: Draft): Promise<void> {
  const { result } = draft;
  if (!result) throw new Error(`Draft ${draft.id} is SENT and has no result.`);
  // Its change event schedules this task again.
  if (result.refusedRecipients.length > 0) return storeRefusedCopy(context, draft, result);

  const account = await getAccount(context.db, draft.accountId);
  const sentMailbox = await ensureSentMailbox(context, account);
  if (sentMailbox && !result.isRecorded) await recordSend(context, draft, result, sentMailbox);

  const needsAppend = result.sentCopy === 'not_stored' && account.capabilities.hasServerMailboxes;
  if (!sentMailbox || (needsAppend && sentMailbox.isLocal)) {
    await updateDraft(context, draft.id, getBackoffFields(draft, context.services.clock.now()));
    return;
  }

  const files = needsAppend && (await findUploadFiles(context.services.files, draft));
  if (files) {
    const message = buildOutgoingMessage(draft, getSubmission(draft));
    await appendMessage(context, sentMailbox, message, files);
  }
  await deleteLocalDraft(context, draft.id);
  if (!sentMailbox.isLocal) {
    runInBackground(syncAccount(context, account.id, { mailboxIds: [sentMailbox.id] }));
  }
}
