import { focusManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { workoutSource } from '../device/workouts';
import { useSampleAccess } from '../device/workouts/sampleWorkouts';
import {
  waitingFor,
  WorkoutImport,
  type ImportOptions,
  type ImportProgress,
} from '../device/workouts/workoutImport';
import type { WorkoutAccess, WorkoutSource } from '../device/workouts/workoutSource';
import { useWorkoutLedger } from '../stores/workoutLedger';
import { queryClient } from './queryClient';
import { addRun, libraryQuery } from './runLibrary';

type SyncOptions = Pick<ImportOptions, 'isThorough' | 'askedFor'>;

interface SyncState {
  progress: ImportProgress | null;
  /** Workouts that the last import could not read. */
  failedCount: number;
  /** What ended the last import early. */
  error: unknown;
}

export const useSyncState = create<SyncState>(() => ({
  progress: null,
  failedCount: 0,
  error: null,
}));

async function storedWorkoutIds(): Promise<Set<string>> {
  const { runs } = await queryClient.ensureQueryData(libraryQuery);
  return new Set(runs.flatMap((run) => (run.source === 'recorded' && run.healthWorkoutId) || []));
}

async function importWorkouts(source: WorkoutSource, options: SyncOptions): Promise<number> {
  const ledger = useWorkoutLedger.getState();
  if (ledger.access === 'unasked') return 0;
  const access = await source.checkAccess();
  // Whatever was hidden while access was off may lie before the cursor.
  if (access !== ledger.access) await useWorkoutLedger.save({ access, cursor: null });
  if (access !== 'granted') return 0;

  const storedIds = await storedWorkoutIds();
  if (storedIds.size < ledger.storedCount) await useWorkoutLedger.save({ cursor: null });
  const onProgress = (progress: ImportProgress): void => useSyncState.setState({ progress });
  const pass = new WorkoutImport({ source, storedIds, addRun, onProgress, ...options });
  const failedCount = await pass.run();
  await useWorkoutLedger.save({ storedCount: (await storedWorkoutIds()).size });
  return failedCount;
}

let lastSync = Promise.resolve();

/** Waits its turn, and never rejects: what went wrong is in `useSyncState`. */
function syncWorkouts(options: SyncOptions): Promise<void> {
  lastSync = lastSync.then(async () => {
    if (!workoutSource) return;
    try {
      const failedCount = await importWorkouts(workoutSource, options);
      useSyncState.setState({ progress: null, failedCount, error: null });
    } catch (error) {
      useSyncState.setState({ progress: null, failedCount: 0, error });
    }
  });
  return lastSync;
}

/** An import that is under way shows its own progress, so there is nothing to wait for. */
export async function refreshWorkouts(): Promise<void> {
  if (!useSyncState.getState().progress) await syncWorkouts({ isThorough: true });
}

export function useWorkoutAccess(): WorkoutAccess | 'unasked' {
  return useWorkoutLedger(({ access }) => (workoutSource ? access : 'unavailable'));
}

export function useHasAskedForWorkouts(): boolean {
  return useWorkoutAccess() !== 'unasked';
}

export function useWorkoutSync(): {
  access: WorkoutAccess | 'unasked';
  progress: ImportProgress | null;
} {
  const progress = useSyncState((state) => state.progress);
  return { access: useWorkoutAccess(), progress };
}

/** Imports at launch, once the user has answered, and on every return to the app. */
export function useAutomaticWorkoutSync(): void {
  const hasAsked = useHasAskedForWorkouts();
  useEffect(() => {
    if (!hasAsked) return;
    const sync = (): void => void syncWorkouts({ isThorough: false });
    sync();
    return focusManager.subscribe((isFocused) => isFocused && sync());
  }, [hasAsked]);
}

async function askForAccess(): Promise<void> {
  // Even a failed request counts as an answer, or it would bar the way to the rest of the app.
  let access: WorkoutAccess = 'denied';
  try {
    await workoutSource?.requestAccess();
    access = (await workoutSource?.checkAccess()) ?? 'unavailable';
  } finally {
    await useWorkoutLedger.save({ access });
  }
}

export function useAccessRequest(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: askForAccess });
}

/** Local mode's stand-in for refusing in the phone's own dialog. */
export function useSampleRefusal(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await useSampleAccess.save({ isAllowed: false });
      await useWorkoutLedger.save({ access: 'denied' });
    },
  });
}

export function useAccessSettings(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => workoutSource?.openSettings(),
    // The answer may have been given in a dialog, without leaving the app.
    onSuccess: () => void syncWorkouts({ isThorough: false }),
  });
}

/**
 * One tap opens one dialog, each time for an older route, so that a declined one blocks no other.
 * If the user allows all routes there, the rest follow unasked.
 */
export function useRouteConsent(): UseMutationResult<void, Error, void> {
  const lastAskedStart = useRef(Infinity);
  return useMutation({
    mutationFn: async () => {
      const waiting = waitingFor('consent_needed', useWorkoutLedger.getState().waiting);
      const next =
        waiting.find(({ startedAt }) => startedAt < lastAskedStart.current) ?? waiting[0];
      if (next) {
        lastAskedStart.current = next.startedAt;
        await workoutSource?.requestRoute?.(next);
      }
      await syncWorkouts({ isThorough: false, askedFor: next });
    },
  });
}
