import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createStorage, engine, openStorage, useTestServer } from '../testing';
import { MIGRATIONS } from './migrations';
import { runPrepared } from './prepared';

const server = useTestServer();

it('prepares a statement once, and goes on using it after it has failed', async () => {
  await server.db.connection().execute(async (db) => {
    const divide = (by: number) => runPrepared(db, sql`select 12 / ${by}::integer as a_share`);
    await expect(divide(0)).rejects.toThrow('division by zero');
    expect([await divide(3), await divide(4)]).toEqual([[{ aShare: 4 }], [{ aShare: 3 }]]);

    const { rows } = await sql`
      select count(*) from pg_prepared_statements where statement like '%a_share'`.execute(db);
    expect(rows).toEqual([{ count: 1 }]);
  });
});

it.runIf(engine.name === 'postgres')('migrates once when four servers start together', async () => {
  const storage = await createStorage();
  const connections = await Promise.all([1, 2, 3, 4].map(() => openStorage(storage)));

  const { rows } = await sql`select name from kysely_migration order by 1`.execute(connections[0]!);
  expect(rows).toEqual(Object.keys(MIGRATIONS).map((name) => ({ name })));
  await Promise.all(connections.map((db) => db.destroy()));
});

it('refuses a database that a later release has migrated', async () => {
  const storage = await createStorage();
  const db = await openStorage(storage);
  await sql`insert into kysely_migration values ('999-future', '2999-01-01')`.execute(db);
  await db.destroy();

  const error = await openStorage(storage).catch((thrown) => thrown);
  expect(String(error.cause ?? error)).toContain('999-future');
});
