import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import {
  buildTestServer,
  createStorage,
  everyRow,
  openStorage,
  scratchFolder,
  type Storage,
} from '../testing';
import { findPostgresBinaries } from '../testing/cluster';

/** The commands of docs/server.md. */
async function backUpAndRestore(storage: Storage): Promise<Storage> {
  const backup = join(scratchFolder(), 'backup');
  if ('DATA_DIR' in storage) {
    const DATA_DIR = scratchFolder();
    execFileSync('tar', ['-czf', backup, '-C', storage.DATA_DIR, 'postgres']);
    execFileSync('tar', ['-xzf', backup, '-C', DATA_DIR]);
    return { DATA_DIR };
  }
  const tool = (name: string) => join(findPostgresBinaries()!, name);
  const restored = await createStorage();
  const into = `--dbname=${Object.values(restored)[0]}`;
  execFileSync(tool('pg_dump'), ['--format=custom', `--file=${backup}`, storage.DATABASE_URL]);
  execFileSync(tool('pg_restore'), ['--no-owner', '--single-transaction', into, backup]);
  return restored;
}

it('restores a backup with every row, ready to search and write', async () => {
  const storage = await createStorage();
  const original = await openStorage(storage);
  const before = await buildTestServer(original);
  const [anna, ben] = [await before.signIn(), await before.signInPro()];
  const { id } = await anna.upload();
  await ben.put(`/routes/${id}/rating`, { stars: 4 });
  const rows = await everyRow(original);
  await original.destroy();

  const restored = await openStorage(await backUpAndRestore(storage));

  expect(await everyRow(restored)).toEqual(rows);
  const after = (await buildTestServer(restored)).as(ben.token);
  expect((await after.put(`/routes/${id}/rating`, { stars: 2 })).body.ratingCount).toBe(1);
  expect((await after.get('/routes?q=river')).body.routes).toMatchObject([{ id, ratingAvg: 2 }]);
  await restored.destroy();
});
