import type { RoutePoint } from '../geo';
import type { SkippedRecording } from './skipping';

/** From when the timer was stopped to when it was started again, in milliseconds since 1970. */
export interface Pause {
  from: number;
  to: number;
}

/** A running workout as a watch or a file delivered it, before cleaning. */
export interface Recording {
  points: RoutePoint[];
  /** The health store's id. A file has none. */
  healthWorkoutId?: string;
  /** The source names no sport, so only its speed tells whether this is a run. */
  isSportUnknown?: boolean;
  title?: string;
  /** Milliseconds since 1970. Defaults to the first point's time. */
  startedAt?: number;
  /** The local zone at the run, in minutes east of UTC. */
  utcOffsetMin?: number;
  /** Points inside a pause are dropped, and the next one gets `gap`. */
  pauses?: Pause[];
  /** Totals as the device stated them. */
  distanceM?: number;
  durationSec?: number;
  elevationGainM?: number;
}

/** All that a list shows or compares of a run, so that its points can stay on disk. */
export interface RunFacts {
  healthWorkoutId: string | null;
  /** Names the workout to the server, which refuses a second upload of it. */
  workoutHash: string;
  title: string | null;
  startedAt: number | null;
  utcOffsetMin: number | null;
  distanceM: number;
  durationSec: number | null;
  elevationGainM: number | null;
  isLoop: boolean;
  pointCount: number;
  /** See `encodePreview`. */
  preview: string;
}

export interface ImportedRun {
  status: 'imported';
  facts: RunFacts;
  points: RoutePoint[];
}

export type ImportOutcome = ImportedRun | SkippedRecording;
