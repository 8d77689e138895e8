import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { finishRun, utcOffsetInZone } from '.';
import { finished, START, START_TIME, straightRun } from './testing';

const CLIMB = straightRun(1000, { slope: 0.05 });
const COMPUTED = { distanceM: 3000, durationSec: 1000, elevationGainM: expect.closeTo(149, -0.5) };

describe('totals', () => {
  test("are the device's where it states them", () => {
    const stated = { distanceM: 3120, durationSec: 960, elevationGainM: 171 };
    expect(finished(CLIMB, stated).facts).toMatchObject(stated);
  });

  test.each([
    ['missing', {}],
    ['zero', { distanceM: 0, durationSec: 0, elevationGainM: 0 }],
    ['far too small', { distanceM: 17, durationSec: 5, elevationGainM: -1 }],
    ['far too large', { distanceM: 3e6, durationSec: 4e6, elevationGainM: 65_535 }],
  ])('are computed where they are %s', (_, stated) => {
    expect(finished(CLIMB, stated).facts).toMatchObject(COMPUTED);
  });

  test("stay the device's when GPS covered only part of the run", () => {
    const stated = { distanceM: 21_100, durationSec: 7000 };
    expect(finished(CLIMB, stated).facts).toMatchObject(stated);
  });

  test('a stated ascent of 0 is believed on the flat', () => {
    expect(
      finished(straightRun(1000, { slope: 0.003 }), { elevationGainM: 0 }).facts.elevationGainM,
    ).toBe(0);
  });

  test('a line without times has no start and no duration; an unset clock has no start', () => {
    const plan = CLIMB.map(({ lat, lng }) => ({ lat, lng }));
    expect(finished(plan).facts).toMatchObject({
      startedAt: null,
      durationSec: null,
      distanceM: 3000,
    });
    const unset = straightRun(100, { from: { ...START, t: 0 } });
    expect(finished(unset).facts).toMatchObject({ startedAt: null, durationSec: 100 });
  });
});

describe('a recording that names no sport', () => {
  const at = (kmPerHour: number, km: number, isSportUnknown = true) => {
    const seconds = 10 * Math.round((360 * km) / kmPerHour);
    return finishRun({
      points: straightRun(seconds, { metresPerSec: kmPerHour / 3.6, everySec: 10 }),
      isSportUnknown,
    });
  };

  test.each([
    [4, 10],
    [21, 5],
    [19, 42],
    [13, 100],
  ])('is a run at %d km/h over %d km', (speed, km) => {
    expect(at(speed, km).status).toBe('imported');
  });

  test.each([
    [25, 10],
    [18, 77],
    [110, 30],
  ])('is too fast at %d km/h over %d km', (kmPerHour, km) => {
    expect(at(kmPerHour, km)).toMatchObject({
      reason: 'not_a_run',
      cause: { kind: 'too_fast', kmPerHour },
    });
  });

  test('differs from one that says it is a run, which is believed and kept whole', () => {
    expect(at(40, 10, false)).toMatchObject({ facts: { distanceM: expect.closeTo(10_000, 0) } });
  });
});

test('needs two real positions, and at most 500,000', () => {
  expect(finishRun({ points: [START, { lat: 0, lng: 0 }] })).toMatchObject({ reason: 'no_route' });
  expect(finishRun({ points: Array(500_001).fill(START) })).toMatchObject({ reason: 'too_large' });
});

test("the hash is of the workout's id or, for a file, of its places and times", () => {
  expect(finished(CLIMB, { healthWorkoutId: 'A-1' }).facts.workoutHash).toBe(
    createHash('sha256').update('A-1').digest('hex'),
  );
  const { workoutHash } = finished(CLIMB).facts;
  expect(finished(CLIMB, { title: 'Renamed' }).facts.workoutHash).toBe(workoutHash);
  expect(
    finished(CLIMB.map((point) => ({ ...point, t: point.t! + 1e8 }))).facts.workoutHash,
  ).not.toBe(workoutHash);
});

test('a title is one line of bounded length', () => {
  expect(finished(CLIMB, { title: '\n  Morning\0\tRun ' }).facts.title).toBe('Morning Run');
  expect(finished(CLIMB, { title: '🏃'.repeat(5000) }).facts.title).toBe('🏃'.repeat(120));
  expect(finished(CLIMB, { title: ' ' }).facts.title).toBeNull();
});

test.each([
  ['Europe/Berlin', START_TIME, 120],
  ['Europe/Berlin', Date.UTC(2026, 0, 1, 23, 10, 45), 60],
  ['Asia/Kathmandu', START_TIME, 345],
  ['America/St_Johns', START_TIME, -150],
  ['Nowhere/Else', START_TIME, undefined],
])('the offset of %s at %d is %s', (zone, time, offsetMin) => {
  expect(utcOffsetInZone(zone, time)).toBe(offsetMin);
});
