import {
  placeLabelSchema,
  placesSchema,
  type GeocodeQuery,
  type Language,
  type Place,
  type PlaceLabel,
  type ReverseQuery,
} from '@running-routes/core/contract';
import type { Bbox } from '@running-routes/core/geo';
import type { Http } from '../http';

export class PlacesService {
  constructor(private readonly http: Http) {}

  async search(params: GeocodeQuery, signal?: AbortSignal): Promise<Place[]> {
    return (await this.http.ask(placesSchema, { url: '/geocode', params, signal })).places;
  }

  async inView(bbox: Bbox, lang: Language, signal?: AbortSignal): Promise<Place[]> {
    const params = { bbox: bbox.join(), lang };
    return (await this.http.ask(placesSchema, { url: '/places', params, signal })).places;
  }

  /** Picks the fields one by one, since a point passed in may carry a time. */
  label({ lat, lng, lang }: ReverseQuery): Promise<PlaceLabel> {
    return this.http.ask(placeLabelSchema, { url: '/reverse', params: { lat, lng, lang } });
  }
}
