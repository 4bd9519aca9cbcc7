/** `npm run test:real-data`: runs the server tests that read ELEKTROTA_DATA_DIRECTORY. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { getDataDirectory } from './dataImport';
import { PROJECT_DIRECTORY } from './paths';

if (!process.env.ELEKTROTA_DATA_DIRECTORY) {
  console.error('Set ELEKTROTA_DATA_DIRECTORY to the real data; see docs/data-sources.md.');
  process.exit(1);
}

// --workspace gives the dependencies the same features as `npm test`, so the build is shared.
const { status } = spawnSync(
  'cargo',
  ['test', '--workspace', '--test', 'real_data', '--', '--show-output', ...process.argv.slice(2)],
  {
    cwd: path.join(PROJECT_DIRECTORY, 'server'),
    env: { ...process.env, ELEKTROTA_DATA_DIRECTORY: getDataDirectory() },
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
