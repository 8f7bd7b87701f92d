import { millisecondsInWeek } from 'date-fns/constants';

import { GatewayError, type GatewayErrorCode } from '@/api/errors';
import { requestSend } from '@/api/outgoing';
import { findMailboxByRole } from '@/db/mailboxes';
import type { Draft, SendError } from '@/db/schema/drafts';

import type { MailContext } from '../context';
import { withAuthorization } from '../credentials';
import { updateDraft } from '../drafts/draftCommands';
import { getBackoffFields } from './backoff';
import { getSubmission } from './outboxCommands';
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

function getFailedFields(code: string, details: Partial<SendError> = {}): Partial<Draft> {
  const { host = null, refusedRecipients = [] } = details;
  return { state: 'FAILED', error: { code, host, refusedRecipients } };
}

function getFieldsAfterError(draft: Draft, error: GatewayError, now: number): Partial<Draft> {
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

/** Makes one attempt to send a QUEUED draft, and stores the outcome. */
export async function submitDraft(context: MailContext, draft: Draft): Promise<void> {
  const { services } = context;
  const unconfirmedSince = draft.unconfirmedSince ?? services.clock.now();
  if (services.clock.now() - unconfirmedSince > SAFE_RETRY_PERIOD_MS) {
    await updateDraft(context, draft.id, getFailedFields('send_outcome_unknown'), ['QUEUED']);
    return;
  }
  const files = await findUploadFiles(services.files, draft);
  if (!files) {
    await updateDraft(context, draft.id, getFailedFields('attachment_missing'), ['QUEUED']);
    return;
  }

  const submission = getSubmission(draft);
  const sentMailbox = await findMailboxByRole(context.db, draft.accountId, 'SENT');
  const request = {
    idempotencyKey: submission.idempotencyKey,
    message: buildOutgoingMessage(draft, submission),
    sentMailbox: sentMailbox && !sentMailbox.isLocal ? sentMailbox.path : null,
  };

  // Stored before the request, because the app can be killed at any point during it.
  const sendingFields = { state: 'SENDING' as const, unconfirmedSince };
  if (!(await updateDraft(context, draft.id, sendingFields, ['QUEUED']))) return;

  try {
    const response = await withAuthorization(context, draft.accountId, (headers) =>
      requestSend(services, headers, request, files),
    );
    await updateDraft(context, draft.id, {
      state: 'SENT',
      attemptCount: 0,
      error: null,
      result: { ...response, isRecorded: false },
    });
  } catch (error) {
    if (!(error instanceof GatewayError)) {
      await updateDraft(context, draft.id, getFailedFields('internal_error'));
      throw error;
    }
    await updateDraft(context, draft.id, getFieldsAfterError(draft, error, services.clock.now()));
  }
}
