import { routeResultsSchema, type RouteSummary } from '@running-routes/core/contract';
import { moveBy } from '@running-routes/core/geo';
import { describe, expect, it } from 'vitest';
import { HAMBURG, refusal, useTestServer, type Client } from '../testing';

const server = useTestServer();
const NEARBY = `lat=${HAMBURG.lat}&lng=${HAMBURG.lng}`;

async function titles(client: Client, query: string): Promise<string[]> {
  const { status, body } = await client.get(`/routes?${query}`);
  expect(status).toBe(200);
  return body.routes.map(({ title }: RouteSummary) => title);
}

describe('GET /routes', () => {
  it('lists routes within 10 km, nearest first, with a summary and nothing private', async () => {
    const author = await server.signIn();
    const at = (northM: number) => moveBy(HAMBURG, { eastM: 0, northM });
    await author.upload({ title: 'Further', start: at(9900) });
    const near = await author.upload({ title: 'Near', placeName: 'Altona', start: at(250) });
    await author.upload({ title: 'Too far', start: at(10_100) });

    const { body } = await (await server.signInPro()).get(`/routes?${NEARBY}`);

    expect(routeResultsSchema.parse(body)).toEqual(body);
    expect(body).toMatchObject({ more: false, routes: [{ awayM: 250 }, { title: 'Further' }] });
    expect({ ...near, awayM: 250 }).toMatchObject(body.routes[0]);
  });

  it('shows only the 3 km route with a maximum of 10 km', async () => {
    const runner = await server.signIn();
    await runner.upload({ title: 'Short', lengthM: 3000 });
    await runner.upload({ title: 'Long', lengthM: 12_000 });
    expect(await titles(runner, `${NEARBY}&maxKm=10`)).toEqual(['Short']);
  });

  it('follows ratings as they are given and removed', async () => {
    const [author, rater] = [await server.signIn(), await server.signInPro()];
    const [good, poor] = [await author.upload({ title: 'Good' }), await author.upload()];
    await rater.put(`/routes/${good.id}/rating`, { stars: 5 });
    await rater.put(`/routes/${poor.id}/rating`, { stars: 1 });
    expect(await titles(rater, `${NEARBY}&minRating=4`)).toEqual(['Good']);

    await rater.delete(`/routes/${good.id}/rating`);
    expect(await titles(rater, `${NEARBY}&sort=rating`)).toEqual(['River loop', 'Good']);
  });

  it('leaves out the routes of an author whom the caller blocked, for that caller', async () => {
    const [author, reporter] = [await server.signIn(), await server.signInPro()];
    const { id } = await author.upload();
    await reporter.post(`/routes/${id}/report`, { reason: 'other', blockAuthor: true });
    expect(await titles(reporter, NEARBY)).toEqual([]);
    expect(await titles(author, NEARBY)).toEqual(['River loop']);
  });

  it('finds word beginnings in title and place, and treats all else in q as text', async () => {
    const runner = await server.signIn();
    const [street, longest] = ['Große Donaudampfschifffahrtsstraße', '㌖'.repeat(100)];
    await runner.upload({ title: street, placeName: 'München' });
    await runner.upload({ title: '🏃🏃🏃', placeName: longest });
    const search = (q: string) => titles(runner, new URLSearchParams({ q }).toString());

    for (const q of ['GROSS', 'muench gro', 'donaudampfschifff', "gro:* | !'m\\"]) {
      expect(await search(q), q).toEqual([street]);
    }
    for (const q of ['dampf', 'donaudampfschiffx', 'gross berlin', '%', '🏃']) {
      expect(await search(q), q).toEqual([]);
    }
    expect(await search(longest)).toEqual(['🏃🏃🏃']);
  });

  it('finds a length or a hyphenated name however its author and the searcher typed it', async () => {
    const runner = await server.signIn();
    const kilometres = ['Alster-Runde 17 km', 'Canal 17K', 'Park 17km', 'Wald-17-km-Lauf'];
    const miles = ['Beach 17mi', 'Hill 17 miles'];
    for (const title of [...kilometres, ...miles, '17 Kirchen']) await runner.upload({ title });

    for (const [spellings, expected] of [
      [['17k', '17km', '17 KM'], kilometres],
      [['17mi', '17 mile', '17 miles'], miles],
      [['alsterrunde', 'alster runde', 'Alster-Runde'], ['Alster-Runde 17 km']],
    ] as const) {
      for (const q of spellings) {
        const found = await titles(runner, new URLSearchParams({ q }).toString());
        expect(found.sort(), q).toEqual(expected);
      }
    }
  });

  it('finds a name whether or not its author and the searcher typed the apostrophe', async () => {
    const runner = await server.signIn();
    const [park, canal, lake] = ['Regent’s Park', 'Regents Canal', "Lac d'Annecy"];
    for (const title of [park, canal, lake, "O'Sullivan Trail"]) await runner.upload({ title });

    for (const [q, expected] of [
      ['regents park', [park]],
      ["REGENT'S canal", [canal]],
      ['regent’s', [canal, park]],
      ['annecy', [lake]],
      ['d’annecy', [lake]],
      ["o'sullivan", ["O'Sullivan Trail"]],
      ['osullivan', ["O'Sullivan Trail"]],
      ["regent's lake", []],
    ] as const) {
      const found = await titles(runner, new URLSearchParams({ q }).toString());
      expect(found.sort(), q).toEqual(expected);
    }
  });

  it('is locked without an upload or Pro', async () => {
    const runner = await server.signIn();
    expect(await runner.get(`/routes?${NEARBY}`)).toMatchObject(refusal(403, 'discover_locked'));
  });

  it('names the field of a bad parameter', async () => {
    const runner = await server.signInPro();
    for (const [query, field] of [
      ['lat=91&lng=0', 'lat'],
      ['bbox=0,0,181,1', 'bbox'],
      [`${NEARBY}&minRating=6`, 'minRating'],
      [`${NEARBY}&sort=date&sort=rating`, 'sort'],
      ['q=%00', 'q'],
    ] as const) {
      const { status, body } = await runner.get(`/routes?${query}`);
      expect([status, body.error.field.split('.')[0]]).toEqual([422, field]);
    }
  });

  it('answers at the limits of every range', async () => {
    const runner = await server.signIn();
    await runner.upload();
    for (const [query, count] of [
      ['lat=-90&lng=180&radiusKm=20000', 1],
      ['lat=90&lng=0&radiusKm=5e-324', 0],
      ['lat=5e-324&lng=1e-200&bbox=-180,-90,180,90', 1],
      ['bbox=180,-90,-180,90&minKm=5e-324&maxKm=20000', 0],
      ['bbox=0,0,0,0&maxKm=0', 0],
    ] as const) {
      expect(await titles(runner, query), query).toHaveLength(count);
    }
  });
});
