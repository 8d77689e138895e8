import type { Recording } from '@running-routes/core/runs';

export type WorkoutAccess = 'granted' | 'denied' | 'unavailable';

/** An outdoor run without its route. Plain data, so that it can wait on the device for one. */
export type Workout = Omit<Recording, 'points'> & { healthWorkoutId: string; startedAt: number };

export interface WorkoutBatch {
  workouts: Workout[];
  /** They were written or changed since the cursor, so a stored one may have a new route. */
  areChanges?: boolean;
  /** Workouts that have been deleted, or are no runs with a route. An earlier batch may have had them. */
  droppedIds?: string[];
  /** Where a later listing carries on. Only the source can read it. */
  cursor: string;
  hasMore: boolean;
}

/** Where the runs that a watch recorded come from. Only the `request…` calls open a dialog. */
export interface WorkoutSource {
  requestAccess(): Promise<void>;
  checkAccess(): Promise<WorkoutAccess>;
  /** Opens the place where access is switched on after a refusal. */
  openSettings(): Promise<void>;
  /** What is new since `cursor`, or everything. Newer batches come first. */
  list(cursor: string | null): AsyncIterable<WorkoutBatch>;
  /** The recording has no points while the workout has no route. */
  read(workout: Workout): Promise<Recording | 'consent_needed'>;
  /** Asks the user for a route that needs their consent. The next `read` has it, if they agree. */
  requestRoute?(workout: Workout): Promise<void>;
}
