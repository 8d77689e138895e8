import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { routeUploadSchema } from '../contract';
import { outcomesOf } from '../files/testing';
import { metresBetween } from '../geo';
import { defaultUpload, drawSecretShift } from '.';

const { RUN_CORPUS } = process.env;

/** The longest shifts, to the north, east, south and west. */
const SHIFTS = [0, 1, 2, 3].map((quarter) =>
  drawSecretShift((words) => words.set([quarter * 2 ** 30, 2 ** 32 - 1])),
);

it.runIf(RUN_CORPUS)('publishes no point within 100 m of either end of a real run', async () => {
  const files = readdirSync(RUN_CORPUS!, { recursive: true, withFileTypes: true });
  let uploads = 0;
  for (const { parentPath, name } of files.filter((entry) => entry.isFile())) {
    for (const run of await outcomesOf(readFileSync(join(parentPath, name)))) {
      if (run.status !== 'imported') continue;
      for (const shift of SHIFTS) {
        const shared = defaultUpload(run, shift);
        if (!('upload' in shared)) continue;
        uploads++;
        expect(routeUploadSchema.parse(shared.upload), name).toEqual(shared.upload);
        const distances = [run.points[0]!, run.points.at(-1)!].flatMap((end) =>
          shared.upload.points.map((point) => metresBetween(point, end)),
        );
        expect(Math.min(...distances), name).toBeGreaterThan(100);
      }
    }
  }
  expect(uploads).toBeGreaterThan(0);
});
