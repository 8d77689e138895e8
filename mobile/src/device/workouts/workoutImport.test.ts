import {
  erase,
  expectImported,
  launchWithWatch,
  phone,
  pullToRefresh,
  record,
  returnToApp,
  storedRuns,
} from './testing';

import { finishRun, type ImportedRun } from '@running-routes/core/runs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addRun, deleteRun, markHidden } from '../../hooks/runLibrary';
import { markFavourite, useFavourites } from '../../stores/favourites';
import { useWorkoutLedger } from '../../stores/workoutLedger';
import { restartApp, tap } from '../../testing';
import { runStorage } from '../runStorage';
import { StorageError } from '../storageError';
import { WorkoutImport } from './workoutImport';
import { workoutSource } from '.';

/* Under the iOS preset these run on Apple Health's double, under Android's on Health Connect's. */

afterEach(() => jest.restoreAllMocks());

test('lists the outdoor runs with a route, and nothing else', async () => {
  record('run', 1);
  record('ride', 2, { sport: 'cycling' });
  record('treadmill', 3, { sport: 'treadmill', points: [] });
  record('no-gps', 4, { points: [] });
  record('older-run', 5, { distanceM: 2060 });
  await launchWithWatch();

  await expectImported(['run', 'older-run']);
  expect(await screen.findByRole('button', { name: /^2\.03 km/ })).toBeTruthy();
  expect(await screen.findByRole('button', { name: /^2\.06 km/ })).toBeTruthy();
});

test("keeps the watch's totals, its pauses and the local time", async () => {
  const start = Date.parse('2024-05-01T22:30Z');
  const pause = { from: start + 200_000, to: start + 260_000 };
  const zone = { name: 'Asia/Tokyo', offsetMin: 540 };
  const { points } = record('run', 0, { start, pauses: [pause], zone, distanceM: 1850 });
  await launchWithWatch();
  await expectImported(['run']);

  const [run] = await storedRuns();
  expect(run).toMatchObject({ startedAt: start, utcOffsetMin: 540, durationSec: 540 });
  expect(run!.distanceM).toBeCloseTo(1850, 1);
  const stored = await runStorage.readPoints(run!.id);
  expect(stored[0]!.lat).toBeCloseTo(points[0]!.lat, 5);
  expect(stored.at(-1)!.lng).toBeCloseTo(points.at(-1)!.lng, 5);
  expect(stored.filter(({ gap }) => gap)).toHaveLength(1);
});

test('measures a run whose workout states no distance', async () => {
  record('run', 1, { distanceM: 0 });
  await launchWithWatch();
  await expectImported(['run']);
  expect((await storedRuns())[0]!.distanceM).toBeCloseTo(2000, -2);
});

test('shows the panel after a refusal, and imports once access is switched on', async () => {
  record('run', 1);
  phone.willAllow = false;
  await launchWithWatch();
  expect(await screen.findByText('Allow workout access in Settings')).toBeTruthy();

  phone.isAllowed = true;
  await returnToApp();
  await expectImported(['run']);
  expect(screen.queryByText('Allow workout access in Settings')).toBeNull();

  phone.isAllowed = false;
  await returnToApp();
  expect(await screen.findByText('Allow workout access in Settings')).toBeTruthy();
  expect(await screen.findByRole('button', { name: /^2\.03 km/ })).toBeTruthy();
});

test('offers files on a phone without a health store', async () => {
  phone.hasHealthStore = false;
  await launchWithWatch();
  expect(await screen.findByText('No watch to read from')).toBeTruthy();
});

test('shows the newest runs with progress, and resumes after a kill', async () => {
  const ids = ['a', 'b', 'c', 'd'];
  for (const days of [3, 1, 4, 2]) record(ids[days - 1]!, days);
  phone.isAllowed = true;
  await useWorkoutLedger.save({ access: 'granted' });
  // A pass of its own, which never ends, since a test can't kill the app's.
  phone.beforeRoute = (id) => new Promise((resolve) => id !== 'c' && resolve());
  jest.useFakeTimers();
  const onProgress = jest.fn();
  const source = workoutSource!;
  await source.checkAccess();
  void new WorkoutImport({
    source,
    storedIds: new Set(),
    addRun,
    onProgress,
    isThorough: false,
  }).run();
  await waitFor(() => expect(onProgress).toHaveBeenCalledTimes(3));
  jest.useRealTimers();

  const read: string[] = [];
  let release = () => {};
  phone.beforeRoute = async (id) => {
    read.push(id);
    if (id === 'd') await new Promise<void>((resolve) => (release = resolve));
  };
  await useWorkoutLedger.save({ access: 'unasked' });
  await launchWithWatch();
  expect(await screen.findByText('Importing runs: 1 of 2')).toBeTruthy();
  expect(await screen.findAllByRole('button', { name: /^2\.03 km/ })).toHaveLength(3);

  await act(async () => release());
  await expectImported(ids);
  expect(read).toEqual(['c', 'd']);
  await waitFor(() => expect(screen.queryByText(/Importing/)).toBeNull());
});

