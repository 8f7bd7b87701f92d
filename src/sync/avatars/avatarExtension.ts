import { getSettings } from '@/db/settings';

import { runInBackground, type SyncExtension } from '../context';
import { getAvatarStore } from './avatarStore';
import { loadChosenPhotos, removePhoto } from './chosenPhotos';
import { refreshContactPhotos } from './contactPhotos';
import { loadLogos, removeAccountLogos } from './logoCache';
import { LogoLoader } from './logoLoader';

/** Keeps the picture sources current. */
export const avatarExtension: SyncExtension = {
  start(context) {
    const { isForeground, isOnline } = context.services;
    const store = getAvatarStore(context);
    const logoLoader = new LogoLoader(context);
    let appliedShowAvatars: boolean | undefined;

    async function applySettings() {
      const { showAvatars } = await getSettings(context.db);
      const hasChanged = showAvatars !== appliedShowAvatars;
      appliedShowAvatars = showAvatars;
      logoLoader.scheduleFetch();
      await loadLogos(context);
      if (hasChanged) await refreshContactPhotos(context);
    }

    function refreshOnForeground(isActive: boolean) {
      if (!isActive) return;
      logoLoader.scheduleFetch();
      runInBackground(refreshContactPhotos(context));
    }

    runInBackground(loadChosenPhotos(context));
    runInBackground(applySettings());
    const subscriptions = [
      isForeground.subscribe(refreshOnForeground),
      isOnline.subscribe(() => logoLoader.scheduleFetch()),
      context.changes.subscribe((topic) => {
        if (topic === 'settings') runInBackground(applySettings());
      }),
      store.subscribe((state, previous) => {
        if (state.requestedLogoDomains !== previous.requestedLogoDomains) {
          logoLoader.scheduleFetch();
        }
      }),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      logoLoader.stop();
    };
  },

  async beforeAccountDeletion(context, account) {
    await removeAccountLogos(context, account.id);
    await removePhoto(context, account.email);
  },
};
