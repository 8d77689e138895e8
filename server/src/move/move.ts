import { sql } from 'kysely';
import type { Database } from '../database';
import { barSamples } from '../samples/samples';
import { copyTables } from './copyTables';

async function count(db: Database, table: 'users' | 'routes'): Promise<number> {
  const query = db.selectFrom(table).select((eb) => eb.fn.countAll<number>().as('rows'));
  return (await query.executeTakeFirstOrThrow()).rows;
}

async function dropStandIns(trx: Database): Promise<void> {
  await barSamples(trx);
  await trx.deleteFrom('sessions').where('isLocal', '=', true).execute();
  await trx.deleteFrom('signInCodes').execute();
  await trx.deleteFrom('purchases').where('store', '=', 'local').execute();
  await trx.updateTable('users').set({ testProPurchasedAt: null }).execute();
}

/** Copies all that is real into an empty database, wholly or not at all. The source is only read. */
export function moveData(
  source: Database,
  target: Database,
): Promise<{ users: number; routes: number }> {
  return target.transaction().execute(async (to) => {
    await sql`lock table users in exclusive mode`.execute(to);
    if ((await count(to, 'users')) > 0) {
      throw new Error('The database at DATABASE_URL already has users. Move into an empty one.');
    }
    await source.transaction().execute((from) => copyTables(from, to));
    await dropStandIns(to);
    await sql`analyze`.execute(to);
    return { users: await count(to, 'users'), routes: await count(to, 'routes') };
  });
}
