import { metresBetween } from '@running-routes/core/geo';
import { builtUpRadiusM } from '../../src/places/placeTable';
import type { Entry } from './entry';
import { keysOf } from './spellings';

const CITY_STATE_SHARE = 0.75;
const STEP_BEHIND = 0.3;

function ownKeys(entry: Entry): string[] {
  return [...keysOf({ ...entry, otherNames: [] })]
    .filter(([, role]) => role !== 'laterWords')
    .map(([key]) => key);
}

/**
 * Ranks an area behind the town that it is named after, as "Salzburg" means the city. Returns
 * the areas that would only repeat that town's row: city states, and counties.
 */
export function subordinateAreasToTheirTowns(towns: Entry[], areas: Entry[]): Set<Entry> {
  const areaKeys = new Map(areas.map((area) => [area, ownKeys(area)]));
  const redundant = new Set<Entry>();
  for (const town of towns) {
    const keys = ownKeys(town);
    for (let area = town.parent; area; area = area.parent) {
      if (!areaKeys.get(area)?.some((key) => keys.includes(key))) continue;
      const share = town.population / area.population;
      // Florida is not named after the village of Florida.
      if (share < 0.02) continue;
      const isCityState =
        share >= CITY_STATE_SHARE &&
        metresBetween(town, area) <= builtUpRadiusM('town', town.population);
      if (isCityState || area.kind === 'county') redundant.add(area);
      else if (area.kind === 'region') {
        area.importance = Math.min(area.importance, town.importance - STEP_BEHIND);
      }
    }
  }
  return redundant;
}
