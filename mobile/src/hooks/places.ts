import type { Place, PlaceLabel } from '@running-routes/core/contract';
import { coarseBbox, type Bbox, type LatLng } from '@running-routes/core/geo';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../api';
import { useActiveLanguage } from '../i18n';

/** The district and town at a position. Pass only a position that may leave the device. */
export function usePlaceLabel(position: LatLng | undefined): UseQueryResult<PlaceLabel> {
  const lang = useActiveLanguage();
  const query = position && { lat: position.lat, lng: position.lng, lang };
  return useQuery({
    queryKey: ['places', 'label', query],
    queryFn: query ? () => api.places.label(query) : skipToken,
    staleTime: Infinity,
  });
}

/** Names for a map. The view may be of a private run, so the server learns only the rough area. */
export function usePlacesInView(view: Bbox): Place[] | undefined {
  const lang = useActiveLanguage();
  const bbox = coarseBbox(view);
  return useQuery({
    queryKey: ['places', 'inView', bbox, lang],
    queryFn: ({ signal }) => api.places.inView(bbox, lang, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  }).data;
}
