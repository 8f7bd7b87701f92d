import { createObservableFlag, type MutableFlag } from '@/services/observableFlag';
import type { FileService, KeyValueStore, Services } from '@/services/types';

import { FakeClock } from './FakeClock';
import { createSqliteDriver } from './sqliteDriver';

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  getItem = async (key: string): Promise<string | null> => this.items.get(key) ?? null;
  setItem = async (key: string, value: string): Promise<void> => void this.items.set(key, value);
  removeItem = async (key: string): Promise<void> => void this.items.delete(key);
}

function rejectUnsupported(name: string): Promise<never> {
  return Promise.reject(new Error(`The test must supply its own ${name}.`));
}

/** Keeps each file's content by path. An imported file holds its source URI. */
export function createFakeFileService(contentByPath = new Map<string, Buffer>()): FileService {
  return {
    getUri: (path) => `file:///container/${path}`,
    getSize: async (path) => contentByPath.get(path)?.length ?? null,
    importFile: async (sourceUri, path) => void contentByPath.set(path, Buffer.from(sourceUri)),
    writeBase64: async (path, base64) =>
      void contentByPath.set(path, Buffer.from(base64, 'base64')),
    readAssetBase64: async () => '',
    remove: async (path) => {
      for (const storedPath of contentByPath.keys()) {
        if (storedPath === path || storedPath.startsWith(`${path}/`)) {
          contentByPath.delete(storedPath);
        }
      }
    },
    download: () => rejectUnsupported('files.download'),
    upload: () => rejectUnsupported('files.upload'),
  };
}

export interface FakeServices extends Services {
  clock: FakeClock;
  isOnline: MutableFlag;
  isForeground: MutableFlag;
}

/** Real SQLite, and a phone that is online and in the foreground, whose user cancels every prompt. */
export function createFakeServices(): FakeServices {
  let uuidCount = 0;
  return {
    gatewayUrl: 'https://gateway.test',
    fetch: () => rejectUnsupported('fetch'),
    createWebSocket: () => {
      throw new Error('The test must supply its own createWebSocket.');
    },
    database: createSqliteDriver(),
    credentials: new FakeKeyValueStore(),
    storage: new FakeKeyValueStore(),
    contacts: {
      getPermission: async () => 'undetermined',
      requestPermission: async () => 'denied',
      listContacts: async () => [],
      deletePhotoFiles: async () => {},
    },
    files: createFakeFileService(),
    images: {
      pickImages: async () => [],
      pickSquareImage: async () => null,
      encodeImage: async (uri) => uri,
    },
    system: {
      shareFile: async () => {},
      copyText: async () => {},
      openInBrowser: async () => {},
      openExternalUrl: async () => {},
      openAppSettings: async () => {},
      playHaptic: () => {},
      delaySuspension: (operation) => operation(),
    },
    oauth: { authorize: async () => null },
    isOnline: createObservableFlag(true),
    isForeground: createObservableFlag(true),
    clock: new FakeClock(),
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
    HtmlView: () => null,
    DocumentView: null,
  };
}
