import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { ConsoleMessage, Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';
import { expect, test as base } from './fixtures';
import {
  emulateScreen,
  REGULAR_SCREEN,
  SMALL_SCREEN,
  SYSTEM_BARS_STYLE,
  type PhoneScreen,
} from './phoneScreens';

const LAYOUT_SETTLE_MS = 350;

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

export interface CaptureOptions {
  appearance: { screens: PhoneScreen[]; colorSchemes: ('dark' | 'light')[]; fontScale: number };
  /** Matches the console errors that a test provokes. */
  expectedError: RegExp | null;
}

export const test = base.extend<CaptureOptions & { capture: (name: string) => Promise<void> }>({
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

    await use(async (name) => {
      isCapturing = true;
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        for (const screen of screens) {
          await emulateScreen(page, session, screen);
          await page.waitForTimeout(LAYOUT_SETTLE_MS);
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
