import { requireOptionalNativeModule } from 'expo';

import type { SystemService } from '../types';

export interface BackgroundExecutionModule {
  beginTask(name: string): Promise<void>;
  endTask(name: string): Promise<void>;
}

/** `nativeModule` is modules/background-execution. It is null on Android and in Expo Go. */
export function createSuspensionDelay(
  nativeModule = requireOptionalNativeModule<BackgroundExecutionModule>('BackgroundExecution'),
): SystemService['delaySuspension'] {
  let taskCount = 0;
  return async (operation) => {
    const name = `braid-${++taskCount}`;
    await nativeModule?.beginTask(name);
    try {
      await operation();
    } finally {
      await nativeModule?.endTask(name);
    }
  };
}
