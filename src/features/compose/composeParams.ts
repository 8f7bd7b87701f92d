import { parseMailtoUrl } from '@/lib/compose/mailto';
import type { ComposeRequest } from '@/sync/drafts/openDraft';

export type ComposeParams = Partial<
  Record<
    | 'draftId'
    | 'serverDraftMessageId'
    | 'mode'
    | 'messageId'
    | 'mailto'
    | 'to'
    | 'toName'
    | 'accountId',
    string
  >
>;

export function parseComposeParams(params: ComposeParams): ComposeRequest {
  const { draftId, serverDraftMessageId, mode, messageId, mailto, to, toName, accountId } = params;
  if (draftId) return { kind: 'draft', draftId };
  if (serverDraftMessageId) return { kind: 'serverDraft', messageId: serverDraftMessageId };
  if (messageId && (mode === 'reply' || mode === 'replyAll' || mode === 'forward')) {
    return { kind: mode, messageId };
  }
  if (mailto) return { kind: 'new', accountId, fields: parseMailtoUrl(mailto) };
  return {
    kind: 'new',
    accountId,
    fields: to ? { to: [{ name: toName || null, email: to }] } : {},
  };
}
