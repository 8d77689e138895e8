import {
  expectImported,
  launchWithWatch,
  phone,
  pullToRefresh,
  record,
  returnToApp,
  storedRuns,
} from './testing';

import { screen } from '@testing-library/react-native';
import { tap } from '../../testing';
import { workoutSource } from '.';
import { HealthConnect } from './testing/healthConnect';

function recordDaily(count: number) {
  return Array.from({ length: count }, (_, index) => record(`run-${index + 1}`, index + 1).id);
}

test("opens Health Connect's settings after a refusal", async () => {
  phone.willAllow = false;
  await launchWithWatch();
  await screen.findByText(/In Health Connect, open App permissions/);
  await tap('Settings');
  expect(HealthConnect.openHealthConnectSettings).toHaveBeenCalled();
});

test('pages through old sessions and through changes, reading each route once', async () => {
  const ids = recordDaily(23);
  await launchWithWatch();
  await expectImported(ids);

  const late = Array.from(
    { length: 6 },
    (_, index) => record(`late-${index}`, 5, { start: Date.now() - (index + 0.4) * 3600_000 }).id,
  );
  await pullToRefresh();
  expect(await storedRuns()).toHaveLength(29);
  expect(phone.routeReads).toEqual([...ids, ...late]);
});

test('carries on from the page at which a listing was cut off', async () => {
  const ids = recordDaily(15);
  phone.isAllowed = true;
  const source = workoutSource!;
  await source.checkAccess();
  const listing = source.list(null)[Symbol.asyncIterator]();
  const { value: firstPage } = await listing.next();
  await listing.return!();

  const rest = [];
  for await (const { workouts } of source.list(firstPage.cursor)) rest.push(...workouts);
  expect(rest.map(({ healthWorkoutId }) => healthWorkoutId)).toEqual(ids.slice(9));
});

test('lists everything again when the token for changes has expired', async () => {
  record('old', 40);
  await launchWithWatch();
  await expectImported(['old']);

  record('new', 1);
  phone.oldestValidChange = phone.changes.length;
  await pullToRefresh();
  await expectImported(['new', 'old']);
});

test('imports the last 30 days without the history permission, and the rest with it', async () => {
  record('recent', 3);
  record('old', 400);
  phone.isHistoryAllowed = false;
  await launchWithWatch();
  await expectImported(['recent']);

  phone.isHistoryAllowed = true;
  await returnToApp();
  await expectImported(['recent', 'old']);
});

test('measures the route when distances are not allowed', async () => {
  record('run', 1, { distanceM: 2200 });
  phone.isDistanceAllowed = false;
  await launchWithWatch();
  await expectImported(['run']);
  expect((await storedRuns())[0]!.distanceM).toBeCloseTo(2000, -2);
});

test('opens one consent dialog for each tap, past a declined route, and none by itself', async () => {
  const ids = recordDaily(13);
  phone.areRoutesAllowed = false;
  await launchWithWatch();
  await screen.findByText(/^13 routes need your consent/);
  await pullToRefresh();
  expect(phone.routeDialogCount).toBe(0);

  phone.routeDialog = 'decline';
  await tap('Allow');
  await pullToRefresh();
  expect(screen.getByText(/^13 routes need your consent/)).toBeTruthy();

  phone.routeDialog = 'once';
  await screen.findByRole('button', { name: 'Allow', busy: false });
  await tap('Allow');
  await expectImported(['run-2']);

  phone.routeDialog = 'always';
  await screen.findByRole('button', { name: 'Allow', busy: false });
  await tap('Allow');
  await expectImported(ids);
  expect(phone.routeDialogCount).toBe(3);
});

test('takes in the route that was allowed, however many were declined before it', async () => {
  recordDaily(12);
  phone.areRoutesAllowed = false;
  await launchWithWatch();
  for (let asked = 1; asked <= 11; asked++) {
    phone.routeDialog = asked <= 10 ? 'decline' : 'once';
    await screen.findByRole('button', { name: 'Allow', busy: false });
    await tap('Allow');
    await pullToRefresh();
  }
  expect(phone.routeDialogCount).toBe(11);
  await expectImported(['run-11']);
});

test('takes in a route that was replaced, but asks no consent for a stored run', async () => {
  const { points } = record('run', 20);
  await launchWithWatch();
  await expectImported(['run']);

  record('run', 20, { points: points.slice(2) });
  await pullToRefresh();
  expect(await storedRuns()).toMatchObject([{ pointCount: points.length - 2 }]);

  phone.areRoutesAllowed = false;
  record('run', 20);
  await pullToRefresh();
  expect(screen.queryByText(/your consent/)).toBeNull();
});

test('drops a waiting run that turns out to be a ride', async () => {
  record('run', 1);
  record('ride', 2);
  phone.areRoutesAllowed = false;
  await launchWithWatch();
  await screen.findByText(/^2 routes need your consent/);

  record('ride', 2, { sport: 'cycling' });
  phone.areRoutesAllowed = true;
  await pullToRefresh();
  await expectImported(['run']);
});

test('does not waste a consent when the distance could not be read', async () => {
  const run = record('run', 1, { fault: 'error' });
  Object.assign(phone, { areRoutesAllowed: false, routeDialog: 'once' });
  await launchWithWatch();
  await tap('Allow');
  await screen.findByText("1 workout couldn't be read");

  run.fault = undefined;
  await pullToRefresh();
  await expectImported(['run']);
});
