import {
  bboxFromEdges,
  METRES_PER_DEGREE,
  offsetFrom,
  RADIANS_PER_DEGREE,
  wrapLng,
  type Bbox,
  type LatLng,
} from '@running-routes/core/geo';
import { roundedBbox } from '../../src/places/placeTable';

type Inhabited = LatLng & { population: number };

/**
 * The empty belt beyond which a part is overseas grows with the area. These keep Corsica, Patagonia
 * and Chukotka, and leave out Rodrigues, the Canaries and Alaska.
 */
const OVERSEAS_GAP = { shareOfExtent: 0.15, leastM: 250_000, mostM: 520_000 };
/** Malaysia's part of Borneo is far away too, but holds more people than this. */
const LARGEST_OVERSEAS_SHARE = 0.1;
const MARGIN_SHARE = 0.04;
const SMALLEST_MARGIN_DEGREES = 0.04;

export function totalPopulation(towns: Inhabited[]): number {
  return towns.reduce((sum, { population }) => sum + population, 0);
}

/** Drops the thinly peopled ends that a wide gap parts from the rest, along one axis. */
function withoutOutliers(towns: Inhabited[], metresAlong: (town: LatLng) => number): Inhabited[] {
  const sorted = towns.toSorted((a, b) => metresAlong(a) - metresAlong(b));
  const total = totalPopulation(sorted);
  const positions = sorted.map(metresAlong);
  const extentM = (positions.at(-1) ?? 0) - (positions[0] ?? 0);
  const { shareOfExtent, leastM, mostM } = OVERSEAS_GAP;
  const widestGapM = Math.min(mostM, Math.max(leastM, extentM * shareOfExtent));
  let [first, passed] = [0, 0];
  for (const [index, town] of sorted.entries()) {
    if (metresAlong(town) - metresAlong(sorted[index - 1] ?? town) > widestGapM) {
      if (passed < total * LARGEST_OVERSEAS_SHARE) first = index;
      else if (total - passed < total * LARGEST_OVERSEAS_SHARE) return sorted.slice(first, index);
    }
    passed += town.population;
  }
  return sorted.slice(first);
}

/** The view of an area's main part, from its towns. `centre` is any town of that part. */
export function frameAround(towns: Inhabited[], centre: LatLng): Bbox {
  const northM = ({ lat }: LatLng): number => lat * METRES_PER_DEGREE;
  const eastM = (town: LatLng): number => offsetFrom(centre, town).eastM;
  const mainland = withoutOutliers(withoutOutliers(towns, northM), eastM);

  // Longitudes count from the centre, so the antimeridian is no edge.
  const lngs = mainland.map(({ lng }) => centre.lng + wrapLng(lng - centre.lng));
  const lats = mainland.map(({ lat }) => lat);
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const margin = Math.max(SMALLEST_MARGIN_DEGREES, (north - south) * MARGIN_SHARE);
  const lngMargin = margin / Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return roundedBbox(
    bboxFromEdges(west - lngMargin, south - margin, east + lngMargin, north + margin),
  );
}
