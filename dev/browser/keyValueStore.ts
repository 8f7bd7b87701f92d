import type { KeyValueStore } from '@/services/types';

/** Keeps values in localStorage as `<namespace>:<key>`. */
export function createLocalStore(namespace: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${namespace}:${key}`),
  };
}
