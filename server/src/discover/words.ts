import { routeWords } from '@running-routes/core/filters';

/*
 * A GiST finds only whole lexemes, so each beginning of a word is stored as a lexeme of its own.
 * Folded words hold nothing but letters and digits, and so need no quoting.
 */
const LONGEST_STORED_BEGINNING = 12;

/** Longest first, because that is the one most likely to rule a route out. */
function beginningsOf(word: string): string[] {
  const letters = [...word].slice(0, LONGEST_STORED_BEGINNING);
  return letters.map((_, dropped) => letters.slice(0, letters.length - dropped).join(''));
}

/** The `tsvector` by which a route is found. */
export function wordsVector(route: Parameters<typeof routeWords>[0]): string {
  return routeWords(route)
    .flatMap((word) => [word, ...beginningsOf(word)])
    .join(' ');
}

/**
 * The `tsquery` for typed words. The shorter beginnings change no result, but each is one more
 * bit to test in the index's signatures, which spares most of the pages.
 */
export function wordsQuery(typed: readonly string[]): string {
  return typed
    .flatMap((word) => {
      const beginnings = beginningsOf(word);
      return beginnings[0] === word ? beginnings : [...beginnings, `${word}:*`];
    })
    .join(' & ');
}
