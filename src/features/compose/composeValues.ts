import { array, object, ValidationError } from 'yup';

import { isValidEmail } from '@/lib/addresses';
import { getSizeLevel } from '@/lib/compose/attachments';
import { listRecipients, mapRecipients, parseRecipients } from '@/lib/compose/recipients';
import { addRecipients } from '@/lib/compose/reply';
import type { DraftContent, RecipientField, Recipients } from '@/lib/compose/types';

const MAX_RECIPIENTS_PER_FIELD = 500;

export interface ComposeValues extends DraftContent {
  /** What is typed in each recipient field and is not a chip yet. */
  typedText: Record<RecipientField, string>;
}

export function toComposeValues(content: DraftContent): ComposeValues {
  const { mode, accountId, sender, to, cc, bcc, subject, body, signature, quote, attachments } =
    content;
  const typedText = { to: '', cc: '', bcc: '' };
  return {
    mode,
    accountId,
    sender,
    to,
    cc,
    bcc,
    subject,
    body,
    signature,
    quote,
    attachments,
    typedText,
  };
}

export function toDraftContent({ typedText, ...content }: ComposeValues): DraftContent {
  const typedRecipients = mapRecipients((field) => parseRecipients(typedText[field]));
  return { ...content, ...addRecipients(content, typedRecipients) };
}

/** Equal for two values that differ only in which attachments have been downloaded. */
export function getEditFingerprint({ quote, attachments, ...values }: ComposeValues): string {
  const attachmentKeys = attachments.map(({ id, isReduced }) => [id, isReduced]);
  return JSON.stringify([values, attachmentKeys, quote !== null]);
}

const recipientListSchema = array()
  .max(MAX_RECIPIENTS_PER_FIELD, `You can add up to ${MAX_RECIPIENTS_PER_FIELD} people here.`)
  .test('valid-emails', (recipients = [], { createError }) => {
    const invalid = recipients.find(({ email }) => !isValidEmail(email));
    return !invalid || createError({ message: () => `“${invalid.email}” isn’t an email address.` });
  });

const sendSchema = object({
  to: recipientListSchema.test(
    'has-recipient',
    'Add at least one recipient.',
    (_, { parent }) => listRecipients(parent as Recipients).length > 0,
  ),
  cc: recipientListSchema,
  bcc: recipientListSchema,
  attachments: array()
    .test(
      'size-limit',
      'Attachments are over the 25 MB limit.',
      (attachments = []) => getSizeLevel(attachments) !== 'overLimit',
    )
    .test('downloaded', 'Some attachments haven’t downloaded yet.', (attachments = []) =>
      attachments.every(({ path }) => path !== null),
    ),
});

export type SendErrors = Partial<Record<RecipientField | 'attachments', string>>;

/** Returns the message for each field that prevents sending, or undefined if none does. */
export function findSendErrors(content: DraftContent): SendErrors | undefined {
  try {
    sendSchema.validateSync(content, { abortEarly: false, strict: true });
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}
