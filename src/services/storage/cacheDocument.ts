import { z } from 'zod';

import type { KeyValueStorage } from '../../platform/storage';
import { parseJson } from './parseJson';
import { createSerialExecutor } from './serialExecutor';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays below Android's 2 MB limit.
const CHUNK_LENGTH = 500_000;

const manifestSchema = z.object({
  version: z.number(),
  generation: z.number(),
  chunkCount: z.number(),
});

type Manifest = z.infer<typeof manifestSchema>;

/** A stored copy of server data. The server can supply it again, so no read or write rejects. */
export interface CacheDocument<Value> {
  /** Resolves to null if the document is absent, invalid or of another version. */
  read(): Promise<Value | null>;
  /** Resolves to whether `value` was stored. */
  write(value: Value): Promise<boolean>;
  remove(): Promise<void>;
}

interface CacheDocumentOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  version: number;
  schema: z.ZodType<Value>;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    // A chunk that ends inside a surrogate pair is not valid Unicode, and storage would alter it.
    const isInsidePair = (text.codePointAt(startIndex + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const endIndex = startIndex + CHUNK_LENGTH + (isInsidePair ? 1 : 0);
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/**
 * Stores a JSON value of any size as chunks and a manifest. The manifest is written last, so an
 * interrupted write leaves the previous value readable.
 */
export function createCacheDocument<Value>(
  options: CacheDocumentOptions<Value>,
): CacheDocument<Value> {
  const { storage, key, version, schema } = options;
  const runSerially = createSerialExecutor();
  let storedValue: Value | null = null;

  function listChunkKeys({ generation, chunkCount }: Manifest): string[] {
    return Array.from({ length: chunkCount }, (_, index) => `${key}/${generation}/${index}`);
  }

  async function readManifest(): Promise<Manifest | null> {
    return parseJson(await storage.getItem(key), manifestSchema);
  }

  async function readValue(): Promise<Value | null> {
    const manifest = await readManifest();
    if (manifest?.version !== version) {
      return null;
    }
    const chunks = await Promise.all(
      listChunkKeys(manifest).map((chunkKey) => storage.getItem(chunkKey)),
    );
    storedValue = parseJson(chunks.join(''), schema);
    return storedValue;
  }

  async function removeUnusedChunks(): Promise<void> {
    const manifest = await readManifest();
    const usedKeys = manifest ? listChunkKeys(manifest) : [];
    for (const storedKey of await storage.getAllKeys()) {
      if (storedKey.startsWith(`${key}/`) && !usedKeys.includes(storedKey)) {
        await storage.removeItem(storedKey);
      }
    }
  }

  async function writeValue(value: Value): Promise<void> {
    if (value === storedValue) {
      return;
    }
    const chunks = splitIntoChunks(JSON.stringify(value));
    const generation = ((await readManifest())?.generation ?? 0) + 1;
    const manifest = { version, generation, chunkCount: chunks.length };
    try {
      for (const [index, chunkKey] of listChunkKeys(manifest).entries()) {
        await storage.setItem(chunkKey, chunks[index]!);
      }
      await storage.setItem(key, JSON.stringify(manifest));
      storedValue = value;
    } finally {
      // The chunks of a write that filled the storage would leave no space for queued edits.
      await removeUnusedChunks();
    }
  }

  async function removeValue(): Promise<void> {
    storedValue = null;
    await storage.removeItem(key);
    await removeUnusedChunks();
  }

  return {
    read: () =>
      runSerially(readValue).catch((error: unknown) => {
        console.warn(`failed to read cache document ${key}`, error);
        return null;
      }),
    write: (value) =>
      runSerially(() => writeValue(value)).then(
        () => true,
        (error: unknown) => {
          console.warn(`failed to write cache document ${key}`, error);
          return false;
        },
      ),
    remove: () => runSerially(removeValue),
  };
}
