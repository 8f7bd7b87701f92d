import { millisecondsInMinute } from 'date-fns/constants';

import type { Draft } from '@/db/schema/drafts';

const INITIAL_DELAY_MS = 5000;
const MAX_DELAY_MS = 15 * millisecondsInMinute;

/** The fields that count a failed attempt and delay the next one. */
export function getBackoffFields(
  { attemptCount }: Pick<Draft, 'attemptCount'>,
  now: number,
): Pick<Draft, 'attemptCount' | 'nextAttemptAt'> {
  return {
    attemptCount: attemptCount + 1,
    nextAttemptAt: now + Math.min(INITIAL_DELAY_MS * 2 ** attemptCount, MAX_DELAY_MS),
  };
}
