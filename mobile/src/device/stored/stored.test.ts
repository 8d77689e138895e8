import { launchApp, setOffline, tap } from '../../testing';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { pathLengthM } from '@running-routes/core/geo';
import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { recentSearches } from '../../stores/discover';
import { loadSecretShift } from '../../stores/secretShift';
import { openDatabase as openSqlite } from '../runStorage/openDatabase';
import { openDatabase as openIndexedDb } from '../runStorage/openDatabase.web';
import { RunStorage } from '../runStorage/runStorage';
import { RELEASES, restoreIndexedDb, restorePhone, saveDevice } from './testing/deviceStore';
import { liveWithApp } from './testing/liveWithApp';

/*
 * What each release left on a device must open whole in every later one. Never change a released
 * folder. Add one with: STORE_DEVICE=1.1.0 npx jest --selectProjects ios -t writes device/stored
 */
const { STORE_DEVICE } = process.env;
if (STORE_DEVICE) {
  test('writes the device store of a release', async () => {
    await liveWithApp();
    await saveDevice(STORE_DEVICE);
  });
}

const watchRun = (healthWorkoutId: string, distanceM: number, localDay: string) => ({
  source: 'recorded',
  healthWorkoutId,
  distanceM,
  localDay,
});

const RUNS_BY_DISTANCE = [
  { ...watchRun('sample-5', 300, '2025-09-23'), hidden: true },
  { source: 'recorded', healthWorkoutId: null, title: 'Zürichberg', localDay: '2026-05-04' },
  watchRun('sample-4', 3400, '2025-09-26'),
  { ...watchRun('sample-1', 5240, '2025-10-05'), durationSec: 1661, isSample: true },
  { source: 'downloaded', title: 'Old town bridges', ownerDisplayName: 'Mara' },
  watchRun('sample-3', 8310, '2025-09-29'),
  watchRun('sample-2', 12_080, '2025-10-03'),
];

describe.each(readdirSync(RELEASES))('the device store of %s', (release) => {
  test.each([
    ['SQLite', restorePhone, openSqlite],
    ['IndexedDB', restoreIndexedDb, openIndexedDb],
  ])('gives every run and its line from %s', async (_name, restore, open) => {
    await restore(release);
    const storage = new RunStorage(open);
    const { runs, damagedIds } = await storage.readLibrary();
    expect(damagedIds).toEqual([]);
    expect(runs.sort((a, b) => a.distanceM - b.distanceM)).toMatchObject(RUNS_BY_DISTANCE);
    for (const { id, distanceM } of runs) {
      expect(pathLengthM(await storage.readPoints(id)) / distanceM).toBeCloseTo(1, 1);
    }
  });

  test('opens offline, signed in, with its units, filters, star, uploads and Discover', async () => {
    await restorePhone(release);
    const storedShift = JSON.parse((await AsyncStorage.getItem('secret-shift'))!);
    await setOffline(true);
    await launchApp('runs');

    await screen.findByRole('button', { name: 'Remove filter: Loop' });
    await screen.findByRole('button', { name: 'Sort by: Longest' });
    expect(screen.getByRole('button', { name: /^7\.51 mi/ })).toHaveTextContent(/Queued/);
    expect(screen.queryByText('Allow workout access in Settings')).toBeNull();
    expect(storedShift).toMatchObject(await loadSecretShift());
    expect(recentSearches.read()).toMatchObject([{ name: 'Lisbon' }]);

    expect(screen.getByRole('button', { name: '3.26 mi' })).toHaveTextContent(/Uploaded/);
    await tap('3.26 mi');
    await screen.findByRole('button', { name: 'Remove from favourites' });
    await tap('Back');
    await tap('Discover', 'tab');
    await screen.findByRole('button', { name: /^River loop/ });
  });
});
