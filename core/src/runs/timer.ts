import { LATEST_TIME } from './clean';
import type { Pause } from './recording';

/** The watch's timer was stopped or started. */
export interface TimerEvent {
  isStop: boolean;
  time: number;
}

/** A pause that is never resumed takes in all later points. */
export function pausesBetween(events: readonly TimerEvent[]): Pause[] {
  const pauses: Pause[] = [];
  let from: number | undefined;
  for (const { isStop, time } of [...events].sort((a, b) => a.time - b.time)) {
    if (!isStop && from !== undefined) pauses.push({ from, to: time });
    from = isStop ? (from ?? time) : undefined;
  }
  // Not Infinity, as a workout that waits for its route is stored as JSON.
  if (from !== undefined) pauses.push({ from, to: LATEST_TIME });
  return pauses;
}
