import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { routeUploadSchema } from '../contract';
import {
  metresBetween,
  moveBy,
  offsetFrom,
  pathLengthM,
  type LatLng,
  type RoutePoint,
} from '../geo';
import { finishRun, type ImportedRun } from '../runs';
import { sampleLine, seededRandom } from '../samples';
import { defaultUpload, drawSecretShift, publishLine } from '.';

const DOOR = { lat: 53.55, lng: 9.93 };
const SHIFT = { eastM: 0, northM: 30 };
const RUNS = { seed: 7, numRuns: 150 };

const at = (eastM: number, northM = 0): RoutePoint => moveBy(DOOR, { eastM, northM });

/** A track through the corners, given as metres east and north of the door. */
function through(corners: [number, number][], stepM = 3): RoutePoint[] {
  return corners.flatMap(([east, north], index) => {
    const [fromEast, fromNorth] = corners[index - 1] ?? [east, north];
    const steps = Math.ceil(Math.hypot(east - fromEast, north - fromNorth) / stepM) || 1;
    return Array.from({ length: steps }, (_, step) => {
      const part = (step + 1) / steps;
      return at(fromEast + (east - fromEast) * part, fromNorth + (north - fromNorth) * part);
    });
  });
}

const eastwards = (lengthM: number, stepM?: number) =>
  through(
    [
      [0, 0],
      [lengthM, 0],
    ],
    stepM,
  );

const nearestM = (points: LatLng[], to: LatLng) =>
  Math.min(...points.map((point) => metresBetween(point, to)));

const word = fc.oneof(fc.nat(2 ** 32 - 1), fc.constantFrom(0, 2 ** 32 - 1));
const anyShift = fc.tuple(word, word).map((words) => drawSecretShift((into) => into.set(words)));

/** Wanders near its start, so that it passes both ends again and again. */
const anyRun = fc
  .record({
    seed: fc.nat(),
    lat: fc.integer({ min: -85, max: 85 }),
    lng: fc.constantFrom(-180, -70.3, 0, 139.7, 179.999),
    stepM: fc.integer({ min: 1, max: 40 }),
  })
  .map(({ seed, stepM, ...start }) => {
    const random = seededRandom(seed);
    const points: RoutePoint[] = [start];
    for (let index = 1, heading = 0; index < 1200; index++, heading += random() - 0.45) {
      const step = { eastM: stepM * Math.sin(heading), northM: stepM * Math.cos(heading) };
      const gap = random() < 0.005;
      points.push({ ...moveBy(points.at(-1)!, step), altM: 100 * random(), t: index * 1e4, gap });
    }
    return points;
  });

describe('the secret shift', () => {
  it('is 25 to 50 m long', () => {
    fc.assert(
      fc.property(anyShift, ({ eastM, northM }) => {
        expect(Math.hypot(eastM, northM)).toBeGreaterThan(25 - 1e-9);
        expect(Math.hypot(eastM, northM)).toBeLessThan(50);
      }),
      RUNS,
    );
  });

  it('keeps the door off the middle between the cut ends', () => {
    const pastTheDoor = through([
      [0, 0],
      [800, 0],
      [-800, 0],
    ]);
    const { points } = publishLine(pastTheDoor, { eastM: 40, northM: 0 });
    const easts = points.map((point) => offsetFrom(DOOR, point).eastM);
    const eastCut = Math.min(...easts.filter((eastM) => eastM > 0));
    const westCut = Math.max(...easts.filter((eastM) => eastM < 0));
    expect((eastCut + westCut) / 2).toBeCloseTo(40, -1);
  });

  it('hides everything if it is damaged', () => {
    expect(publishLine(eastwards(2000), { eastM: NaN, northM: 0 }).points).toEqual([]);
  });
});

