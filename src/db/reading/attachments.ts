import { desc, eq, isNull } from 'drizzle-orm';

import { inList, type Queryable } from '../database';
import { attachments, type Attachment } from '../schema/messages';
import { attachmentFiles, type AttachmentFile } from '../schema/reading';

export async function findAttachment(
  db: Queryable,
  attachmentId: string,
): Promise<Attachment | undefined> {
  const [attachment] = await db.select().from(attachments).where(eq(attachments.id, attachmentId));
  return attachment;
}

export function listMessageAttachments(db: Queryable, messageId: string): Promise<Attachment[]> {
  return db.select().from(attachments).where(eq(attachments.messageId, messageId));
}

export async function replaceMessageAttachments(
  db: Queryable,
  messageId: string,
  rows: Attachment[],
): Promise<void> {
  await db.delete(attachments).where(eq(attachments.messageId, messageId));
  if (rows.length > 0) await db.insert(attachments).values(rows);
}

export async function insertAttachmentFile(
  db: Queryable,
  file: AttachmentFile,
  localPath: string,
): Promise<void> {
  await db
    .insert(attachmentFiles)
    .values(file)
    .onConflictDoUpdate({ target: attachmentFiles.attachmentId, set: file });
  await db.update(attachments).set({ localPath }).where(eq(attachments.id, file.attachmentId));
}

export async function setAttachmentFileLastUsed(
  db: Queryable,
  attachmentId: string,
  lastUsedAt: number,
): Promise<void> {
  await db
    .update(attachmentFiles)
    .set({ lastUsedAt })
    .where(eq(attachmentFiles.attachmentId, attachmentId));
}

/** Returns the most recently used file first. */
export function listEvictableFiles(db: Queryable): Promise<AttachmentFile[]> {
  return db
    .select()
    .from(attachmentFiles)
    .where(eq(attachmentFiles.isEvictable, true))
    .orderBy(desc(attachmentFiles.lastUsedAt));
}

/** Returns the files whose message no longer exists. */
export async function listOrphanedFiles(db: Queryable): Promise<AttachmentFile[]> {
  const rows = await db
    .select({ file: attachmentFiles })
    .from(attachmentFiles)
    .leftJoin(attachments, eq(attachments.id, attachmentFiles.attachmentId))
    .where(isNull(attachments.id));
  return rows.map((row) => row.file);
}

export async function deleteAttachmentFiles(db: Queryable, attachmentIds: string[]): Promise<void> {
  await db.delete(attachmentFiles).where(inList(attachmentFiles.attachmentId, attachmentIds));
  await db
    .update(attachments)
    .set({ localPath: null })
    .where(inList(attachments.id, attachmentIds));
}
