import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showToast } from '../components/ui';
import { currentText } from '../i18n';
import { showFailure } from './queryClient';
import { deleteRun, markHidden } from './runLibrary';
import { refreshWorkouts } from './workoutSync';

export function showRunAgain(runId: string): void {
  markHidden(runId, false).catch(showFailure);
}

/** Nothing is lost by hiding, so it offers to undo instead of asking first. */
export function useHiding(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (runId: string) => markHidden(runId, true),
    onSuccess: (_result, runId) => {
      const { wasHidden, undo } = currentText().runs;
      const action = { label: undo, onPress: () => showRunAgain(runId) };
      showToast({ icon: 'eye-off-outline', message: wasHidden, action });
    },
  });
}

export function useRunDeletion(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (runId: string) => deleteRun(runId) });
}

/** The import from the watch then notices what is missing, and reads those runs again. */
export function useDamagedRunRemoval(): UseMutationResult<void, Error, readonly string[]> {
  return useMutation({
    mutationFn: async (runIds: readonly string[]) => {
      for (const runId of runIds) await deleteRun(runId);
    },
    onSuccess: () => void refreshWorkouts(),
  });
}