describe('the privacy trim', () => {
  it('publishes no point within 100 m of either end, and nothing but position, height and gap', () => {
    fc.assert(
      fc.property(anyRun, anyShift, (run, shift) => {
        const { points } = publishLine(run, shift);
        expect(nearestM(points, run[0]!)).toBeGreaterThan(100);
        expect(nearestM(points, run.at(-1)!)).toBeGreaterThan(100);
        const fields = new Set(points.flatMap(Object.keys));
        expect(['lat', 'lng', 'altM', 'gap']).toEqual(expect.arrayContaining([...fields]));
        expect(points[0]?.gap).toBeUndefined();
      }),
      RUNS,
    );
  });

  it('holds at the published precision when the shift is longest and points away', () => {
    const shift = drawSecretShift((words) => words.set([0, 2 ** 32 - 1]));
    const { points } = publishLine(
      through(
        [
          [0, 0],
          [0, -900],
        ],
        0.02,
      ),
      shift,
    );
    expect(nearestM(points, DOOR)).toBeGreaterThan(100);
    expect(nearestM(points, DOOR)).toBeLessThan(101);
  });

  it('publishes the same line whatever was done inside the circles', () => {
    const direct = eastwards(1500);
    const dawdling = [
      direct[0]!,
      ...through(
        [
          [0, 0],
          [-41, 17],
          [0, 0],
        ],
        2,
      ),
      ...direct.slice(1),
    ];
    expect(publishLine(dawdling, SHIFT).points).toEqual(publishLine(direct, SHIFT).points);
  });

  it('bridges a pass by the door with one straight step, and keeps a pause there a pause', () => {
    const run = through([
      [0, 0],
      [800, 0],
      [-800, 0],
    ]);
    const afterBridge = (points: RoutePoint[]) =>
      points.filter((point, index) => index > 0 && metresBetween(points[index - 1]!, point) > 200);
    expect(afterBridge(publishLine(run, SHIFT).points).map(({ gap }) => gap)).toEqual([undefined]);

    const paused = run.map((point) => ({ ...point, gap: metresBetween(point, DOOR) < 10 }));
    expect(afterBridge(publishLine(paused, SHIFT).points).map(({ gap }) => gap)).toEqual([true]);
  });

  it.each([
    ['a stale first fix', [at(-600, 400), ...eastwards(2000)]],
    ['a stale fix that is repeated', [...Array(40).fill(at(-90)), ...eastwards(2000)]],
    ['fixes that close in', [at(-900), at(-400, 300), at(0, -200), ...eastwards(2000)]],
    ['a spike as the last fix', [...eastwards(2000).reverse(), at(0, 700)]],
    [
      'a watch that was paused at the door and stopped in town',
      [...eastwards(2000, 50).reverse(), { ...at(-200), gap: true }, at(-203)],
    ],
    [
      'a spike that only its speed gives away',
      [at(-140), ...eastwards(2000, 30)].map((point, index) => ({ ...point, t: index * 8000 })),
    ],
  ])('still hides the door after %s', (_, run) => {
    const { points, refusal } = publishLine(run, { eastM: -45, northM: 0 });
    expect(nearestM(points, DOOR)).toBeGreaterThan(100);
    expect(refusal).toBeUndefined();
  });

  it('hides the door by the finish when GPS started late', () => {
    const run = through([
      [400, 0],
      [400, 600],
      [0, 0],
      [-500, 0],
      [0, 0],
    ]);
    expect(nearestM(publishLine(run, SHIFT).points, DOOR)).toBeGreaterThan(100);
  });

  it('takes about 300 m off an ordinary run, and shows what it took', () => {
    const line = publishLine(eastwards(5000), SHIFT);
    expect(pathLengthM(line.points)).toBeCloseTo(4700, -2);
    expect(pathLengthM(line.hiddenPoints)).toBeCloseTo(300, -2);
    expect(line.hiddenCircles).toHaveLength(2);
  });

  it('hides nothing when it is off', () => {
    const { points, hiddenPoints, hiddenCircles } = publishLine(eastwards(1000), null);
    expect({ start: points[0], hiddenPoints, hiddenCircles }).toEqual({
      start: DOOR,
      hiddenPoints: [],
      hiddenCircles: [],
    });
  });
});

