import { z } from 'zod';
import { routeStatusSchema, sharedRouteSchema } from './routes';

export const REPORT_REASONS = ['wrong', 'unsafe', 'private', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** This many different reporters hide a route until the moderator has looked at it. */
export const REPORTS_THAT_HIDE = 3;

export const reportRequestSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  blockAuthor: z.boolean().optional(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportsSchema = z.object({
  reports: z.array(
    z.object({
      id: z.uuid(),
      routeId: z.uuid(),
      /** Null once the reporter has deleted their account. */
      userId: z.uuid().nullable(),
      reason: z.enum(REPORT_REASONS),
      createdAt: z.iso.datetime(),
      route: sharedRouteSchema,
    }),
  ),
});
export type Reports = z.infer<typeof reportsSchema>;

export const statusChangeSchema = z.object({ status: routeStatusSchema });
