import type { RecordingFile } from '@running-routes/core/files';
import type { ImportedRun, SkipCause } from '@running-routes/core/runs';
import { loadParsers } from './parsers';

export interface SkippedFile {
  file: string;
  cause: SkipCause;
}

export interface ImportSummary {
  added: number;
  alreadyThere: number;
  skipped: SkippedFile[];
  /** False when it was stopped or failed. The runs added until then stay. */
  isComplete: boolean;
  /** What ended it early, such as a full device. */
  error?: unknown;
}

export interface FileProgress {
  /** From 1. */
  fileNumber: number;
  fileCount: number;
  /** Of all bytes, from 0 to 1, since an archive does not say how many runs it holds. */
  share: number;
  added: number;
}

interface Options {
  addRun: (run: ImportedRun) => Promise<'added' | 'already_there'>;
  onProgress: (progress: FileProgress) => void;
  signal: AbortSignal;
}

/** Adds the runs in these files one by one. A file that can't be read does not stop the rest. */
export async function importFiles(
  files: readonly RecordingFile[],
  { addRun, onProgress, signal }: Options,
): Promise<ImportSummary> {
  const summary: ImportSummary = { added: 0, alreadyThere: 0, skipped: [], isComplete: false };
  const totalBytes = files.reduce((sum, { size }) => sum + size, 0) || 1;
  let earlierBytes = 0;

  async function importFile(file: RecordingFile, index: number): Promise<void> {
    let readBytes = 0;
    const report = (): void =>
      onProgress({
        fileNumber: index + 1,
        fileCount: files.length,
        share: (earlierBytes + Math.min(readBytes, file.size)) / totalBytes,
        added: summary.added,
      });
    const read: RecordingFile['read'] = (offset, length) => {
      // An Apple Health export can be read for minutes before it gives its first run.
      if (signal.aborted) return Promise.reject(new Error('The import was stopped'));
      readBytes += length;
      report();
      return file.read(offset, length);
    };

    report();
    const { readRuns } = await loadParsers();
    for await (const outcome of readRuns({ name: file.name, size: file.size, read })) {
      if (signal.aborted) return;
      if (outcome.status === 'skipped') {
        summary.skipped.push({ file: outcome.file, cause: outcome.cause });
      } else {
        summary[(await addRun(outcome)) === 'added' ? 'added' : 'alreadyThere'] += 1;
        report();
      }
    }
    earlierBytes += file.size;
  }

  try {
    for (const [index, file] of files.entries()) {
      await importFile(file, index);
      if (signal.aborted) return summary;
    }
    return { ...summary, isComplete: true };
  } catch (error) {
    return { ...summary, error };
  }
}
