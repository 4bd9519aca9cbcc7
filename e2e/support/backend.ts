import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import { signInWithPassword, type Credentials } from '../../dev/scripts/accounts';
import { dropDatabase, ensureDatabase, runQuery } from '../../dev/scripts/database';
import { findFreePort, runServerCommand, startServer } from '../../dev/scripts/serverProcess';
import { startSmtpSink, type ReceivedMail } from '../../dev/smtpSink';
import type { paths } from '../../src/services/api/schema';
import { createInstallation, TEMPLATE_DATABASE_NAME } from './runState';

export interface Account extends Credentials {
  token: string;
  /** An API client that is signed in as this account. */
  api: Client<paths>;
}

/** A real server process with its own database and SMTP sink. */
export interface Backend {
  url: string;
  api: Client<paths>;
  mails: ReceivedMail[];
  createAccount(credentials: Credentials, options?: { isEditor?: boolean }): Promise<Account>;
  runQuery<Row extends object>(statement: string, values?: unknown[]): Promise<Row[]>;
  runCommand(...args: string[]): void;
  stop(): Promise<void>;
}

export async function startBackend(hasData: boolean): Promise<Backend> {
  const databaseName = `${TEMPLATE_DATABASE_NAME}_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(
    databaseName,
    hasData ? TEMPLATE_DATABASE_NAME : undefined,
  );
  const mails: ReceivedMail[] = [];
  const smtpSink = await startSmtpSink((mail) => mails.push(mail));
  const installation = createInstallation(databaseUrl, smtpSink.url);
  runServerCommand(installation, 'migrate');
  const server = await startServer(installation, await findFreePort());

  return {
    url: server.url,
    api: createClient({ baseUrl: server.url }),
    mails,
    async createAccount(credentials, { isEditor = false } = {}) {
      const token = await signInWithPassword(server.url, credentials);
      if (isEditor) {
        runServerCommand(installation, 'grant-editor', credentials.email);
      }
      const headers = { authorization: `Bearer ${token}` };
      return { ...credentials, token, api: createClient({ baseUrl: server.url, headers }) };
    },
    runQuery: (statement, values) => runQuery(databaseUrl, statement, values),
    runCommand: (...args) => runServerCommand(installation, ...args),
    async stop() {
      await server.stop('SIGKILL');
      smtpSink.close();
      await dropDatabase(databaseName);
    },
  };
}
