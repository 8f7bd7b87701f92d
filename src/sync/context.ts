import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createGatewayClient, type GatewayClient } from '@/api/client';
import { createDatabase, type Database } from '@/db/database';
import type { Account } from '@/db/schema/accounts';
import type { ActionKind } from '@/lib/pendingActionTypes';
import type { Services, Unsubscribe } from '@/services/types';

import { createEmitter, type Emitter } from './events';

/** Lets a feature take part in the engine's life cycle. No hook runs under the account's lock. */
export interface SyncExtension {
  /** Runs at launch. The returned function runs at shutdown. */
  start?(context: MailContext): Unsubscribe;
  /** Runs after each successful sync of `account`. */
  afterSync?(context: MailContext, account: Account): Promise<void>;
  /** Runs while the account's rows still exist. */
  beforeAccountDeletion?(context: MailContext, account: Account): Promise<void>;
}

export interface SyncProgress {
  storedCount: number;
  totalCount: number;
}

/** Reports a pending action that failed for good and whose local change was reverted. */
export interface RevertNotice {
  accountId: string;
  kind: ActionKind;
  messageCount: number;
}

export interface MailContext {
  services: Services;
  db: Database;
  gateway: GatewayClient;
  extensions: SyncExtension[];
  /**
   * Carries the topic of each committed write. Queries whose key starts with the topic refetch.
   * The engine's topics are "accounts", "mail", "settings", "pendingActions", and
   * "accountDeletion", which refetches every query.
   */
  changes: Emitter<string>;
  /** Carries the id of an account that the scheduler should sync now. */
  syncRequests: Emitter<string>;
  revertNotices: Emitter<RevertNotice>;
  /** By account id, while a sync that takes several pages runs. */
  syncProgress: StoreApi<Record<string, SyncProgress | undefined>>;
  /** By account id. A change shows that a response requested without the lock may be stale. */
  confirmedActionCounts: Map<string, number>;
  /** Runs the operations that share `key` one at a time. Sync and flush use the account id. */
  runExclusive<Result>(key: string, operation: () => Promise<Result>): Promise<Result>;
}

export function createMailContext(
  services: Services,
  extensions: SyncExtension[] = [],
): MailContext {
  const mutexes = new Map<string, Mutex>();
  return {
    services,
    db: createDatabase(services.database),
    gateway: createGatewayClient(services),
    extensions,
    changes: createEmitter(),
    syncRequests: createEmitter(),
    revertNotices: createEmitter(),
    syncProgress: createStore(() => ({})),
    confirmedActionCounts: new Map(),
    runExclusive: (key, operation) => {
      const mutex = mutexes.get(key) ?? new Mutex();
      mutexes.set(key, mutex);
      return mutex.runExclusive(operation);
    },
  };
}

/** Starts work that nothing awaits, and logs its failure. */
export function runInBackground(operation: Promise<unknown>): void {
  operation.catch((error: unknown) => console.error('A background operation failed.', error));
}
