import { resetIndexedDb, withIndexedDb } from '../../runStorage/testing/indexedDb';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDB } from 'idb';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { keychain } from '../../../testing/keychain';
import type { RunRow } from '../../runStorage/runDatabase';
import { resetSqlite, sqliteFile } from '../../runStorage/testing/expoSqlite';

/* A release's folder holds runs.db, and the other stores as JSON. */

interface IndexedDbContent {
  version: number;
  runs: RunRow[];
  /** Base64, by run id. */
  points: Record<string, string>;
}

export const RELEASES = join(__dirname, '../../../../stored');

function readJson(release: string, name: string) {
  return JSON.parse(readFileSync(join(RELEASES, release, `${name}.json`), 'utf8'));
}

function dumpIndexedDb(): Promise<IndexedDbContent> {
  return withIndexedDb(async (db) => {
    const points: IndexedDbContent['points'] = {};
    for (const id of await db.getAllKeys('points')) {
      points[String(id)] = Buffer.from(await db.get('points', id)).toString('base64');
    }
    return { version: db.version, runs: await db.getAll('runs'), points };
  });
}

export async function saveDevice(release: string): Promise<void> {
  const folder = join(RELEASES, release);
  const json = {
    asyncStorage: Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
    keychain: Object.fromEntries(keychain),
    indexedDb: await dumpIndexedDb(),
  };
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'runs.db'), (await sqliteFile()).export());
  for (const [name, content] of Object.entries(json)) {
    writeFileSync(join(folder, `${name}.json`), `${JSON.stringify(content, null, 2)}\n`);
  }
}

export async function restorePhone(release: string): Promise<void> {
  resetSqlite(new Uint8Array(readFileSync(join(RELEASES, release, 'runs.db'))));
  await AsyncStorage.multiSet(Object.entries<string>(readJson(release, 'asyncStorage')));
  for (const [key, value] of Object.entries<string>(readJson(release, 'keychain'))) {
    keychain.set(key, value);
  }
}

export async function restoreIndexedDb(release: string): Promise<void> {
  const { version, runs, points }: IndexedDbContent = readJson(release, 'indexedDb');
  resetIndexedDb();
  const db = await openDB('runs', version, {
    upgrade(created) {
      created.createObjectStore('runs', { keyPath: 'id' });
      created.createObjectStore('points');
    },
  });
  for (const row of runs) await db.put('runs', row);
  for (const [id, packed] of Object.entries(points)) {
    await db.put('points', Uint8Array.from(Buffer.from(packed, 'base64')), id);
  }
  db.close();
}
