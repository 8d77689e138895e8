import fc from 'fast-check';
import { expect, it } from 'vitest';
import { loadGazetteer } from '../places/gazetteer';
import { anUpload, inconsistencies, useTestServer } from '../testing';
import { ENDPOINTS, furnish, requestTo, type Endpoint, type Input } from './testing/endpoints';

const RUNS_FOR_EACH_ENDPOINT = 80;

const MARKUP_AND_SQL = [
  '<script>alert(1)</script>',
  '<img src=x onerror="alert(1)">',
  "'; drop table routes; --",
  '$1 \\x00 %s {0} ${x} \\',
  "river:* & !loop | ('",
  '"quoted", {braced}\nand\ttabbed',
  'مسار 🏃‍♀️ İß',
];
const ODD_TEXT = ['', ' ', '\0', 'a\0b', '\ud800', 'abc\udfff', '\ufeff', '%', '_', '__proto__'];
const ODD_NUMBERS = [0, -1, 0.5, 90, -90, 180, -180, 2 ** 31, 2 ** 63, 1e308, 5e-324, 1e-200];

const text = fc.oneof(
  fc.constantFrom(...MARKUP_AND_SQL, ...ODD_TEXT, 'x'.repeat(9000), 'ﷺ'.repeat(60)),
  fc.constantFrom('NaN', 'Infinity', '1e999', '0x10', ...ODD_NUMBERS.map(String)),
  fc.array(fc.constantFrom(...ODD_NUMBERS), { minLength: 4, maxLength: 4 }).map(String),
  fc.string({ unit: 'binary' }),
);
const value = fc.oneof(text, fc.constantFrom(...ODD_NUMBERS, undefined), fc.jsonValue());

/** The valid input with one part, at any depth, swapped for something else. */
function damaged(valid: unknown, replacement: fc.Arbitrary<unknown>): fc.Arbitrary<unknown> {
  if (typeof valid !== 'object' || valid === null) return replacement;
  const onePart = fc
    .constantFrom(...Object.entries(valid))
    .chain(([key, part]) =>
      damaged(part, replacement).map((changed) =>
        Object.assign(Array.isArray(valid) ? [...valid] : { ...valid }, { [key]: changed }),
      ),
    );
  return fc.oneof({ arbitrary: onePart, weight: 5 }, replacement);
}

const server = useTestServer(async () => ({ gazetteer: await loadGazetteer() }));

const withInput = (Object.entries(ENDPOINTS) as [Endpoint, Input][]).filter(
  ([endpoint, { query, body }]) => query || body || endpoint.includes(':id'),
);

it.each(withInput)('%s answers damaged requests without failing', async (endpoint, valid) => {
  const { shown } = await furnish(server);
  const caller = endpoint.includes('/admin') ? server.admin : await server.signInPro();
  const requests = fc.record({
    id: fc.oneof(
      { arbitrary: fc.constantFrom(shown, shown.toUpperCase()), weight: 3 },
      text.map((id) => new URLSearchParams({ id }).toString().slice(3)),
    ),
    query: valid.query ? damaged(valid.query, text) : fc.constant(undefined),
    body: valid.body ? damaged(valid.body, value) : fc.constant(undefined),
  });

  await fc.assert(
    fc.asyncProperty(requests, async ({ id, ...input }) => {
      const { status, body } = await caller.send(...requestTo(endpoint, id, input as Input));
      expect(status).toBeLessThan(500);
      expect(status).not.toBe(401);
      if (status < 400) return;
      expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    }),
    { seed: 2027, numRuns: RUNS_FOR_EACH_ENDPOINT },
  );
  expect(await inconsistencies(server.db)).toEqual([]);
});

it('refuses deep, endless and oversize bodies at every endpoint that takes one', async () => {
  const { shown } = await furnish(server);
  const runner = await server.signInPro();
  const deep = '['.repeat(200_000) + ']'.repeat(200_000);

  for (const [endpoint, { body }] of withInput.filter(([, input]) => input.body)) {
    const [method, url] = requestTo(endpoint, shown);
    const { token } = endpoint.includes('/admin') ? server.admin : runner;
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const status = async (payload: string) =>
      (await server.app.inject({ method, url, headers, payload })).statusCode;
    const [field] = Object.keys(body as object);

    expect(await status(`{"${field}":${deep}}`), endpoint).toBe(422);
    expect(await status(`{"${field}":1e999,"points":[${'0,'.repeat(4e5)}0]}`), endpoint).toBe(422);
    expect(await status(deep.slice(1)), endpoint).toBe(400);
    expect(await status(deep.repeat(3)), endpoint).toBe(413);
  }
});

it('stores any valid line, at the poles and across the antimeridian too', async () => {
  const runner = await server.signIn();
  const lines = fc.record({
    lat: fc.constantFrom(-90, -89.999, -0.003, 0, 45, 89.99),
    lng: fc.constantFrom(-180, -0.0001, 0, 179.9999, 180),
    altM: fc.constantFrom(undefined, -1000, 5e-324, 10_000),
    leap: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(lines, async ({ lat, lng, altM, leap }) => {
      const points = Array.from({ length: 11 }, (_, step) => ({
        lat: lat + step * 0.001,
        lng: leap && step > 7 ? -lng : lng,
        altM: step % 2 ? altM : 0,
        gap: (leap && step === 8) || undefined,
      }));
      const { id } = await runner.upload({ points });
      expect((await runner.get(`/routes/${id}`)).body.points).toEqual(
        JSON.parse(JSON.stringify(points)),
      );
    }),
    { seed: 2027, numRuns: 40 },
  );
});

it.each(MARKUP_AND_SQL)('gives %j back as the text that it is', async (words) => {
  const [author, reader] = [await server.signIn(), await server.signInPro()];
  const details = { title: words, description: words, placeName: words };
  await author.patch('/me', { displayName: words });
  const { id } = await author.upload(anUpload(details));

  const { headers, body } = await reader.get(`/routes/${id}`);
  const found = await reader.get(`/routes?${new URLSearchParams({ q: words })}`);

  expect(headers['content-type']).toMatch(/^application\/json/);
  expect(body).toMatchObject({ ...details, ownerDisplayName: words });
  expect(found.body.routes).toMatchObject([{ id, title: words }]);
});
