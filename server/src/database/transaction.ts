import type { Database } from './schema';

const DEADLOCK = '40P01';
const TRIES = 3;

/**
 * Runs `work` in a transaction, and again when PostgreSQL ends it to break a deadlock. Use only
 * `trx` inside: the embedded database has one connection, so `db` would wait for ever.
 */
export async function inTransaction<Result>(
  db: Database,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  if (db.isTransaction) return work(db);
  for (let tried = 1; ; tried++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if ((error as { code?: string }).code !== DEADLOCK || tried === TRIES) throw error;
    }
  }
}
