import type { CDPSession, Page, ViewportSize } from '@playwright/test';

export interface PhoneScreen extends ViewportSize {
  safeAreaInsets: { top: number; bottom: number };
}

/** A status bar, and no notch or home indicator. */
export const SMALL_SCREEN: PhoneScreen = {
  width: 320,
  height: 568,
  safeAreaInsets: { top: 20, bottom: 0 },
};

export const REGULAR_SCREEN: PhoneScreen = {
  width: 390,
  height: 844,
  safeAreaInsets: { top: 47, bottom: 34 },
};

/** Draws the notch and the home indicator. Both have a height of 0 without a bottom inset. */
export const SYSTEM_BARS_STYLE = `
  html::before, html::after { content: ''; position: fixed; z-index: 2147483647; inset-inline: 31% }
  html::before {
    top: 0;
    height: min(env(safe-area-inset-bottom), 32px);
    border-radius: 0 0 20px 20px;
    background: black;
  }
  html::after {
    bottom: 8px;
    height: min(env(safe-area-inset-bottom), 5px);
    border-radius: 3px;
    background: gray;
  }`;

/** Runs in the page. The web safe-area provider renders new insets after a CSS transition ends. */
async function waitForInsetTransitions(): Promise<void> {
  const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
  await Promise.allSettled(transitions.map(({ finished }) => finished));
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
}

export async function emulateScreen(
  page: Page,
  session: CDPSession,
  { safeAreaInsets, ...viewport }: PhoneScreen,
): Promise<void> {
  // An open @gorhom/bottom-sheet modal applies a new top inset only at the next resize.
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  await page.evaluate(waitForInsetTransitions);
  await page.setViewportSize(viewport);
}
