import type { Locator, Page } from '@playwright/test';
import { centreOf } from './phone.ts';

interface Point {
  x: number;
  y: number;
}

const GAP_SECONDS = 0.15;
const latestSeconds = new WeakMap<Page, number>();

/** Taps that are dated 150 ms apart, however slow the machine is, and long after any before them. */
export async function tapQuickly(page: Page, ...points: Point[]) {
  const input = await page.context().newCDPSession(page);
  let timestamp = Math.max(Date.now() / 1000, latestSeconds.get(page) ?? 0) + 1;
  for (const point of points) {
    timestamp += GAP_SECONDS;
    await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: timestamp + 0.05 });
    // The next tap must meet whatever this one has put on the screen.
    await page.waitForTimeout(GAP_SECONDS * 1000);
  }
  latestSeconds.set(page, timestamp);
}

export async function doubleTap(target: Locator) {
  await target.click({ trial: true });
  const { x, y } = await centreOf(target);
  await tapQuickly(target.page(), { x, y }, { x: x + 3, y: y + 4 });
}

/** Puts a finger down and leaves it there. Returns a function that takes it off without tapping. */
export async function restFingerOn(target: Locator) {
  const { mouse } = target.page();
  const { x, y } = await centreOf(target);
  await mouse.move(x, y);
  await mouse.down();
  return async () => {
    await mouse.move(x + 20, y);
    await mouse.up();
  };
}
