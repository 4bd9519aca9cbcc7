/** `npm run dev`: prepares the database and data, then runs the server, Metro and the preview. */
import { createHash, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { startSmtpSink } from '../smtpSink';
import { TEST_DRIVER, TEST_EDITOR } from '../testAccounts';
import { signInWithPassword } from './accounts';
import { ensureDatabase, runQuery } from './database';
import { getDataDirectory, importDatabaseData, importRoutingData } from './dataImport';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { LOCAL_DIRECTORY, PROJECT_DIRECTORY, SAMPLE_DATA_DIRECTORY } from './paths';
import { buildServerBinary } from './serverBinary';
import { runServerCommand, startServer, type ServerInstallation } from './serverProcess';

const API_PORT = Number(process.env.API_PORT ?? 3000);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
/** The test accounts have known passwords, so other hosts get access only on request. */
const IS_LAN_ENABLED = process.argv.includes('--lan');

function findLanAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!networkInterface) {
    throw new Error('--lan needs a network interface with an IPv4 address');
  }
  return networkInterface.address;
}

/** Each data directory has its own database and routing file, so switching loses nothing. */
function getDatabaseName(dataDirectory: string): string {
  return dataDirectory === SAMPLE_DATA_DIRECTORY
    ? 'elektrota_dev'
    : `elektrota_dev_${createHash('sha256').update(dataDirectory).digest('hex').slice(0, 8)}`;
}

/** The secret is kept between runs so that sessions stay valid. */
function loadJwtSecret(): string {
  const secretPath = path.join(LOCAL_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

async function hasAccount(databaseUrl: string, email: string): Promise<boolean> {
  return (await runQuery(databaseUrl, 'SELECT FROM users WHERE email = $1', [email])).length > 0;
}

function printAddresses(apiUrl: string, host: string): void {
  console.log(`
  Browser preview  ${PREVIEW_URL}
  Simulated phone  ${PREVIEW_URL}/device
  API              ${apiUrl}
  Metro            http://${host}:${METRO_PORT}${IS_LAN_ENABLED ? '' : '  (for a phone on Wi-Fi: npm run dev -- --lan)'}
  Test driver      ${TEST_DRIVER.email} / ${TEST_DRIVER.password}
  Test editor      ${TEST_EDITOR.email} / ${TEST_EDITOR.password}

  Sign-in codes are printed here. Ctrl-C stops everything.
`);
}

function startBundlers(apiUrl: string): ReturnType<typeof concurrently> {
  const env = { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1', EXPO_PUBLIC_API_URL: apiUrl };
  const hostOption = IS_LAN_ENABLED ? '--lan' : '--localhost';
  return concurrently(
    [
      { name: 'metro', command: `expo start --dev-client ${hostOption} --port ${METRO_PORT}`, env },
      { name: 'preview', command: `expo start dev --localhost --port ${PREVIEW_PORT}`, env },
    ],
    { cwd: PROJECT_DIRECTORY, killOthersOn: ['failure', 'success'] },
  );
}

async function main(): Promise<void> {
  const dataDirectory = getDataDirectory();
  const databaseName = getDatabaseName(dataDirectory);
  const databaseUrl = await ensureDatabase(databaseName);
  const binaryPath = buildServerBinary();
  mkdirSync(LOCAL_DIRECTORY, { recursive: true });
  const routingDataPath = path.join(LOCAL_DIRECTORY, `${databaseName}.routing`);
  const smtpSink = await startSmtpSink(({ recipient, subject, code }) =>
    console.log(`[mail] ${recipient}: ${code ? `sign-in code ${code}` : subject}`),
  );
  const installation: ServerInstallation = {
    binaryPath,
    environment: {
      DATABASE_URL: databaseUrl,
      ROUTING_DATA_PATH: routingDataPath,
      JWT_SECRET: loadJwtSecret(),
      SMTP_URL: smtpSink.url,
      MAIL_FROM: 'Elektrota <no-reply@elektrota.test>',
      CORS_ALLOWED_ORIGINS: PREVIEW_URL,
    },
  };

  runServerCommand(installation, 'migrate');
  if (!existsSync(routingDataPath)) {
    importRoutingData(installation, dataDirectory);
  }
  // The editor account is created last, so its presence means that the first run completed.
  const isFirstRun = !(await hasAccount(databaseUrl, TEST_EDITOR.email));
  if (isFirstRun) {
    importDatabaseData(installation, dataDirectory);
  }

  const server = await startServer(installation, API_PORT, IS_LAN_ENABLED ? '0.0.0.0' : undefined);
  try {
    if (isFirstRun) {
      await signInWithPassword(server.url, TEST_DRIVER);
      await signInWithPassword(server.url, TEST_EDITOR);
      runServerCommand(installation, 'grant-editor', TEST_EDITOR.email);
    }
    const host = IS_LAN_ENABLED ? findLanAddress() : '127.0.0.1';
    const apiUrl = `http://${host}:${API_PORT}`;
    const bundlers = startBundlers(apiUrl);
    void server.exited.then(() => bundlers.commands.forEach((command) => command.kill()));
    printAddresses(apiUrl, host);
    await bundlers.result.catch(() => {
      throw new Error('the server or a bundler exited; see its output above');
    });
  } finally {
    await server.stop();
    smtpSink.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
