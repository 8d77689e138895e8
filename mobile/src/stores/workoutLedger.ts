import { config } from '../config';
import type { Workout, WorkoutAccess } from '../device/workouts/workoutSource';
import { persistedStore } from './persistedStore';

/** With `partial_route` the run is stored already, and more of its route may yet arrive. */
export type WaitReason = 'no_route' | 'consent_needed' | 'failed' | 'partial_route';

export interface WaitingWorkout {
  workout: Workout;
  reason: WaitReason;
}

interface WorkoutLedger {
  /** As last seen, so that a launch need not wait for the health store. */
  access: WorkoutAccess | 'unasked';
  /** Every workout before it has been imported, or is in `waiting`. */
  cursor: string | null;
  waiting: WaitingWorkout[];
  /** The watch's runs on the device after the last import. Fewer now means that one was lost. */
  storedCount: number;
}

// A cursor of the sample runs means nothing to a real health store, in the next build.
const NAME = config.localMode ? 'sample-workouts' : 'workouts';

/** How far the import from the watch has got. Like the runs, it belongs to the device. */
export const useWorkoutLedger = persistedStore<WorkoutLedger>(NAME, {
  access: 'unasked',
  cursor: null,
  waiting: [],
  storedCount: 0,
});
