import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './recordingPicker';

function picked(file: File, objectUrl: string): PickedFile {
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(objectUrl),
  };
}

export async function pickRecordings(): Promise<PickedFile[]> {
  // By default the picker would read every file into a data URL.
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file, uri }) => (file ? [picked(file, uri)] : []));
}
