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

/** Steps of about 550 m: they still tell the district, and no longer the street. */
const LABEL_STEPS_PER_DEGREE = 200;

function rough(degrees: number): number {
  return Math.round(degrees * LABEL_STEPS_PER_DEGREE) / LABEL_STEPS_PER_DEGREE;
}

export class PlacesService {
  constructor(private readonly http: Http) {}

  async search(params: GeocodeQuery, signal?: AbortSignal): Promise<Place[]> {
    return (await this.http.ask(placesSchema, { url: '/geocode', params, signal })).places;
  }

  async inView(bbox: Bbox, lang: Language, signal?: AbortSignal): Promise<Place[]> {
    const params = { bbox: bbox.join(), lang };
    return (await this.http.ask(placesSchema, { url: '/places', params, signal })).places;
  }

  /** The position may be near a home, and may never be published, so only its area is sent. */
  label({ lat, lng, lang }: ReverseQuery): Promise<PlaceLabel> {
    const params = { lat: rough(lat), lng: rough(lng), lang };
    return this.http.ask(placeLabelSchema, { url: '/reverse', params });
  }
}
