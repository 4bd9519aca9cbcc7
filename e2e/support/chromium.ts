import { existsSync } from 'node:fs';
import path from 'node:path';

/** CHROMIUM_PATH, or the first Chromium or Chrome executable on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .flatMap((name) => directories.map((directory) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}
