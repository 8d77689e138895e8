/* expo-document-picker, expo-file-system and expo-sharing, on a cache folder in memory. */

export const cache = new Map<string, Uint8Array>();
export const shareAsync = jest.fn<undefined, [uri: string]>();
export const getDocumentAsync = jest.fn();

/** What the user picks next. The picker copies it into the cache. */
export function pickNext(files: Record<string, string | Uint8Array>): void {
  const assets = Object.entries(files).map(([name, content], index) => {
    const uri = `file:///cache/DocumentPicker/${index}`;
    cache.set(uri, Buffer.from(content));
    return { name, uri };
  });
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
}

export const Paths = { cache: 'file:///cache' };
export const FileMode = { ReadOnly: 'r' };

export class File {
  readonly uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  get exists() {
    return cache.has(this.uri);
  }

  get size() {
    return cache.get(this.uri)?.length ?? 0;
  }

  create({ overwrite = false }) {
    if (this.exists && !overwrite) throw new Error('The file already exists');
    this.write('');
  }

  write(text: string) {
    cache.set(this.uri, Buffer.from(text));
  }

  delete() {
    if (!cache.delete(this.uri)) throw new Error('No such file');
  }

  open() {
    const bytes = cache.get(this.uri)!;
    return {
      offset: 0,
      readBytes(length: number) {
        return new Uint8Array(bytes.subarray(this.offset, (this.offset += length)));
      },
      close() {},
    };
  }
}
