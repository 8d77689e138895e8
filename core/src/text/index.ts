/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const APOSTROPHE = /['’‘`´ʻʼ]/g;
const POSSESSIVE = new RegExp(`(\\S)${APOSTROPHE.source}s(?!\\p{L})`, 'giu');

/** A text's words without case, accents or punctuation: the form in which searches compare them. */
export function foldedWords(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return folded.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The text as it is typed without umlaut keys: "München" as "Muenchen". */
export function spellOutUmlauts(text: string): string {
  return text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
}

export function dropApostrophes(text: string): string {
  return text.replace(APOSTROPHE, '');
}

/** "Alster-Runde" as "AlsterRunde". */
function joinHyphenated(text: string): string {
  return text.replace(/-(?=\p{L})/gu, '');
}

/** "10K" as "10km km", so that each word of "10k", "10km" and "10 km" begins one of its own. */
function spellOutLengths(text: string): string {
  return text
    .replace(/(\d)[\s-]?km?(?!\p{L})/giu, '$1km km')
    .replace(/(\d)[\s-]?mi(les?)?(?!\p{L})/giu, '$1miles miles');
}

const OTHER_SPELLINGS = [spellOutUmlauts, dropApostrophes, joinHyphenated, spellOutLengths];

/** Every word by which a text is found, in any of the ways in which people type it. */
export function findableWords(text: string): string[] {
  const spellings = [text, ...OTHER_SPELLINGS.map((respell) => respell(text))];
  return [...new Set(spellings.flatMap(foldedWords))];
}

/** The beginnings that a typed text looks for. "Regent's" gives "regent", to find "Regents" too. */
export function soughtWords(text: string): string[] {
  return foldedWords(text.replace(POSSESSIVE, '$1 '));
}
