import { LANGUAGES, placeSchema, type GeocodeQuery } from '@running-routes/core/contract';
import { bboxContains, bboxWidth, metresBetween } from '@running-routes/core/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadGazetteer } from './gazetteer';
import { TYPED_NAMES } from './testing/typedNames';

const gazetteer = await loadGazetteer();

const search = (q: string, more: Partial<GeocodeQuery> = {}) =>
  gazetteer.search({ q, lang: 'en', ...more });
const rows = (q: string, more?: Partial<GeocodeQuery>) =>
  search(q, more).map(({ name, region, country }) =>
    [name, region, country].filter(Boolean).join(', '),
  );

it.each(Object.entries(TYPED_NAMES))('finds %s', (_kind, expected) => {
  const firstHits = Object.keys(expected).map((q) => {
    const [first] = search(q);
    return [q, `${first?.name}, ${first?.countryCode}`];
  });
  expect(Object.fromEntries(firstHits)).toEqual(expected);
});

it.each(
  Object.entries({
    'Paris, Texas': 'Paris, Texas, United States',
    'paris tex': 'Paris, Texas, United States',
    'Springfield IL': 'Springfield, Illinois, United States',
    'portland usa': 'Portland, Oregon, United States',
    'portland me': 'Portland, Maine, United States',
    'London, ON, Canada': 'London, Ontario, Canada',
    'Cambridge UK': 'Cambridge, England, United Kingdom',
    'Halle Westfalen': 'Halle, North Rhine-Westphalia, Germany',
    'Lagos Algarve': 'Lagos, Faro, Portugal',
    'Santa Cruz Teneriffa': 'Santa Cruz de Tenerife, Canary Islands, Spain',
    'Neustadt, Hamburg': 'Neustadt, Hamburg, Germany',
    'München Pasing': 'Pasing, Munich, Bavaria, Germany',
    'Kanton Bern': 'Bern, Switzerland',
    'Washington state': 'Washington, United States',
    // Its province has been renumbered between the two extracts of GeoNames.
    'Hanoi Vietnam': 'Hanoi, Hanoi, Vietnam',
  }),
)('narrows "%s" down', (q, row) => {
  expect(rows(q)[0]).toBe(row);
});

it('finds nothing rather than something else', () => {
  for (const q of ['Paris, Japan', 'River loop', 'xqzzy', '%', '🏃', '12345'])
    expect(rows(q), q).toEqual([]);
});

it('answers in German', () => {
  const inGerman = (q: string) => rows(q, { lang: 'de' })[0];
  expect(['Munich', 'Lisbon', 'Florence', 'Ticino'].map(inGerman)).toEqual([
    'München, Bayern, Deutschland',
    'Lissabon, Lissabon, Portugal',
    'Florenz, Toskana, Italien',
    'Tessin, Schweiz',
  ]);
});

it('favours nearby places, but neither a hamlet over a capital nor a typo over a name', () => {
  const first = (q: string, lat: number, lng: number) => rows(q, { lat, lng })[0];
  expect(first('Springfield', 39.8, -89.6)).toContain('Illinois');
  expect(first('Springfield', 42.1, -72.6)).toContain('Massachusetts');
  expect(first('Frankfurt', 52.35, 14.55)).toContain('(Oder)');
  expect(first('Paris', 33.66, -95.55)).toContain('Texas');
  expect(first('Paris', 32.78, -96.8)).toContain('France');
  expect(first('Homburg', 53.55, 10)).toContain('Saarland');
});

it('tells namesakes apart', () => {
  expect(rows('Salzburg').slice(0, 2)).toEqual([
    'Salzburg, Salzburg, Austria',
    'Salzburg (region), Austria',
  ]);
  expect(rows('Buch Bayern', { lang: 'de' })).toContain(
    'Buch, bei Illertissen, Bayern, Deutschland',
  );
  expect(rows('Berlin').filter((row) => row.endsWith('Germany'))[1] ?? '').not.toMatch(
    /^Berlin( \(|, Germany)/,
  );
  for (const q of ['Springfield', 'Neustadt', 'San José', 'Ibiza', 'Hyde Park']) {
    expect(new Set(rows(q)).size, q).toBe(rows(q).length);
  }
});

it('finds towns all over the world by name and country, so the file and the folding agree', () => {
  const sample = [...gazetteer.towns()].filter((_town, index) => index % 200 === 0);
  const missed = sample.filter(
    ({ name, countryCode, lat, lng }) =>
      !search(`${name}, ${countryCode}`, { lat, lng }).some((place) => place.lat === lat),
  );
  expect(sample.length).toBeGreaterThan(900);
  expect(missed).toEqual([]);
});

it('gives well-formed places for any text', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ]{1,6}$/));
  fc.assert(
    fc.property(text, fc.constantFrom(...LANGUAGES), (q, lang) => {
      for (const place of search(q, { lang })) {
        expect(bboxContains(placeSchema.parse(place).bbox, place)).toBe(true);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

describe('frames', () => {
  const frame = (q: string) => search(q)[0]!.bbox;
  const heightKm = (q: string) => {
    const [west, south, , north] = frame(q);
    return metresBetween({ lat: south, lng: west }, { lat: north, lng: west }) / 1000;
  };

  it('grow with the place, from room for a run', () => {
    const heights = ['Zermatt', 'Heidelberg', 'Hamburg', 'Mallorca', 'Bayern', 'Deutschland'].map(
      heightKm,
    );
    expect(heights).toEqual(heights.toSorted((a, b) => a - b));
    expect(heights[0]).toBeGreaterThan(3.9);
    expect(heightKm('Hamburg')).toBeLessThan(40);
  });

  it.each([
    ['USA', ['Seattle', 'Miami', 'Boston'], ['Honolulu', 'Anchorage']],
    ['Spain', ['Palma', 'Vigo'], ['Las Palmas']],
    ['Portugal', ['Porto', 'Faro'], ['Funchal', 'Ponta Delgada']],
    ['France', ['Ajaccio', 'Brest France'], ['Cayenne']],
    ['Chile', ['Arica', 'Punta Arenas'], ['Hanga Roa']],
    ['Malaysia', ['Kuala Lumpur', 'Kota Kinabalu'], ['Jakarta']],
    ['Australia', ['Perth', 'Hobart', 'Darwin'], ['Auckland']],
  ])('of %s leave out only what is overseas', (country, inside, outside) => {
    const framed = [...inside, ...outside].filter((town) =>
      bboxContains(frame(country), search(town)[0]!),
    );
    expect(framed).toEqual(inside);
  });

  it.each([
    ['Fiji', 10],
    ['Russia', 180],
  ])('of %s cross the antimeridian', (country, widest) => {
    const [west, , east] = frame(country);
    expect(west).toBeGreaterThan(east);
    expect(bboxWidth(frame(country))).toBeLessThan(widest);
  });
});
