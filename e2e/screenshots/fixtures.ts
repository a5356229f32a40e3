import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import demoAccounts from '../../dev/demo-accounts.json';
import type { Schemas } from '../../src/services/api/Api';
import { test as base, expect } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const LARGE_PHONE = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** Insets, measured widths and virtualized lists each update a few frames after a resize. */
const LAYOUT_DELAY_MS = 400;

/** Tests share this account, so they must not change it. */
export const DEMO_CREDENTIALS = demoAccounts.withHistory;

interface CaptureOptions {
  /** Scrolls `anchor` to this position of its scroll view. */
  scrollTo?: ScrollLogicalPosition;
  /** Runs before each variant, for a state that does not last, such as a toast. */
  enterState?: () => Promise<unknown>;
  isLargePhoneOnly?: boolean;
}

/** Saves the state that `anchor` identifies, on both phones and in both colour schemes. */
type CaptureState = (
  name: string,
  anchor: Locator,
  options?: CaptureOptions,
) => Promise<void>;

async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: 1000 }),
    );
  });
}

async function captureColorSchemes(
  name: string,
  anchor: Locator,
  { scrollTo, enterState }: CaptureOptions,
): Promise<void> {
  const page = anchor.page();
  const { width, height } = page.viewportSize()!;
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    if (enterState) {
      await enterState();
      // A trial action waits until `anchor` has stopped moving.
      await anchor.hover({ trial: true });
    }
    await expect(anchor).toBeVisible();
    await anchor.scrollIntoViewIfNeeded();
    if (scrollTo) {
      await anchor.evaluate(
        (element, block) => element.scrollIntoView({ block }),
        scrollTo,
      );
    }
    await waitForPaint(page);
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        `${width}x${height}-${colorScheme}`,
        `${name}.png`,
      ),
    });
  }
}

export const test = base.extend<{ captureState: CaptureState }>({
  captureState: async ({ page, context }, provide) => {
    const session = await context.newCDPSession(page);

    async function emulatePhone({
      insets,
      ...size
    }: typeof LARGE_PHONE): Promise<void> {
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(size);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    }

    await emulatePhone(LARGE_PHONE);
    await provide(async (name, anchor, options = {}) => {
      await captureColorSchemes(name, anchor, options);
      if (!options.isLargePhoneOnly) {
        await emulatePhone(SMALL_PHONE);
        await captureColorSchemes(name, anchor, options);
        await emulatePhone(LARGE_PHONE);
      }
    });
  },
});

/** Leaves the requests that match `urlGlob` without a response. */
export async function stallRequests(
  page: Page,
  urlGlob: string,
): Promise<void> {
  await page.route(urlGlob, () => {});
}

/** Edits the questions that `page` downloads. A publish would also affect the tests that run in parallel. */
export async function interceptQuestions(
  page: Page,
  mapQuestion: (question: Schemas['Question']) => object,
): Promise<void> {
  await page.route('**/content', async route => {
    const response = await route.fetch();
    const content: Schemas['ContentResponse'] = await response.json();
    await route.fulfill({
      response,
      json: { ...content, questions: content.questions.map(mapQuestion) },
    });
  });
}
