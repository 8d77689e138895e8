import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { StorageError } from '../storageError';

/** Opens the share sheet. The file stays in the cache, as the receiving app may read it later. */
export async function shareGpx(fileName: string, gpx: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  try {
    file.create({ overwrite: true });
    file.write(gpx);
  } catch (cause) {
    throw new StorageError('Could not write the GPX file', { cause });
  }
  await shareAsync(file.uri, { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' });
}
