import { systemClock } from '@/services/systemClock';
import type { Clock, Unsubscribe } from '@/services/types';

/** The system clock, which an e2e test can stop to stay inside a time window such as Undo's. */
export class StoppableClock implements Clock {
  private stoppedAt: number | null = null;

  readonly now = (): number => this.stoppedAt ?? systemClock.now();

  readonly schedule = (callback: () => void, delayMs: number): Unsubscribe => {
    const dueAt = this.now() + delayMs;
    return systemClock.schedule(() => {
      if (this.stoppedAt === null || dueAt <= this.stoppedAt) callback();
    }, delayMs);
  };

  stop(): void {
    this.stoppedAt = this.now();
  }
}
