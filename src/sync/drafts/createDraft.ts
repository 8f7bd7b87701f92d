import { GatewayError } from '@/api/errors';
import { getAccount, listAccounts } from '@/db/accounts';
import { listAllIdentities } from '@/db/compose/aliases';
import { listMessageAttachments } from '@/db/reading/attachments';
import type { Draft } from '@/db/schema/drafts';
import type { Message } from '@/db/schema/messages';
import { selectIdentity, selectReplyIdentity } from '@/lib/compose/identities';
import type { MailtoFields } from '@/lib/compose/mailto';
import { buildForwardQuote, buildReplyQuote } from '@/lib/compose/messageBody';
import {
  getForwardSubject,
  getReplyRecipients,
  getReplySubject,
  getThreadingHeaders,
  type ReplyRecipients,
} from '@/lib/compose/reply';
import type { DraftAttachment, Identity, Quote } from '@/lib/compose/types';
import type { Address } from '@/lib/mailTypes';
import { getAttachmentName } from '@/lib/reading/attachmentNames';

import type { MailContext } from '../context';
import { loadMessageBody } from '../reading/loadMessageBody';
import { EDITING_FIELDS } from './draftCommands';

// The functions here build a draft and store nothing: its row appears with the first edit.

function addSender(message: Message): Message & { sender: Address } {
  return { ...message, sender: { name: message.senderName, email: message.senderEmail } };
}

async function createEmptyDraft(context: MailContext, identity: Identity): Promise<Draft> {
  const account = await getAccount(context.db, identity.accountId);
  return {
    ...EDITING_FIELDS,
    id: context.services.createUuid(),
    accountId: account.id,
    mode: 'new',
    sender: { name: identity.name, email: identity.email },
    to: [],
    cc: [],
    bcc: [],
    subject: '',
    body: '',
    signature: account.signature,
    quote: null,
    attachments: [],
    replyToMessageId: null,
    inReplyTo: null,
    references: [],
    updatedAt: context.services.clock.now(),
    saveState: 'AUTOSAVED',
    serverMessageId: null,
  };
}

/** An empty draft from the account and alias that wrote or received `message`. */
async function createDraftFor(context: MailContext, message: Message): Promise<Draft> {
  const identities = await listAllIdentities(context.db);
  return createEmptyDraft(context, selectReplyIdentity(identities, addSender(message)));
}

/** Inline images are left out when the HTML that embeds them is kept. */
async function listSourceAttachments(
  context: MailContext,
  messageId: string,
  { includeInline }: { includeInline: boolean },
): Promise<DraftAttachment[]> {
  const attachments = await listMessageAttachments(context.db, messageId);
  return attachments
    .filter((attachment) => includeInline || !attachment.isInline)
    .map((attachment) => ({
      id: context.services.createUuid(),
      filename: getAttachmentName(attachment),
      mimeType: attachment.mimeType,
      sizeBytes: attachment.sizeBytes,
      path: null,
      sourceAttachmentId: attachment.id,
      isReduced: false,
    }));
}

/** A reply also works offline: if the body cannot be downloaded, it quotes the snippet. */
export async function loadReplyQuote(context: MailContext, message: Message): Promise<Quote> {
  const original = addSender(message);
  try {
    return buildReplyQuote({ ...original, ...(await loadMessageBody(context, message.id)) });
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    const quote = buildReplyQuote({ ...original, bodyText: `${message.snippet} […]` });
    return { ...quote, isPartial: true };
  }
}

export async function loadReplyRecipients(
  context: MailContext,
  message: Message,
): Promise<ReplyRecipients> {
  return getReplyRecipients(addSender(message), await listAllIdentities(context.db));
}

/** Uses the first account if `accountId` names none. */
export async function createNewDraft(
  context: MailContext,
  accountId: string | undefined,
  fields: Partial<MailtoFields>,
): Promise<Draft> {
  const accounts = await listAccounts(context.db);
  const account = accounts.find(({ id }) => id === accountId) ?? accounts[0];
  if (!account) throw new Error('A new draft requires at least one account.');
  const identity = selectIdentity(await listAllIdentities(context.db), account.id);
  return { ...(await createEmptyDraft(context, identity)), ...fields };
}

export async function createReplyDraft(
  context: MailContext,
  message: Message,
  mode: 'reply' | 'replyAll',
): Promise<Draft> {
  return {
    ...(await createDraftFor(context, message)),
    ...(await loadReplyRecipients(context, message))[mode],
    ...getThreadingHeaders(message),
    mode,
    subject: getReplySubject(message.subject),
    quote: await loadReplyQuote(context, message),
    replyToMessageId: message.id,
  };
}

export async function createForwardDraft(context: MailContext, message: Message): Promise<Draft> {
  const body = await loadMessageBody(context, message.id);
  return {
    ...(await createDraftFor(context, message)),
    mode: 'forward',
    subject: getForwardSubject(message.subject),
    quote: buildForwardQuote({ ...addSender(message), ...body }),
    attachments: await listSourceAttachments(context, message.id, { includeInline: false }),
    references: getThreadingHeaders(message).references,
  };
}

/** Continues a draft from another client as plain text. Its inline images become attachments. */
export async function createDraftFromServerCopy(
  context: MailContext,
  message: Message,
): Promise<Draft> {
  const { bodyText } = await loadMessageBody(context, message.id);
  const { to, cc, bcc, subject, inReplyTo, references } = message;
  return {
    ...(await createDraftFor(context, message)),
    to,
    cc,
    bcc,
    subject,
    inReplyTo,
    references,
    body: bodyText?.replace(/\r\n/g, '\n').trimEnd() ?? '',
    // The text already ends with whichever signature the other client added.
    signature: '',
    attachments: await listSourceAttachments(context, message.id, { includeInline: true }),
    serverMessageId: message.id,
  };
}
