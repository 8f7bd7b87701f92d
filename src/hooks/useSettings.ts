import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Settings } from '@/db/schema/settings';
import { DEFAULT_SETTINGS, getSettings } from '@/db/settings';
import { updateSettings } from '@/sync/settings';

import { useMailContext } from './useMailContext';

/** Returns undefined until the stored settings are read. */
export function useStoredSettings(): Settings | undefined {
  const { db } = useMailContext();
  return useQuery({ queryKey: ['settings'], queryFn: () => getSettings(db) }).data;
}

/** Returns the defaults until the stored settings are read. */
export function useSettings(): Settings {
  return useStoredSettings() ?? DEFAULT_SETTINGS;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const context = useMailContext();
  return useCallback((changes) => updateSettings(context, changes), [context]);
}
