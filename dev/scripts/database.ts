import { Client, escapeIdentifier } from 'pg';

/** The PostgreSQL server on which development and tests create their databases. */
const POSTGRES_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runQuery<Row extends object>(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: Error) => {
    throw new Error(
      `PostgreSQL at ${new URL(databaseUrl).host} is unreachable (${error.message}). Start it, or ` +
        'set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/postgres for a role with CREATEDB.',
    );
  });
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string, templateName = 'template1'): Promise<string> {
  const rows = await runQuery(POSTGRES_URL, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rows.length === 0) {
    await runQuery(
      POSTGRES_URL,
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)}`,
    );
  }
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runQuery(POSTGRES_URL, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}
