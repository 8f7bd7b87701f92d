import { runInBackground, type SyncExtension } from '../context';
import { removeOrphanedFiles } from './attachmentFiles';
import { downloadPopMessages } from './downloadPopMessages';

/** Completes POP messages, and removes the files of deleted mail. */
export const readingExtension: SyncExtension = {
  async afterSync(context, account) {
    if (account.protocol === 'POP') runInBackground(downloadPopMessages(context, account.id));
    await removeOrphanedFiles(context);
  },
};
