import { expect, it, onTestFinished } from 'vitest';
import { openEmbedded } from '../database';
import { settleSamples } from '../samples/samples';
import {
  buildTestServer,
  createStorage,
  everyRow,
  inconsistencies,
  openStorage,
  scratchFolder,
} from '../testing';
import { run } from '../testing/processes';

const PRODUCTION = { settings: { mode: 'production', LOG_LEVEL: 'error' } } as const;

it('moves what is real to PostgreSQL, and leaves samples, tests and local sessions', async () => {
  const DATA_DIR = scratchFolder();
  const source = await openEmbedded(DATA_DIR);
  const local = await buildTestServer(source);
  await settleSamples(local);
  const [anna, ben] = [await local.signIn(), await local.signInPro()];
  const { id } = await anna.upload({ title: 'Größte "Runde" \\ 🏃' });
  await anna.post('/purchase/verify', { store: 'local', receipt: 'paid' });
  const [sample] = (await anna.get('/routes?q=monsanto')).body.routes;
  await anna.put(`/routes/${sample.id}/rating`, { stars: 5 });
  await ben.put(`/routes/${id}/rating`, { stars: 4 });
  await ben.post(`/routes/${id}/report`, { reason: 'wrong' });
  const route = (await ben.get(`/routes/${id}`)).body;
  const { token } = await (await buildTestServer(source, PRODUCTION)).signIn(ben.email);
  const sourceRows = await everyRow(source);
  const storage = await createStorage();
  const settings = { DATA_DIR, ...storage };

  const whileInUse = run('move', settings);
  expect(await whileInUse.exited).toBe(1);
  await source.destroy();
  const move = run('move', settings);
  expect(await move.exited, move.output()).toBe(0);

  expect(move.output()).toContain('Copied 2 user(s) and 1 route(s)');
  const target = await openStorage(storage);
  onTestFinished(() => target.destroy());
  const server = await buildTestServer(target);
  const moved = server.as(token);
  expect((await moved.get(`/routes/${id}`)).body).toEqual(route);
  expect((await moved.get('/routes?bbox=-180,-90,180,90')).body.routes).toMatchObject([{ id }]);
  expect((await moved.get('/routes?q=grosste')).body.routes).toMatchObject([{ id }]);
  expect((await server.admin.get('/admin/reports')).body.reports).toHaveLength(1);
  expect((await server.as(anna.token).get('/me')).status).toBe(401);
  expect((await (await server.signIn(anna.email)).get('/me')).body.isPro).toBe(false);
  expect((await everyRow(target)).purchases).toEqual([]);
  expect(await inconsistencies(target)).toEqual([]);

  const again = run('move', settings);
  expect(await again.exited).toBe(1);
  expect(again.output()).toContain('already has users');
  const reopened = await openEmbedded(DATA_DIR);
  expect(await everyRow(reopened)).toEqual(sourceRows);
  await reopened.destroy();
}, 120_000);
