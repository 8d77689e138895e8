import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, inject } from 'vitest';
import { openEmbedded, openPostgres, type Database } from '../database';
import { createDatabase } from './cluster';

declare module 'vitest' {
  interface ProvidedContext {
    engine: { name: 'embedded'; templateDir: string } | { name: 'postgres'; clusterUrl: string };
  }
}

/** The database that this run of the tests is on. */
export const engine = inject('engine');

/** The settings that lead to one database. */
export type Storage = { DATA_DIR: string } | { DATABASE_URL: string };

const folders: string[] = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

/** An empty folder that is deleted after the test file. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'running-routes-test-'));
  folders.push(folder);
  return folder;
}

export async function createStorage(): Promise<Storage> {
  if (engine.name === 'postgres') {
    return { DATABASE_URL: await createDatabase(engine.clusterUrl, randomUUID()) };
  }
  const DATA_DIR = scratchFolder();
  cpSync(engine.templateDir, DATA_DIR, { recursive: true });
  return { DATA_DIR };
}

export function openStorage(storage: Storage): Promise<Database> {
  return 'DATA_DIR' in storage
    ? openEmbedded(storage.DATA_DIR)
    : openPostgres(storage.DATABASE_URL);
}
