import type { CDPSession, Page } from '@playwright/test';

type Point = { x: number; y: number };

const MOVE_STEP_COUNT = 12;
const EVENT_INTERVAL_MS = 12;

/** Multi-touch input through the DevTools protocol; Playwright's own touchscreen can only tap. */
export class TouchScreen {
  private points: Point[] = [];
  private eventTime = 0;

  private constructor(private readonly session: CDPSession) {}

  /** `page` must belong to a context with `hasTouch`. */
  static async attachToPage(page: Page): Promise<TouchScreen> {
    return new TouchScreen(await page.context().newCDPSession(page));
  }

  async startTouch(points: Point[]): Promise<void> {
    this.points = points;
    await this.dispatchEvent('touchStart', points);
  }

  /** Moves each pointer in a straight line to its entry of `targets`. */
  async moveTouch(targets: Point[], stepCount = MOVE_STEP_COUNT): Promise<void> {
    for (let step = 1; step <= stepCount; step += 1) {
      const progress = step / stepCount;
      const points = targets.map((target, index) => {
        const { x, y } = this.points[index] ?? target;
        return { x: x + (target.x - x) * progress, y: y + (target.y - y) * progress };
      });
      await this.dispatchEvent('touchMove', points);
    }
    this.points = targets;
  }

  endTouch(): Promise<void> {
    return this.dispatchEvent('touchEnd', []);
  }

  private async dispatchEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    // Fixed intervals give a gesture the same velocity on a slow machine.
    this.eventTime = type === 'touchStart' ? Date.now() : this.eventTime + EVENT_INTERVAL_MS;
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
      timestamp: this.eventTime / 1000,
    });
  }
}
