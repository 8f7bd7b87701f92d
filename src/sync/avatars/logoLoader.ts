import { GatewayError } from '@/api/errors';
import { MAX_DOMAINS_PER_REQUEST, requestLogos, watchLogos } from '@/api/logos';
import { listUnexpiredLogoDomains } from '@/db/avatars/brandLogos';
import { splitIntoChunks } from '@/lib/collections';
import type { Unsubscribe } from '@/services/types';

import { runInBackground, type MailContext } from '../context';
import { getAvatarStore } from './avatarStore';
import { areLogosEnabled, storeLogos } from './logoCache';

/** Collects the domains of the rows that appear together into one request. */
export const LOGO_BATCH_DELAY_MS = 80;
export const LOGO_RETRY_DELAY_MS = 60_000;

const LOCK_KEY = 'fetchLogos';

/** Fetches the requested logos that the cache lacks or holds expired. */
export class LogoLoader {
  private readonly context: MailContext;
  /** The domains that each open socket waits for, by the function that closes it. */
  private readonly watches = new Map<Unsubscribe, string[]>();
  private cancelBatch: Unsubscribe | null = null;
  private cancelRetry: Unsubscribe | null = null;
  private isStopped = false;

  constructor(context: MailContext) {
    this.context = context;
  }

  scheduleFetch(): void {
    this.cancelBatch ??= this.context.services.clock.schedule(() => {
      this.cancelBatch = null;
      runInBackground(this.context.runExclusive(LOCK_KEY, () => this.fetchMissingLogos()));
    }, LOGO_BATCH_DELAY_MS);
  }

  stop(): void {
    this.isStopped = true;
    this.cancelBatch?.();
    this.cancelRetry?.();
    for (const closeSocket of [...this.watches.keys()]) closeSocket();
  }

  private async fetchMissingLogos(): Promise<void> {
    const { gateway, services } = this.context;
    if (!services.isOnline.getValue() || !services.isForeground.getValue()) return;
    if (!(await areLogosEnabled(this.context))) return;

    const domains = await this.listMissingDomains();
    try {
      for (const batch of splitIntoChunks(domains, MAX_DOMAINS_PER_REQUEST)) {
        const { results, pendingDomains } = await requestLogos(gateway, batch);
        if (pendingDomains.length > 0) this.watchDomains(pendingDomains);
        await storeLogos(this.context, results);
      }
    } catch (error) {
      if (!(error instanceof GatewayError)) throw error;
      // Initials stay until the gateway answers.
      this.scheduleRetry();
    }
  }

  private async listMissingDomains(): Promise<string[]> {
    const { db, services } = this.context;
    const { requestedLogoDomains } = getAvatarStore(this.context).getState();
    const knownDomains = new Set([
      ...[...this.watches.values()].flat(),
      ...(await listUnexpiredLogoDomains(db, requestedLogoDomains, services.clock.now())),
    ]);
    return [...requestedLogoDomains].filter((domain) => !knownDomains.has(domain));
  }

  private watchDomains(domains: string[]): void {
    if (this.isStopped) return;
    let resultCount = 0;
    const closeSocket = watchLogos(this.context.services, domains, {
      onResult: (result) => {
        resultCount += 1;
        runInBackground(
          this.context.runExclusive(LOCK_KEY, () => storeLogos(this.context, [result])),
        );
      },
      onClose: () => {
        this.watches.delete(closeSocket);
        if (resultCount < domains.length) this.scheduleRetry();
      },
    });
    this.watches.set(closeSocket, domains);
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    this.cancelRetry ??= this.context.services.clock.schedule(() => {
      this.cancelRetry = null;
      this.scheduleFetch();
    }, LOGO_RETRY_DELAY_MS);
  }
}
