import { randomUUID } from 'node:crypto';

import MailComposer from 'nodemailer/lib/mail-composer';
import type { Options } from 'nodemailer/lib/mailer';

/** Nodemailer's message fields (from, to, subject, text, html, raw, …) and the stored state. */
export interface MessageSeed extends Options {
  date?: Date;
  seen?: boolean;
  flagged?: boolean;
}

export interface BuiltMessage {
  /** With angle brackets, as `inReplyTo` and `references` take it. */
  messageId: string;
  date: Date;
  rawMessage: Buffer;
}

export function getDateMinutesAgo(minutes: number): Date {
  return new Date(Date.now() - minutes * 60_000);
}

export function getDateDaysAgo(days: number): Date {
  return getDateMinutesAgo(days * 24 * 60);
}

export async function buildMessage(seed: MessageSeed, recipient: string): Promise<BuiltMessage> {
  const { messageId = `<${randomUUID()}@sender.test>`, date = new Date() } = seed;
  const composer = new MailComposer({
    from: 'Alex Chen <alex@sender.test>',
    to: recipient,
    subject: 'Hello',
    text: seed.html ? undefined : 'This is the body.',
    ...seed,
    messageId,
    date,
    newline: 'windows',
  });
  return { messageId, date, rawMessage: await composer.compile().build() };
}
