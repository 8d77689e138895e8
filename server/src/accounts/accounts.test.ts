import { expect, it } from 'vitest';
import { everyRow, inconsistencies, refusal, useTestServer } from '../testing';

const server = useTestServer();

it('changes only the named parts of a profile', async () => {
  const runner = await server.signIn();
  const route = await runner.upload();

  await runner.patch('/me', { displayName: ' Anna 🏃 ', units: 'mi' });
  const { body } = await runner.patch('/me', { locale: 'de', isPro: true, uploadCount: 9 });

  expect(body).toMatchObject({ displayName: 'Anna 🏃', units: 'mi', locale: 'de' });
  expect(body).toMatchObject({ isPro: false, uploadCount: 1 });
  expect((await runner.patch('/me', {})).body).toEqual(body);
  expect((await runner.get(`/routes/${route.id}`)).body.ownerDisplayName).toBe('Anna 🏃');
  expect(await runner.patch('/me', { displayName: 'A' })).toMatchObject(
    refusal(422, 'display_name_length', { field: 'displayName' }),
  );
});

it('leaves no trace of a deleted account but its reports, without their author', async () => {
  const [leaver, stayer] = [await server.signIn(), await server.signIn()];
  const third = await server.signInPro();
  const [gone, kept] = [await leaver.upload(), await stayer.upload()];
  await stayer.put(`/routes/${gone.id}/rating`, { stars: 5 });
  await stayer.post(`/routes/${gone.id}/report`, { reason: 'other', blockAuthor: true });
  await third.put(`/routes/${kept.id}/rating`, { stars: 5 });
  await leaver.put(`/routes/${kept.id}/rating`, { stars: 1 });
  await leaver.post(`/routes/${kept.id}/download`);
  await leaver.post(`/routes/${kept.id}/report`, { reason: 'unsafe', blockAuthor: true });
  await server.nobody.post('/auth/code', { email: leaver.email });

  expect((await leaver.delete('/me')).status).toBe(204);

  expect(await leaver.get('/me')).toMatchObject(refusal(401, 'signed_out'));
  const stored = JSON.stringify(await everyRow(server.db));
  for (const trace of [leaver.id, leaver.email, gone.id]) expect(stored).not.toContain(trace);
  expect((await stayer.get(`/routes/${kept.id}`)).body).toMatchObject({
    ratingAvg: 5,
    starCounts: [0, 0, 0, 0, 1],
  });
  expect((await server.admin.get('/admin/reports')).body.reports).toMatchObject([
    { routeId: kept.id, userId: null, reason: 'unsafe' },
  ]);
  expect((await server.signIn(leaver.email)).id).not.toBe(leaver.id);
});

it('stays exact when users delete their accounts while rating each other', async () => {
  const runners = await Promise.all([1, 2, 3, 4, 5, 6].map(() => server.signIn()));
  const routes = await Promise.all(runners.map((runner) => runner.upload()));
  const rateAll = (stars: number) =>
    runners.flatMap((runner) =>
      routes.map(({ id }) => runner.put(`/routes/${id}/rating`, { stars })),
    );
  await Promise.all(rateAll(2));

  const answers = await Promise.all([
    ...rateAll(3),
    ...runners.slice(0, 3).map((runner) => runner.delete('/me')),
    ...rateAll(4),
  ]);

  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await server.db.selectFrom('ratings').select('id').execute()).toHaveLength(3 * 2);
  expect(await inconsistencies(server.db)).toEqual([]);
});
