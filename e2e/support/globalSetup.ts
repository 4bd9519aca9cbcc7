import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import type { FullConfig } from '@playwright/test';
import serveStaticFiles from 'serve-handler';

import { dropDatabase, ensureDatabase } from '../../dev/scripts/database';
import { importDatabaseData, importRoutingData } from '../../dev/scripts/dataImport';
import { EXPO_ENVIRONMENT } from '../../dev/scripts/expoEnvironment';
import { LOCAL_DIRECTORY, PROJECT_DIRECTORY } from '../../dev/scripts/paths';
import { buildServerBinary } from '../../dev/scripts/serverBinary';
import { runServerCommand } from '../../dev/scripts/serverProcess';
import { createInstallation, PREVIEW_DIRECTORY, TEMPLATE_DATABASE_NAME } from './runState';

export interface RunMetadata {
  dataDirectory: string;
  /** A development bundle is slower, but logs React's warnings. */
  isDevelopmentBundle: boolean;
}

function exportPreview(isDevelopmentBundle: boolean): void {
  const options = ['--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, '--no-minify'];
  execFileSync('npx', ['expo', 'export', ...options, ...(isDevelopmentBundle ? ['--dev'] : [])], {
    cwd: path.join(PROJECT_DIRECTORY, 'dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Builds the server and the preview, and imports the data. Returns the teardown function. */
export default async function setUpRun(config: FullConfig): Promise<() => Promise<void>> {
  const { dataDirectory, isDevelopmentBundle } = config.metadata as RunMetadata;
  process.env.E2E_SERVER_BINARY = buildServerBinary();
  if (!process.env.E2E_REUSE_PREVIEW) {
    exportPreview(isDevelopmentBundle);
  }

  const previewServer = createServer((request, response) =>
    serveStaticFiles(request, response, {
      public: PREVIEW_DIRECTORY,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  await dropDatabase(TEMPLATE_DATABASE_NAME);
  const installation = createInstallation(await ensureDatabase(TEMPLATE_DATABASE_NAME));
  runServerCommand(installation, 'migrate');
  mkdirSync(LOCAL_DIRECTORY, { recursive: true });
  importRoutingData(installation, dataDirectory);
  importDatabaseData(installation, dataDirectory);

  return async () => {
    previewServer.close();
    await dropDatabase(TEMPLATE_DATABASE_NAME);
  };
}
