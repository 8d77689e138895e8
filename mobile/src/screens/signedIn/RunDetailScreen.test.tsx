import { backend, launchSignedIn, tap } from '../../testing';

import { onlyRunIn } from '@running-routes/core/files/testing';
import { finished, straightRun, watchRun } from '@running-routes/core/runs/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { cache, shareAsync } from '../../device/files/testing/phoneFiles';
import { runStorage } from '../../device/runStorage';
import { sqliteFile } from '../../device/runStorage/testing/expoSqlite';
import { addDownload, addRun } from '../../hooks/runLibrary';

jest.mock('expo-file-system', () => require('../../device/files/testing/phoneFiles'));
jest.mock('expo-sharing', () => require('../../device/files/testing/phoneFiles'));

async function storedRuns() {
  return (await runStorage.readLibrary()).runs;
}

async function openStoredRun() {
  await launchSignedIn(`runs/${(await storedRuns())[0]!.id}`);
}

test('a watch run shows its figures, and can be hidden but not deleted', async () => {
  const stated = { healthWorkoutId: 'watch-1', utcOffsetMin: -240, elevationGainM: 48 };
  await addRun(finished(straightRun(1500, { slope: 0.01 }), stated));
  await openStoredRun();
  await screen.findByText('48 m gain');
  for (const text of [/^Sunday, 3 May/, 'Recorded · 02:30', '4.50 km', '25:00', '5:33 /km']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByRole('button', { name: 'Delete run' })).toBeNull();

  await tap('Hide run');
  await screen.findByText('All your runs are hidden');
  await tap('Hidden runs');
  await tap('Show again');
  await screen.findByText('No hidden runs');
  expect(await storedRuns()).toMatchObject([{ hidden: false }]);
});

test('a run from a file is deleted only after a question', async () => {
  await addRun(finished(watchRun(1, 2000)));
  await openStoredRun();
  await tap('Delete run');
  await tap('Cancel');
  expect(await storedRuns()).toHaveLength(1);

  await tap('Delete run');
  await tap('Delete');
  await screen.findByText('0 runs');
  expect(await storedRuns()).toEqual([]);
});

test('Export GPX hands the share sheet a file that our own import reads back', async () => {
  const run = finished(watchRun(1, 2000), { title: 'Hills & <dales>' });
  await addRun(run);
  await openStoredRun();
  await tap('Export GPX');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall!;
  expect(uri).toBe('file:///cache/Hills dales.gpx');
  const { title, startedAt, pointCount } = run.facts;
  expect((await onlyRunIn(cache.get(uri)!)).facts).toMatchObject({ title, startedAt, pointCount });
});

test('a download offers rating, and neither upload nor hiding', async () => {
  backend.makePro();
  const route = backend.addRoute({ title: 'Old town bridges', author: 'Mara' });
  await addDownload(route);
  await openStoredRun();
  await screen.findByText(/^Downloaded · .* · by Mara/);
  await screen.findByText('Tap a star to rate this route');
  expect(screen.queryByRole('button', { name: /^(Upload|Hide run)$/ })).toBeNull();
});

test('a download still opens when its route has gone', async () => {
  const route = backend.addRoute({ title: 'Old town bridges' });
  await addDownload(route);
  backend.setRouteStatus(route.id, 'deleted');
  await openStoredRun();
  await screen.findByText('Elevation');
  expect(screen.getByRole('button', { name: 'Export GPX' })).toBeOnTheScreen();
});

test('damaged points are named, and can be neither uploaded nor exported', async () => {
  await addRun(finished(watchRun(1, 2000)));
  (await sqliteFile()).exec('UPDATE points SET packed = substr(packed, 1, 500)');
  await openStoredRun();
  await screen.findByText("This run's stored route is damaged");
  expect(screen.queryByRole('button', { name: /^(Upload|Export GPX)$/ })).toBeNull();
});

test('a link to a run that is not here says so', async () => {
  await launchSignedIn('runs/unknown');
  await screen.findByText('This run is not on this device');
});
