import { Migrator, sql, type Migration } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Database } from './schema';

/** Brings the schema up to date. Processes that start together take turns under Kysely's lock. */
export async function migrate(db: Database): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, script]): [string, Migration] => [
    name,
    { up: async (trx) => void (await sql.raw(script).execute(trx)) },
  ]);
  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  }).migrateToLatest();
  if (error) throw error;
}
