import type { DatabaseDriver } from '@/services/types';

import type { DevCommands } from '../menu/devCommands';
import type { ContactsState } from './FakeContactsService';
import type { SystemCall } from './FakeSystemService';

/** What the dev menu and the e2e tests can do to the running preview. */
export interface PreviewBridge extends DevCommands {
  queryDatabase: DatabaseDriver['query'];
  navigate(path: string): void;
  listFilePaths(): string[];
  listSystemCalls(): SystemCall[];
  updateContacts(changes: Partial<ContactsState>): void;
  setForeground(isForeground: boolean): void;
  stopClock(): void;
}

declare global {
  interface Window {
    /** Exists once the app has started. */
    braid: PreviewBridge;
    /** Set by the e2e tests before the page loads. */
    braidTestOptions?: { gatewayUrl: string; hasDevMenu: boolean };
  }
}