test('takes in new runs at launch, on return and on refresh, and reads no route twice', async () => {
  record('first', 25);
  await launchWithWatch();
  await expectImported(['first']);
  const [first] = await storedRuns();
  await act(() => Promise.all([markFavourite(first!.id, true), markHidden(first!.id, true)]));
  const favourites = useFavourites.getState();

  record('at-launch', 4);
  await restartApp();
  await expectImported(['at-launch', 'first']);
  record('on-return', 3);
  await returnToApp();
  await expectImported(['on-return', 'at-launch', 'first']);
  record('synced-late', 20);
  await pullToRefresh();
  await pullToRefresh();

  await expectImported(['on-return', 'at-launch', 'synced-late', 'first']);
  expect(phone.routeReads).toEqual(['first', 'at-launch', 'on-return', 'synced-late']);
  expect((await storedRuns())[3]).toMatchObject({ id: first!.id, hidden: true });
  expect(useFavourites.getState()).toEqual(favourites);
});

test('imports a run whose route arrives after it', async () => {
  record('late', 1, { points: [] });
  record('other', 2);
  await launchWithWatch();
  await expectImported(['other']);

  record('late', 1);
  await restartApp();
  await expectImported(['late', 'other']);
});

test('completes a run whose route had only partly arrived, and then leaves it alone', async () => {
  const { points, start } = record('run', 0, { start: Date.now() - 3600_000 });
  record('run', 0, { start, points: points.slice(0, 30) });
  await launchWithWatch();
  await expectImported(['run']);
  const [partial] = await storedRuns();
  await act(() => markHidden(partial!.id, true));

  record('run', 0, { start });
  await pullToRefresh();
  const { id, workoutHash } = partial!;
  expect(await storedRuns()).toMatchObject([
    { id, workoutHash, hidden: true, pointCount: points.length },
  ]);
  expect(await runStorage.readPoints(id)).toHaveLength(points.length);

  phone.routeReads = [];
  await pullToRefresh();
  expect(phone.routeReads).toEqual([]);
});

test('reports a workout that it cannot read, imports the rest, and retries', async () => {
  record('good', 1);
  const bad = record('bad', 2, { fault: 'error' });
  record('deleted', 3, { fault: 'error' });
  record('also-good', 4);
  await launchWithWatch();
  await expectImported(['good', 'also-good']);
  expect(await screen.findByText("2 workouts couldn't be read")).toBeTruthy();

  bad.fault = undefined;
  erase('deleted');
  await tap('Retry');
  await expectImported(['good', 'bad', 'also-good']);
  await waitFor(() => expect(screen.queryByText(/couldn't be read/)).toBeNull());
});

test('says so when the health store fails, and when the device is full', async () => {
  record('first', 2);
  await launchWithWatch();
  await expectImported(['first']);
  record('second', 1);

  phone.isFailing = true;
  await pullToRefresh();
  expect(screen.getByText("Couldn't read your workouts")).toBeTruthy();

  phone.isFailing = false;
  jest.spyOn(runStorage, 'write').mockRejectedValueOnce(new StorageError('Full'));
  await pullToRefresh();
  expect(screen.getByText(/Free some space/)).toBeTruthy();

  await pullToRefresh();
  await expectImported(['second', 'first']);
});

test('makes one entry of a run that also came from a file', async () => {
  const { points } = record('run', 1);
  await addRun(finishRun({ points }) as ImportedRun);
  await launchWithWatch();
  await expectImported(['run']);
});

test('brings back a run that the device has lost', async () => {
  record('run', 1);
  await launchWithWatch();
  await expectImported(['run']);
  await act(async () => deleteRun((await storedRuns())[0]!.id));
  await pullToRefresh();
  await expectImported(['run']);
});
