import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ComposeMode, DraftAttachment, Quote } from '@/lib/compose/types';
import type { Address } from '@/lib/mailTypes';

import { accounts } from './accounts';
import { messages } from './messages';

/** Fixed when the user taps Send, so that every attempt submits the same message. */
export interface Submission {
  idempotencyKey: string;
  /** Set by Send again. Replaces `idempotencyKey` if the outcome of that key is still unknown. */
  resendKey?: string;
  messageIdHeader: string;
  date: number;
  /** The messages to archive once the send has succeeded. */
  archiveMessageIds: string[];
}

export interface SendError {
  /** A `GatewayErrorCode`, "partly_delivered" or "attachment_missing". */
  code: string;
  host: string | null;
  refusedRecipients: string[];
  /** The SMTP server's reply to a refused message. */
  serverReply: string | null;
}

export interface SendResult {
  refusedRecipients: string[];
  sentCopy: 'appended' | 'saved_by_provider' | 'not_stored';
  /** True once the Sent copy and the archive action are stored on the phone. */
  isRecorded: boolean;
}

export const drafts = sqliteTable(
  'drafts',
  {
    id: text().primaryKey(),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    mode: text().$type<ComposeMode>().notNull(),
    /** A copy of the identity, so that editing an alias does not change a queued message. */
    sender: text({ mode: 'json' }).$type<Address>().notNull(),
    to: text({ mode: 'json' }).$type<Address[]>().notNull(),
    cc: text({ mode: 'json' }).$type<Address[]>().notNull(),
    bcc: text({ mode: 'json' }).$type<Address[]>().notNull(),
    subject: text().notNull(),
    body: text().notNull(),
    signature: text().notNull(),
    attachments: text({ mode: 'json' }).$type<DraftAttachment[]>().notNull(),
    replyToMessageId: text().references(() => messages.id, { onDelete: 'set null' }),
    inReplyTo: text(),
    references: text({ mode: 'json' }).$type<string[]>().notNull(),
    updatedAt: integer().notNull(),

    /** AUTOSAVED until the user chooses Save draft; UPLOADED once the server has this revision. */
    saveState: text({ enum: ['AUTOSAVED', 'SAVED', 'UPLOADED'] }).notNull(),
    /** The copy in the server's Drafts mailbox. */
    serverMessageId: text().references(() => messages.id, { onDelete: 'set null' }),

    state: text({ enum: ['EDITING', 'QUEUED', 'SENDING', 'SENT', 'FAILED'] }).notNull(),
    submission: text({ mode: 'json' }).$type<Submission>(),
    /** The end of the undo window, or of the backoff after an attempt. */
    nextAttemptAt: integer().notNull().default(0),
    attemptCount: integer().notNull().default(0),
    /** The start of the first attempt that got no response, and so may have delivered. */
    unconfirmedSince: integer(),
    error: text({ mode: 'json' }).$type<SendError>(),
    result: text({ mode: 'json' }).$type<SendResult>(),

    /** Last, because it can be megabytes and lists do not read it. */
    quote: text({ mode: 'json' }).$type<Quote>(),
  },
  (table) => [index('drafts_state').on(table.state)],
);

export type Draft = typeof drafts.$inferSelect;
export type DraftSummary = Omit<Draft, 'quote'>;
