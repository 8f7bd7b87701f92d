import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AvatarSources } from '@/lib/avatars/resolveAvatar';
import type { ContactsPermission } from '@/services/types';

import type { MailContext } from '../context';

/** Every picture source, held in memory so that drawing a row needs no query. */
export interface AvatarState extends AvatarSources {
  /** Null until it is read. */
  contactsPermission: ContactsPermission | null;
  /** The sender domains of the eligible messages that were drawn since launch. */
  requestedLogoDomains: ReadonlySet<string>;
}

const stores = new WeakMap<MailContext, StoreApi<AvatarState>>();

export function getAvatarStore(context: MailContext): StoreApi<AvatarState> {
  const store = stores.get(context) ?? createAvatarStore();
  stores.set(context, store);
  return store;
}

export function requestLogo(context: MailContext, domain: string): void {
  const store = getAvatarStore(context);
  const { requestedLogoDomains } = store.getState();
  if (requestedLogoDomains.has(domain)) return;
  store.setState({ requestedLogoDomains: new Set(requestedLogoDomains).add(domain) });
}

export function reportBrokenImage(context: MailContext, uri: string): void {
  getAvatarStore(context).setState(({ brokenUris }) => ({
    brokenUris: new Set(brokenUris).add(uri),
  }));
}

function createAvatarStore(): StoreApi<AvatarState> {
  return createStore<AvatarState>(() => ({
    chosenPhotos: new Map(),
    contactPhotos: new Map(),
    logos: new Map(),
    brokenUris: new Set(),
    contactsPermission: null,
    requestedLogoDomains: new Set(),
  }));
}
