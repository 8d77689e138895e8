import fc from 'fast-check';
import { expect, it } from 'vitest';
import { NameIndex } from './nameIndex';

const word = fc.string({ unit: fc.constantFrom(...'abc '), minLength: 1, maxLength: 5 });
const sortedKeys = fc.array(word, { minLength: 1, maxLength: 60 }).map((keys) => keys.sort());

function indexOf(keys: string[]): NameIndex {
  return new NameIndex({
    keys: keys.join('\n'),
    placeIds: Uint32Array.from(keys.keys()),
    roles: new Uint8Array(keys.length),
  });
}

function isOneTypoApart(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const swapped = a.charAt(at + 1) + a.charAt(at) + a.slice(at + 2);
  const [restA, restB] = [a.slice(at + 1), b.slice(at + 1)];
  return (
    a !== b &&
    (restA === restB || restA === b.slice(at) || restB === a.slice(at) || swapped === b.slice(at))
  );
}

it('finds every equal key, and the longer keys of the most important places', () => {
  fc.assert(
    fc.property(sortedKeys, word, fc.nat(60), (keys, text, longerAmong) => {
      const found: [number, boolean][] = [];
      indexOf(keys).find(text, longerAmong, (id, _role, isWhole) => found.push([id, isWhole]));
      expect(found).toEqual(
        keys.flatMap((key, id) =>
          key === text || (key.startsWith(text) && id < longerAmong) ? [[id, key === text]] : [],
        ),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('finds exactly the keys that are one typo away', () => {
  fc.assert(
    fc.property(sortedKeys, word, (keys, text) => {
      const found = new Set<string>();
      indexOf(keys).findMistyped(text, 0, (id) => found.add(keys[id]!));
      // Swapping a double letter gives the text itself.
      found.delete(text);
      expect(found).toEqual(new Set(keys.filter((key) => isOneTypoApart(text, key))));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
