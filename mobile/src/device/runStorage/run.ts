import type { RunFacts } from '@running-routes/core/runs';
import { z } from 'zod';

/** Year 9999, so that a damaged time can't make a `Date` throw. */
const moment = z.number().min(-2.5e14).max(2.5e14);

const sharedFields = {
  id: z.string(),
  addedAt: moment,
  hidden: z.boolean(),
  /** Generated for local mode; nobody ran it. */
  isSample: z.boolean(),
  distanceM: z.number(),
  elevationGainM: z.number().nullable(),
  isLoop: z.boolean(),
  preview: z.string(),
};

const recordedSchema = z.object({
  ...sharedFields,
  source: z.literal('recorded'),
  healthWorkoutId: z.string().nullable(),
  workoutHash: z.string(),
  title: z.string().nullable(),
  startedAt: moment.nullable(),
  utcOffsetMin: z.number().min(-1440).max(1440).nullable(),
  durationSec: z.number().nullable(),
  pointCount: z.number(),
}) satisfies z.ZodType<RunFacts>;

const downloadedSchema = z.object({
  ...sharedFields,
  source: z.literal('downloaded'),
  sharedRouteId: z.string(),
  title: z.string(),
  description: z.string().nullable(),
  placeName: z.string().nullable(),
  ownerDisplayName: z.string(),
});

/** All that is stored of a run beside its points. A change here needs a migration in both databases. */
export const storedRunSchema = z.discriminatedUnion('source', [recordedSchema, downloadedSchema]);
export type StoredRun = z.infer<typeof storedRunSchema>;
export type StoredRecording = z.infer<typeof recordedSchema>;

interface Dating {
  /** When it was run or, failing that, added. */
  datedAt: number;
  /** That day where the run took place, as `2027-01-31`. */
  localDay: string;
}

export type RecordedRun = StoredRecording & Dating;
export type DownloadedRun = z.infer<typeof downloadedSchema> & Dating;
export type Run = RecordedRun | DownloadedRun;

function momentOf(run: StoredRun): number {
  return (run.source === 'recorded' ? run.startedAt : null) ?? run.addedAt;
}

/** A date whose UTC fields read as the runner's watch did. Without a zone, the device's is taken. */
function wallClock(run: StoredRun): Date {
  const at = momentOf(run);
  const offsetMin = run.source === 'recorded' ? run.utcOffsetMin : null;
  return new Date(at + (offsetMin ?? -new Date(at).getTimezoneOffset()) * 60_000);
}

export function dated(run: StoredRun): Run {
  return { ...run, datedAt: momentOf(run), localDay: wallClock(run).toISOString().slice(0, 10) };
}

/** For display only: formatted in the device's zone, it shows the local time of the run. */
export function localDateOf(run: Run): Date {
  const clock = wallClock(run);
  const [year, month, day] = [clock.getUTCFullYear(), clock.getUTCMonth(), clock.getUTCDate()];
  return new Date(year, month, day, clock.getUTCHours(), clock.getUTCMinutes());
}

/** A run from the watch can only be hidden. */
export function isDeletable(run: Run): boolean {
  return run.source === 'downloaded' || run.healthWorkoutId === null;
}
