import { expect, it } from 'vitest';
import {
  anUpload,
  buildTestServer,
  HAMBURG,
  refusal,
  useTestServer,
  type Client,
} from '../testing';

const server = useTestServer();

async function aRoute() {
  const author = await server.signIn();
  const upload = anUpload();
  const { id } = await author.upload(upload);
  const url = `/routes/${id}`;
  return {
    author,
    upload,
    id,
    url,
    report: (by: Client, more = {}) => by.post(`${url}/report`, { reason: 'unsafe', ...more }),
    review: (status: string) => server.admin.put(`/admin/routes/${id}/status`, { status }),
    status: async () => (await author.get(url)).body.status,
  };
}
const threeRunners = () =>
  Promise.all([server.signInPro(), server.signInPro(), server.signInPro()]);

async function foundBy(runner: Client): Promise<string[]> {
  const { body } = await runner.get(`/routes?lat=${HAMBURG.lat}&lng=${HAMBURG.lng}`);
  return body.routes.map(({ id }: { id: string }) => id);
}

it('hides a route from all but its author at the third different reporter', async () => {
  const { author, id, url, report, status } = await aRoute();
  const [anna, ben, cem] = await threeRunners();

  for (const runner of [anna, anna, anna, ben]) expect((await report(runner)).status).toBe(204);
  expect(await report(author)).toMatchObject(refusal(403, 'own_route'));
  expect(await foundBy(anna)).toEqual([id]);

  await report(cem);
  expect(await foundBy(anna)).toEqual([]);
  expect(await anna.get(url)).toMatchObject(refusal(404, 'route_not_found'));
  expect((await anna.post(`${url}/download`)).status).toBe(404);
  expect(await status()).toBe('hidden');
  expect((await author.get('/me/routes')).body.routes).toMatchObject([{ id, status: 'hidden' }]);
  expect((await author.get('/me')).body.uploadCount).toBe(1);
});

it('does not hide a restored route again for reports that were reviewed', async () => {
  const { id, report, review, status } = await aRoute();
  const earlier = await threeRunners();
  await Promise.all(earlier.map((runner) => report(runner)));
  expect((await server.admin.get('/admin/reports')).body.reports).toMatchObject(
    Array(3).fill({ routeId: id, reason: 'unsafe', route: { id, status: 'hidden' } }),
  );

  expect((await review('active')).status).toBe(204);
  expect((await server.admin.get('/admin/reports')).body.reports).toEqual([]);
  const [anna, ben, cem] = await threeRunners();
  for (const runner of [...earlier, anna, ben]) await report(runner);
  expect(await status()).toBe('active');

  await report(cem);
  expect(await status()).toBe('hidden');
});

it('counts one person once, however often they delete their account and return', async () => {
  const { report, status } = await aRoute();
  for (let round = 0; round < 3; round++) {
    const runner = await server.signInPro('again@example.org');
    await report(runner);
    await runner.delete('/me');
  }
  expect(await status()).toBe('active');
});

it('takes a removed route from its author too, and can bring it back', async () => {
  const { author, url, review } = await aRoute();
  const uploadCount = async () => (await author.get('/me')).body.uploadCount;

  await review('deleted');
  await review('deleted');
  expect((await author.get(url)).status).toBe(404);
  expect((await author.get('/me/routes')).body.routes).toEqual([]);
  expect(await uploadCount()).toBe(0);

  await review('active');
  expect((await author.get(url)).status).toBe(200);
  expect(await uploadCount()).toBe(1);
});

it.each(['hidden', 'deleted'])('keeps the hash of a %s route that is erased', async (status) => {
  const { author, upload, url, review } = await aRoute();
  await review(status);

  expect((await author.delete(url)).status).toBe(204);

  expect(await author.post('/routes', upload)).toMatchObject(refusal(409, 'duplicate_route'));
  expect(await review('active')).toMatchObject(refusal(404, 'route_not_found'));
  expect((await author.get('/me')).body.uploadCount).toBe(0);
  expect(await server.db.selectFrom('geometries').selectAll().execute()).toEqual([]);
});

it('keeps a blocked author out of one user’s searches until they clear the list', async () => {
  const { author, report } = await aRoute();
  await author.upload();
  const other = await aRoute();
  const [anna, ben] = await threeRunners();

  await report(anna, { blockAuthor: true });
  await ben.delete('/me/blocks');
  expect(await foundBy(anna)).toEqual([other.id]);
  expect(await foundBy(ben)).toHaveLength(3);

  expect((await anna.delete('/me/blocks')).status).toBe(204);
  expect(await foundBy(anna)).toHaveLength(3);
});

it('has no admin endpoint without ADMIN_TOKEN', async () => {
  const { admin } = await buildTestServer(server.db, { settings: { ADMIN_TOKEN: undefined } });
  expect(await admin.get('/admin/reports')).toMatchObject(refusal(404, 'not_found'));
});
