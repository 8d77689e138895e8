import { useAccountRefresh } from '../hooks/account';
import { useAutomaticWorkoutSync } from '../hooks/workoutSync';

/** The work that goes on in the background for as long as someone is signed in. */
export function SignedInEffects(): null {
  useAccountRefresh();
  useAutomaticWorkoutSync();
  return null;
}
