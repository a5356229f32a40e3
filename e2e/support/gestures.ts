import { expect, type Locator } from '@playwright/test';

const SWIPE_DISTANCE = 160;

/** Presses the centre of `target` and drags left by `distance`, without releasing. */
export async function dragLeft(
  target: Locator,
  distance: number,
): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 - distance, y + height / 2, { steps: 10 });
}

export async function swipeLeft(target: Locator): Promise<void> {
  await dragLeft(target, SWIPE_DISTANCE);
  await target.page().mouse.up();
}

/** Holds `target` until `result` is visible. A fixed delay would be too short on a slow machine. */
export async function longPressUntilVisible(
  target: Locator,
  result: Locator,
): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  await mouse.down();
  await expect(result).toBeVisible();
  await mouse.up();
}
