import { skipped, type ImportOutcome } from '../runs';
import { isHealthExport } from './healthElements';
import { readHealthExport, type RouteFile } from './healthExport';
import { readWorkouts } from './readWorkouts';
import { checkLimit, damaged, outcomeOfError } from './refusal';
import {
  collect,
  fileOf,
  headOf,
  paced,
  streamOf,
  type ByteStream,
  type RecordingFile,
} from './streams';
import { finishWorkout } from './workout';
import { isZip, listZip, streamEntry, unpackEntry, type ZipEntry } from './zip';

/** Inside an archive, `file` is `archive.zip/folder/run.gpx`. */
export type FileOutcome = ImportOutcome & { file: string };
type Outcomes = AsyncGenerator<FileOutcome>;

const RECORDING_NAME = /\.(gpx|tcx|fit)(\.gz|\.xml)?$/i;
/** What macOS and its Finder add to a zip. */
const CLUTTER = /(^|\/)(__MACOSX\/|\._)/;
const HEALTH_ROUTE = /(^|\/)workout-routes\//;
/** Garmin's export is a zip of zips. */
const DEEPEST_ARCHIVE = 2;

/** Turns a failure into one more outcome, and no outcome at all into one. */
async function* guarded(file: string, outcomes: Outcomes): Outcomes {
  let isEmpty = true;
  try {
    for await (const outcome of outcomes) {
      isEmpty = false;
      yield outcome;
    }
    if (isEmpty) yield { file, ...skipped({ kind: 'nothing_inside' }) };
  } catch (error) {
    yield { file, ...outcomeOfError(error) };
  }
}

/** Every run in one recording or, when it has none, the one reason that says most. */
async function* runsInRecording(file: string, bytes: Uint8Array): Outcomes {
  let skip: ImportOutcome | undefined;
  let hasRun = false;
  for await (const workout of paced(await readWorkouts(bytes))) {
    const outcome = finishWorkout(workout);
    if (outcome.status === 'imported') {
      hasRun = true;
      yield { file, ...outcome };
    } else if (!skip || workout.sport === 'running') {
      skip = outcome;
    }
  }
  if (!hasRun) yield { file, ...(skip ?? skipped({ kind: 'no_gps' })) };
}

async function* runsInHealthExport(
  file: string,
  size: number,
  stream: ByteStream,
  claimRouteFile: (path: string) => RouteFile | undefined,
): Outcomes {
  checkLimit('healthExport', size);
  for await (const outcome of readHealthExport(stream, claimRouteFile)) {
    yield { ...outcome, file: outcome.file ?? file };
  }
}

function baseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

async function* runsInArchive(zip: RecordingFile, depth: number): Outcomes {
  checkLimit('archive', zip.size);
  const entries = (await listZip(zip)).filter(({ path }) => !CLUTTER.test(path));
  const nameOf = (entry: ZipEntry): string => `${zip.name}/${entry.path}`;
  const unread = new Set(
    entries.filter(
      ({ path }) => RECORDING_NAME.test(path) || (depth < DEEPEST_ARCHIVE && /\.zip$/i.test(path)),
    ),
  );
  const routeFiles = new Map([...unread].map((entry) => [baseName(entry.path), entry]));

  function claimRouteFile(path: string): RouteFile | undefined {
    const entry = routeFiles.get(baseName(path));
    if (!entry) return undefined;
    unread.delete(entry);
    return { name: nameOf(entry), unpack: () => unpackEntry(zip, entry) };
  }

  // Apple names `export.xml` in the phone's language, so it is known by its content.
  for (const entry of entries.filter(({ path }) => /\.xml$/i.test(path))) {
    try {
      if (!isHealthExport(await headOf(streamEntry(zip, entry)))) continue;
      yield* runsInHealthExport(nameOf(entry), entry.size, streamEntry(zip, entry), claimRouteFile);
    } catch (error) {
      yield { file: nameOf(entry), ...outcomeOfError(error) };
      // Only the export knows which of its routes are walks and rides.
      for (const route of unread) if (HEALTH_ROUTE.test(route.path)) unread.delete(route);
    }
  }

  async function* runsInEntry(entry: ZipEntry): Outcomes {
    yield* runsInFile(fileOf(nameOf(entry), await unpackEntry(zip, entry)), depth + 1);
  }
  for await (const entry of paced(unread)) yield* guarded(nameOf(entry), runsInEntry(entry));
}

async function* runsInFile(file: RecordingFile, depth: number): Outcomes {
  if (file.size === 0) throw damaged('it is empty');
  const head = await headOf(streamOf(file));
  if (isZip(head) && depth <= DEEPEST_ARCHIVE) {
    yield* runsInArchive(file, depth);
  } else if (isHealthExport(head)) {
    yield* runsInHealthExport(file.name, file.size, streamOf(file), () => undefined);
  } else {
    checkLimit('recording', file.size);
    yield* runsInRecording(file.name, await collect(streamOf(file)));
  }
}

/**
 * The runs in a recording, a zip of them or an Apple Health export, and what was skipped and why.
 * It gives at least one outcome and never throws; one bad entry does not stop an archive.
 */
export function readRuns(file: RecordingFile): Outcomes {
  return guarded(file.name, runsInFile(file, 0));
}
