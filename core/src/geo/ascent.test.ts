import { expect, test } from 'vitest';
import { ascentM, elevationProfile } from '.';
import { straightRun } from '../runs/testing';
import { seededRandom } from '../samples';

/** 10 km over two hills of 50 m. */
function hills(everySec: number, jitterM: number) {
  const random = seededRandom(1);
  return straightRun(4000, { metresPerSec: 2.5, everySec }).map((point, index, { length }) => ({
    ...point,
    altM: 400 - 25 * Math.cos((4 * Math.PI * index) / length) + jitterM * (random() - random()),
  }));
}

test.each([
  ['a barometer', 1, 1],
  ['GPS every second', 1, 7],
  ['GPS every 8 seconds', 8, 4],
])('ascent is not three times too high with the jitter of %s', (_, everySec, jitterM) => {
  const points = hills(everySec, jitterM);
  const raw = points.reduce(
    (sum, p, i) => sum + Math.max(0, p.altM - (points[i - 1] ?? p).altM),
    0,
  );
  expect(raw).toBeGreaterThan(300);
  expect(ascentM(points)).toBeGreaterThan(85);
  expect(ascentM(points)).toBeLessThan(115);
});

test('counts every small hill of a line whose points are far apart', () => {
  const line = straightRun(2000, { everySec: 100 }).map((point, index) => ({
    ...point,
    altM: 4 * (index % 2),
  }));
  expect(ascentM(line)).toBeCloseTo(40);
});

test('ignores an altitude spike, and an altimeter that corrects itself', () => {
  const flat = straightRun(600);
  expect(ascentM(flat.with(300, { ...flat[300]!, altM: 900 }))).toBe(0);
  expect(ascentM(flat.map((point, index) => (index < 20 ? { ...point, altM: 250 } : point)))).toBe(
    0,
  );
});

test('is null without altitudes, and bridges the points that lack one', () => {
  const climb = straightRun(1000, { slope: 0.1 });
  expect(ascentM(climb.map(({ lat, lng }) => ({ lat, lng })))).toBeNull();
  expect(
    ascentM(climb.map((p, index) => (index % 20 ? { lat: p.lat, lng: p.lng } : p))),
  ).toBeCloseTo(300);
});

test('the profile has a list for each stretch, on one axis that leaves gaps out', () => {
  const line = straightRun(200);
  const [before, after] = elevationProfile([
    ...line.slice(0, 51),
    { ...line[150]!, gap: true },
    ...line.slice(151),
  ]);
  expect(before?.at(-1)?.atM).toBeCloseTo(150);
  expect(after?.[0]?.atM).toBeCloseTo(150);
  expect(after?.at(-1)).toEqual({ atM: expect.closeTo(300), altM: expect.closeTo(400) });
});
