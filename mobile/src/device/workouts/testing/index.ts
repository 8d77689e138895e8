import './nativeSide';

import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { refreshWorkouts } from '../../../hooks/workoutSync';
import { beginSession } from '../../../stores/session';
import { useWorkoutLedger } from '../../../stores/workoutLedger';
import { backend, launchApp, tap } from '../../../testing';
import { runStorage, type RecordedRun } from '../../runStorage';

export { DAY_MS, erase, phone, record } from './phone';

/** Opens the app as it is on a real phone, and answers the permission screen. */
export async function launchWithWatch() {
  await beginSession(backend.startSession());
  await launchApp();
  await tap('Continue');
  await screen.findAllByRole('button', { name: 'Import files' });
}

export async function pullToRefresh() {
  await act(refreshWorkouts);
}

export async function returnToApp() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

export async function storedRuns() {
  const { runs } = await runStorage.readLibrary();
  return (runs as RecordedRun[]).sort((a, b) => b.datedAt - a.datedAt);
}

/** Waits for the import to end with just these workouts stored, newest first. */
export async function expectImported(ids: string[]) {
  await waitFor(() => expect(useWorkoutLedger.getState().storedCount).toBe(ids.length));
  expect((await storedRuns()).map((run) => run.healthWorkoutId)).toEqual(ids);
}
