import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A point, or the centre of an element. */
type Target = Point | Locator;

export interface SwipeOptions {
  /** Keeps the finger down until `release` is called. */
  hold?: boolean;
  /** Lifts the finger while it moves. By default it stops first, so the swipe has no velocity. */
  fling?: boolean;
}

const STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;
const STOP_DURATION_MS = 150;
const LONG_PRESS_DURATION_MS = 800;
const EDGE_OFFSET = 6;

/** Sends real touch events through the DevTools protocol. */
export class Touch {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  /** Also reaches elements inside a message body, which `locator.click()` does not. */
  async tap(target: Target): Promise<void> {
    const { x, y } = await this.resolvePoint(target);
    await this.page.touchscreen.tap(x, y);
  }

  async longPress(target: Target): Promise<void> {
    await this.dispatchTouch('touchStart', await this.resolvePoint(target));
    await this.page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await this.release();
  }

  /** Negative offsets move left and up. */
  async swipe(target: Target, offset: Partial<Point>, options: SwipeOptions = {}): Promise<void> {
    const start = await this.resolvePoint(target);
    const { x = 0, y = 0 } = offset;
    await this.dispatchTouch('touchStart', start);
    for (let step = 1; step <= STEP_COUNT; step++) {
      const progress = step / STEP_COUNT;
      await this.page.waitForTimeout(FRAME_DURATION_MS);
      await this.dispatchTouch('touchMove', {
        x: start.x + x * progress,
        y: start.y + y * progress,
      });
    }
    if (!options.fling) await this.stopFinger({ x: start.x + x, y: start.y + y });
    if (!options.hold) await this.release();
  }

  swipeFromLeftEdge(distance = 260, options?: SwipeOptions): Promise<void> {
    return this.swipe({ x: EDGE_OFFSET, y: 400 }, { x: distance }, options);
  }

  async release(): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Velocity trackers discard their earlier samples when a move follows a pause. */
  private async stopFinger({ x, y }: Point): Promise<void> {
    await this.page.waitForTimeout(STOP_DURATION_MS);
    await this.dispatchTouch('touchMove', { x: x + 0.1, y: y + 0.1 });
  }

  private async dispatchTouch(type: 'touchStart' | 'touchMove', point: Point): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }

  private async resolvePoint(target: Target): Promise<Point> {
    if ('x' in target) return target;
    // This also waits until the element has stopped moving.
    await target.scrollIntoViewIfNeeded();
    const box = await target.boundingBox();
    if (!box) throw new Error(`${target} is not visible`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }
}
