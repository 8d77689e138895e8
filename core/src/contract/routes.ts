import { z } from 'zod';
import { pathLengthM, type RoutePoint } from '../geo';
import { refusedAs, type ErrorCode } from './errors';
import { bboxSchema, latSchema, lngSchema, typedText } from './fields';
import { ratingSummarySchema } from './ratings';

export const ROUTE_LIMITS = { minM: 500, maxM: 100_000, minPoints: 10, maxPoints: 2000 } as const;

/** What a published point may hold. Parsing drops anything else, such as a time. */
export const publishedPointSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  altM: z.number().min(-1000).max(10_000).optional(),
  gap: z.boolean().optional(),
});
export type PublishedPoint = z.infer<typeof publishedPointSchema>;

/** Why a line is too short, long or sparse to share; undefined when it is none of these. */
export function lineRefusal(points: readonly RoutePoint[]): ErrorCode | undefined {
  const lengthM = Math.round(pathLengthM(points));
  if (lengthM < ROUTE_LIMITS.minM) return 'route_too_short';
  if (lengthM > ROUTE_LIMITS.maxM) return 'route_too_long';
  if (points.length < ROUTE_LIMITS.minPoints) return 'too_few_points';
  return undefined;
}

export const workoutHashSchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, 'must be 64 hex digits');

/** What the upload form asks for. */
export const routeDetailsSchema = z.object({
  title: typedText(3, 60, 'title_length'),
  description: typedText(0, 500, 'description_length').nullish(),
  placeName: typedText(0, 100, 'place_name_length').nullish(),
  isLoop: z.boolean(),
});
export type RouteDetails = z.infer<typeof routeDetailsSchema>;

export const routeUploadSchema = routeDetailsSchema.extend({
  workoutHash: workoutHashSchema,
  points: z
    .array(publishedPointSchema)
    .max(ROUTE_LIMITS.maxPoints, refusedAs('too_many_points'))
    .superRefine((points, context) => {
      const refusal = lineRefusal(points);
      if (refusal) context.addIssue({ code: 'custom', message: refusal });
    }),
});
export type RouteUpload = z.infer<typeof routeUploadSchema>;

export const routeStatusSchema = z.enum(['active', 'hidden', 'deleted']);
export type RouteStatus = z.infer<typeof routeStatusSchema>;

export const sharedRouteSchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  ownerDisplayName: z.string(),
  title: z.string(),
  description: z.string().nullable(),
  distanceM: z.number(),
  elevationGainM: z.number().nullable(),
  isLoop: z.boolean(),
  startLat: z.number(),
  startLng: z.number(),
  bbox: bboxSchema,
  placeName: z.string().nullable(),
  countryCode: z.string().nullable(),
  geometryKey: z.string(),
  /** See `encodePreview`. */
  preview: z.string(),
  /** The plain, unrounded average; 0 while unrated. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  downloadCount: z.int(),
  status: routeStatusSchema,
  /** Generated for local mode; nobody ran it. */
  isSample: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type SharedRoute = z.infer<typeof sharedRouteSchema>;

export const fullRouteSchema = sharedRouteSchema.extend({
  ...ratingSummarySchema.shape,
  points: z.array(publishedPointSchema),
});
export type FullRoute = z.infer<typeof fullRouteSchema>;

export const routeIdParamsSchema = z.object({ id: z.guid() });
export const ownRoutesQuerySchema = z.object({ workoutHash: workoutHashSchema.optional() });
export const ownRoutesSchema = z.object({ routes: z.array(sharedRouteSchema) });
