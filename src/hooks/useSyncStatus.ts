import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { RevertNotice, SyncProgress } from '@/sync/context';

import { useMailContext } from './useMailContext';

export function useIsOnline(): boolean {
  const { isOnline } = useMailContext().services;
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}

/** By account id, while a sync that takes several pages runs. */
export function useSyncProgress(): Record<string, SyncProgress | undefined> {
  return useStore(useMailContext().syncProgress);
}

export function useRevertNotices(listener: (notice: RevertNotice) => void): void {
  const { revertNotices } = useMailContext();
  const onNotice = useEffectEvent(listener);
  useEffect(() => revertNotices.subscribe((notice) => onNotice(notice)), [revertNotices]);
}
