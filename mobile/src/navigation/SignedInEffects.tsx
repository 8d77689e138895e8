import { useParserPreload } from '../device/files/parserPreload';
import { useAccountRefresh } from '../hooks/account';
import { usePurchaseCompletion } from '../hooks/purchases';
import { useUploadQueueWork } from '../hooks/uploads';
import { useAutomaticWorkoutSync } from '../hooks/workoutSync';

/** The work that goes on in the background for as long as someone is signed in. */
export function SignedInEffects(): null {
  useAccountRefresh();
  useAutomaticWorkoutSync();
  useUploadQueueWork();
  usePurchaseCompletion();
  useParserPreload();
  return null;
}
