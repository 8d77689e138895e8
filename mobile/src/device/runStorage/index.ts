import { openDatabase } from './openDatabase';
import { RunStorage } from './runStorage';

export * from './newRuns';
export { isDeletable, localDateOf } from './run';
export type { DownloadedRun, RecordedRun, Run, StoredRun } from './run';
export { DamagedRunError, type RunLibrary } from './runStorage';

export const runStorage = new RunStorage(openDatabase);
