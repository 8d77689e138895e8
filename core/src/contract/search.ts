import { z } from 'zod';
import {
  bboxParameter,
  latSchema,
  lngSchema,
  queryNumber,
  requireWholePosition,
  typedText,
} from './fields';
import { starsSchema } from './ratings';
import { sharedRouteSchema } from './routes';

export const MAX_RESULTS = 100;
export const NEARBY_RADIUS_KM = 10;

export const TERRAINS = ['flat', 'rolling', 'hilly'] as const;
export type Terrain = (typeof TERRAINS)[number];

export const SORTS = ['nearest', 'rating', 'distance', 'date'] as const;
export type Sort = (typeof SORTS)[number];

export const ORDERS = ['asc', 'desc'] as const;
export type Order = (typeof ORDERS)[number];

/** The sorts that can be reversed, each with the order that it has by default. */
export const DEFAULT_ORDERS: Partial<Record<Sort, Order>> = { distance: 'asc', date: 'desc' };

const kilometres = z.number().min(0).max(20_000);

export const routeQuerySchema = z
  .object({
    lat: queryNumber(latSchema),
    lng: queryNumber(lngSchema),
    radiusKm: queryNumber(kilometres.positive()),
    bbox: bboxParameter,
    minKm: queryNumber(kilometres),
    maxKm: queryNumber(kilometres),
    minRating: queryNumber(starsSchema),
    loop: z.stringbool(),
    terrain: z.enum(TERRAINS),
    sort: z.enum(SORTS),
    order: z.enum(ORDERS),
    q: typedText(1, 100),
  })
  .partial()
  .superRefine(requireWholePosition)
  .superRefine(({ lat, bbox, radiusKm, minKm, maxKm, sort, order, q }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (lat === undefined && !bbox) {
      if (!q) refuse('lat', 'give lat and lng, bbox or q');
      else if (radiusKm) refuse('radiusKm', 'needs lat and lng');
      else if (sort === 'nearest') refuse('sort', 'nearest needs lat and lng, or bbox');
    }
    if ((minKm ?? 0) > (maxKm ?? Infinity)) refuse('minKm', 'must not exceed maxKm');
    if (order && !(sort && DEFAULT_ORDERS[sort])) refuse('order', 'needs sort=distance or date');
  });
export type RouteQuery = z.infer<typeof routeQuerySchema>;

export const routeSummarySchema = sharedRouteSchema
  .pick({
    id: true,
    title: true,
    distanceM: true,
    elevationGainM: true,
    isLoop: true,
    startLat: true,
    startLng: true,
    placeName: true,
    ratingAvg: true,
    ratingCount: true,
    isSample: true,
    createdAt: true,
    preview: true,
  })
  .extend({
    /** Whole metres to the start; null when the search names no position or box. */
    awayM: z.number().nullable(),
  });
export type RouteSummary = z.infer<typeof routeSummarySchema>;

export const routeResultsSchema = z.object({
  routes: z.array(routeSummarySchema),
  /** More routes match than are listed. */
  more: z.boolean(),
});
export type RouteResults = z.infer<typeof routeResultsSchema>;
