import { expect, it } from 'vitest';
import { inconsistencies, refusal, useTestServer } from '../testing';

const server = useTestServer();

async function aRoute() {
  const author = await server.signIn();
  const { id } = await author.upload();
  return { author, id, url: `/routes/${id}`, rating: `/routes/${id}/rating` };
}

it('replaces and removes a rating', async () => {
  const { author, url, rating } = await aRoute();
  const runner = await server.signInPro();

  await runner.put(rating, { stars: 4 });
  const two = { ratingAvg: 2, ratingCount: 1, myRating: 2, starCounts: [0, 1, 0, 0, 0] };
  expect((await runner.put(rating, { stars: 2 })).body).toEqual(two);
  expect((await runner.put(rating, { stars: 2 })).body).toEqual(two);
  expect((await runner.get(url)).body).toMatchObject(two);
  expect((await author.get(url)).body).toMatchObject({ ...two, myRating: null });

  const none = { ratingAvg: 0, ratingCount: 0, myRating: null, starCounts: [0, 0, 0, 0, 0] };
  expect((await runner.delete(rating)).body).toEqual(none);
  expect((await runner.delete(rating)).body).toEqual(none);
});

it('refuses the author, stars out of range, and a hidden route', async () => {
  const { author, id, rating } = await aRoute();
  const runner = await server.signInPro();

  expect(await author.put(rating, { stars: 5 })).toMatchObject(refusal(403, 'own_route'));
  for (const stars of [0, 6, 2.5, '3', null]) {
    const answer = await runner.put(rating, { stars });
    expect(answer).toMatchObject(refusal(422, 'invalid_input', { field: 'stars' }));
  }
  await server.admin.put(`/admin/routes/${id}/status`, { status: 'hidden' });
  expect(await runner.put(rating, { stars: 5 })).toMatchObject(refusal(404, 'route_not_found'));
});

it('is exact after 50 users rate and re-rate at once', async () => {
  const { author, url, rating } = await aRoute();
  const runners = await Promise.all(Array.from({ length: 50 }, () => server.signInPro()));

  await Promise.all(
    runners.map(async (runner, index) => {
      const racing = [runner.put(rating, { stars: 1 }), runner.put(rating, { stars: 2 })];
      const answers = await Promise.all([...racing, runner.delete(rating)]);
      expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
      await runner.put(rating, { stars: index < 30 ? 5 : 1 + (index % 4) });
    }),
  );

  expect((await author.get(url)).body).toMatchObject({
    ratingAvg: 4,
    ratingCount: 50,
    starCounts: [5, 5, 5, 5, 30],
  });
  expect(await inconsistencies(server.db)).toEqual([]);
});
