import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readRuns, type FileOutcome } from '@running-routes/core/files';
import { skipped } from '@running-routes/core/runs';
import { defaultUpload, drawSecretShift, type SecretShift } from '@running-routes/core/sharing';
import { openDiskFile } from './diskFile';
import { readOrShowUsage } from './usage';

const USAGE = 'Usage: npm run -s inspect -- [--share] FILE...';

function readArguments(): { share: boolean; paths: string[] } {
  const { values, positionals } = parseArgs({
    options: { share: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error('Name at least one file.');
  return { share: values.share, paths: positionals };
}

async function* outcomesOf(path: string): AsyncGenerator<FileOutcome> {
  let file;
  try {
    // npm runs scripts in the package's folder, and says in INIT_CWD where it was called.
    file = await openDiskFile(resolve(process.env.INIT_CWD ?? '', path));
  } catch (error) {
    yield { file: path, ...skipped({ kind: 'cannot_open' }, (error as Error).message) };
    return;
  }
  yield* readRuns({ ...file, name: path });
  await file.close();
}

function lineFor(outcome: FileOutcome, shift: SecretShift | undefined): object {
  const { file, status } = outcome;
  if (outcome.status === 'skipped') {
    return { file, status, reason: outcome.reason, message: outcome.message };
  }
  const { startedAt, distanceM, durationSec, elevationGainM, pointCount, isLoop } = outcome.facts;
  return {
    file,
    status,
    startedAt: startedAt === null ? null : new Date(startedAt).toISOString(),
    distanceM,
    durationSec,
    elevationGainM,
    pointCount,
    isLoop,
    ...(shift && defaultUpload(outcome, shift)),
  };
}

const { share, paths } = readOrShowUsage(USAGE, readArguments);
// One for the whole call, as a phone has one for all its uploads.
const shift = share ? drawSecretShift((words) => crypto.getRandomValues(words)) : undefined;

for (const path of paths) {
  for await (const outcome of outcomesOf(path)) {
    console.log(JSON.stringify(lineFor(outcome, shift)));
    if (outcome.status === 'skipped' && ['unreadable', 'too_large'].includes(outcome.reason)) {
      process.exitCode = 1;
    }
  }
}
