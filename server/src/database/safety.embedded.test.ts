import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { accountFor } from '../accounts/users';
import { maintainEmbedded } from '../housekeeping';
import { createStorage, openStorage, scratchFolder } from '../testing';
import { lockDirectory } from './directoryLock';
import { clusterPath, openEmbedded } from './embedded';

it('flushes every commit to the disk before it is acknowledged', async () => {
  const db = await openStorage(await createStorage());
  const fsync = vi.spyOn(fs, 'fsyncSync');

  for (const name of ['anna', 'ben', 'cem']) {
    fsync.mockClear();
    await accountFor(db, `${name}@example.org`);
    expect(fsync).toHaveBeenCalled();
  }

  fsync.mockRestore();
  await db.destroy();
});

it('gathers statistics, which PGlite never does by itself', async () => {
  const db = await openStorage(await createStorage());
  await accountFor(db, 'anna@example.org');
  await maintainEmbedded(db);
  const { rows } = await sql`select reltuples from pg_class where relname = 'users'`.execute(db);
  expect(rows).toEqual([{ reltuples: 1 }]);
  await db.destroy();
});

it('starts afresh when the first start was cut off', async () => {
  const dataDir = scratchFolder();
  const draft = `${clusterPath(dataDir)}.new`;
  fs.mkdirSync(draft);
  fs.writeFileSync(join(draft, 'PG_VERSION'), '19\n');

  const db = await openEmbedded(dataDir);

  expect(await db.selectFrom('users').selectAll().execute()).toEqual([]);
  await db.destroy();
  expect(fs.readdirSync(dataDir)).toEqual(['postgres']);
});

it('never gives the lock to two, however long the path', async () => {
  const directory = join(scratchFolder(), 'a long name '.repeat(15));
  fs.mkdirSync(directory);

  const racing = await Promise.allSettled([1, 2, 3, 4].map(() => lockDirectory(directory)));
  const winners = racing.filter((result) => result.status === 'fulfilled');
  expect(winners.length).toBeLessThanOrEqual(1);
  await winners[0]?.value();

  const unlock = await lockDirectory(directory);
  await expect(lockDirectory(directory)).rejects.toThrow('Another server is using');
  await unlock();
});
