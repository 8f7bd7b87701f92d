import { updateSearchIndex } from '@/db/search/searchIndex';

import { runInBackground, type SyncExtension } from '../context';

const LOCK_KEY = 'searchIndex';

/** Indexes mail at launch and as it is stored. */
export const searchIndexExtension: SyncExtension = {
  start({ db, changes, runExclusive }) {
    // Each concurrent update would queue one more batch ahead of every other query.
    const startUpdate = () => runInBackground(runExclusive(LOCK_KEY, () => updateSearchIndex(db)));
    startUpdate();
    return changes.subscribe((topic) => {
      if (topic === 'mail') startUpdate();
    });
  },
};
