import { randomBytes, randomUUID } from 'node:crypto';
import {
  LOCAL_SIGN_IN_CODE,
  type RouteStatus,
  type RouteUpload,
} from '@running-routes/core/contract';
import { bboxAround, pathLengthM, type LatLng } from '@running-routes/core/geo';
import { sampleLine } from '@running-routes/core/samples';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createApi } from '../mobile/src/api/createApi';
import { createFakeBackend, LISBON, MUNICH } from '../mobile/src/api/fake';
import type { HttpOptions } from '../mobile/src/api/http';
import { startLocalServer } from './localServer';

/* The app's own client against the in-memory fake and the real server, so that they can't drift. */

interface Backend {
  connection: Pick<HttpOptions, 'baseUrl' | 'adapter'>;
  /** The address of someone who has never signed in. */
  newcomer(): string;
  moderate(routeId: string, status: RouteStatus): Promise<void>;
  stop(): Promise<void>;
}

async function fake(): Promise<Backend> {
  const backend = createFakeBackend();
  return {
    connection: { baseUrl: '', adapter: backend.adapter },
    newcomer() {
      backend.switchUser(randomUUID().slice(0, 8));
      return backend.user.email;
    },
    moderate: async (routeId, status) => backend.setRouteStatus(routeId, status),
    stop: async () => undefined,
  };
}

async function server(): Promise<Backend> {
  const ADMIN_TOKEN = randomUUID();
  const { url, stop } = await startLocalServer({ ADMIN_TOKEN, SAMPLE_ROUTES: 'off' });
  return {
    connection: { baseUrl: url },
    newcomer: () => `${randomUUID()}@example.org`,
    async moderate(routeId, status) {
      const { ok } = await fetch(`${url}/admin/routes/${routeId}/status`, {
        method: 'PUT',
        headers: { authorization: `Bearer ${ADMIN_TOKEN}`, 'content-type': 'application/json' },
        body: JSON.stringify({ status }),
      });
      expect(ok).toBe(true);
    },
    stop,
  };
}

let areas = 0;
/** Far from the routes of every other test. */
const newArea = (): LatLng => ({ lat: -40, lng: -170 + ++areas });

function run(start = newArea(), { lengthM = 5000, isLoop = true } = {}): RouteUpload {
  const points = sampleLine({ seed: 1, start, lengthM, isLoop });
  const workoutHash = randomBytes(32).toString('hex');
  return { title: 'River loop', isLoop, workoutHash, points };
}

const refused = (call: Promise<unknown>, status: number, code: string) =>
  expect(call).rejects.toMatchObject({ status, code });

