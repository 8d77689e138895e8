import { setTimeout as sleep } from 'node:timers/promises';
import type { RouteUpload } from '@running-routes/core/contract';
import { seededRandom } from '@running-routes/core/samples';
import { expect, it } from 'vitest';
import { unpackGeometry } from '../routes/geometry';
import {
  anUpload,
  createStorage,
  engine,
  inconsistencies,
  openStorage,
  type Runner,
} from '../testing';
import { run, runServer } from '../testing/processes';

const KILLS = 20;
const WRITERS = 3;

it(`keeps every acknowledged write through ${KILLS} × kill -9`, { timeout: 400_000 }, async () => {
  const storage = await createStorage();
  const random = seededRandom(9);
  const uploads = new Map<string, { ownerId: string; upload: RouteUpload }>();
  /** By user and route: the acknowledged stars, then any that were sent without an answer. */
  const ratings = new Map<string, number[]>();

  async function upload(runner: Runner): Promise<void> {
    const sent = anUpload({ seed: uploads.size, lengthM: 2000 });
    const { status, body } = await runner.post('/routes', sent);
    expect(status).toBe(201);
    uploads.set(body.id, { ownerId: runner.id, upload: sent });
  }
  async function rate(runner: Runner): Promise<void> {
    const others = [...uploads].filter(([, { ownerId }]) => ownerId !== runner.id).slice(0, 5);
    const [routeId] = others[Math.floor(random() * others.length)]!;
    const [key, stars] = [`${runner.id} ${routeId}`, 1 + Math.floor(random() * 5)];
    ratings.get(key)?.push(stars);
    expect((await runner.put(`/routes/${routeId}/rating`, { stars })).status).toBe(200);
    ratings.set(key, [stars]);
  }

  for (let round = 0; round < KILLS; round++) {
    const server = await runServer('local', storage);
    const emails = Array.from({ length: WRITERS }, (_, index) => `${round}.${index}@example.org`);
    const runners = await Promise.all(emails.map((email) => server.signIn(email)));
    await Promise.all(runners.map(upload));
    const writers = Promise.allSettled(
      runners.map(async (runner) => {
        for (;;) await (random() < 0.4 ? upload(runner) : rate(runner));
      }),
    );
    await sleep(40 + random() * 160);
    await server.kill('SIGKILL');
    // Each ended because `fetch` lost its connection, and none on a wrong answer.
    expect(await writers).toMatchObject(runners.map(() => ({ reason: expect.any(TypeError) })));
  }

  const db = await openStorage(storage);
  const geometries = await db.selectFrom('geometries').selectAll().execute();
  const lines = new Map(geometries.map((row) => [row.geometryKey, unpackGeometry(row.points)]));
  const rows = await db.selectFrom('ratings').selectAll().execute();
  const stars = new Map(rows.map((row) => [`${row.userId} ${row.routeId}`, row.stars]));
  const problems = await inconsistencies(db);
  await db.destroy();

  expect(ratings.size).toBeGreaterThan(0);
  for (const [id, { upload }] of uploads) expect(lines.get(id)).toEqual(upload.points);
  for (const [key, possible] of ratings) expect(possible).toContain(stars.get(key));
  expect(problems).toEqual([]);
});

it.runIf(engine.name === 'embedded')('refuses a second server on the same DATA_DIR', async () => {
  const storage = await createStorage();
  const first = await runServer('local', storage);
  const runner = await first.signIn('anna@example.org');

  const second = run('local', storage);

  expect(await second.exited).toBe(1);
  expect(second.output()).toMatch(
    /^Another server is using .+ set DATA_DIR to another folder\.\n$/,
  );
  expect((await runner.post('/routes', anUpload())).status).toBe(201);
});
