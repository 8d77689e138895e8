import { bboxCentre, bboxContains, metresBetween, type Bbox } from '@running-routes/core/geo';
import type { Entry } from './entry';
import { applyTable, listIn } from './sources';

/** They have no population to go by. These put them among cities, and a park among towns. */
const LANDSCAPE_IMPORTANCE = 5.4;
const PARK_IMPORTANCE = 5;
const FURTHEST_PARK_M = 15_000;

/** The islands, lakes, holiday areas and parks of our own table. */
export function readLandscapes(towns: Entry[], areas: Entry[]): Entry[] {
  const landscapes: Entry[] = [];
  applyTable('landscapes', ([countryCode = '', name = '', germanName, edges, aliases, city]) => {
    const frame = listIn(edges).map(Number) as Bbox;
    const centre = bboxCentre(frame);
    const witness = towns.find(
      (town) =>
        town.countryCode === countryCode &&
        (city
          ? town.name === city && metresBetween(town, centre) <= FURTHEST_PARK_M
          : bboxContains(frame, town)),
    );
    const country = areas.find((area) => !area.parent && area.countryCode === countryCode);
    landscapes.push({
      kind: 'landscape',
      name,
      germanName: germanName || name,
      aliases: listIn(aliases),
      otherNames: [],
      countryCode,
      population: 0,
      importance: city ? PARK_IMPORTANCE : LANDSCAPE_IMPORTANCE,
      parent: city ? witness : country,
      frame,
      ...centre,
    });
    return witness !== undefined;
  });
  return landscapes;
}