describe('thinning', () => {
  it('only drops points closer than 5 m while 2,000 or fewer remain', () => {
    expect(publishLine(eastwards(6000, 6), null).points).toHaveLength(1001);
    const { points } = publishLine(eastwards(1000, 1), null);
    const steps = points.slice(1).map((point, index) => metresBetween(points[index]!, point));
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(5);
    expect(Math.max(...steps)).toBeLessThan(6.1);
  });

  function strayM(point: LatLng, from: LatLng, to: LatLng): number {
    const [p, chord] = [offsetFrom(from, point), offsetFrom(from, to)];
    const share = (p.eastM * chord.eastM + p.northM * chord.northM) / metresBetween(from, to) ** 2;
    const along = Math.max(0, Math.min(1, share));
    return Math.hypot(p.eastM - along * chord.eastM, p.northM - along * chord.northM);
  }

  it.each([1, 2, 3])('keeps a noisy 50 km run within 10 m of its track (seed %i)', (seed) => {
    const random = seededRandom(seed);
    const corners = sampleLine({ seed, start: DOOR, lengthM: 50_000, isLoop: false })
      .map((point) => offsetFrom(DOOR, point))
      .map(({ eastM, northM }): [number, number] => [eastM + 9 * random(), northM + 9 * random()]);
    // The height numbers the points, which tells what each published step stands for.
    const track = through(corners).map((point, index) => ({
      ...moveBy(point, { eastM: 2 * random(), northM: 2 * random() }),
      altM: index / 10,
    }));
    const { points } = publishLine(track, null);
    const strays = points.slice(1).flatMap((to, index) => {
      const from = points[index]!;
      const skipped = track.slice(Math.round(from.altM! * 10), Math.round(to.altM! * 10));
      return skipped.map((point) => strayM(point, from, to));
    });
    expect(points).toHaveLength(2000);
    expect(strays.length).toBeGreaterThan(16_000);
    expect(Math.max(...strays)).toBeLessThan(10);
  });

  it('leaves out a height that the server would refuse', () => {
    const run = eastwards(1000).map((point) => ({ ...point, altM: 32_767 }));
    expect(publishLine(run, null).points[0]).toEqual(DOOR);
  });
});

describe('refusals', () => {
  it.each([
    ['0.3 km', eastwards(300), 'route_too_short', 'route_too_short'],
    ['0.7 km', eastwards(700), 'trimmed_too_short', undefined],
    ['100.2 km', eastwards(100_200, 100), 'route_too_long', 'route_too_long'],
    ['9 points', eastwards(1600, 200), 'too_few_points', 'too_few_points'],
    ['11 points', eastwards(2000, 200), 'trimmed_too_few_points', undefined],
    ['no points', [], 'route_too_short', 'route_too_short'],
  ])('names the cause for %s, with the trim and without', (_, run, trimmed, untrimmed) => {
    expect(publishLine(run, SHIFT).refusal).toBe(trimmed);
    expect(publishLine(run, null).refusal).toBe(untrimmed);
  });
});

describe('defaultUpload', () => {
  const imported = (points: RoutePoint[]) =>
    finishRun({ points, title: 'Route 2020-07-12 1:51pm' }) as ImportedRun;

  it('gives a body that the server accepts, without the title that the watch wrote', () => {
    const run = imported(
      through([
        [0, 0],
        [900, 0],
        [900, 900],
        [0, 0],
      ]),
    );
    const upload = {
      title: 'Running loop',
      isLoop: true,
      workoutHash: run.facts.workoutHash,
      points: publishLine(run.points, SHIFT).points,
    };
    expect(defaultUpload(run, SHIFT)).toEqual({ upload: routeUploadSchema.parse(upload) });
  });

  it("gives the spec's message for a 0.3 km run", () => {
    expect(defaultUpload(imported(eastwards(300)), SHIFT)).toEqual({
      uploadError: 'Route must be at least 0.5 km',
    });
  });
});
