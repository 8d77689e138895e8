import type { Pause } from './recording';

/** The watch's timer was stopped or started. */
export interface TimerEvent {
  isStop: boolean;
  time: number;
}

/** A last stop is a pause until `endedAt`. Without that, it is none. */
export function pausesBetween(events: readonly TimerEvent[], endedAt?: number): Pause[] {
  const pauses: Pause[] = [];
  let from: number | undefined;
  for (const { isStop, time } of [...events].sort((a, b) => a.time - b.time)) {
    if (!isStop && from !== undefined) pauses.push({ from, to: time });
    from = isStop ? (from ?? time) : undefined;
  }
  if (from !== undefined && endedAt !== undefined) pauses.push({ from, to: endedAt });
  return pauses;
}
