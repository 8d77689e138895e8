import { metresBetween } from '@running-routes/core/geo';
import { builtUpRadiusM } from '../../src/places/placeTable';
import { groupBy, type Entry } from './entry';
import { keysOf } from './spellings';

const CITY_STATE_SHARE = 0.75;
/** Florida is not named after the village of Florida. */
const SMALLEST_NAMESAKE_SHARE = 0.02;
const STEP_BEHIND = 0.3;
const DUPLICATE_WITHIN_M = 3000;

function ownKeys(entry: Entry): string[] {
  return [...keysOf({ ...entry, otherNames: [] })]
    .filter(([, role]) => role !== 'laterWords')
    .map(([key]) => key);
}

/** Whether the area's row would say nothing that its namesake town's does not. */
function repeats(area: Entry, town: Entry): boolean {
  const isCityState =
    town.population >= CITY_STATE_SHARE * area.population &&
    metresBetween(town, area) <= builtUpRadiusM('town', town.population);
  return isCityState || area.kind === 'county';
}

/**
 * Ranks a region behind the town that it is named after, as "Salzburg" means the city. Returns,
 * for city states and counties, the keys that are left to their town altogether.
 */
export function subordinateAreasToTheirTowns(towns: Entry[], areas: Entry[]): Map<Entry, string[]> {
  const areaKeys = new Map(areas.map((area) => [area, ownKeys(area)]));
  const cededKeys = new Map<Entry, string[]>();
  for (const town of towns) {
    const keys = ownKeys(town);
    for (let area = town.parent; area; area = area.parent) {
      const isNamesake =
        town.population >= SMALLEST_NAMESAKE_SHARE * area.population &&
        areaKeys.get(area)?.some((key) => keys.includes(key));
      if (!isNamesake) continue;
      if (repeats(area, town)) cededKeys.set(area, [...(cededKeys.get(area) ?? []), ...keys]);
      if (area.kind === 'country') continue;
      area.importance = Math.min(area.importance, town.importance - STEP_BEHIND);
    }
  }
  return cededKeys;
}

/** GeoNames lists some places twice. The more important stays, and so does any that has districts. */
export function withoutDuplicates(mostImportantFirst: Entry[]): Entry[] {
  const parents = new Set(mostImportantFirst.map(({ parent }) => parent));
  const namesakes = groupBy(mostImportantFirst, ({ name }) => name);
  return mostImportantFirst.filter((entry) => {
    if (entry.frame || parents.has(entry)) return true;
    const original = namesakes.get(entry.name)?.find((other) => {
      const isInSameCity = other.parent === entry.parent && entry.kind === 'district';
      const isBeside =
        !other.frame &&
        other.countryCode === entry.countryCode &&
        metresBetween(other, entry) <= DUPLICATE_WITHIN_M;
      return isInSameCity || isBeside;
    });
    return original === entry;
  });
}
