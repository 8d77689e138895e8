import { open } from 'node:fs/promises';
import type { RecordingFile } from '@running-routes/core/files';

/** A file on disk, as the app's import code reads it. The caller closes it. */
export async function openDiskFile(
  path: string,
): Promise<RecordingFile & { close(): Promise<void> }> {
  const handle = await open(path);
  return {
    name: path,
    size: (await handle.stat()).size,
    async read(offset, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
    close: () => handle.close(),
  };
}
