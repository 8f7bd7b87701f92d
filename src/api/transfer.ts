import type { Clock, HttpResult, TransferOptions } from '@/services/types';

import { REQUEST_TIMEOUT_MS } from './client';
import { GatewayError, parseErrorResponse } from './errors';

export interface TransferControls extends Partial<Pick<TransferOptions, 'signal' | 'onProgress'>> {
  /** Extends the timeout that starts when `transferredBytes` have been transferred. */
  getExtraTimeoutMs?(transferredBytes: number): number;
}

/**
 * Runs an upload or download and returns the response body. Rejects with a `GatewayError`, also
 * after `REQUEST_TIMEOUT_MS` without progress.
 */
export async function runTransfer(
  clock: Clock,
  transfer: (options: Pick<TransferOptions, 'signal' | 'onProgress'>) => Promise<HttpResult>,
  { signal, onProgress, getExtraTimeoutMs }: TransferControls,
): Promise<string> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let cancelTimeout = clock.schedule(abortTransfer, REQUEST_TIMEOUT_MS);
  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);

  function reportProgress(transferredBytes: number): void {
    cancelTimeout();
    const timeoutMs = REQUEST_TIMEOUT_MS + (getExtraTimeoutMs?.(transferredBytes) ?? 0);
    cancelTimeout = clock.schedule(abortTransfer, timeoutMs);
    onProgress?.(transferredBytes);
  }

  const { status, body } = await transfer({ signal: controller.signal, onProgress: reportProgress })
    .catch((cause: unknown) => {
      const message = 'The transfer was interrupted.';
      throw new GatewayError({ code: 'gateway_unreachable', message }, { cause });
    })
    .finally(() => {
      cancelTimeout();
      signal?.removeEventListener('abort', abortTransfer);
    });
  if (status !== 200) throw parseErrorResponse(status, body);
  return body;
}
