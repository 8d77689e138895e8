import { groupBy, type Settlement } from './entry';
import { mergeExtracts } from './newerExtract';
import { applyTable, listIn, type NewerPlace, type Sources } from './sources';
import { isKnownAs } from './spellings';

/** GeoNames' feature codes for abandoned, destroyed and historical places. */
const GONE = new Set(['PPLQ', 'PPLW', 'PPLH']);
const SEAT_BONUS: Record<string, number> = { PPLC: 0.5, PPLA: 0.2 };
/** Seats of government are listed even where their population is unknown. */
const ASSUMED_POPULATION = 500;
const OTHER_SCRIPTS_FROM_POPULATION = 20_000;
const AIRPORT_CODES_FROM_POPULATION = 300_000;
/** Travellers mean the Valencia in Spain, not the larger one. */
const FAVOURED_BONUS = 0.6;

function isWorthKeeping(otherName: string, population: number): boolean {
  // GeoNames writes its machine transliterations in lower case: "mu ni hei".
  if (/^[a-z][^A-Z]*$/.test(otherName)) return false;
  if (/^[A-Z]{3}$/.test(otherName)) return population >= AIRPORT_CODES_FROM_POPULATION;
  return population >= OTHER_SCRIPTS_FROM_POPULATION || /\p{Script=Latin}/u.test(otherName);
}

/** A place that has a name in many languages is better known than its size suggests. */
function importanceOf(population: number, feature: string, nameCount: number): number {
  const fame = 0.4 * Math.log10((1 + nameCount) / 10);
  return Math.log10(Math.max(population, ASSUMED_POPULATION)) + (SEAT_BONUS[feature] ?? 0) + fame;
}

function adminPathOf(codes: string[]): string[] {
  return codes.slice(0, [...codes, ''].indexOf(''));
}

function fromRow(row: string[]): Settlement {
  const [, name = '', , alternates, lat, lng, , feature = '', countryCode = ''] = row;
  const population = Number(row[14]);
  const otherNames = listIn(alternates);
  return {
    kind: feature === 'PPLX' ? 'district' : 'town',
    name,
    aliases: [],
    otherNames: otherNames.filter((other) => isWorthKeeping(other, population)),
    countryCode,
    adminPath: adminPathOf([countryCode, ...row.slice(10, 14)]),
    lat: Number(lat),
    lng: Number(lng),
    population,
    importance: importanceOf(population, feature, otherNames.length),
  };
}

function fromNewerPlace({ name, lat, lng, country, admin1, admin2 }: NewerPlace): Settlement {
  return {
    kind: 'town',
    isUnclassified: true,
    name,
    aliases: [],
    otherNames: [],
    countryCode: country,
    adminPath: adminPathOf([country, admin1, admin2]),
    lat: Number(lat),
    lng: Number(lng),
    population: 0,
    importance: Math.log10(ASSUMED_POPULATION),
  };
}

/** GeoNames does not say which language a name is in, so our table does. */
function applyTownNames(largestFirst: Settlement[]): void {
  const byCountry = groupBy(largestFirst, ({ countryCode }) => countryCode);
  applyTable('towns', ([countryCode = '', name = '', germanName = '', aliases, isFavoured]) => {
    const town = byCountry
      .get(countryCode)
      ?.find((own) => isKnownAs(own, name) && isKnownAs(own, germanName));
    if (!town) return false;
    Object.assign(town, { name, germanName, aliases: [town.name, ...listIn(aliases)] });
    if (isFavoured) town.importance += FAVOURED_BONUS;
    return true;
  });
}

/** The towns and districts, largest first. */
export function readSettlements({ placeRows, newerPlaces }: Sources): Settlement[] {
  const known = placeRows
    .filter((row) => !GONE.has(row[7] ?? ''))
    .map(fromRow)
    .sort((a, b) => b.population - a.population);
  applyTownNames(known);
  return mergeExtracts(known, newerPlaces.map(fromNewerPlace));
}
