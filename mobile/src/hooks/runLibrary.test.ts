import { backend, closeApp } from '../testing/device';

import { finished, START_TIME, watchRun } from '@running-routes/core/runs/testing';
import { localDateOf, runStorage, type RecordedRun } from '../device/runStorage';
import { sqliteFile } from '../device/runStorage/testing/expoSqlite';
import { markFavourite, useFavourites } from '../stores/favourites';
import { addDownload, addRun, deleteRun, markHidden } from './runLibrary';

const line = watchRun(0, 3000);
const fromFile = finished(line, { title: 'Morning run' });
const fromWatch = finished(line.slice(3), { healthWorkoutId: 'watch-1', utcOffsetMin: 120 });

async function storedRuns() {
  return (await runStorage.readLibrary()).runs as RecordedRun[];
}

test('the same run from a file and then the watch stays one entry, as the user left it', async () => {
  await addRun(fromFile);
  const [{ id }] = (await storedRuns()) as [RecordedRun];
  await markHidden(id, true);
  await closeApp();

  expect(await addRun(fromWatch)).toBe('already_there');
  expect(await storedRuns()).toMatchObject([
    {
      id,
      hidden: true,
      title: 'Morning run',
      workoutHash: fromFile.facts.workoutHash,
      healthWorkoutId: 'watch-1',
      utcOffsetMin: 120,
    },
  ]);
});

test('the watch and a file that arrive together make one entry', async () => {
  const outcomes = await Promise.all([addRun(fromWatch), addRun(fromFile)]);
  expect(outcomes).toEqual(['added', 'already_there']);
  expect(await storedRuns()).toMatchObject([{ workoutHash: fromWatch.facts.workoutHash }]);
});

test('two runs on the same path are two', async () => {
  await addRun(fromFile);
  const nextDay = line.map((point) => ({ ...point, t: point.t! + 86_400_000 }));
  expect(await addRun(finished(nextDay))).toBe('added');
  expect(await storedRuns()).toHaveLength(2);
});

test('a copy with times completes one without, under the first hash', async () => {
  const untimed = finished(line.map(({ lat, lng, altM }) => ({ lat, lng, altM })));
  await addRun(untimed);
  await addRun(fromFile);
  const [run] = await storedRuns();
  expect(run).toMatchObject({ startedAt: START_TIME, workoutHash: untimed.facts.workoutHash });
  expect((await runStorage.readPoints(run!.id))[0]!.t).toBe(START_TIME);
});

test('a file without times, imported again, leaves the line that the watch brought', async () => {
  const untimed = finished(
    line.map(({ lat, lng }) => ({ lat, lng })),
    { startedAt: START_TIME },
  );
  for (const run of [untimed, fromWatch, untimed]) await addRun(run);
  const runs = await storedRuns();
  expect(runs).toHaveLength(1);
  expect(await runStorage.readPoints(runs[0]!.id)).toEqual(fromWatch.points);
});

test.each([
  ['entry', "UPDATE runs SET json = '{'"],
  ['points', "UPDATE points SET packed = x'0102'"],
])('importing a run again mends its damaged %s', async (_part, damage) => {
  await addRun(fromFile);
  const [{ id }] = (await storedRuns()) as [RecordedRun];
  (await sqliteFile()).exec(damage);
  await closeApp();

  await addRun(fromFile);
  expect(await runStorage.readLibrary()).toMatchObject({ runs: [{ id }], damagedIds: [] });
  expect(await runStorage.readPoints(id)).toHaveLength(fromFile.points.length);
});

test.each([
  [-480, '2026-05-02', [2, 22, 30]],
  [780, '2026-05-03', [3, 19, 30]],
])('a run at UTC offset %i keeps its local day and time', async (utcOffsetMin, day, clock) => {
  await addRun(finished(line, { utcOffsetMin }));
  const [run] = await storedRuns();
  const date = localDateOf(run!);
  expect(run!.localDay).toBe(day);
  expect([date.getDate(), date.getHours(), date.getMinutes()]).toEqual(clock);
});

test('a double tap downloads once, dated now, and deleting forgets its star', async () => {
  const route = backend.addRoute({ title: 'Old town bridges' });
  const before = Date.now();
  const [run, again] = await Promise.all([addDownload(route), addDownload(route)]);
  expect(again).toBe(run);
  expect(run.datedAt).toBeGreaterThanOrEqual(before);

  await markFavourite(run.id, true);
  await deleteRun(run.id);
  expect(await storedRuns()).toEqual([]);
  expect(useFavourites.getState().runIds).toEqual([]);
});
