import { fileOf } from '@running-routes/core/files';
import { gpxOf, healthExport, heartbeat } from '@running-routes/core/files/testing';
import { watchRun } from '@running-routes/core/runs/testing';
import { importFiles, type FileProgress } from './importFiles';

const files = [1, 2, 3].map((seed) =>
  fileOf(`${seed}.gpx`, Buffer.from(gpxOf(watchRun(seed, 1000)))),
);

function options(controller = new AbortController()) {
  return {
    addRun: jest.fn(async () => 'added' as const),
    onProgress: jest.fn<undefined, [FileProgress]>(),
    signal: controller.signal,
  };
}

test('progress only grows, and ends with every file and byte', async () => {
  const given = options();
  await importFiles(files, given);
  const shares = given.onProgress.mock.calls.map(([{ share }]) => share);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(given.onProgress).toHaveBeenLastCalledWith({
    fileNumber: 3,
    fileCount: 3,
    share: 1,
    added: 3,
  });
});

test('a file that the system refuses does not stop the rest', async () => {
  const locked = { name: 'locked.gpx', size: 9, read: () => Promise.reject(new Error('Denied')) };
  expect(await importFiles([locked, ...files], options())).toEqual({
    added: 3,
    alreadyThere: 0,
    skipped: [{ file: 'locked.gpx', cause: { kind: 'cannot_open' } }],
    isComplete: true,
  });
});

test('stopping keeps what was added, and leaves a long export unread and unblamed', async () => {
  const controller = new AbortController();
  const bytes = Buffer.from(healthExport(heartbeat(0, 60).repeat(10_000)));
  const read = jest.fn(async (offset: number, length: number) => {
    if (offset > 0) controller.abort();
    return bytes.subarray(offset, offset + length);
  });
  const longExport = { name: 'export.xml', size: bytes.length, read };

  const summary = await importFiles([files[0]!, longExport, files[1]!], options(controller));
  expect(summary).toEqual({ added: 1, alreadyThere: 0, skipped: [], isComplete: false });
  expect(read.mock.lastCall![0]).toBeLessThan(bytes.length / 4);
});
