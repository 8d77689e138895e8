import type { WorkoutSource } from './workoutSource';

/** A browser has no health store. Each phone has a file of its own beside this one. */
export const healthStore: WorkoutSource | null = null;
