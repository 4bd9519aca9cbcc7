import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { ConsoleMessage, Page, ViewportSize } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';
import { expect, test as base } from './fixtures';

const SMALL_VIEWPORT = { width: 320, height: 568 };
export const REGULAR_VIEWPORT = { width: 390, height: 844 };
const LAYOUT_SETTLE_MS = 350;

/** Messages of the browser and of libraries, which the app's code does not cause. */
const THIRD_PARTY_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket connection to/,
  /GL Driver Message|software WebGL/,
  /^\[Reanimated\] Reduced motion setting/,
  /^props\.pointerEvents is deprecated/,
];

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
  appearance: { viewports: ViewportSize[]; colorSchemes: ('dark' | 'light')[]; fontScale: number };
}

export const test = base.extend<CaptureOptions & { capture: (name: string) => Promise<void> }>({
  appearance: [
    {
      viewports: [SMALL_VIEWPORT, REGULAR_VIEWPORT],
      colorSchemes: ['dark', 'light'],
      fontScale: 1,
    },
    { option: true },
  ],

  phone: async ({ phone, appearance }, use) => {
    await phone.setDeviceState({ fontScale: appearance.fontScale });
    await use(phone);
  },
  /**
   * Saves the current screen in each size and colour scheme as
   * captures/<project>-<scheme>-<width>/<name>.png. Fails on a serious accessibility violation,
   * and on a console error or warning.
   */
  capture: async ({ page, appearance }, use, { project }) => {
    const { viewports, colorSchemes } = appearance;
    const consoleProblems: string[] = [];
    page.on('console', (message) => isAppProblem(message) && consoleProblems.push(message.text()));
    page.on('pageerror', (error) => consoleProblems.push(error.message));

    await use(async (name) => {
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        for (const viewport of viewports) {
          await page.setViewportSize(viewport);
          await page.waitForTimeout(LAYOUT_SETTLE_MS);
          await expect(
            page.locator('[data-map-state]:not([data-map-state=idle]):visible'),
          ).toHaveCount(0);
          const variant = `${project.name}-${colorScheme}-${viewport.width}`;
          await page.screenshot({
            path: path.join(PROJECT_DIRECTORY, 'captures', variant, `${name}.png`),
          });
        }
      }
      expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
    });

    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
