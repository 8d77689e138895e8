import { metresBetween } from '@running-routes/core/geo';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { builtUpRadiusM } from '../../src/places/placeTable';
import type { Settlement } from './entry';

const SMALLEST_CITY = 10_000;
const FURTHEST_DISTRICT_KM = 45;
/** People look for the town of a name sooner than for a district of the same size. */
const DISTRICT_PENALTY = 0.4;

/** How many of its radii from the city's centre the place may lie and still be part of it. */
function reachOf(city: Settlement, place: Settlement): number {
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

/** "Zürich (Kreis 2) / Enge" is "Enge", and "Zürich (Kreis 2)" is "Kreis 2". */
function withoutCity(name: string, city: Settlement): string {
  const own = [city.name, ...city.aliases].find((cityName) => name.startsWith(`${cityName} (`));
  if (!own) return name;
  return name.split(' / ')[1] ?? name.slice(own.length).replace(/[()]/g, '').trim();
}

/** Makes each district a child of its city. One that has no city counts as a town. */
export function joinDistrictsToCities(largestFirst: Settlement[]): void {
  const cities = largestFirst.filter(
    ({ kind, population }) => kind === 'town' && population >= SMALLEST_CITY,
  );
  const tree = new KDBush(cities.length);
  for (const { lat, lng } of cities) tree.add(lng, lat);
  tree.finish();

  for (const place of largestFirst) {
    const [closest] = around(tree, place.lng, place.lat, Infinity, FURTHEST_DISTRICT_KM)
      .flatMap((index) => cities[index] ?? [])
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
    place.name = withoutCity(place.name, closest.city);
    place.importance -= DISTRICT_PENALTY;
  }
}
