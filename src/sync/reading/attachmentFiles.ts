import {
  deleteAttachmentFiles,
  insertAttachmentFile,
  listEvictableFiles,
  listOrphanedFiles,
} from '@/db/reading/attachments';
import type { Account } from '@/db/schema/accounts';
import type { Attachment } from '@/db/schema/messages';
import type { AttachmentFile } from '@/db/schema/reading';
import { getSafeFilename } from '@/lib/reading/attachmentNames';

import type { MailContext } from '../context';
import { getAccountDirectories } from '../storageKeys';

export const ATTACHMENT_CACHE_BYTES = 200 * 1024 * 1024;

/** Creates the file at `path`, whose parent directories may not exist yet. */
type FileWriter = (path: string) => Promise<void>;

/** Stores the content of `attachment` through `writeFile` and returns its path. */
export async function storeAttachmentFile(
  context: MailContext,
  account: Account,
  attachment: Attachment,
  writeFile: FileWriter,
): Promise<string> {
  const { files, clock } = context.services;
  const isEvictable = account.protocol !== 'POP';
  const { cache, durable } = getAccountDirectories(account.id);
  // A directory per attachment lets the file keep its own name in the share sheet.
  const directory = `${isEvictable ? cache : durable}/attachments/${attachment.id}`;
  const path = `${directory}/${getSafeFilename(attachment)}`;

  await writeFile(path);
  const file: AttachmentFile = {
    attachmentId: attachment.id,
    accountId: account.id,
    directory,
    sizeBytes: (await files.getSize(path)) ?? 0,
    lastUsedAt: clock.now(),
    isEvictable,
  };
  await context.db.transaction((tx) => insertAttachmentFile(tx, file, path));
  return path;
}

async function removeFiles(context: MailContext, files: AttachmentFile[]): Promise<void> {
  if (files.length === 0) return;
  for (const file of files) await context.services.files.remove(file.directory);
  const attachmentIds = files.map((file) => file.attachmentId);
  await context.db.transaction((tx) => deleteAttachmentFiles(tx, attachmentIds));
}

/** Removes the least recently used files past `ATTACHMENT_CACHE_BYTES`, but never the newest. */
export async function trimAttachmentCache(context: MailContext): Promise<void> {
  let totalBytes = 0;
  const excessFiles = (await listEvictableFiles(context.db)).filter((file, index) => {
    totalBytes += file.sizeBytes;
    return index > 0 && totalBytes > ATTACHMENT_CACHE_BYTES;
  });
  await removeFiles(context, excessFiles);
}

export async function removeOrphanedFiles(context: MailContext): Promise<void> {
  await removeFiles(context, await listOrphanedFiles(context.db));
}
