import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { Address, DmarcResult } from '@/lib/mailTypes';

import { accounts } from './accounts';
import { mailboxes } from './mailboxes';
import { threads } from './threads';

/** `seen`, `flagged` and `mailboxIds` are derived: the locations plus the pending actions. */
export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    threadId: text()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    /** Equal for copies of one message in several mailboxes of the account. */
    identityKey: text().notNull(),
    /** X-GM-MSGID or the POP UIDL. */
    stableId: text(),
    messageIdHeader: text(),
    inReplyTo: text(),
    references: text({ mode: 'json' }).$type<string[]>().notNull(),
    senderName: text(),
    senderEmail: text().notNull(),
    to: text({ mode: 'json' }).$type<Address[]>().notNull(),
    cc: text({ mode: 'json' }).$type<Address[]>().notNull(),
    bcc: text({ mode: 'json' }).$type<Address[]>().notNull(),
    replyTo: text({ mode: 'json' }).$type<Address[]>().notNull(),
    deliveredTo: text({ mode: 'json' }).$type<string[]>().notNull(),
    listId: text(),
    subject: text().notNull(),
    normalizedSubject: text().notNull(),
    date: integer().notNull(),
    headerDate: integer(),
    receivedAt: integer().notNull(),
    snippet: text().notNull(),
    sizeBytes: integer().notNull(),
    bodyRef: text(),
    dmarc: text().$type<DmarcResult>().notNull(),
    bimiSelector: text(),
    hasAttachment: integer({ mode: 'boolean' }).notNull(),
    seen: integer({ mode: 'boolean' }).notNull(),
    flagged: integer({ mode: 'boolean' }).notNull(),
    /** Empty while a permanent delete is pending. */
    mailboxIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [
    uniqueIndex('messages_identity').on(table.accountId, table.identityKey),
    index('messages_thread').on(table.threadId),
    index('messages_subject').on(table.accountId, table.normalizedSubject, table.date),
    index('messages_sender').on(table.senderEmail, table.date),
  ],
);

/** A row exists once the body is downloaded. */
export const messageBodies = sqliteTable('message_bodies', {
  messageId: text()
    .primaryKey()
    .references(() => messages.id, { onDelete: 'cascade' }),
  bodyHtml: text(),
  bodyText: text(),
  hasRemoteContent: integer({ mode: 'boolean' }).notNull(),
});

/** The server's state of one copy of a message, without any pending action. */
export const messageLocations = sqliteTable(
  'message_locations',
  {
    id: integer().primaryKey(),
    messageId: text()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    mailboxId: text()
      .notNull()
      .references(() => mailboxes.id, { onDelete: 'cascade' }),
    /** Null on POP, and on IMAP until a sync of the mailbox reports it. */
    uid: text(),
    seen: integer({ mode: 'boolean' }).notNull(),
    flagged: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    uniqueIndex('message_locations_uid').on(table.mailboxId, table.uid),
    index('message_locations_message').on(table.messageId),
  ],
);

export const attachments = sqliteTable(
  'attachments',
  {
    id: text().primaryKey(),
    messageId: text()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    partId: text().notNull(),
    filename: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    isInline: integer({ mode: 'boolean' }).notNull(),
    localPath: text(),
  },
  (table) => [index('attachments_message').on(table.messageId)],
);

/** Every UIDL that a POP account has stored. A row outlives its message, as a tombstone. */
export const popUidls = sqliteTable(
  'pop_uidls',
  {
    accountId: text()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    uidl: text().notNull(),
    isOnServer: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.uidl] })],
);

export type Message = typeof messages.$inferSelect;
export type StoredMessageBody = typeof messageBodies.$inferSelect;
export type StoredLocation = typeof messageLocations.$inferSelect;
export type Attachment = typeof attachments.$inferSelect;
