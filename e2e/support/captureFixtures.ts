import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { ConsoleMessage, Locator, Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';
import { expect, test as base } from './fixtures';
import {
  emulateScreen,
  REGULAR_SCREEN,
  SMALL_SCREEN,
  SYSTEM_BARS_STYLE,
  type PhoneScreen,
} from './phoneScreens';

const RESIZE_DELAY_MS = 500;
const RENDER_DELAY_MS = 300;

/** Messages of the browser and of libraries, which the app's code does not cause. */
const THIRD_PARTY_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket connection to/,
  /GL Driver Message|software WebGL/,
  /^\[Reanimated\] Reduced motion setting/,
  /^props\.pointerEvents is deprecated/,
];

/** @gorhom/bottom-sheet causes this when the insets change under an open sheet. */
const INSET_CHANGE_MESSAGE = /^\[Reanimated\] Reading from `value` during component render/;

function isAppProblem(message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !THIRD_PARTY_MESSAGES.some((pattern) => pattern.test(message.text()))
  );
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // Keyboard scrolling is a browser concern; phones scroll with gestures.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)} ${nodes[0]?.failureSummary}`);
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => {
    const marginPx = 16;
    // scrollIntoView would also scroll the ancestors that a phone cannot scroll.
    let scrollView = element.parentElement;
    while (scrollView && getComputedStyle(scrollView).overflowY !== 'auto') {
      scrollView = scrollView.parentElement;
    }
    const offsetPx =
      element.getBoundingClientRect().top - (scrollView?.getBoundingClientRect().top ?? 0);
    scrollView?.scrollBy(0, offsetPx - marginPx);
  });
}

/** `scrollTarget` is scrolled to the top of its list on each screen size. */
type Capture = (name: string, scrollTarget?: Locator) => Promise<void>;

export interface CaptureOptions {
  appearance: { screens: PhoneScreen[]; colorSchemes: ('dark' | 'light')[]; fontScale: number };
  /** Matches the console errors that a test provokes. */
  expectedError: RegExp | null;
}

export const test = base.extend<CaptureOptions & { capture: Capture }>({
  appearance: [
    {
      screens: [SMALL_SCREEN, REGULAR_SCREEN],
      colorSchemes: ['dark', 'light'],
      fontScale: 1,
    },
    { option: true },
  ],
  expectedError: [null, { option: true }],

  phone: async ({ phone, appearance }, use) => {
    await phone.setDeviceState({ fontScale: appearance.fontScale });
    await use(phone);
  },
  /**
   * Saves the current screen in each size and colour scheme as
   * captures/<project>-<scheme>-<width>/<name>.png. Fails on a serious accessibility violation,
   * and on a console error or warning.
   */
  capture: async ({ page, appearance, expectedError }, use, { project }) => {
    const { screens, colorSchemes } = appearance;
    const session = await page.context().newCDPSession(page);
    await emulateScreen(page, session, REGULAR_SCREEN);
    const consoleProblems: string[] = [];
    let isCapturing = false;
    page.on('console', (message) => {
      if (isAppProblem(message) && !(isCapturing && INSET_CHANGE_MESSAGE.test(message.text()))) {
        consoleProblems.push(message.text());
      }
    });
    page.on('pageerror', (error) => consoleProblems.push(error.message));

    await use(async (name, scrollTarget) => {
      isCapturing = true;
      for (const screen of screens) {
        await emulateScreen(page, session, screen);
        await page.waitForTimeout(RESIZE_DELAY_MS);
        if (scrollTarget) {
          await scrollToTop(scrollTarget);
        }
        for (const colorScheme of colorSchemes) {
          await page.emulateMedia({ colorScheme });
          // The page receives the media change event in its next frame.
          await page.evaluate(() => new Promise(requestAnimationFrame));
          await page.waitForTimeout(RENDER_DELAY_MS);
          await expect(
            page.locator('[data-map-state]:not([data-map-state=idle]):visible'),
          ).toHaveCount(0);
          const variant = `${project.name}-${colorScheme}-${screen.width}`;
          await page.screenshot({
            path: path.join(PROJECT_DIRECTORY, 'captures', variant, `${name}.png`),
            style: SYSTEM_BARS_STYLE,
          });
        }
      }
      isCapturing = false;
      expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
    });

    expect(consoleProblems.filter((text) => !expectedError?.test(text))).toEqual([]);
  },
});

export { expect };
