import { ascentM, bboxOf, decodePreview, pathLengthM } from '@running-routes/core/geo';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { QUOTAS, spend } from '../accounts/quotas';
import { anUpload, HAMBURG, refusal, useTestServer } from '../testing';
import { packGeometry } from './geometry';

const server = useTestServer({ settings: { LOG_LEVEL: 'silent' } });

describe('uploading', () => {
  it('works out every figure from the points, and stores nothing else of them', async () => {
    const runner = await server.signIn();
    const upload = anUpload({ title: '  River loop ', description: '', ascentPerKm: 20 });
    const points = upload.points.map((point) => ({ ...point, t: 1_700_000_000_000 }));

    const { status, body } = await runner.post('/routes', { ...upload, points, distanceM: 42 });

    expect(status).toBe(201);
    expect(body).toMatchObject({
      ownerId: runner.id,
      title: 'River loop',
      description: null,
      distanceM: Math.round(pathLengthM(points)),
      elevationGainM: Math.round(ascentM(points)!),
      startLat: HAMBURG.lat,
      startLng: HAMBURG.lng,
      bbox: bboxOf(points),
      countryCode: 'DE',
      ratingCount: 0,
      status: 'active',
      isSample: false,
    });
    expect(decodePreview(body.preview)[0]).toEqual(HAMBURG);
    const stored = await server.db.selectFrom('geometries').selectAll().execute();
    expect(stored).toEqual([
      { geometryKey: body.geometryKey, points: packGeometry(upload.points) },
    ]);
    expect((await runner.get(`/routes/${body.id}`)).body).toEqual({
      ...body,
      points: upload.points,
      myRating: null,
      starCounts: [0, 0, 0, 0, 0],
    });
  });

  it.each([
    ['route_too_short', { lengthM: 300 }],
    ['route_too_long', { lengthM: 101_000 }],
    ['title_length', { title: 'ab' }],
    ['title_length', { title: '\u200b   \u2060\u3164' }],
    ['description_length', { description: 'x'.repeat(501) }],
    ['invalid_text', { title: 'River\0loop' }],
    ['too_few_points', { points: [HAMBURG, { ...HAMBURG, lat: 53.6 }] }],
    ['too_many_points', { points: Array(2001).fill(HAMBURG) }],
  ])('refuses with %s', async (code, options) => {
    const runner = await server.signIn();
    expect(await runner.post('/routes', anUpload(options))).toMatchObject(refusal(422, code));
    expect((await runner.get('/me')).body.uploadCount).toBe(0);
  });

  it('makes one route of a run that is sent five times at once', async () => {
    const [runner, other] = [await server.signIn(), await server.signIn()];
    const upload = anUpload();

    const answers = await Promise.all([1, 2, 3, 4, 5].map(() => runner.post('/routes', upload)));

    const [created, ...rest] = answers.sort((a, b) => a.status - b.status);
    const duplicate = refusal(409, 'duplicate_route', { routeId: created!.body.id });
    expect(rest).toMatchObject(Array(4).fill(duplicate));
    expect((await runner.get('/me')).body.uploadCount).toBe(1);
    expect((await other.post('/routes', upload)).status).toBe(201);
  });

  it('leaves nothing behind when the geometry cannot be stored', async () => {
    const runner = await server.signIn();
    const upload = anUpload();
    await sql`alter table geometries add constraint broken check (false)`.execute(server.db);
    const failed = await runner.post('/routes', upload);
    await sql`alter table geometries drop constraint broken`.execute(server.db);

    expect(failed).toMatchObject(refusal(500, 'internal_error'));
    expect((await runner.get('/me/routes')).body.routes).toEqual([]);
    expect((await runner.post('/routes', upload)).status).toBe(201);
    expect((await runner.get('/me')).body.uploadCount).toBe(1);
  });

  it('stops at the daily limit, but still recognises a duplicate', async () => {
    const runner = await server.signIn();
    for (let used = 1; used < QUOTAS.uploadsByUser.limit; used++) {
      await spend(server.db, 'uploadsByUser', runner.id);
    }
    const last = anUpload();
    expect((await runner.post('/routes', last)).status).toBe(201);
    expect(await runner.post('/routes', anUpload())).toMatchObject(
      refusal(429, 'too_many_requests'),
    );
    expect((await runner.post('/routes', last)).status).toBe(409);
  });
});

describe('own routes', () => {
  it('are listed for their owner alone, and found by their hash', async () => {
    const [runner, other] = [await server.signIn(), await server.signIn()];
    const workoutHash = 'ab'.repeat(32);
    const first = await runner.upload({ workoutHash });
    const second = await runner.upload();
    await other.upload({ workoutHash });

    expect((await runner.get('/me/routes')).body.routes).toEqual([second, first]);
    const found = await runner.get(`/me/routes?workoutHash=${workoutHash.toUpperCase()}`);
    expect(found.body.routes).toEqual([first]);
    expect((await runner.get(`/me/routes?workoutHash=${'0'.repeat(64)}`)).body.routes).toEqual([]);
  });

  it('unlock Discover until the last one is deleted', async () => {
    const [runner, other] = [await server.signIn(), await server.signIn()];
    const theirs = `/routes/${(await other.upload()).id}`;
    expect(await runner.get(theirs)).toMatchObject(refusal(403, 'discover_locked'));

    const own = `/routes/${(await runner.upload()).id}`;
    expect((await runner.get(theirs)).status).toBe(200);

    expect((await runner.delete(own)).status).toBe(204);
    expect(await runner.get(theirs)).toMatchObject(refusal(403, 'discover_locked'));
    expect(await runner.get(own)).toMatchObject(refusal(404, 'route_not_found'));
    expect(await runner.delete(own)).toMatchObject(refusal(404, 'route_not_found'));
  });

  it('take their geometry along when deleted, and free the run', async () => {
    const runner = await server.signIn();
    const upload = anUpload();
    await runner.delete(`/routes/${(await runner.upload(upload)).id}`);

    expect(await server.db.selectFrom('geometries').selectAll().execute()).toEqual([]);
    expect((await runner.post('/routes', upload)).status).toBe(201);
  });
});

it('counts a download once for each user but the author', async () => {
  const author = await server.signIn();
  const [anna, ben] = [await server.signInPro(), await server.signInPro()];
  const url = `/routes/${(await author.upload()).id}`;

  const answers = await Promise.all(
    [anna, anna, ben, author].map((user) => user.post(`${url}/download`)),
  );

  expect(answers.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
  expect((await anna.get(url)).body.downloadCount).toBe(2);
});
