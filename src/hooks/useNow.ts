import { add, startOfDay, startOfMinute } from 'date-fns';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/services/ServicesProvider';
import type { Unsubscribe } from '@/services/types';

const PRECISIONS = {
  minute: { truncate: startOfMinute, step: { minutes: 1 } },
  day: { truncate: startOfDay, step: { days: 1 } },
};

/** Returns the start of the current minute or day, and renders again when it changes. */
export function useNow(precision: keyof typeof PRECISIONS): number {
  const { clock, isForeground } = useServices();
  const { truncate, step } = PRECISIONS[precision];

  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelTimer: Unsubscribe | undefined;
      function restartTimer(): void {
        cancelTimer?.();
        const now = clock.now();
        cancelTimer = clock.schedule(restartTimer, add(truncate(now), step).getTime() - now);
        onChange();
      }
      restartTimer();
      // Timers do not run while the app is suspended.
      const unsubscribe = isForeground.subscribe(restartTimer);
      return () => {
        cancelTimer?.();
        unsubscribe();
      };
    },
    [clock, isForeground, truncate, step],
  );

  return useSyncExternalStore(subscribe, () => truncate(clock.now()).getTime());
}
