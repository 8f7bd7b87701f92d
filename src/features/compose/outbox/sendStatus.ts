import { requiresSignIn } from '@/api/errors';
import type { DraftSummary, SendError } from '@/db/schema/drafts';

export function isOutcomeUnknown(draft: DraftSummary): boolean {
  return draft.state === 'FAILED' && draft.error?.code === 'send_outcome_unknown';
}

function describeSendError(
  { code, host, refusedRecipients }: SendError,
  senderEmail: string,
): string {
  const refused = refusedRecipients.join(', ') || 'the recipients';
  const server = host ?? 'your mail server';
  if (requiresSignIn(code))
    return 'Your mail server didn’t accept your sign-in. Update it in Settings, then retry.';

  switch (code) {
    case 'send_outcome_unknown':
      return 'The connection dropped while sending, so this may have arrived. Check with the recipient before you send it again.';
    case 'partly_delivered':
      return `Sent to everyone except ${refused}. Check the address and try again.`;
    case 'recipients_refused':
      return `Your mail server refused ${refused}. Check the address and try again.`;
    case 'sender_refused':
      return `Your mail server doesn’t let this account send from ${senderEmail}. Choose another address.`;
    case 'message_refused':
      return 'Your mail server refused this message. Edit it or try again later.';
    case 'size_limit_exceeded':
      return 'This is too large for your mail server. Remove an attachment or make the photos smaller.';
    case 'attachment_missing':
      return 'An attachment is no longer on this phone. Remove it or add it again.';
    case 'tls_certificate_invalid':
      return `The certificate of ${server} isn’t trusted. Check the outgoing server in Settings.`;
    case 'tls_handshake_failed':
    case 'starttls_unavailable':
    case 'host_not_allowed':
    case 'operation_unsupported':
      return `Braid can’t send through ${server}. Check the outgoing server in Settings.`;
    case 'rate_limited':
      return 'You’ve sent a lot of mail in a short time. Try again later.';
    case 'host_not_found':
    case 'host_unreachable':
    case 'timeout':
      return `Couldn’t reach ${server}. Try again later.`;
    default:
      return 'Something went wrong while sending. Try again.';
  }
}

export function describeSendStatus(draft: DraftSummary, isOnline: boolean): string {
  if (draft.state === 'FAILED' && draft.error)
    return describeSendError(draft.error, draft.sender.email);
  if (draft.state === 'SENDING') return 'Sending…';
  if (!isOnline) return 'Sends when you’re back online';
  return draft.attemptCount > 0 ? 'Couldn’t connect. Braid will keep trying.' : 'Sending…';
}
