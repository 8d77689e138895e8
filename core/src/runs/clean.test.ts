import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { finishRun, packPoints, unpackPoints } from '.';
import type { RoutePoint } from '../geo';
import { finished, shifted, START, START_TIME, straightRun, watchRun } from './testing';

const RUN = straightRun(1000);
const END = RUN.at(-1)!;
const gapsIn = (points: RoutePoint[]) => points.flatMap(({ gap }, index) => (gap ? [index] : []));
const untimed = (points: RoutePoint[]) => points.map(({ lat, lng }) => ({ lat, lng }));

function displace(from: number, to: number, eastM: number, run = RUN): RoutePoint[] {
  return run.map((point, index) => (index >= from && index < to ? shifted(point, eastM) : point));
}

describe('bad fixes', () => {
  test('0,0 and impossible positions are dropped', () => {
    const bad = [
      { lat: 0, lng: 0 },
      { lat: NaN, lng: 8 },
      { lat: 91, lng: 8 },
      { lat: 47, lng: 181 },
    ];
    const { facts } = finished([...bad, ...RUN.slice(0, 500), ...bad, ...RUN.slice(500), ...bad]);
    expect(facts).toMatchObject({ pointCount: 1001, distanceM: 3000 });
  });

  test.each([
    ['the whole run', [...RUN, { ...RUN[0]!, gap: true }, ...RUN.slice(1)]],
    ['an overlap', [...RUN.slice(0, 600), ...RUN.slice(400)]],
  ])('a stretch that is written twice counts once: %s', (_, points) => {
    expect(finished(points)).toEqual(finished(RUN));
  });

  test('the equator and the Greenwich meridian are real places', () => {
    expect(finished(straightRun(100, { from: { lat: 51.47, lng: 0 } })).points).toHaveLength(101);
    expect(finished(straightRun(100, { from: { lat: 0, lng: 32.5 } })).points).toHaveLength(101);
  });

  test.each([
    ['one point 60 m off', displace(400, 401, 60), 1000, 3000],
    ['one point 500 km off', displace(400, 401, 500_000), 1000, 3000],
    ['twenty points off', displace(400, 420, 300), 981, 3000],
    ['two spikes in a row', displace(401, 402, -900, displace(400, 401, 700)), 999, 3000],
    ['the first fixes', displace(0, 3, 20_000), 998, 2991],
    ['the last fix', displace(1000, 1001, 900), 1000, 2997],
    ['a point without times', untimed(displace(400, 401, 2000)), 1000, 3000],
    [
      'a point among sparse ones',
      displace(40, 41, 200, straightRun(1000, { everySec: 10 })),
      100,
      3000,
    ],
  ])('a GPS spike is dropped: %s', (_, points, pointCount, distanceM) => {
    const run = finished(points);
    expect(run.facts).toMatchObject({ pointCount, distanceM: expect.closeTo(distanceM, 0) });
    expect(gapsIn(run.points)).toEqual([]);
  });

  test('a leap that stays away is a gap', () => {
    const { facts, points } = finished(displace(400, 1001, 5000));
    expect(gapsIn(points)).toEqual([400]);
    expect(facts.distanceM).toBeCloseTo(2997, 0);
  });

  test('sprints, a frozen fix that catches up, and the long straights of a plan are kept', () => {
    const sprint = straightRun(20, { from: END, metresPerSec: 10, everySec: 5 });
    expect(finished([...RUN, ...sprint]).facts.distanceM).toBeCloseTo(3200, 0);
    const frozen = RUN.map((point, index) =>
      index > 400 && index < 440 ? { ...RUN[400]!, t: point.t } : point,
    );
    expect(finished(frozen).facts.distanceM).toBeCloseTo(3000, 0);
    expect(finished(untimed([...RUN.slice(0, 100), END])).facts.distanceM).toBeCloseTo(3000, 0);
  });

  test('zeros that stand for missing altitudes, and one time for all points, are dropped', () => {
    const { facts } = finished(RUN.map((point) => ({ ...point, altM: 0, t: START_TIME })));
    expect(facts).toMatchObject({
      elevationGainM: null,
      startedAt: null,
      durationSec: null,
      distanceM: 3000,
    });
    const patchy = finished(RUN.map((point, index) => (index % 9 ? point : { ...point, altM: 0 })));
    expect(new Set(patchy.points.map(({ altM }) => altM))).toEqual(new Set([400, undefined]));
  });
});

