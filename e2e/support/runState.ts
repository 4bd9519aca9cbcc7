import { createHash } from 'node:crypto';
import path from 'node:path';

import { LOCAL_DIRECTORY, PROJECT_DIRECTORY } from '../../dev/scripts/paths';
import type { ServerInstallation } from '../../dev/scripts/serverProcess';

const CHECKOUT_HASH = createHash('sha256').update(PROJECT_DIRECTORY).digest('hex').slice(0, 8);

export const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');
const ROUTING_DATA_PATH = path.join(LOCAL_DIRECTORY, 'e2e.routing');

/** Holds the imported data; each test works on its own copy. */
export const TEMPLATE_DATABASE_NAME = `elektrota_e2e_${CHECKOUT_HASH}`;

/** Reads a variable that globalSetup passes to the workers. */
export function getRunVariable(name: 'E2E_SERVER_BINARY' | 'E2E_PREVIEW_URL'): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set; globalSetup has not run`);
  }
  return value;
}

export function createInstallation(databaseUrl: string, smtpUrl?: string): ServerInstallation {
  return {
    binaryPath: getRunVariable('E2E_SERVER_BINARY'),
    isQuiet: true,
    environment: {
      DATABASE_URL: databaseUrl,
      ROUTING_DATA_PATH,
      JWT_SECRET: 'end-to-end-test-secret-of-at-least-32-bytes',
      MAIL_FROM: 'Elektrota <no-reply@elektrota.test>',
      CORS_ALLOWED_ORIGINS: getRunVariable('E2E_PREVIEW_URL'),
      RATE_LIMIT_PER_MINUTE: '100000',
      AUTH_RATE_LIMIT_PER_MINUTE: '1000',
      RUST_LOG: 'error',
      ...(smtpUrl && { SMTP_URL: smtpUrl }),
    },
  };
}
