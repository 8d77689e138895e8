import { spellOutUmlauts } from '@running-routes/core/text';
import type { Role } from '../../src/places/dataFile';
import { keyWords } from '../../src/places/nameIndex';
import type { Entry } from './entry';

/** Words that stand for one another. The first group that has a word is the one used for it. */
const INTERCHANGEABLE = [
  ['st', 'saint', 'sankt'],
  ['ste', 'sainte', 'st', 'saint'],
  ['sint', 'st'],
  ['mt', 'mount'],
  ['ft', 'fort'],
];
/** What joins a name to its river or region: "Frankfurt am Main", "Stratford-upon-Avon". */
const LINKING_WORDS = new Set(
  'am an auf bei im in ob vor der dem den on upon under the sur sous en de del di da do aan nad'.split(
    ' ',
  ),
);
const GENERIC_WORDS = new Set(['state', 'city', 'region', 'province', 'district', 'county']);
const TITLE = /^(Ostseebad|Nordseebad|Seebad|Hansestadt|Lutherstadt|City of) | City$/;
const LATER_WORDS_FROM_POPULATION = 5000;

/** The ways of typing one name. Queries are only folded, so every variant needs its own key. */
function spellingsOf(name: string): string[] {
  return [name, spellOutUmlauts(name)].map(keyWords).flatMap((words) => {
    const group = INTERCHANGEABLE.find((equals) => words.some((word) => equals.includes(word)));
    if (!group) return words.join(' ');
    return group.map((equal) =>
      words.map((word) => (group.includes(word) ? equal : word)).join(' '),
    );
  });
}

/** "Halle" for "Halle (Saale)"; "Weil", "Weil Rhein" and "Weil a. Rhein" for "Weil am Rhein". */
function shortFormsOf(name: string): string[] {
  const isLink = (word: string, index: number): boolean => index > 0 && LINKING_WORDS.has(word);
  const unlinked = spellingsOf(name)
    .map((spelling) => spelling.split(' '))
    .filter((words) => words.some(isLink))
    .flatMap((words) => [
      words.slice(0, words.findIndex(isLink)),
      words.filter((word, index) => !isLink(word, index)),
      words.map((word, index) => (isLink(word, index) ? word.charAt(0) : word)),
    ]);
  const parts = [...name.split(' / '), name.replace(/\s*[(/,].*/, ''), name.replace(TITLE, '')];
  return [...parts.flatMap(spellingsOf), ...unlinked.map((words) => words.join(' '))];
}

/** "Godesberg" for "Bad Godesberg". */
function endingsOf(spelling: string): string[] {
  const words = spelling.split(' ');
  return words.flatMap((word, index) =>
    index > 0 && word.length >= 4 && !LINKING_WORDS.has(word) && !GENERIC_WORDS.has(word)
      ? words.slice(index).join(' ')
      : [],
  );
}

/** Every key by which a place is found, each with its most telling role. */
export function keysOf(entry: Entry): Map<string, Role> {
  const names = [...new Set([entry.name, entry.germanName ?? entry.name, ...entry.aliases])];
  const spellings = names.flatMap(spellingsOf);
  const hasLaterWords =
    entry.kind !== 'county' &&
    (entry.kind !== 'town' || entry.population >= LATER_WORDS_FROM_POPULATION);
  const byRole: [Role, string[]][] = [
    ['name', spellings],
    ['shortName', names.flatMap(shortFormsOf)],
    ['otherName', entry.otherNames.flatMap(spellingsOf)],
    ['laterWords', hasLaterWords ? spellings.flatMap(endingsOf) : []],
  ];
  const roles = new Map<string, Role>();
  for (const [role, keys] of byRole) {
    for (const key of keys) if (key && !roles.has(key)) roles.set(key, role);
  }
  return roles;
}

export function isKnownAs(entry: Entry, name: string): boolean {
  const wanted = keyWords(name).join();
  return [entry.name, ...entry.aliases, ...entry.otherNames].some(
    (own) => keyWords(own).join() === wanted,
  );
}
