import fs from 'node:fs';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import {
  anUpload,
  createStorage,
  inconsistencies,
  refusal,
  scratchFolder,
  useTestServer,
} from '../testing';
import { runServer } from '../testing/processes';

const server = useTestServer({ settings: { LOG_LEVEL: 'silent' } });

/** As on a full disk, a file can be overwritten but cannot grow. Returns what makes room again. */
function fillDisk(): () => void {
  const { writeSync } = fs;
  function writeInPlace(
    file: number,
    bytes: Buffer,
    from: number,
    length: number,
    at: number,
  ): number {
    if (at + length <= fs.fstatSync(file).size) return writeSync(file, bytes, from, length, at);
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }
  const spy = vi.spyOn(fs, 'writeSync').mockImplementation(writeInPlace as typeof writeSync);
  return () => spy.mockRestore();
}

it('refuses writes on a full disk, still reads, and recovers without a restart', async () => {
  const runner = await server.signIn();
  const upload = anUpload();

  const makeRoom = fillDisk();
  const answers = await Promise.all([1, 2, 3].map(() => runner.post('/routes', upload)));
  const me = await runner.get('/me');
  makeRoom();

  expect(answers).toMatchObject(Array(3).fill(refusal(503, 'unavailable')));
  expect(me).toMatchObject({ status: 200, body: { uploadCount: 0 } });
  expect((await runner.post('/routes', upload)).status).toBe(201);
  expect(await inconsistencies(server.db)).toEqual([]);
});

it('ends with the reason when not even its log can be written, and loses nothing', async () => {
  const [storage, folder] = [await createStorage(), scratchFolder()];
  const [preload, isFull] = [join(folder, 'disk.cjs'), join(folder, 'full')];
  fs.writeFileSync(
    preload,
    `const fs = require('node:fs');
    const { writeSync } = fs;
    fs.writeSync = (...given) => {
      if (!fs.existsSync(${JSON.stringify(isFull)})) return writeSync(...given);
      throw Object.assign(new Error(), { code: 'ENOSPC' });
    };`,
  );
  const first = await runServer('local', { ...storage, NODE_OPTIONS: `--require "${preload}"` });
  const runner = await first.signIn('anna@example.org');
  await runner.patch('/me', { displayName: 'Anna' });

  fs.writeFileSync(isFull, '');
  await expect(runner.patch('/me', { displayName: 'Lost' })).rejects.toThrow('fetch failed');

  expect(await first.exited).toBe(1);
  expect(first.output()).toMatch(/The embedded database has stopped: .+ No space left on device/);
  const second = await runServer('local', storage);
  expect((await second.as(runner.token).get('/me')).body.displayName).toBe('Anna');
});
