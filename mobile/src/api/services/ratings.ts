import { ratingSummarySchema, type RatingSummary } from '@running-routes/core/contract';
import type { Http } from '../http';
import { routeUrl } from './routes';

export class RatingsService {
  constructor(private readonly http: Http) {}

  /** Null removes the rating. */
  set(routeId: string, stars: number | null): Promise<RatingSummary> {
    const change = stars === null ? { method: 'DELETE' } : { method: 'PUT', data: { stars } };
    return this.http.ask(ratingSummarySchema, { url: `${routeUrl(routeId)}/rating`, ...change });
  }
}
