import { backend, closeApp } from './device';

import { onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { useSampleAccess } from '../device/workouts/sampleWorkouts';
import { beginSession } from '../stores/session';
import { useWorkoutLedger } from '../stores/workoutLedger';

export { backend } from './device';

configure({ asyncUtilTimeout: 15_000 });

/** Opens the whole app on the fake API, at a path such as `settings`, with whatever is stored. */
export async function launchApp(path?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `runningroutes://${path}` : null);
  render(<App />);
  await screen.findAllByRole('button');
}

/** Opens it signed in and past the permission screen, with or without the fixed watch runs. */
export async function launchSignedIn(path?: string, { watchRuns = false } = {}) {
  await beginSession(backend.startSession());
  await useSampleAccess.save({ isAllowed: watchRuns });
  await useWorkoutLedger.save({ access: watchRuns ? 'granted' : 'denied' });
  await launchApp(path);
}

export async function restartApp(path?: string) {
  await closeApp();
  await launchApp(path);
}

export async function setOffline(offline: boolean) {
  backend.isOffline = offline;
  await act(async () => onlineManager.setOnline(!offline));
}

/** Waits for a control and presses it. Of several, it takes the last, which is the one on top. */
export async function tap(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  // A handler that awaits a confirmation must not be awaited itself.
  await act(async () => void fireEvent.press(controls.at(-1)!));
}

export async function typeInto(label: string, typed: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, typed));
}
