import type { Bbox } from '@running-routes/core/geo';
import { useQuery } from '@tanstack/react-query';
import type { FeatureCollection } from 'geojson';
import type { Map as LibreMap } from 'maplibre-gl';
import { useEffect } from 'react';
import { usePlacesInView } from '../../../hooks/places';
import { fillSource } from './createMap';
import { landFeatures, placeFeatures, type Atlas } from './features';
import { COASTS_FADE } from './layers';

async function fetchLand(): Promise<FeatureCollection> {
  // The build puts this file there; see scripts/mapFiles.js.
  const response = await fetch('/map/countries-50m.json');
  return landFeatures((await response.json()) as Atlas);
}

/** Fills the plain style with land and place names. */
export function Ground({ map, view }: { map: LibreMap; view: Bbox }): null {
  const { data: land } = useQuery({
    queryKey: ['map', 'land'],
    queryFn: fetchLand,
    // A level early, so that it is there by the time that it shows.
    enabled: map.getZoom() < COASTS_FADE.to + 1,
    staleTime: Infinity,
  });
  const places = usePlacesInView(view);
  useEffect(() => {
    if (land) fillSource(map, 'land', land);
  }, [map, land]);
  useEffect(() => {
    if (places) fillSource(map, 'places', placeFeatures(places));
  }, [map, places]);
  return null;
}
