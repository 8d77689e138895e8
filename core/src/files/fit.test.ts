import { expect, test } from 'vitest';
import { isSameRun } from '../runs';
import { shifted, START_TIME, straightRun, watchRun } from '../runs/testing';
import { asFitFile } from './fitBatches';
import { fitFile, gpxOf, onlyRunIn, outcomesOf, verdictsOf, type FitLeg } from './testing';

function legs(...sports: FitLeg['sport'][]): FitLeg[] {
  let from = straightRun(0)[0]!;
  return sports.map((sport) => {
    const points = straightRun(100, { from });
    from = shifted(points.at(-1)!, 3, 0, 1);
    return { sport, points };
  });
}

test("reads every point of a long run, with the device's totals and zone", async () => {
  const points = watchRun(0, 10_000);
  const run = await onlyRunIn(
    fitFile([{ sport: 'running', points, ascentM: 133 }], { utcOffsetMin: 345 }),
  );
  const asGpx = await onlyRunIn(gpxOf(points));
  expect(run.points.map(({ t }) => t)).toEqual(points.map(({ t }) => t));
  expect(run.points[9]?.altM).toBeCloseTo(points[9]!.altM!, 0);
  expect(run.facts).toMatchObject({
    startedAt: START_TIME,
    durationSec: points.length - 1,
    elevationGainM: 133,
    utcOffsetMin: 345,
  });
  expect(run.facts.distanceM / asGpx.facts.distanceM).toBeCloseTo(1.01, 3);
  expect(isSameRun(run.facts, asGpx.facts)).toBe(true);
});

test('takes only the running legs of a multisport file', async () => {
  const race = legs('running', 'transition', 'cycling', 'generic', 'running');
  expect(await outcomesOf(fitFile(race))).toMatchObject(
    [race[0]!, race[4]!].map(({ points }) => ({
      facts: { startedAt: points[0]!.t, pointCount: 101 },
    })),
  );
});

test('names the sport of a file without a run, and judges a generic one by its speed', async () => {
  expect(await outcomesOf(fitFile(legs('swimming', 'cycling')))).toMatchObject([
    { cause: { sport: 'swimming' } },
  ]);
  expect(await outcomesOf(fitFile(legs('golf')))).toMatchObject([{ cause: { sport: 'other' } }]);
  expect(await verdictsOf(fitFile(legs('generic')))).toEqual(['imported']);
});

test('stopping the timer makes a pause', async () => {
  const pauses = [{ from: START_TIME + 40_000, to: START_TIME + 60_000 }];
  const { points } = await onlyRunIn(fitFile(legs('running'), { pauses }));
  expect(points).toHaveLength(82);
  expect(points[41]).toMatchObject({ t: START_TIME + 60_000, gap: true });
});

test('a run that is ended while paused ends where it was paused', async () => {
  const [pausedAt, endedAt] = [START_TIME + 60_000, START_TIME + 100_000];
  const { points } = await onlyRunIn(fitFile(legs('running'), { lastStops: [pausedAt, endedAt] }));
  expect(points).toHaveLength(61);
  expect(points.at(-1)?.t).toBe(pausedAt);

  const neverPaused = await onlyRunIn(fitFile(legs('running'), { lastStops: [endedAt - 2000] }));
  expect(neverPaused.points).toHaveLength(101);
});

test('reads files that are chained into one', async () => {
  const chain = Buffer.concat(legs('running', 'running').map((leg) => fitFile([leg])));
  expect(await verdictsOf(chain)).toEqual(['imported', 'imported']);
});

test('keeps counting compressed times from one batch to the next', async () => {
  const fitEpochSec = Date.UTC(1989, 11, 31) / 1000;
  const position = [0, 4, 0x85, 1, 4, 0x85];
  const withTime = Uint8Array.of(0x40, 0, 0, 20, 0, 3, 253, 4, 0x86, ...position);
  const withoutTime = Uint8Array.of(0x41, 0, 0, 20, 0, 2, ...position);
  const points = straightRun(5000);
  const records = points.map(({ lat, lng, t }, index) => {
    const seconds = t! / 1000 - fitEpochSec;
    const place = [lat, lng].map((degrees) => (degrees * 2 ** 31) / 180);
    const [header, fields] =
      index % 700 === 0 ? [0, [seconds, ...place]] : [0xa0 | (seconds % 32), place];
    return Uint8Array.of(header, ...new Uint8Array(Int32Array.from(fields).buffer));
  });
  const run = await onlyRunIn(asFitFile([withTime, withoutTime, ...records]));
  expect(run.points.map(({ t }) => t)).toEqual(points.map(({ t }) => t));
});
