import { expect, test } from 'vitest';
import { heightInUnits, metresToUnits, paceSec, unitsToMetres } from '.';

test('converts distances both ways, without floating-point dust', () => {
  expect(metresToUnits(42_195, 'km')).toBe(42.195);
  expect(metresToUnits(42_195, 'mi')).toBeCloseTo(26.219, 3);
  expect(unitsToMetres(4.001, 'km')).toBe(4001);
  expect(unitsToMetres(10, 'mi')).toBe(16_093.44);
});

test('gives heights in feet to those who count miles', () => {
  expect(heightInUnits(304.8, 'mi')).toEqual({ value: 1000, unit: 'ft' });
  expect(heightInUnits(304.8, 'km')).toEqual({ value: 304.8, unit: 'm' });
});

test('pace is seconds for each unit, and null without a time or a distance', () => {
  expect(paceSec({ durationSec: 1500, distanceM: 5000 }, 'km')).toBe(300);
  expect(paceSec({ durationSec: 1500, distanceM: 5000 }, 'mi')).toBeCloseTo(482.8, 1);
  expect(paceSec({ durationSec: null, distanceM: 5000 }, 'km')).toBeNull();
  expect(paceSec({ durationSec: 1500, distanceM: 0 }, 'km')).toBeNull();
});
