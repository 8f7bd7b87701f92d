import { findDraft, findDraftByServerMessage } from '@/db/compose/drafts';
import { findMessage } from '@/db/messages';
import { findMessageBody } from '@/db/reading/messageBodies';
import type { Draft } from '@/db/schema/drafts';
import type { MailtoFields } from '@/lib/compose/mailto';
import type { ReplyRecipients } from '@/lib/compose/reply';

import type { MailContext } from '../context';
import {
  createDraftFromServerCopy,
  createForwardDraft,
  createNewDraft,
  createReplyDraft,
  loadReplyRecipients,
} from './createDraft';

export type ComposeRequest =
  | { kind: 'new'; accountId?: string; fields: Partial<MailtoFields> }
  | { kind: 'reply' | 'replyAll' | 'forward' | 'serverDraft'; messageId: string }
  | { kind: 'draft'; draftId: string };

export interface OpenedDraft {
  status: 'opened';
  draft: Draft;
  /** False until the first edit creates the draft's row. */
  isStored: boolean;
  /** Null unless the draft answers a message that is still stored. */
  replyRecipients: ReplyRecipients | null;
  /** True for another client's HTML draft, which an edit turns into plain text. */
  losesFormatting: boolean;
}

export type OpenDraftResult = OpenedDraft | { status: 'missing' | 'inOutbox' };

async function describeDraft(
  context: MailContext,
  draft: Draft | undefined,
  { isStored }: { isStored: boolean },
): Promise<OpenDraftResult> {
  if (!draft || draft.state === 'SENT') return { status: 'missing' };
  if (draft.state !== 'EDITING') return { status: 'inOutbox' };
  const original =
    draft.replyToMessageId && (await findMessage(context.db, draft.replyToMessageId));
  const replyRecipients = original ? await loadReplyRecipients(context, original) : null;
  const serverCopyId = isStored ? null : draft.serverMessageId;
  const serverBody = serverCopyId ? await findMessageBody(context.db, serverCopyId) : undefined;
  const losesFormatting = Boolean(serverBody?.bodyHtml);
  return { status: 'opened', draft, isStored, replyRecipients, losesFormatting };
}

/** Rejects with a `GatewayError` if a forward's or server draft's body cannot be downloaded. */
export async function openDraft(
  context: MailContext,
  request: ComposeRequest,
): Promise<OpenDraftResult> {
  const openStored = (draft?: Draft) => describeDraft(context, draft, { isStored: true });
  const openCreated = (draft: Draft) => describeDraft(context, draft, { isStored: false });

  if (request.kind === 'draft') return openStored(await findDraft(context.db, request.draftId));
  if (request.kind === 'new') {
    return openCreated(await createNewDraft(context, request.accountId, request.fields));
  }

  const message = await findMessage(context.db, request.messageId);
  if (!message) return { status: 'missing' };
  if (request.kind === 'forward') return openCreated(await createForwardDraft(context, message));
  if (request.kind === 'serverDraft') {
    const localDraft = await findDraftByServerMessage(context.db, message.id);
    if (localDraft) return openStored(localDraft);
    return openCreated(await createDraftFromServerCopy(context, message));
  }
  return openCreated(await createReplyDraft(context, message, request.kind));
}