describe.each([
  ['the fake', fake],
  ['the server', server],
])('%s', (_, start) => {
  let backend: Backend;
  beforeAll(async () => {
    backend = await start();
    return backend.stop;
  });

  function client(token?: string) {
    const onSessionOver = vi.fn();
    const api = createApi({ ...backend.connection, getToken: () => token, onSessionOver });
    return { ...api, onSessionOver };
  }

  async function newRunner() {
    const email = backend.newcomer();
    const { accounts } = client();
    await accounts.requestCode({ email });
    const { token, user } = await accounts.signIn({ email, code: LOCAL_SIGN_IN_CODE });
    return { ...client(token), user };
  }

  async function newPro() {
    const runner = await newRunner();
    await runner.purchases.verify({ store: 'local', receipt: 'paid' });
    return runner;
  }

  async function sharedRoute(upload = run()) {
    const author = await newRunner();
    return { author, upload, ...(await author.routes.upload(upload)) };
  }

  it('signs in with the right code only, and out again', async () => {
    const { accounts } = client();
    await refused(accounts.requestCode({ email: 'nobody' }), 422, 'invalid_email');
    await refused(accounts.signIn({ email: backend.newcomer(), code: '1' }), 422, 'wrong_code');
    await refused(accounts.me(), 401, 'signed_out');

    const runner = await newRunner();
    expect(runner.user).toMatchObject({
      isPro: false,
      uploadCount: 0,
      locale: 'system',
      units: 'km',
    });
    expect(await runner.accounts.me()).toEqual(runner.user);
    await runner.accounts.signOut();
    await refused(runner.accounts.me(), 401, 'signed_out');
    expect(runner.onSessionOver).toHaveBeenCalledOnce();
  });

  it('changes the profile, and the name on routes with it', async () => {
    const { author, id } = await sharedRoute();
    await refused(author.accounts.changeProfile({ displayName: 'x' }), 422, 'display_name_length');
    const changed = await author.accounts.changeProfile({ displayName: ' Kim ', units: 'mi' });
    expect(changed).toMatchObject({ displayName: 'Kim', units: 'mi', locale: 'system' });
    expect(await author.routes.get(id)).toMatchObject({ ownerDisplayName: 'Kim' });
  });

  it('describes an upload by its published points', async () => {
    const { author, upload, ...route } = await sharedRoute({ ...run(MUNICH), description: ' ' });
    expect(route).toMatchObject({
      ownerId: author.user.id,
      title: 'River loop',
      description: null,
      placeName: null,
      countryCode: 'DE',
      distanceM: Math.round(pathLengthM(upload.points)),
      startLat: MUNICH.lat,
      startLng: MUNICH.lng,
      ratingAvg: 0,
      status: 'active',
    });
    expect(await author.routes.get(route.id)).toEqual({
      ...route,
      points: upload.points,
      myRating: null,
      starCounts: [0, 0, 0, 0, 0],
    });
  });

  it('refuses an invalid upload, naming the cause', async () => {
    const { routes } = await newRunner();
    await refused(routes.upload(run(newArea(), { lengthM: 300 })), 422, 'route_too_short');
    await refused(routes.upload({ ...run(), title: 'ab' }), 422, 'title_length');
    await refused(routes.upload({ ...run(), workoutHash: 'abc' }), 422, 'invalid_input');
    expect(await routes.mine()).toEqual([]);
  });

  it('takes a run once from each owner, and again after its route is deleted', async () => {
    const { author, upload, id } = await sharedRoute();
    const duplicate = { status: 409, code: 'duplicate_route', routeId: id };
    await expect(author.routes.upload(upload)).rejects.toMatchObject(duplicate);
    const second = await author.routes.upload(run());
    expect(await author.routes.mine()).toMatchObject([{ id: second.id }, { id }]);
    expect(await author.routes.mine(upload.workoutHash)).toMatchObject([{ id }]);

    const other = await sharedRoute(upload);
    await refused(other.author.routes.delete(id), 403, 'not_your_route');
    await author.routes.delete(id);
    await refused(author.routes.delete(id), 404, 'route_not_found');
    expect(await author.routes.mine(upload.workoutHash)).toEqual([]);
    expect((await author.routes.upload(upload)).id).not.toBe(id);
  });

  it('shows a hidden route to its owner alone, and never takes its run again', async () => {
    const { author, upload, id } = await sharedRoute();
    const { routes } = await newPro();
    await backend.moderate(id, 'hidden');
    await refused(routes.get(id), 404, 'route_not_found');
    expect((await routes.search(upload.points[0]!)).routes).toEqual([]);
    expect(await author.routes.mine()).toMatchObject([{ id, status: 'hidden' }]);
    expect(await author.accounts.me()).toMatchObject({ uploadCount: 1 });
    await author.routes.delete(id);
    await refused(author.routes.upload(upload), 409, 'duplicate_route');
  });

  it('keeps only the hash of a route that the moderator removed', async () => {
    const { author, upload, id } = await sharedRoute();
    await backend.moderate(id, 'deleted');
    await refused(author.routes.get(id), 404, 'route_not_found');
    await refused(author.routes.upload(upload), 409, 'duplicate_route');
    expect(await author.routes.mine(upload.workoutHash)).toEqual([]);
    expect(await author.accounts.me()).toMatchObject({ uploadCount: 0 });
  });

  it('locks Discover for as long as a runner has no upload', async () => {
    const area = newArea();
    const { id } = await sharedRoute(run(area));
    const { routes, ratings, moderation } = await newRunner();
    const calls = [
      () => routes.search(area),
      () => routes.get(id),
      () => routes.countDownload(id),
      () => ratings.set(id, 4),
      () => moderation.report(id, { reason: 'wrong' }),
    ];
    for (const call of calls) await refused(call(), 403, 'discover_locked');
    const own = await routes.upload(run());
    for (const call of calls) await call();
    await routes.delete(own.id);
    await refused(routes.search(area), 403, 'discover_locked');
  });

  it('filters and orders a search', async () => {
    const area = newArea();
    const { routes } = await newRunner();
    await routes.upload({ ...run(area, { lengthM: 3000 }), title: 'Quayside' });
    await routes.upload({ ...run(area, { lengthM: 12_000, isLoop: false }), title: 'Ridge' });
    const titles = async (query: object) =>
      (await routes.search({ ...area, ...query })).routes.map(({ title }) => title);
    expect(await titles({ sort: 'distance', order: 'desc' })).toEqual(['Ridge', 'Quayside']);
    expect(await titles({ sort: 'date', bbox: bboxAround(area, 500) })).toEqual([
      'Ridge',
      'Quayside',
    ]);
    expect(await titles({ maxKm: 10 })).toEqual(['Quayside']);
    expect(await titles({ loop: true })).toEqual(['Quayside']);
    expect(await titles({ q: 'RID' })).toEqual(['Ridge']);
    expect(await titles({ minRating: 1 })).toEqual([]);
    await refused(titles({ minKm: 5, maxKm: 4 }), 422, 'invalid_input');
  });

  it("keeps one rating and one download for each runner, and none of the author's", async () => {
    const { author, id } = await sharedRoute();
    const { ratings, routes } = await newPro();
    await refused(author.ratings.set(id, 5), 403, 'own_route');
    await refused(ratings.set(id, 6), 422, 'invalid_input');
    await ratings.set(id, 4);
    const summary = { ratingAvg: 2, ratingCount: 1, myRating: 2, starCounts: [0, 1, 0, 0, 0] };
    expect(await ratings.set(id, 2)).toEqual(summary);
    for (const each of [routes, routes, author.routes]) await each.countDownload(id);
    expect(await routes.get(id)).toMatchObject({ ...summary, downloadCount: 1 });
    expect(await ratings.set(id, null)).toMatchObject({ ratingCount: 0, myRating: null });
    await refused(routes.get(randomUUID()), 404, 'route_not_found');
    await refused(routes.get('no-id'), 422, 'invalid_input');
  });

  it('leaves a blocked author out of searches until the blocks are cleared', async () => {
    const area = newArea();
    const { author, id } = await sharedRoute(run(area));
    const { moderation, routes } = await newPro();
    await refused(author.moderation.report(id, { reason: 'other' }), 403, 'own_route');
    await moderation.report(id, { reason: 'unsafe', blockAuthor: true });
    expect((await routes.search(area)).routes).toEqual([]);
    await moderation.unblockAuthors();
    expect(await routes.search(area)).toMatchObject({ routes: [{ id, awayM: 0 }], more: false });
  });

  it('deletes an account with its routes and ratings', async () => {
    const [leaving, staying] = [await sharedRoute(), await sharedRoute()];
    await leaving.author.ratings.set(staying.id, 5);
    await leaving.author.accounts.deleteAccount();
    await refused(leaving.author.accounts.me(), 401, 'signed_out');
    await refused(staying.author.routes.get(leaving.id), 404, 'route_not_found');
    expect(await staying.author.routes.get(staying.id)).toMatchObject({ ratingCount: 0 });
  });

  it('grants Pro for a paid receipt only', async () => {
    const { purchases } = await newRunner();
    await refused(purchases.verify({ store: 'local', receipt: 'x' }), 422, 'invalid_receipt');
    await refused(purchases.verify({ store: 'google', receipt: 'x' }), 422, 'store_not_configured');
    for (const status of ['pending', 'failed', 'paid']) {
      const answer = await purchases.verify({ store: 'local', receipt: status });
      expect(answer).toMatchObject({ status, user: { isPro: status === 'paid' } });
    }
  });

  it("names places in the runner's language, also while Discover is locked", async () => {
    const { places } = await newRunner();
    const [found] = await places.search({ q: 'lissabon', lang: 'en' });
    expect(found).toMatchObject({ name: 'Lisbon', country: 'Portugal', countryCode: 'PT' });
    const inView = await places.inView(bboxAround(LISBON, 20_000), 'de');
    expect(inView[0]).toMatchObject({ name: 'Lissabon' });
    expect((await places.label({ ...MUNICH, lang: 'de' })).placeName).toContain('München');
    const nowhere = { placeName: null, countryCode: null };
    expect(await places.label({ ...newArea(), lang: 'en' })).toEqual(nowhere);
  });
});
