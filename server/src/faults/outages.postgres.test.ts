import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { inTransaction, openPostgres } from '../database';
import { lockRoute } from '../routes/queries';
import {
  anUpload,
  buildTestServer,
  createStorage,
  inconsistencies,
  refusal,
  type Answer,
} from '../testing';
import { startCluster } from '../testing/cluster';
import { runServer } from '../testing/processes';

const UNAVAILABLE = refusal(503, 'unavailable');

it('answers 503 while PostgreSQL is down, and recovers without a restart', async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  const server = await runServer('local', { DATABASE_URL: cluster.url });
  const runner = await server.signIn('anna@example.org');
  const { id } = await runner.upload();

  // Hold an upload in the middle of its transaction, so that the outage cuts it off.
  const db = await openPostgres(cluster.url);
  onTestFinished(() => db.destroy());
  const blocker = await db.startTransaction().execute();
  await sql`lock table geometries`.execute(blocker);
  const upload = anUpload();
  const cutOff = runner.post('/routes', upload);
  const waiting = sql`select from pg_locks where not granted`;
  await vi.waitUntil(async () => (await waiting.execute(db)).rows.length > 0, 4000);
  await cluster.stop();
  await blocker
    .rollback()
    .execute()
    .catch(() => undefined);

  expect(await cutOff).toMatchObject(UNAVAILABLE);
  expect(await server.nobody.get('/health')).toMatchObject(UNAVAILABLE);
  expect(await runner.get(`/routes/${id}`)).toMatchObject(UNAVAILABLE);
  expect(await server.nobody.post('/auth/code', { email: runner.email })).toMatchObject(
    UNAVAILABLE,
  );

  await cluster.start();
  expect((await server.nobody.get('/health')).status).toBe(204);
  expect((await runner.get(`/routes/${id}`)).status).toBe(200);
  expect((await runner.post('/routes', upload)).status).toBe(201);
  expect(await inconsistencies(db)).toEqual([]);
});

/** A way to the test's database that can swallow all that is sent, as a broken network does. */
async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const port = Number(url.port);
  const relay = { isSilent: false, url: '' };
  const pass = (from: Socket, to: Socket) =>
    from
      .on('data', (bytes) => relay.isSilent || to.write(bytes))
      .on('close', () => to.destroy())
      .on('error', () => undefined);
  const listener = createServer((client) => {
    const database = connect(port, '127.0.0.1');
    pass(client, database);
    pass(database, client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  url.port = String((listener.address() as AddressInfo).port);
  return Object.assign(relay, { url: url.href });
}

it('stops waiting for a PostgreSQL that has gone silent', async () => {
  const relay = await startRelay(Object.values(await createStorage())[0]!);
  const db = await openPostgres(relay.url, 2000);
  onTestFinished(() => db.destroy());
  const server = await buildTestServer(db, { settings: { LOG_LEVEL: 'silent' } });
  const runner = await server.signIn();

  relay.isSilent = true;
  const onOldAndNewConnection = await Promise.all([runner.get('/me'), runner.get('/me')]);
  expect(onOldAndNewConnection).toMatchObject([UNAVAILABLE, UNAVAILABLE]);

  relay.isSilent = false;
  expect((await runner.get('/me')).status).toBe(200);
});

it('frees a route that was locked by a process that has gone silent', async () => {
  const url = Object.values(await createStorage())[0]!;
  const [frozen, db] = [await openPostgres(url, 2000), await openPostgres(url, 20_000)];
  onTestFinished(async () => void (await Promise.all([frozen.destroy(), db.destroy()])));
  const server = await buildTestServer(db, { settings: { LOG_LEVEL: 'silent' } });
  const { id } = await (await server.signIn()).upload();
  const runner = await server.signInPro();

  let rating: Answer | undefined;
  const abandoned = inTransaction(frozen, async (trx) => {
    await lockRoute(trx, id);
    rating = await runner.put(`/routes/${id}/rating`, { stars: 4 });
  });

  await expect(abandoned).rejects.toMatchObject({ code: 'unavailable' });
  expect(rating).toMatchObject({ status: 200, body: { ratingAvg: 4, ratingCount: 1 } });
});

it('sets its timeouts in the session, since PgBouncer refuses them at connecting', async () => {
  const db = await openPostgres(Object.values(await createStorage())[0]!, 20_000);
  onTestFinished(() => db.destroy());

  const { rows } = await sql`
    select name, setting, source from pg_settings
    where name like '%timeout' and source in ('client', 'session') order by name`.execute(db);

  expect(rows).toEqual([
    { name: 'idle_in_transaction_session_timeout', setting: '20000', source: 'session' },
    { name: 'statement_timeout', setting: '20000', source: 'session' },
  ]);
});
