import { resetIndexedDb, withIndexedDb } from './testing/indexedDb';

import { finished, watchRun } from '@running-routes/core/runs/testing';
import { IDBObjectStore } from 'fake-indexeddb';
import { openDB } from 'idb';
import { recordedRun } from './newRuns';
import { openDatabase as openSqlite } from './openDatabase';
import { openDatabase as openIndexedDb } from './openDatabase.web';
import { RunStorage } from './runStorage';
import { fillDisk, resetSqlite, sqliteFile } from './testing/expoSqlite';

const PLATFORMS = [
  {
    name: 'SQLite',
    open: openSqlite,
    reset: () => resetSqlite(),
    fill: fillDisk,
    comeFromLaterRelease: async () => void (await sqliteFile()).exec('PRAGMA user_version = 99'),
    countPoints: async () =>
      (await sqliteFile()).exec('SELECT count(*) FROM points')[0]!.values[0]![0],
  },
  {
    name: 'IndexedDB',
    open: openIndexedDb,
    reset: resetIndexedDb,
    // A browser finds out at the commit, and aborts the transaction.
    async fill() {
      const { put } = IDBObjectStore.prototype;
      const spy = jest.spyOn(IDBObjectStore.prototype, 'put');
      spy.mockImplementation(function (this: IDBObjectStore, ...args) {
        const request = put.apply(this, args);
        if (this.name === 'runs') request.onsuccess = () => this.transaction.abort();
        return request;
      });
      return () => spy.mockRestore();
    },
    comeFromLaterRelease: async () => (await openDB('runs', 99)).close(),
    countPoints: () => withIndexedDb((db) => db.count('points')),
  },
];

function sample(seed: number) {
  const { facts, points } = finished(watchRun(seed, 4000), { title: `Lauf "${seed}" '; -- 🏃` });
  return { run: recordedRun(facts), points };
}

const [first, second] = [sample(1), sample(2)];

describe.each(PLATFORMS)('runs in $name', ({ open, reset, fill, ...platform }) => {
  let storage: RunStorage;
  beforeEach(async () => {
    reset();
    storage = new RunStorage(open);
    await storage.write(first.run, first.points);
  });

  test('a run and its points are there after a restart', async () => {
    const reopened = new RunStorage(open);
    expect(await reopened.readLibrary()).toMatchObject({ runs: [first.run], damagedIds: [] });
    const points = await reopened.readPoints(first.run.id);
    expect(points.map(({ t }) => t)).toEqual(first.points.map(({ t }) => t));
    expect(points.at(-1)!.lat).toBeCloseTo(first.points.at(-1)!.lat, 5);
  });

  test('two first reads at once, as a link to a run makes, share one migration', async () => {
    reset();
    const fresh = new RunStorage(open);
    const libraries = await Promise.all([fresh.readLibrary(), fresh.readLibrary()]);
    expect(libraries).toMatchObject([{ runs: [] }, { runs: [] }]);
  });

  test('a point takes at most 12 bytes', async () => {
    const packed = await (await open()).readPoints(first.run.id);
    expect(packed!.length / first.points.length).toBeLessThanOrEqual(12);
  });

  test('a change without points keeps the stored ones', async () => {
    await storage.write({ ...first.run, hidden: true });
    expect((await storage.readLibrary()).runs).toMatchObject([{ hidden: true }]);
    expect(await storage.readPoints(first.run.id)).toHaveLength(first.points.length);
  });

  test('removing a run removes its points, and no other run', async () => {
    await storage.write(second.run, second.points);
    await storage.remove(first.run.id);
    expect((await storage.readLibrary()).runs).toMatchObject([second.run]);
    expect(await platform.countPoints()).toBe(1);
  });

  test('a full device stores no half of a run, and recovers when there is space', async () => {
    const freeSpace = await fill();
    await expect(storage.write(second.run, second.points)).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect((await storage.readLibrary()).runs).toMatchObject([first.run]);
    expect(await platform.countPoints()).toBe(1);

    freeSpace();
    await storage.write(second.run, second.points);
    expect((await storage.readLibrary()).runs).toHaveLength(2);
  });

  test.each([
    ['cut short', JSON.stringify(second.run).slice(0, 80)],
    ['of the wrong shape', JSON.stringify({ ...second.run, distanceM: 'far' })],
    ['dated beyond any calendar', JSON.stringify({ ...second.run, startedAt: 1e18 })],
    ["another run's", JSON.stringify(first.run)],
  ])('an entry that is %s is reported, and the others open', async (_damage, json) => {
    await (await open()).write({ id: second.run.id, json });
    expect(await storage.readLibrary()).toMatchObject({
      runs: [first.run],
      damagedIds: [second.run.id],
    });
    expect(await storage.readPoints(first.run.id)).toEqual(first.points);
  });

  test('one flipped bit in the points is reported, never drawn, and the others open', async () => {
    await storage.write(second.run, second.points);
    const database = await open();
    const packed = (await database.readPoints(first.run.id))!;
    packed[100]! ^= 1;
    await database.write({ id: first.run.id, json: JSON.stringify(first.run) }, packed);
    await expect(storage.readPoints(first.run.id)).rejects.toMatchObject({ code: 'run_damaged' });
    expect(await storage.readPoints(second.run.id)).toEqual(second.points);
  });

  test("a later release's database is refused, not shown as empty", async () => {
    await platform.comeFromLaterRelease();
    await expect(new RunStorage(open).readLibrary()).rejects.toMatchObject({
      code: 'runs_unreadable',
    });
  });
});
