import { readFileSync } from 'node:fs';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

/* expo-sqlite as far as the app uses it, on a real SQLite whose "file" lives in memory. */

let engine: ReturnType<typeof initSqlJs> | undefined;
let file: Promise<Database> | undefined;

async function load(bytes?: Uint8Array): Promise<Database> {
  engine ??= initSqlJs({
    wasmBinary: new Uint8Array(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'))).buffer,
  });
  return new (await engine).Database(bytes);
}

/** The database itself, for a test to inspect, damage or fill. */
export function sqliteFile(): Promise<Database> {
  return (file ??= load());
}

/** Makes it a new device, or one that holds this file. */
export function resetSqlite(bytes?: Uint8Array): void {
  file = bytes && load(bytes);
}

/** The next write that needs a new page fails with SQLITE_FULL. */
export async function fillDisk(): Promise<() => void> {
  const db = await sqliteFile();
  db.exec('PRAGMA max_page_count = 1');
  return () => void db.exec('PRAGMA max_page_count = 1000000');
}

async function getAllAsync(sql: string, ...params: SqlValue[]) {
  const statement = (await sqliteFile()).prepare(sql, params);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

async function execAsync(sql: string) {
  (await sqliteFile()).exec(sql);
}

export async function openDatabaseAsync() {
  return {
    execAsync,
    getAllAsync,
    runAsync: getAllAsync,
    getFirstAsync: async (sql: string, ...params: SqlValue[]) =>
      (await getAllAsync(sql, ...params))[0] ?? null,
    async withTransactionAsync(task: () => Promise<void>) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}
