import { ROUTE_LIMITS } from '@running-routes/core/contract';
import { usePreferences } from '../stores/preferences';
import { failureMessage } from './failureMessage';
import { figuresFor } from './figures';
import { CATALOGUES } from './language';

function shapeOf(entry: unknown): unknown {
  if (typeof entry !== 'object' || entry === null) return entry === '' ? 'empty' : typeof entry;
  return Object.fromEntries(Object.entries(entry).map(([key, value]) => [key, shapeOf(value)]));
}

test('German has every key that English has, and no other', () => {
  expect(shapeOf(CATALOGUES.de)).toEqual(shapeOf(CATALOGUES.en));
});

test('plurals need no Intl.PluralRules', () => {
  expect(Intl.PluralRules).toBeUndefined();
  expect([0, 1, 2].map(CATALOGUES.de.ratings.count)).toEqual([
    '0 Bewertungen',
    '1 Bewertung',
    '2 Bewertungen',
  ]);
});

test('figures follow the language and the units', () => {
  const [english, german] = [figuresFor('en', 'km'), figuresFor('de', 'mi')];
  const run = { distanceM: 5240, durationSec: 1661 };
  expect([english.distance(5240), german.distance(5240)]).toEqual(['5.24 km', '3,26 mi']);
  expect([english.pace(run), german.pace(run)]).toEqual(['5:17 /km', '8:30 /mi']);
  expect([english.height(48), german.height(400)]).toEqual(['48\u00a0m', '1.312\u00a0ft']);
  expect(german.date(new Date(2020, 2, 1), 'long')).toBe('Sonntag, 1. März 2020');
  expect(english.pace({ distanceM: 5240, durationSec: null })).toBeNull();
});

test.each(['en', 'de'] as const)('no error in %s names km to someone in miles', (language) => {
  const text = CATALOGUES[language];
  const { distance } = figuresFor(language, 'mi');
  const message = (code: string) => failureMessage({ code }, text);
  usePreferences.setState({ units: 'km' });
  expect(message('route_too_short')).toMatch(/0[.,]5 km/);

  usePreferences.setState({ units: 'mi' });
  expect(Object.keys(text.errors).filter((code) => /\bkm\b/.test(message(code)))).toEqual([]);
  expect(message('route_too_short')).toContain(distance(ROUTE_LIMITS.minM));
  expect(message('trimmed_too_short')).toContain(distance(ROUTE_LIMITS.minM));
  expect(message('route_too_long')).toContain(distance(ROUTE_LIMITS.maxM, 0));
});

test('a duration rounds before it is split', () => {
  const { duration } = figuresFor('en', 'km');
  expect([59.6, 3599.6, 4095].map(duration)).toEqual(['1:00', '1:00:00', '1:08:15']);
});

test('a bound is shown as it would be typed', () => {
  const { bareDistance } = figuresFor('de', 'km');
  const metres = [0, 7500, 10_000, 100_000, 10_050];
  expect(metres.map(bareDistance)).toEqual(['0', '7,5', '10', '100', '10,05']);
});
