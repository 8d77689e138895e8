import { bboxCentre, bboxFromEdges, bboxWidth, type Bbox } from '@running-routes/core/geo';
import type { Region } from 'react-native-maps';

/** Google Maps reads a span of a full 360° as none at all. */
const WIDEST_SPAN = 359;

export function toRegion(bbox: Bbox): Region {
  const [, south, , north] = bbox;
  const { lat, lng } = bboxCentre(bbox);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(WIDEST_SPAN, bboxWidth(bbox)),
  };
}

export function fromRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bbox {
  // Across the antimeridian, Android reports a negative span.
  const width = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return bboxFromEdges(
    longitude - width / 2,
    latitude - latitudeDelta / 2,
    longitude + width / 2,
    latitude + latitudeDelta / 2,
  );
}
