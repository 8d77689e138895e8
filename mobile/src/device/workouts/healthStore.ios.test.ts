import {
  DAY_MS,
  erase,
  expectImported,
  launchWithWatch,
  phone,
  pullToRefresh,
  record,
  returnToApp,
  storedRuns,
} from './testing';

import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { tap } from '../../testing';
import { healthKit } from './healthKit';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

afterEach(() => jest.useRealTimers());

test('words the panel for an empty store too, since a refusal looks the same', async () => {
  await launchWithWatch();
  expect(await screen.findByText(/Access is off, or Apple Health holds no workouts/)).toBeTruthy();
  await tap('Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('asks again when the dialog ended without an answer, since Health then has no switch', async () => {
  record('run', 1);
  phone.isDialogFailing = true;
  await launchWithWatch();
  await screen.findByText('Allow workout access in Settings');
  await pullToRefresh();
  expect(screen.queryByText("Couldn't read your workouts")).toBeNull();

  phone.isDialogFailing = false;
  await tap('Settings');
  await expectImported(['run']);
});

test('a run that is ended while paused ends where it was paused', async () => {
  const { points, start, end } = record('run', 1);
  record('run', 1, { start, pauses: [{ from: points[29]!.t!, to: end }] });
  await launchWithWatch();
  await expectImported(['run']);
  expect(await storedRuns()).toMatchObject([{ pointCount: 30 }]);
});

test('stops waiting for the rest of a route after two days', async () => {
  const { points, start } = record('run', 0, { start: Date.now() - 3600_000 });
  record('run', 0, { start, points: points.slice(0, 30) });
  await launchWithWatch();
  await expectImported(['run']);

  const clock = jest.spyOn(Date, 'now').mockReturnValue(start + 3 * DAY_MS);
  phone.routeReads = [];
  await pullToRefresh();
  await pullToRefresh();
  clock.mockRestore();
  expect(phone.routeReads).toEqual(['run']);
});

test('does not take a store with other sports only for a refusal', async () => {
  record('ride', 1, { sport: 'cycling' });
  await launchWithWatch();
  expect(await screen.findByText(/No runs with a route yet/)).toBeTruthy();
});

test('does not take a deleted first workout for a refusal', async () => {
  erase(record('trial', 2).id);
  record('run', 1);
  await launchWithWatch();
  await expectImported(['run']);
});

test('points at the switch for routes when no run has one, and imports once it is on', async () => {
  const ids = Array.from({ length: 12 }, (_, index) => record(`run-${index}`, index + 1).id);
  phone.areRoutesAllowed = false;
  await launchWithWatch();
  expect(await screen.findByText(/Allow Workout Routes in Health/)).toBeTruthy();

  phone.areRoutesAllowed = true;
  await returnToApp();
  await expectImported(ids);
});

test('asks again for only the newest missing routes, unless the user refreshes', async () => {
  for (let days = 1; days <= 30; days++) record(`run-${days}`, days, { points: [] });
  await launchWithWatch();
  await screen.findByText(/Your runs came without routes/);

  phone.routeReads = [];
  await returnToApp();
  await pullToRefresh();
  expect(phone.routeReads).toHaveLength(10 + 30);
});

test('gives up on a query that is never answered', async () => {
  record('run', 1, { fault: 'silence' });
  phone.isAllowed = true;
  jest.useFakeTimers();
  const failed = expect(healthKit.locations('run')).rejects.toThrow('did not answer');
  await jest.advanceTimersByTimeAsync(60_000);
  await failed;
});
