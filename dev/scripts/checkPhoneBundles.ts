/** Exports the iOS and Android bundles, and fails if one holds development or browser code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { TEST_DRIVER, TEST_EDITOR } from '../testAccounts';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { LOCAL_DIRECTORY, PROJECT_DIRECTORY } from './paths';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'phone-bundles');
const FORBIDDEN_MODULE = /^\/?(dev|e2e)\/|node_modules\/(maplibre-gl|react-native-web|react-dom)\//;
const TEST_LOGIN_VALUES = [TEST_DRIVER, TEST_EDITOR].flatMap(Object.values);

function listModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

function findTestLoginsOutsideDev(): string[] {
  const patterns = TEST_LOGIN_VALUES.flatMap((value) => ['-e', value]);
  return execFileSync('git', ['grep', '--files-with-matches', '--fixed-strings', ...patterns], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  })
    .split('\n')
    .filter((filePath) => filePath !== '' && !filePath.startsWith('dev/'));
}

execFileSync(
  'npx',
  [
    ...[
      'expo',
      'export',
      '--source-maps',
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ],
  {
    cwd: PROJECT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example', ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const failures = findTestLoginsOutsideDev().map((filePath) => `${filePath} holds a test login`);
for (const platform of PLATFORMS) {
  const modules = listModules(platform);
  console.log(`${platform} bundle: ${modules.length} modules`);
  if (!modules.some((name) => name.endsWith('src/App.tsx'))) {
    failures.push(`${platform} source map does not list src/App.tsx`);
  }
  for (const name of modules.filter((moduleName) => FORBIDDEN_MODULE.test(moduleName))) {
    failures.push(`${platform} bundle holds ${name}`);
  }
}
failures.forEach((failure) => console.error(failure));
process.exitCode = failures.length > 0 ? 1 : 0;
