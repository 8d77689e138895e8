import { expect, test } from 'vitest';
import { parseTypedDistance } from './typedDistance';

test.each([
  ['7.5', 'km', 7500],
  ['7,5', 'km', 7500],
  [' 7, ', 'km', 7000],
  [',5', 'km', 500],
  ['21,097', 'km', 21_097],
  ['0', 'km', 0],
  ['10 KM', 'km', 10_000],
  ['10km', 'mi', 10_000],
  ['3', 'mi', 4828.032],
] as const)('"%s" in %s is %d m', (typed, units, metres) => {
  expect(parseTypedDistance(typed, units)).toBe(metres);
});

test.each(['', ',', 'ten', '-3', '1e3', '5000', '1.000,5', '5-10'])('"%s" is refused', (typed) => {
  expect(parseTypedDistance(typed, 'km')).toBeNull();
});
