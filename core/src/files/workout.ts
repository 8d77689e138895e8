import { finishRun, skipped, type ImportOutcome, type Recording } from '../runs';
import type { Sport } from './sports';

/** What a file holds, of any sport. */
export interface Workout extends Recording {
  sport?: Sport;
}

export function finishWorkout({ sport, ...recording }: Workout): ImportOutcome {
  if (sport && sport !== 'running') return skipped({ kind: 'other_sport', sport });
  return finishRun({ ...recording, isSportUnknown: !sport });
}
