import type { Language, PlaceLabel } from '@running-routes/core/contract';
import { metresBetween, type LatLng } from '@running-routes/core/geo';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { keyWords } from './nameIndex';
import type { PlaceTable } from './placeTable';

const FAR_FROM_ANY_PLACE_KM = 30;
const NEIGHBOURS_WEIGHED = 16;
/** Or New York would claim Jersey City. */
const WIDEST_PULL_M = 10_000;
const EDGE_IN_RADII = 1.3;

/** Finds the towns and districts around a position. */
export class Surroundings {
  private readonly tree: KDBush;

  constructor(private readonly places: PlaceTable) {
    this.tree = new KDBush(places.count, 64, Float32Array);
    for (let id = 0; id < places.count; id++) {
      const { lat, lng } = places.position(id);
      this.tree.add(lng, lat);
    }
    this.tree.finish();
  }

  label(position: LatLng, lang: Language): PlaceLabel {
    const id = this.settlementAt(position);
    if (id === undefined) return { placeName: null, countryCode: null };
    const { places } = this;
    const name = places.name(id, lang);
    const cityId = places.ancestor(id, 'town');
    const city = cityId === undefined ? name : places.name(cityId, lang);
    // "Hamburg-Nord" and "West End of London" name their city already.
    const namesCity = ` ${keyWords(name).join(' ')} `.includes(` ${keyWords(city).join(' ')} `);
    return {
      placeName: namesCity ? name : `${name}, ${city}`,
      countryCode: places.countryCode(id),
    };
  }

  /** The nearest town of the same country that is clearly better known than this place. */
  largerNeighbour(id: number): number | undefined {
    const { places } = this;
    const isLandmark = (other: number): boolean =>
      places.importance(other) > Math.max(4, places.importance(id)) &&
      places.kind(other) === 'town' &&
      places.countryCode(other) === places.countryCode(id);
    const { lat, lng } = places.position(id);
    return around(this.tree, lng, lat, 1, 100, isLandmark)[0];
  }

  private settlementAt(position: LatLng): number | undefined {
    const { places } = this;
    const { lat, lng } = position;
    const isSettlement = (id: number): boolean => places.isSettlement(id);
    const nearest = around(
      this.tree,
      lng,
      lat,
      NEIGHBOURS_WEIGHED,
      FAR_FROM_ANY_PLACE_KM,
      isSettlement,
    );
    const townOf = (id: number): number => places.ancestor(id, 'town') ?? id;
    const candidates = [...new Set([...nearest, ...nearest.map(townOf)])]
      .map((id) => {
        const [awayM, radiusM] = [metresBetween(position, places.position(id)), places.radiusM(id)];
        // A city reaches further from its centre than the village at its edge does.
        const remoteness = awayM / Math.min(radiusM, WIDEST_PULL_M) ** 0.7;
        return { id, remoteness, isInside: awayM <= radiusM * EDGE_IN_RADII };
      })
      .sort((a, b) => a.remoteness - b.remoteness);
    if (!candidates[0]) return undefined;
    const townId = townOf(candidates[0].id);
    // Between the districts that the data has, the town alone is the safer name.
    const district = candidates.find(
      ({ id, isInside }) => isInside && places.parent(id) === townId,
    );
    return district?.id ?? townId;
  }
}
