import type { Language, PlaceLabel } from '@running-routes/core/contract';
import { metresBetween, type LatLng } from '@running-routes/core/geo';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { PlaceTable } from './placeTable';

const FAR_FROM_ANY_PLACE_KM = 30;
const NEIGHBOURS_WEIGHED = 16;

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
    // "Hamburg-Nord" names its city already.
    const namesCity = `${name} `.replaceAll('-', ' ').startsWith(`${city.replaceAll('-', ' ')} `);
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
    const neighbours = around(
      this.tree,
      position.lng,
      position.lat,
      NEIGHBOURS_WEIGHED,
      FAR_FROM_ANY_PLACE_KM,
      (id) => places.isSettlement(id),
    ).map((id) => {
      const awayM = metresBetween(position, places.position(id));
      // A city reaches further from its centre than the village at its edge does.
      return { id, awayM, remoteness: awayM / Math.sqrt(places.radiusM(id)) };
    });
    const [closest] = neighbours.sort((a, b) => a.remoteness - b.remoteness);
    if (!closest) return undefined;
    const cityId = places.ancestor(closest.id, 'town') ?? closest.id;
    const district = neighbours.find(
      ({ id, awayM }) => places.parent(id) === cityId && awayM <= 1.5 * places.radiusM(id),
    );
    if (district) return district.id;
    // Between the districts that the data has, the city alone is the safer name.
    const isInCity = metresBetween(position, places.position(cityId)) <= places.radiusM(cityId);
    return isInCity ? cityId : closest.id;
  }
}
