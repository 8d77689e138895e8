import { checkLimit, damaged, messageOf, Refusal } from './refusal';

/** A file that can be read in pieces, so that an archive never has to fit in memory. */
export interface RecordingFile {
  name: string;
  size: number;
  /** Must return bytes of their own: they are kept while more are read. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export type ByteStream = AsyncIterable<Uint8Array>;

const READ_BYTES = 512 * 1024;
const HEAD_BYTES = 4096;
const LONGEST_TURN_MS = 24;

/** Passes the items on, and lets the screen draw whenever work on them has kept it waiting. */
export async function* paced<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
): AsyncGenerator<Item> {
  let turnStartedAt = Date.now();
  for await (const item of items) {
    yield item;
    if (Date.now() - turnStartedAt < LONGEST_TURN_MS) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    turnStartedAt = Date.now();
  }
}

export function* pieces(bytes: Uint8Array, size: number): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += size) {
    yield bytes.subarray(offset, offset + size);
  }
}

export function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function fileOf(name: string, bytes: Uint8Array): RecordingFile {
  const read = async (offset: number, length: number): Promise<Uint8Array> =>
    bytes.subarray(offset, offset + length);
  return { name, size: bytes.length, read };
}

export async function* streamOf(
  file: RecordingFile,
  start = 0,
  length = file.size,
): AsyncGenerator<Uint8Array> {
  const end = start + length;
  if (end > file.size) throw damaged('it ends too early');
  for (let offset = start; offset < end;) {
    let chunk: Uint8Array;
    try {
      chunk = await file.read(offset, Math.min(READ_BYTES, end - offset));
    } catch (error) {
      throw new Refusal({ kind: 'cannot_open' }, messageOf(error));
    }
    if (chunk.length === 0) throw damaged('it ends too early');
    offset += chunk.length;
    yield chunk;
  }
}

/** All of a stream, refused as soon as it outgrows the limit for one recording. */
export async function collect(stream: ByteStream): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of stream) {
    checkLimit('recording', (size += chunk.length));
    chunks.push(chunk);
  }
  return joined(chunks);
}

/** Enough of a stream's beginning to tell its format. */
export async function headOf(stream: ByteStream): Promise<Uint8Array> {
  let head: Uint8Array = new Uint8Array();
  for await (const chunk of stream) {
    head = joined([head, chunk.subarray(0, HEAD_BYTES - head.length)]);
    if (head.length === HEAD_BYTES) break;
  }
  return head;
}
