import type { Clock, Unsubscribe } from '@/services/types';

export const TEST_NOW = Date.parse('2026-03-16T12:00:00Z');

/** Resolves after the promise chains that are already running, since no fake waits for I/O. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export class FakeClock implements Clock {
  private currentTime = TEST_NOW;
  private readonly timers = new Set<{ dueAt: number; callback: () => void }>();

  now = (): number => this.currentTime;

  schedule = (callback: () => void, delayMs: number): Unsubscribe => {
    const timer = { dueAt: this.currentTime + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Runs the timers that fall due, in order, and lets the work that each one starts finish. */
  async advance(durationMs: number): Promise<void> {
    const endTime = this.currentTime + durationMs;
    for (;;) {
      await flushPromises();
      const [next] = [...this.timers].sort((left, right) => left.dueAt - right.dueAt);
      if (!next || next.dueAt > endTime) break;
      this.timers.delete(next);
      this.currentTime = next.dueAt;
      next.callback();
    }
    this.currentTime = endTime;
  }
}
