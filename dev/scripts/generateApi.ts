/**
 * Writes server/openapi.json, and the app's API types and input limits derived from it.
 * With --check, writes nothing and fails if a committed file is stale.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTypescript, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { PROJECT_DIRECTORY } from './paths';
import { buildServerBinary } from './serverBinary';

type Schema = Record<string, unknown>;

interface OpenApiDocument {
  components: { schemas: Record<string, { properties?: Record<string, Schema> }> };
  paths: Record<string, { get?: { parameters?: { name: string; schema: Schema }[] } }>;
}

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const LIMIT_KEYWORDS = new Set([
  'minimum',
  'maximum',
  'exclusiveMinimum',
  'exclusiveMaximum',
  'minLength',
  'maxLength',
  'maxItems',
  'multipleOf',
  'default',
]);

/** Maps the values of `record` and drops the entries whose result is empty. */
function mapNonEmpty<T>(record: Record<string, T>, transform: (value: T) => Schema): Schema {
  return Object.fromEntries(
    Object.entries(record)
      .map(([key, value]) => [key, transform(value)] as const)
      .filter(([, value]) => Object.keys(value).length > 0),
  );
}

function selectLimits(schema: Schema): Schema {
  return Object.fromEntries(Object.entries(schema).filter(([key]) => LIMIT_KEYWORDS.has(key)));
}

function generateLimitsSource(document: OpenApiDocument): string {
  const schemaLimits = mapNonEmpty(document.components.schemas, ({ properties = {} }) =>
    mapNonEmpty(properties, selectLimits),
  );
  const queryLimits = mapNonEmpty(document.paths, ({ get }) =>
    mapNonEmpty(
      Object.fromEntries((get?.parameters ?? []).map(({ name, schema }) => [name, schema])),
      selectLimits,
    ),
  );
  return `export const schemaLimits = ${JSON.stringify(schemaLimits)} as const;

export const queryLimits = ${JSON.stringify(queryLimits)} as const;`;
}

async function generateFiles(): Promise<Record<string, string>> {
  const documentText = execFileSync(buildServerBinary(), ['export-openapi'], { encoding: 'utf8' });
  const types = await openapiTypescript(documentText, { defaultNonNullable: false });
  const options = { ...(await resolveConfig(__filename)), parser: 'typescript' };
  return {
    'server/openapi.json': documentText,
    'src/services/api/schema.ts': await format(HEADER + astToString(types), options),
    'src/services/api/limits.ts': await format(
      HEADER + generateLimitsSource(JSON.parse(documentText)),
      options,
    ),
  };
}

async function main(): Promise<void> {
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(PROJECT_DIRECTORY, relativePath);
    if (!process.argv.includes('--check')) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${relativePath} is stale; run npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

void main();
