import { backend, launchSignedIn, setOffline, tap, typeInto } from '../../../testing';

import { unfiltered } from '@running-routes/core/filters';
import { finished, watchRun } from '@running-routes/core/runs/testing';
import { act, screen } from '@testing-library/react-native';
import { addDownload, addRun } from '../../../hooks/runLibrary';
import { rememberSearch } from '../../../stores/discover';
import { setFilters } from '../../../stores/filters';
import { usePreferences } from '../../../stores/preferences';
import { runStorage } from '../../runStorage';
import { openDatabase } from '../../runStorage/openDatabase.web';
import { RunStorage } from '../../runStorage/runStorage';
import { phoneLocation } from '../../testing/expoLocation';

async function upload(run: RegExp, title: string, outcome: string) {
  await tap(run);
  await tap('Upload');
  await typeInto('Title', title);
  await tap('Upload');
  await screen.findByRole('button', { name: outcome });
}

/** Uses the app until each of its stores holds something. */
export async function liveWithApp(): Promise<void> {
  const route = backend.addRoute({ title: 'Old town bridges', lengthM: 7600, author: 'Mara' });
  phoneLocation.position = { lat: route.startLat, lng: route.startLng };
  await addDownload(route);
  await addRun(finished(watchRun(1, 2000), { title: 'Zürichberg', utcOffsetMin: 120 }));
  await launchSignedIn('runs', { watchRuns: true });
  await screen.findByText('7 runs');

  await tap(/^0\.30 km/);
  await tap('Hide run');
  await upload(/^5\.24 km/, 'River loop', 'View');
  await tap('Add to favourites');
  await tap('Back');
  await tap('Discover', 'tab');
  await screen.findByRole('button', { name: /^Old town bridges/ });
  await tap('My Runs', 'tab');
  await setOffline(true);
  await upload(/^12\.08 km/, 'Long Friday', 'Cancel upload');
  await act(async () => {
    rememberSearch({ name: 'Lisbon', detail: 'Portugal', bbox: [-9.23, 38.69, -9.09, 38.8] });
    setFilters('runs', { ...unfiltered('distance', 'desc'), loopOnly: true });
    await usePreferences.save({ units: 'mi' });
  });

  const browser = new RunStorage(openDatabase);
  for (const run of (await runStorage.readLibrary()).runs) {
    await browser.write(run, await runStorage.readPoints(run.id));
  }
}
