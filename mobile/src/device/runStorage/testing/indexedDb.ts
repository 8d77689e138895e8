import 'fake-indexeddb/auto';
import { IDBFactory } from 'fake-indexeddb';
import { openDB, type IDBPDatabase } from 'idb';

/** Makes it a new browser. */
export function resetIndexedDb(): void {
  globalThis.indexedDB = new IDBFactory();
}

/** The database itself, for a test to inspect or damage. The app must have opened it once. */
export async function withIndexedDb<Result>(work: (db: IDBPDatabase) => Promise<Result>) {
  const db = await openDB('runs');
  try {
    return await work(db);
  } finally {
    db.close();
  }
}
