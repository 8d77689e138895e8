import type { RecordingFile } from '@running-routes/core/files';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

export interface PickedFile extends RecordingFile {
  /** Frees what the picker made of it. The user's own file stays. */
  release(): void;
}

function picked({ name, uri }: DocumentPickerAsset): PickedFile {
  const copy = new File(uri);
  return {
    name,
    size: copy.size,
    // `File.slice` would read the whole file first.
    async read(offset, length) {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release() {
      if (copy.exists) copy.delete();
    },
  };
}

/**
 * Empty when the user cancels. Any file can be picked, as phones know no type for FIT or TCX. It is
 * copied to the cache, since a cloud provider's stream can't be read out of order, as a zip must be.
 */
export async function pickRecordings(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(picked);
}
