import { expect, test } from 'vitest';
import { isSameRun, type ImportedRun } from '.';
import { finished, shifted, watchRun } from './testing';

const POINTS = watchRun(1, 5000);
const RUN = finished(POINTS);
const PLAN = POINTS.map(({ lat, lng }) => ({ lat, lng }));
const LAP = watchRun(2, 300);

const same = (a: ImportedRun, b: ImportedRun) => [
  isSameRun(a.facts, b.facts),
  isSameRun(b.facts, a.facts),
];

test.each([
  [
    'from the watch and from a file',
    RUN,
    finished(POINTS, { healthWorkoutId: 'w', distanceM: 5200, startedAt: POINTS[0]!.t! - 40_000 }),
  ],
  [
    'in a format that keeps fewer points',
    RUN,
    finished(POINTS.filter((_, index) => index % 7 === 0)),
  ],
  [
    'on a second watch that found GPS late',
    RUN,
    finished(POINTS.slice(150).map((point) => shifted(point, 8))),
  ],
  [
    'as a workout and as its partial route',
    finished(LAP),
    finished(LAP, { healthWorkoutId: 'w', distanceM: 5000, durationSec: 1500 }),
  ],
  ['without times, twice', finished(PLAN), finished(PLAN)],
  ['with and without its times', RUN, finished(PLAN)],
])('a run %s is one', (_, a, b) => {
  expect(same(a, b)).toEqual([true, true]);
});

test.each([
  [
    'the same path on the next day',
    RUN,
    finished(POINTS.map((point) => shifted(point, 0, 0, 86_400))),
  ],
  [
    'the same short lap straight afterwards',
    finished(LAP),
    finished(LAP.map((point) => shifted(point, 0, 0, LAP.length))),
  ],
  [
    "a friend's run elsewhere at the same time",
    RUN,
    finished(POINTS.map((point) => shifted(point, 3000))),
  ],
  ['a whole run and its first kilometre', RUN, finished(POINTS.slice(0, 330))],
  ['two plans', finished(PLAN), finished(PLAN.toReversed())],
])('%s makes two', (_, a, b) => {
  expect(same(a, b)).toEqual([false, false]);
});
