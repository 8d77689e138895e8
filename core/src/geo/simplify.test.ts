import { expect, test } from 'vitest';
import {
  decodePreview,
  encodePreview,
  metresBetween,
  pathLengthM,
  simplifyTo,
  splitAtGaps,
} from '.';
import { shifted, straightRun, watchRun } from '../runs/testing';

test('keeps the ends, the corners and the length', () => {
  const run = watchRun(1, 10_000);
  const simple = simplifyTo(run, 200);
  expect(simple).toHaveLength(200);
  expect([simple[0], simple.at(-1)]).toEqual([run[0], run.at(-1)]);
  expect(pathLengthM(simple) / pathLengthM(run)).toBeGreaterThan(0.99);
});

test('keeps the turn of an out-and-back run that stops halfway home', () => {
  const out = straightRun(1000);
  expect(simplifyTo([...out, ...out.slice(500).reverse()], 3)[1]).toEqual(out.at(-1));
});

test('spreads its points over a line that never bends', () => {
  const simple = simplifyTo(straightRun(1024), 9);
  simple
    .slice(1)
    .forEach((point, index) => expect(metresBetween(simple[index]!, point)).toBeCloseTo(384));
});

test('never exceeds the count, however many gaps there are', () => {
  const broken = watchRun(2, 3000).map((point, index) => ({ ...point, gap: index % 5 === 4 }));
  expect(simplifyTo(broken, 48)).toHaveLength(48);
});

test('a preview is short, and keeps a ferry but not a stop at the lights', () => {
  const first = watchRun(3, 20_000).map((point, index) => ({ ...point, gap: index === 700 }));
  const second = straightRun(500, { from: shifted(first.at(-1)!, 3000) });
  const preview = encodePreview([...first, { ...second[0]!, gap: true }, ...second.slice(1)]);
  const [before, after, ...more] = splitAtGaps(decodePreview(preview));
  expect(preview.length).toBeLessThan(300);
  expect(more).toEqual([]);
  expect(metresBetween(before!.at(-1)!, first.at(-1)!)).toBeLessThan(1);
  expect(metresBetween(after![0]!, second[0]!)).toBeLessThan(1);
  expect(metresBetween(after!.at(-1)!, second.at(-1)!)).toBeLessThan(1);
});
