import { backend, launchSignedIn, restartApp, setOffline, tap } from '../../testing';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fitFile, gpxOf } from '@running-routes/core/files/testing';
import { unfiltered } from '@running-routes/core/filters';
import { finished, watchRun } from '@running-routes/core/runs/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { RefreshControl } from 'react-native';
import { cache, pickNext } from '../../device/files/testing/phoneFiles';
import { runStorage } from '../../device/runStorage';
import { fillDisk, sqliteFile } from '../../device/runStorage/testing/expoSqlite';
import { sampleWorkouts } from '../../device/workouts/sampleWorkouts';
import { addDownload, addRun } from '../../hooks/runLibrary';
import { setFilters } from '../../stores/filters';

jest.mock('expo-document-picker', () => require('../../device/files/testing/phoneFiles'));
jest.mock('expo-file-system', () => require('../../device/files/testing/phoneFiles'));

afterEach(() => jest.restoreAllMocks());

async function launchWithWatchRuns() {
  await launchSignedIn('runs', { watchRuns: true });
  await screen.findByText('5 runs');
}

test('watch runs are listed with their figures, at the local time of the run', async () => {
  await launchWithWatchRuns();
  expect(screen.getByRole('button', { name: /^5\.24 km/ })).toHaveTextContent(
    '5.24 kmSun 5 Oct 2025, 09:1227:415:17 /kmRecordedSample',
  );
});

test('a pull with nothing new rereads no route, from the watch or the device', async () => {
  await launchWithWatchRuns();
  await restartApp('runs');
  await screen.findByText('5 runs');
  const listing = jest.spyOn(sampleWorkouts, 'list');
  const reads = [
    jest.spyOn(sampleWorkouts, 'read'),
    jest.spyOn(runStorage, 'readPoints'),
    jest.spyOn(runStorage, 'readLibrary'),
  ];

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await waitFor(() => expect(listing).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Refresh' })).toBeEnabled());
  for (const read of reads) expect(read).not.toHaveBeenCalled();
});

test('a star outlasts a restart, and one that cannot be stored is taken back', async () => {
  await launchWithWatchRuns();
  await tap('Add to favourites');
  await restartApp('runs');
  await screen.findByRole('button', { name: 'Remove from favourites' });

  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await tap('Add to favourites');
  await screen.findByText(/^Couldn't save to this device/);
  expect(screen.getAllByRole('button', { name: 'Remove from favourites' })).toHaveLength(1);
});

test('without workout access, downloads and file runs are listed, offline too', async () => {
  await addDownload(backend.addRoute({ title: 'Old town bridges' }));
  await addRun(finished(watchRun(1, 2000).map(({ lat, lng }) => ({ lat, lng }))));
  await launchSignedIn('runs');
  await setOffline(true);
  await screen.findByText('2 runs');
  expect(screen.getByText('Allow workout access in Settings')).toBeOnTheScreen();

  await tap('Recorded', 'tab');
  expect(screen.queryByText('Old town bridges')).toBeNull();
  // It has no times, so no pace.
  expect(screen.getByRole('button', { name: /km/ })).toHaveTextContent(/^[^/]+Added [^/]+$/);
  await tap('Downloaded', 'tab');
  expect(screen.getByText('Old town bridges')).toBeOnTheScreen();
  expect(screen.getByText('1 run')).toBeOnTheScreen();
});

test('an empty list says why it is empty', async () => {
  jest.spyOn(sampleWorkouts, 'read').mockImplementation(async () => ({ points: [] }));
  await launchSignedIn('runs', { watchRuns: true });
  await screen.findByText('No runs with a route yet — record an outdoor run on your watch');

  await act(() => addRun(finished(watchRun(1, 2000))));
  await act(async () => setFilters('runs', { ...unfiltered('date'), favouritesOnly: true }));
  await screen.findByText('No runs match your filters');
  await tap('Clear filters');
  await screen.findByText('1 run');
});

test('picked files are summed up, and their copies leave the cache', async () => {
  await launchSignedIn('runs');
  const run = watchRun(1, 2000);
  pickNext({
    'Run.GPX': gpxOf(run),
    'notes.txt': 'Buy new shoes',
    'all.zip': zipSync({
      'same.fit': fitFile([{ sport: 'running', points: run }]),
      'ride.fit': fitFile([{ sport: 'cycling', points: watchRun(2, 2000) }]),
    }),
  });
  await tap('Import files');

  await screen.findByText('Import finished');
  for (const total of ['Imported: 1', 'Already there: 1', 'Skipped: 2']) {
    expect(screen.getByLabelText(total)).toBeOnTheScreen();
  }
  expect(screen.getByText('Cycling, not a run')).toBeOnTheScreen();
  expect(screen.getByText('all.zip/ride.fit')).toBeOnTheScreen();
  expect(cache.size).toBe(0);
  await tap('Done');
  await screen.findByText('1 run');
});

test('a full device stops an import with a message, and the other runs open', async () => {
  await launchWithWatchRuns();
  await fillDisk();
  pickNext({ 'run.gpx': gpxOf(watchRun(1, 5000)) });
  await tap('Import files');
  await screen.findByText(/^Couldn't save to this device/);
  await tap('Done');

  await tap(/^5\.24 km/);
  await screen.findByText('Elevation');
});

test('a corrupt run is named, the others open, and the watch brings it back', async () => {
  await launchWithWatchRuns();
  (await sqliteFile()).exec("UPDATE runs SET json = substr(json, 9) WHERE json LIKE '%sample-2%'");
  const reading = jest.spyOn(sampleWorkouts, 'checkAccess').mockResolvedValue('denied');
  await restartApp('runs');
  await screen.findByText("1 stored run is damaged and can't be shown.");
  expect(screen.getByText('4 runs')).toBeOnTheScreen();
  await tap(/^5\.24 km/);
  expect(await screen.findByText(/^Lowest 12\sm/)).toBeOnTheScreen();
  await tap('Back');

  reading.mockRestore();
  await tap('Remove');
  await tap('Remove');
  await screen.findByText('5 runs');
  expect(screen.queryByText(/damaged/)).toBeNull();
});

test('a database that cannot be read does not look like an empty list', async () => {
  await addRun(finished(watchRun(1, 2000)));
  await launchSignedIn('runs');
  const database = await sqliteFile();
  database.exec('ALTER TABLE runs RENAME TO lost');
  await restartApp('runs');
  await screen.findByText("Couldn't read the runs on this device");

  database.exec('ALTER TABLE lost RENAME TO runs');
  await tap('Retry');
  await screen.findByText('1 run');
});