describe('pauses', () => {
  const resumeAfter = (eastM: number, upM: number, seconds: number) =>
    straightRun(1000, { from: shifted(END, eastM, upM, seconds) });
  const TWO_HALVES = { distanceM: expect.closeTo(6000, 0), durationSec: 2000, elevationGainM: 0 };

  test.each([
    ['a ferry at running speed', 2700, 0, 900],
    ['a quick ferry', 1200, 0, 150],
    ['a cable car', 600, 350, 200],
    ['a wait at the lights', 4, 0, 90],
  ])('%s adds no distance, time or ascent', (_, eastM, upM, seconds) => {
    const { facts, points } = finished([...RUN, ...resumeAfter(eastM, upM, seconds)]);
    expect(facts).toMatchObject(TWO_HALVES);
    expect(gapsIn(points)).toEqual([1001]);
  });

  test('points recorded while the timer was stopped are dropped', () => {
    const cableCar = straightRun(300, { from: END, metresPerSec: 5, slope: 0.4 });
    const after = straightRun(1000, { from: cableCar.at(-1)! });
    const pauses = [{ from: END.t!, to: after[0]!.t! }];
    const { facts, points } = finished([...RUN, ...cableCar.slice(1, -1), ...after], { pauses });
    expect(facts).toMatchObject(TWO_HALVES);
    expect(gapsIn(points)).toEqual([1001]);
  });

  test.each([240, 900])('a bad first fix after a pause of %d s is dropped', (seconds) => {
    const after = displace(0, 1, 700, resumeAfter(10, 0, seconds));
    const { facts, points } = finished([...RUN, ...after]);
    expect(facts.distanceM).toBeCloseTo(5997, 0);
    expect(gapsIn(points)).toEqual([1001]);
    expect(points).toHaveLength(2001);
  });

  test('a tunnel is run, and so is a track with a point every two minutes', () => {
    expect(finished([...RUN, ...resumeAfter(300, 0, 100)]).facts.distanceM).toBeCloseTo(6300, 0);
    expect(finished(straightRun(3600, { everySec: 120 })).facts.distanceM).toBeCloseTo(10_800, 0);
  });

  test('a stated gap outlives its own bad fix, but one between two laps is none', () => {
    const after = resumeAfter(50, 0, 20);
    expect(gapsIn(finished([...RUN, { lat: 0, lng: 0, gap: true }, ...after]).points)).toEqual([
      1001,
    ]);
    expect(
      gapsIn(finished(RUN.map((point, index) => ({ ...point, gap: index % 300 === 0 }))).points),
    ).toEqual([]);
  });

  test('a new segment at the usual interval is none, even if every point begins one', () => {
    const sparse = straightRun(1000, { everySec: 5 }).map((point) => ({ ...point, gap: true }));
    expect(finished(sparse).facts).toMatchObject({ distanceM: 3000, durationSec: 1000 });
  });
});

test('a first fix left over from days ago does not date the run', () => {
  const stale = { ...START, t: START_TIME - 3 * 86_400_000 };
  expect(finished([stale, ...RUN]).facts.startedAt).toBe(START_TIME);
});

test('a clean run loses nothing, and the recording is left as it was', () => {
  const points = watchRun(4, 5000).map((point, index) =>
    Object.freeze({ ...point, gap: index === 0 }),
  );
  expect(finished(points).points).toHaveLength(points.length);
});

test('any numbers at all give finite facts, and points that survive storage', () => {
  const near = (centre: number, reach: number) =>
    fc.oneof(
      { weight: 9, arbitrary: fc.double({ min: centre - reach, max: centre + reach }) },
      fc.double(),
    );
  const point = fc.record(
    {
      lat: near(START.lat, 0.01),
      lng: near(START.lng, 0.01),
      altM: near(400, 50),
      t: near(START_TIME, 1e6),
      gap: fc.boolean(),
    },
    { requiredKeys: ['lat', 'lng'] },
  );
  const total = fc.double();
  const recording = fc.record(
    {
      points: fc.array(point, { maxLength: 80, size: 'max' }),
      startedAt: total,
      distanceM: total,
      durationSec: total,
      elevationGainM: total,
    },
    { requiredKeys: ['points'] },
  );
  fc.assert(
    fc.property(recording, (input) => {
      const run = finishRun(input);
      if (run.status === 'skipped') return;
      const { distanceM, durationSec, elevationGainM, startedAt } = run.facts;
      for (const value of [distanceM, durationSec, elevationGainM]) {
        expect(Number.isFinite(value ?? 0) && (value ?? 0) >= 0).toBe(true);
      }
      expect(new Date(startedAt ?? 0).getTime()).not.toBeNaN();
      expect(unpackPoints(packPoints(run.points))).toEqual(run.points);
    }),
    { seed: 1, numRuns: 500 },
  );
});
