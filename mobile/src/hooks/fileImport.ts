import { create } from 'zustand';
import { importFiles, type FileProgress, type ImportSummary } from '../device/files/importFiles';
import { pickRecordings } from '../device/files/recordingPicker';
import { showFailure } from './queryClient';
import { addRun } from './runLibrary';

interface FileImportState {
  running: (FileProgress & { stop: () => void }) | null;
  summary: ImportSummary | null;
}

/** Outside any screen, since a long import goes on while the runner uses the app. */
export const useFileImport = create<FileImportState>(() => ({ running: null, summary: null }));

async function pickAndImport(): Promise<void> {
  const files = await pickRecordings();
  if (files.length === 0) return;
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  const summary = await importFiles(files, {
    addRun,
    signal: controller.signal,
    onProgress: (progress) => useFileImport.setState({ running: { ...progress, stop } }),
  });
  useFileImport.setState({ running: null, summary });
  for (const file of files) file.release();
}

export function startFileImport(): void {
  pickAndImport().catch(showFailure);
}

export function dismissImportSummary(): void {
  useFileImport.setState({ summary: null });
}

export function useIsImportingFiles(): boolean {
  return useFileImport(({ running }) => running !== null);
}
