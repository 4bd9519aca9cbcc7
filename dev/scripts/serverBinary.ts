import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './paths';

/**
 * Builds `elektrota-server` and returns the executable's path. ELEKTROTA_SERVER_BINARY names an
 * existing executable to use instead.
 */
export function buildServerBinary(profile: 'dev' | 'release' = 'dev'): string {
  if (process.env.ELEKTROTA_SERVER_BINARY) {
    return path.resolve(process.env.ELEKTROTA_SERVER_BINARY);
  }
  if (spawnSync('cargo', ['--version']).error) {
    throw new Error('cargo was not found. Install Rust 1.95 or later and add cargo to PATH.');
  }
  const messages = execFileSync(
    'cargo',
    ['build', '--profile', profile, '--message-format', 'json-render-diagnostics'],
    {
      cwd: path.join(PROJECT_DIRECTORY, 'server'),
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const executablePath = messages
    .trim()
    .split('\n')
    .map((line) => (JSON.parse(line) as { executable?: string | null }).executable)
    .find(Boolean);
  if (!executablePath) {
    throw new Error('cargo build reported no executable');
  }
  return executablePath;
}
