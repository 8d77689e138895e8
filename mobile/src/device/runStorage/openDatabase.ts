import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { RunDatabase, RunRow } from './runDatabase';

/** Append only. SQLite's `user_version` counts those that have run. */
const MIGRATIONS = [
  // Two tables, so that listing runs reads no page of points.
  `CREATE TABLE runs (id TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL);
   CREATE TABLE points (id TEXT PRIMARY KEY NOT NULL, packed BLOB NOT NULL);`,
];

async function migrate(db: SQLiteDatabase): Promise<void> {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  let version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('The runs were stored by a later release.');
  for (const script of MIGRATIONS.slice(version)) {
    const step = `${script} PRAGMA user_version = ${++version};`;
    await db.withTransactionAsync(() => db.execAsync(step));
  }
}

/** The caller makes one change at a time, as these transactions share a connection. */
export async function openDatabase(): Promise<RunDatabase> {
  // On Android, collecting an earlier handle would close a connection that the two shared.
  const db = await openDatabaseAsync('runs.db', { useNewConnection: true });
  await migrate(db);
  return {
    readRows: () => db.getAllAsync<RunRow>('SELECT id, json FROM runs'),
    async readPoints(id) {
      const query = 'SELECT packed FROM points WHERE id = ?';
      return (await db.getFirstAsync<{ packed: Uint8Array }>(query, id))?.packed;
    },
    write: ({ id, json }, points) =>
      db.withTransactionAsync(async () => {
        await db.runAsync('INSERT OR REPLACE INTO runs VALUES (?, ?)', id, json);
        if (points) await db.runAsync('INSERT OR REPLACE INTO points VALUES (?, ?)', id, points);
      }),
    remove: (id) =>
      db.withTransactionAsync(async () => {
        await db.runAsync('DELETE FROM runs WHERE id = ?', id);
        await db.runAsync('DELETE FROM points WHERE id = ?', id);
      }),
  };
}
