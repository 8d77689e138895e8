import { metresBetween } from '@running-routes/core/geo';
import { builtUpRadiusM } from '../../src/places/placeTable';
import type { Settlement } from './entry';
import { neighbourFinder } from './neighbours';

const SMALLEST_CITY = 10_000;
const FURTHEST_DISTRICT_KM = 45;
/** People look for the town of a name sooner than for a district of the same size. */
const DISTRICT_PENALTY = 0.4;
/** A quarter of a world city is known however few live there. */
const FURTHEST_BEHIND_CITY = 3.7;

/** How many of its radii from the city's centre the place may lie and still be part of it. */
function reachOf(city: Settlement, place: Settlement): number {
  if (place.isUnclassified) {
    const agrees = city.adminPath.every((code, level) => code === (place.adminPath[level] ?? code));
    return agrees && city.population >= 100_000 ? 0.8 : 0;
  }
  const sharesCodes = city.adminPath.every((code, level) => code === place.adminPath[level]);
  if (place.kind === 'district') {
    if (sharesCodes) return 3;
    return city.adminPath[1] === place.adminPath[1] ? 1.2 : 0;
  }
  // GeoNames files many districts as towns: Fulham, Manhattan, Benfica.
  if (!sharesCodes || place.population * 3 > city.population) return 0;
  const codesNameMunicipality = city.adminPath.length >= 4;
  if (codesNameMunicipality && city.population >= 100_000) return 1.5;
  return city.population >= 500_000 ? 0.9 : 0;
}

/** "Zürich (Kreis 2) / Enge" is "Enge", "Zürich (Kreis 2)" is "Kreis 2", "Paris 16 Passy" "Passy". */
function withoutCity(name: string, city: Settlement): string {
  const cityName = [city.name, ...city.aliases].find((own) => name.startsWith(`${own} `));
  const rest = cityName && name.slice(cityName.length);
  return (rest && /(?<= \/ ).+|(?<=^ \()[^)]+(?=\)$)|(?<=^ \d\d )\D+$/.exec(rest)?.[0]) || name;
}

/** Makes each district a child of its city. One that has no city counts as a town. */
export function joinDistrictsToCities(largestFirst: Settlement[]): void {
  const citiesAround = neighbourFinder(
    largestFirst.filter(({ population }) => population >= SMALLEST_CITY),
  );
  for (const place of largestFirst) {
    const [closest] = citiesAround(place, FURTHEST_DISTRICT_KM)
      .filter((city) => city.kind === 'town' && city.countryCode === place.countryCode)
      .filter((city) => city.population > place.population)
      .map((city) => {
        const reachM = reachOf(city, place) * builtUpRadiusM('town', city.population);
        return { city, shareOfReach: metresBetween(city, place) / reachM };
      })
      .filter(({ shareOfReach }) => shareOfReach <= 1)
      .sort((a, b) => a.shareOfReach - b.shareOfReach);
    place.kind = closest ? 'district' : 'town';
    if (!closest) continue;
    place.parent = closest.city;
    place.otherNames.push(place.name);
    place.name = withoutCity(place.name, closest.city);
    place.importance = Math.max(
      place.importance - DISTRICT_PENALTY,
      closest.city.importance - FURTHEST_BEHIND_CITY,
    );
  }
}
