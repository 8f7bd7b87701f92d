import { millisecondsInWeek } from 'date-fns/constants';

import { GatewayError, type GatewayErrorCode } from '@/api/errors';
import { requestSend } from '@/api/outgoing';
import type { Schemas } from '@/api/types';
import { findMailboxByRole } from '@/db/mailboxes';
import type { Draft, SendError } from '@/db/schema/drafts';

import type { MailContext } from '../context';
import { withAuthorization } from '../credentials';
import { updateDraft } from '../drafts/draftCommands';
import { getBackoffFields } from './backoff';
import { getSentFields, getSubmission } from './outboxCommands';
import { buildOutgoingMessage, findUploadFiles } from './outgoingMessage';

/** Shorter than the 30 days of the gateway's idempotency record, which makes a retry safe. */
export const SAFE_RETRY_PERIOD_MS = millisecondsInWeek;

export const MAX_SEND_ATTEMPTS = 5;

/** The gateway is down or lacks its database. The message waits for any length of time. */
const OUTAGE_CODES: GatewayErrorCode[] = ['gateway_unreachable', 'service_unavailable'];

const TRANSIENT_CODES: GatewayErrorCode[] = [
  'host_unreachable',
  'host_not_found',
  'timeout',
  'rate_limited',
  'mail_server_error',
  'internal_error',
];

/** After any other code, the attempt is known to have delivered nothing. */
const UNCONFIRMED_CODES: GatewayErrorCode[] = [
  'gateway_unreachable',
  'internal_error',
  'send_outcome_unknown',
];

const REFUSAL_CODES: GatewayErrorCode[] = [
  'message_refused',
  'recipients_refused',
  'sender_refused',
];

function getFailedFields(code: SendError['code'], cause?: GatewayError): Partial<Draft> {
  const isRefusal = cause !== undefined && REFUSAL_CODES.includes(cause.code);
  const error = {
    code,
    host: cause?.host ?? null,
    refusedRecipients: cause?.refusedRecipients ?? [],
    // A refusal without a host is the gateway's own, and its message is not an SMTP reply.
    serverReply: isRefusal && cause.host !== null ? cause.message : null,
  };
  return { state: 'FAILED', error };
}

function getFieldsAfterError(draft: Draft, error: GatewayError, now: number): Partial<Draft> {
  const { resendKey, ...submission } = getSubmission(draft);
  if (error.code === 'send_outcome_unknown' && resendKey !== undefined) {
    const newSubmission = { ...submission, idempotencyKey: resendKey };
    return { state: 'QUEUED', submission: newSubmission, nextAttemptAt: 0 };
  }

  const backoffFields = getBackoffFields(draft, now);
  const isRetried =
    OUTAGE_CODES.includes(error.code) ||
    (TRANSIENT_CODES.includes(error.code) && backoffFields.attemptCount < MAX_SEND_ATTEMPTS);
  return {
    ...getFailedFields(error.code, error),
    ...(isRetried && { state: 'QUEUED', ...backoffFields }),
    ...(!UNCONFIRMED_CODES.includes(error.code) && { unconfirmedSince: draft.unconfirmedSince }),
  };
}

/** Makes one attempt to send a draft, and stores the outcome. */
export async function submitDraft(context: MailContext, draft: Draft): Promise<void> {
  const { services } = context;
  const startedAt = services.clock.now();
  const unconfirmedSince = draft.unconfirmedSince ?? startedAt;
  if (startedAt - unconfirmedSince > SAFE_RETRY_PERIOD_MS) {
    await updateDraft(context, draft.id, getFailedFields('send_outcome_unknown'), [draft.state]);
    return;
  }
  const files = await findUploadFiles(services.files, draft);
  if (!files) {
    await updateDraft(context, draft.id, getFailedFields('attachment_missing'), [draft.state]);
    return;
  }

  const submission = getSubmission(draft);
  const sentMailbox = await findMailboxByRole(context.db, draft.accountId, 'SENT');
  const request = {
    idempotencyKey: submission.idempotencyKey,
    message: buildOutgoingMessage(draft, submission),
    sentMailbox: sentMailbox && !sentMailbox.isLocal ? sentMailbox.path : null,
  };

  // Stored before the request, in case its outcome never is: the app can be killed at any point.
  const { nextAttemptAt } = getBackoffFields(draft, startedAt);
  const sendingFields = { state: 'SENDING' as const, unconfirmedSince, nextAttemptAt };
  if (!(await updateDraft(context, draft.id, sendingFields, [draft.state]))) return;

  let response: Schemas['SendResponse'];
  try {
    response = await withAuthorization(context, draft.accountId, (headers) =>
      requestSend(services, headers, request, files),
    );
  } catch (error) {
    // Any other error comes from the keystore or from a response that is not JSON.
    const cause =
      error instanceof GatewayError
        ? error
        : new GatewayError({ code: 'internal_error', message: String(error) });
    await updateDraft(context, draft.id, getFieldsAfterError(draft, cause, services.clock.now()));
    if (cause !== error) throw error;
    return;
  }
  await updateDraft(context, draft.id, getSentFields(response));
}
