import { metresBetween } from '@running-routes/core/geo';
import { expect, it } from 'vitest';
import { sha256 } from '../accounts/secrets';
import { selectRoutes, toSharedRoute } from '../routes/queries';
import type { Settings } from '../settings';
import {
  anUpload,
  buildTestServer,
  HAMBURG,
  inconsistencies,
  refusal,
  useTestServer,
} from '../testing';
import { SAMPLES } from './catalogue';
import { settleSamples } from './samples';

const LISBON = { lat: 38.725, lng: -9.15 };
const FIXED_RUN = { workoutHash: sha256('sample-1').toString('hex') };

const server = useTestServer();
const start = (settings: Partial<Settings> = {}) =>
  settleSamples({ ...server, settings: { ...server.settings, ...settings } });
const routes = async () => (await selectRoutes(server.db).execute()).map(toSharedRoute);

it('fills a newcomer’s Discover once, however often local mode starts', async () => {
  await Promise.all([start(), start()]);

  const all = await routes();
  const near = (centre: typeof LISBON) =>
    all.filter(
      (route) => metresBetween(centre, { lat: route.startLat, lng: route.startLng }) < 1e4,
    );
  const goodLoops = near(LISBON).filter(
    ({ isLoop, distanceM, ratingAvg }) =>
      isLoop && distanceM >= 5000 && distanceM <= 10_000 && ratingAvg >= 4,
  );
  expect(all.map(({ isSample }) => isSample)).toEqual(SAMPLES.map(() => true));
  expect(near(HAMBURG).length).toBeGreaterThanOrEqual(12);
  expect(goodLoops.length).toBeGreaterThanOrEqual(3);
  expect(await inconsistencies(server.db)).toEqual([]);
});

it('takes the samples away when they are switched off, but not what users uploaded', async () => {
  await start();
  const own = await (await server.signIn()).upload(FIXED_RUN);

  await start({ SAMPLE_ROUTES: false });

  expect(await routes()).toEqual([{ ...own, isSample: true }]);
});

it('leaves production nothing of local mode’s stand-ins, now or later', async () => {
  await start();
  const local = await server.signIn();
  await local.upload(FIXED_RUN);
  await server.db.updateTable('users').set({ testProPurchasedAt: new Date() }).execute();
  const real = await (await server.signIn()).upload();
  await server.nobody.post('/auth/code', { email: local.email });

  await start({ mode: 'production' });
  await start();

  expect(await routes()).toEqual([real]);
  expect((await local.post('/routes', anUpload(FIXED_RUN))).status).toBe(422);
  expect((await local.get('/me')).body.isPro).toBe(true);

  const production = await buildTestServer(server.db, { settings: { mode: 'production' } });
  expect(await production.as(local.token).get('/me')).toMatchObject(refusal(401, 'signed_out'));
  for (const code of ['000000', server.mails[0]!.code]) {
    const answer = await production.nobody.post('/auth/verify', { email: local.email, code });
    expect(answer).toMatchObject(refusal(422, 'wrong_code'));
  }
  const sameUser = await production.signIn(local.email);
  expect((await sameUser.get('/me')).body).toMatchObject({ isPro: false, uploadCount: 0 });
  expect(await sameUser.get(`/routes/${real.id}`)).toMatchObject(refusal(403, 'discover_locked'));
});
