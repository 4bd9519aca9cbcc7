/** Writes the logo's SVG, and the app icons and splash images rendered from it, to assets/. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/chromium';
import { logo } from '../../src/theme/artwork';
import { darkColors } from '../../src/theme/colors';
import { PROJECT_DIRECTORY } from './paths';

const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');
const IMAGE_SIZE_PX = 1024;
/** Android may mask everything outside a centred circle of 66/108 of the image. */
const ADAPTIVE_MARK_SCALE = 0.58;
/** Android 12 and later mask the splash image with a circle. */
const SPLASH_TILE_SCALE = 0.8;
const DARK_GRADIENT = [darkColors.highlight, darkColors.page];

function drawTile([startColor, endColor]: readonly string[], cornerRadius: number): string {
  return `<linearGradient id="tile" x2="1" y2="1"><stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/></linearGradient>
<rect width="100" height="100" rx="${cornerRadius}" fill="url(#tile)"/>`;
}

function drawMark(color: string): string {
  return `<path d="${logo.pinPath}" fill="${color}" fill-rule="evenodd"/>
<path d="${logo.routePath}" fill="none" stroke="${color}" stroke-width="${logo.routeWidth}" stroke-linecap="round"/>`;
}

function scaleAboutCenter(content: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${content}</g>`;
}

function wrapInSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">\n${content}\n</svg>\n`;
}

const lightMark = drawMark(logo.foreground);
const darkMark = drawMark(darkColors.onHighlightAccent);
const lightLogo =
  drawTile(logo.gradient, logo.cornerRadius) + scaleAboutCenter(lightMark, logo.markScale);

const IMAGES: Record<string, string> = {
  'icon.png': drawTile(logo.gradient, 0) + scaleAboutCenter(lightMark, logo.markScale),
  'icon-dark.png': drawTile(DARK_GRADIENT, 0) + scaleAboutCenter(darkMark, logo.markScale),
  'adaptive-icon.png': scaleAboutCenter(lightMark, ADAPTIVE_MARK_SCALE),
  'adaptive-icon-monochrome.png': scaleAboutCenter(drawMark('black'), ADAPTIVE_MARK_SCALE),
  'splash.png': scaleAboutCenter(lightLogo, SPLASH_TILE_SCALE),
  'splash-dark.png': scaleAboutCenter(darkMark, SPLASH_TILE_SCALE),
};

async function main(): Promise<void> {
  writeFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), wrapInSvg(lightLogo));
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [fileName, content] of Object.entries(IMAGES)) {
    await page.setContent(`<body style="margin: 0">${wrapInSvg(content)}</body>`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void main();
