import { getSettings } from '@/db/settings';
import { getPhotoKey } from '@/lib/avatars/resolveAvatar';
import type { ContactsService } from '@/services/types';

import type { MailContext } from '../context';
import { getAvatarStore } from './avatarStore';

export const CONTACT_PAGE_SIZE = 500;

/** Rebuilds the index, or empties it if access is gone or pictures are off. Never prompts. */
export function refreshContactPhotos(context: MailContext): Promise<void> {
  const { contacts } = context.services;
  const store = getAvatarStore(context);
  return context.runExclusive('contactPhotos', async () => {
    const contactsPermission = await contacts.getPermission();
    store.setState({ contactsPermission });
    const { showAvatars } = await getSettings(context.db);
    const hasAccess = contactsPermission === 'granted' || contactsPermission === 'limited';
    const showsPhotos = showAvatars && hasAccess;
    // While no row draws a photo file, the copies of contacts that are no longer shared can go.
    if (!showsPhotos || store.getState().contactPhotos.size === 0)
      await contacts.deletePhotoFiles();
    const contactPhotos = showsPhotos ? await buildPhotoIndex(contacts) : new Map();
    // Reading the contacts rewrites photo files that the system had evicted, so they get a retry.
    store.setState({ contactPhotos, brokenUris: new Set() });
  });
}

/** Shows the system prompt. */
export async function requestContactPhotos(context: MailContext): Promise<void> {
  await context.services.contacts.requestPermission();
  await refreshContactPhotos(context);
}

async function buildPhotoIndex(contacts: ContactsService): Promise<Map<string, string>> {
  const photoUris = new Map<string, string>();
  for (let offset = 0; ; offset += CONTACT_PAGE_SIZE) {
    const page = await contacts.listContacts(offset, CONTACT_PAGE_SIZE);
    for (const { emails, photoUri } of page) {
      if (photoUri === null) continue;
      for (const email of emails) photoUris.set(getPhotoKey(email), photoUri);
    }
    if (page.length < CONTACT_PAGE_SIZE) return photoUris;
  }
}
