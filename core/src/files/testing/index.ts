import { strToU8 } from 'fflate';
import type { ImportedRun } from '../../runs';
import { readRuns, type FileOutcome } from '../readRuns';
import { fileOf, type RecordingFile } from '../streams';

export * from './fitFiles';
export * from './xmlFiles';

export async function outcomesOf(
  file: string | Uint8Array | RecordingFile,
): Promise<FileOutcome[]> {
  const content = typeof file === 'string' ? strToU8(file) : file;
  const outcomes: FileOutcome[] = [];
  for await (const outcome of readRuns('read' in content ? content : fileOf('in', content))) {
    outcomes.push(outcome);
  }
  return outcomes;
}

/** `imported`, or the kind of cause, for each outcome. */
export async function verdictsOf(file: string | Uint8Array | RecordingFile): Promise<string[]> {
  const outcomes = await outcomesOf(file);
  return outcomes.map((outcome) =>
    outcome.status === 'skipped' ? outcome.cause.kind : 'imported',
  );
}

/** Throws unless the file gives one run and nothing else. */
export async function onlyRunIn(file: string | Uint8Array): Promise<ImportedRun> {
  const [outcome, ...more] = await outcomesOf(file);
  if (outcome?.status === 'imported' && more.length === 0) return outcome;
  throw new Error(outcome?.status === 'skipped' ? outcome.message : 'More than one outcome.');
}
