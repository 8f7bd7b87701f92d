import { updateSearchIndex } from '@/db/search/searchIndex';

import { runInBackground, type SyncExtension } from '../context';

/** Indexes mail as it is stored, so that the next search finds the queue almost empty. */
export const searchIndexExtension: SyncExtension = {
  start: ({ db, changes }) =>
    changes.subscribe((topic) => {
      if (topic === 'mail') runInBackground(updateSearchIndex(db));
    }),
};
