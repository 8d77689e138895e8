import { openDB, type DBSchema } from 'idb';
import type { RunDatabase, RunRow } from './runDatabase';

const VERSION = 1;

interface Stores extends DBSchema {
  runs: { key: string; value: RunRow };
  points: { key: string; value: Uint8Array };
}

export async function openDatabase(): Promise<RunDatabase> {
  const db = await openDB<Stores>('runs', VERSION, {
    upgrade(upgrading, from) {
      if (from < 1) {
        upgrading.createObjectStore('runs', { keyPath: 'id' });
        upgrading.createObjectStore('points');
      }
    },
    // A tab that stays open must not hold up a later release's migration in another.
    blocking: () => db.close(),
  });
  return {
    readRows: () => db.getAll('runs'),
    readPoints: (id) => db.get('points', id),
    async write(row, points) {
      const change = db.transaction(['runs', 'points'], 'readwrite');
      await Promise.all([
        points && change.objectStore('points').put(points, row.id),
        change.objectStore('runs').put(row),
        change.done,
      ]);
    },
    async remove(id) {
      const change = db.transaction(['runs', 'points'], 'readwrite');
      await Promise.all([
        change.objectStore('points').delete(id),
        change.objectStore('runs').delete(id),
        change.done,
      ]);
    },
  };
}
