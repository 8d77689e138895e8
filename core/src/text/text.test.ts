import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findableWords, foldedWords, spellOutUmlauts } from '.';

it.each([
  ['Große STRAẞE', ['grosse', 'strasse']],
  ['  Saint-Étienne (Loire)! ', ['saint', 'etienne', 'loire']],
  ['Łódź Tromsø İzmir Þingvellir', ['lodz', 'tromso', 'izmir', 'thingvellir']],
  ['１０Ｋ ﬁnish', ['10k', 'finish']],
  ['ΡΌΔΟΣ Ρόδος', ['ροδοσ', 'ροδοσ']],
  ['東京', ['東京']],
  ['%_* 🏃', []],
])('folds %s', (text, words) => {
  expect(foldedWords(text)).toEqual(words);
});

it('folds composed and decomposed text alike, and folded text to itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const words = foldedWords(text);
      expect(foldedWords(text.normalize('NFD'))).toEqual(words);
      expect(foldedWords(words.join(' '))).toEqual(words);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('spells out the German umlauts only', () => {
  expect(foldedWords(spellOutUmlauts('Österreich Zürich Citroën'))).toEqual([
    'oesterreich',
    'zuerich',
    'citroen',
  ]);
});

it('makes a word with an umlaut findable in both spellings, and lists no word twice', () => {
  expect(findableWords('Rund um München, rund')).toEqual(['rund', 'um', 'munchen', 'muenchen']);
});
