import { keyWords } from '../../src/places/nameIndex';
import { groupBy, type Settlement } from './entry';
import { listIn, readTable } from './sources';

/** GeoNames' feature codes for abandoned, destroyed and historical places. */
const GONE = new Set(['PPLQ', 'PPLW', 'PPLH']);
const SEAT_BONUS: Record<string, number> = { PPLC: 0.5, PPLA: 0.2 };
/** Seats of government are listed even where their population is unknown. */
const ASSUMED_POPULATION = 500;
const OTHER_SCRIPTS_FROM_POPULATION = 20_000;

function isWorthKeeping(otherName: string, population: number): boolean {
  // GeoNames writes its machine transliterations in lower case: "mu ni hei".
  if (/^[a-z][^A-Z]*$/.test(otherName)) return false;
  return population >= OTHER_SCRIPTS_FROM_POPULATION || /\p{Script=Latin}/u.test(otherName);
}

function toSettlement(row: string[]): Settlement {
  const [, name = '', , otherNames, lat, lng, , feature = '', countryCode = ''] = row;
  const population = Number(row[14]);
  const adminCodes = [...row.slice(10, 14), ''];
  return {
    kind: feature === 'PPLX' ? 'district' : 'town',
    name,
    aliases: [],
    otherNames: listIn(otherNames).filter((other) => isWorthKeeping(other, population)),
    countryCode,
    adminPath: [countryCode, ...adminCodes.slice(0, adminCodes.indexOf(''))],
    lat: Number(lat),
    lng: Number(lng),
    population,
    importance: Math.log10(Math.max(population, ASSUMED_POPULATION)) + (SEAT_BONUS[feature] ?? 0),
  };
}

/** GeoNames does not say which language a name is in, so our table does, and is checked against it. */
function applyTownNames(settlements: Settlement[]): void {
  const byCountry = groupBy(settlements, ({ countryCode }) => countryCode);
  const faults: string[] = [];
  for (const [countryCode = '', name = '', germanName = '', aliases] of readTable('towns')) {
    const isKnownAs = (town: Settlement, wanted: string): boolean =>
      [town.name, ...town.otherNames].some(
        (own) => keyWords(own).join() === keyWords(wanted).join(),
      );
    const town = byCountry
      .get(countryCode)
      ?.find((candidate) => isKnownAs(candidate, name) && isKnownAs(candidate, germanName));
    if (!town) faults.push(`${countryCode} ${name} / ${germanName}`);
    else Object.assign(town, { name, germanName, aliases: [town.name, ...listIn(aliases)] });
  }
  if (faults.length > 0) throw new Error(`GeoNames has no town called:\n${faults.join('\n')}`);
}

/** The towns and districts, largest first. */
export function readSettlements(placeRows: string[][]): Settlement[] {
  const settlements = placeRows
    .filter((row) => !GONE.has(row[7] ?? ''))
    .map(toSettlement)
    .sort((a, b) => b.population - a.population);
  applyTownNames(settlements);
  return settlements;
}
