import type { LatLng } from '@running-routes/core/geo';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** Indexes the places, and returns a function that lists those around a position. */
export function neighbourFinder<Place extends LatLng>(
  places: Place[],
): (position: LatLng, withinKm: number) => Place[] {
  const tree = new KDBush(places.length);
  for (const { lat, lng } of places) tree.add(lng, lat);
  tree.finish();
  return ({ lat, lng }, withinKm) =>
    around(tree, lng, lat, Infinity, withinKm).flatMap((index) => places[index] ?? []);
}
