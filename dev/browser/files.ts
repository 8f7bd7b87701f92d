import { Asset } from 'expo-asset';

import type { FileService } from '@/services/types';

import { sendRequest } from './sendRequest';

export interface FakeFileService extends FileService {
  listPaths(): string[];
}

const CACHE_NAME = 'braid-files';

function toCacheKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

function toPath(cacheKey: Request): string {
  return decodeURIComponent(new URL(cacheKey.url).pathname.slice(1));
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Persists files in Cache Storage. `getUri` is synchronous, so each also has an object URL. */
export async function openFileService(shouldClear: boolean): Promise<FakeFileService> {
  if (shouldClear) await caches.delete(CACHE_NAME);
  const cache = await caches.open(CACHE_NAME);
  const files = new Map<string, { blob: Blob; uri: string }>();

  function registerBlob(path: string, blob: Blob): void {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await cache.put(toCacheKey(path), new Response(blob));
    registerBlob(path, blob);
  }

  for (const key of await cache.keys()) {
    const response = await cache.match(key);
    if (response) registerBlob(toPath(key), await response.blob());
  }

  return {
    listPaths: () => [...files.keys()],
    getUri: (path) => files.get(path)?.uri ?? 'data:,',
    getSize: async (path) => files.get(path)?.blob.size ?? null,
    importFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),

    async writeBase64(path, contentBase64) {
      const bytes = Uint8Array.from(atob(contentBase64), (character) => character.charCodeAt(0));
      await writeBlob(path, new Blob([bytes]));
    },

    async readAssetBase64(assetModule) {
      return encodeBase64(await fetchBlob(Asset.fromModule(assetModule).uri));
    },

    async remove(path) {
      const directoryPrefix = path.endsWith('/') ? path : `${path}/`;
      for (const filePath of [...files.keys()]) {
        if (filePath !== path && !filePath.startsWith(directoryPrefix)) continue;
        files.delete(filePath);
        await cache.delete(toCacheKey(filePath));
      }
    },

    async download(path, options) {
      const { status, body } = await sendRequest('GET', null, options);
      if (status >= 300) return { status, body: await body.text() };
      await writeBlob(path, body);
      return { status, body: '' };
    },

    async upload(form, options) {
      const formData = new FormData();
      for (const [name, value] of Object.entries(form.fields)) formData.append(name, value);
      for (const { fieldName, path } of form.files) {
        const file = files.get(path);
        if (!file) throw new Error(`No file exists at path "${path}"`);
        formData.append(fieldName, file.blob);
      }
      const { status, body } = await sendRequest('POST', formData, options);
      return { status, body: await body.text() };
    },
  };
}
