import { openDatabase } from './openDatabase';
import { RunStorage } from './runStorage';

export * from './newRuns';
export { isDeletable, localDateOf, type DownloadedRun, type RecordedRun, type Run } from './run';
export type { StoredRun } from './run';
export { DamagedRunError, type RunLibrary } from './runStorage';

export const runStorage = new RunStorage(openDatabase);
