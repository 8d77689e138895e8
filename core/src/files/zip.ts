import { Inflate, strFromU8 } from 'fflate';
import { checkUnpacked, inflated } from './inflate';
import { checkLimit, damaged, Refusal } from './refusal';
import { collect, paced, streamOf, viewOf, type RecordingFile } from './streams';

/*
 * fflate lists a zip only when all of it is in memory, or streams it in stored order. An Apple
 * export has gigabytes and names its routes in any order, so we read the directory ourselves.
 * Offsets are those of PKWARE's APPNOTE, sections 4.3 and 4.5.3.
 */
const END = { signature: 0x06054b50, bytes: 22, longestComment: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20 };
const ZIP64_END_BYTES = 56;
const ZIP64_EXTRA_ID = 1;
const SEE_ZIP64 = 0xffffffff;
const DIRECTORY_ENTRY = { signature: 0x02014b50, bytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 };
const METHOD = { stored: 0, deflate: 8 };

export interface ZipEntry {
  path: string;
  size: number;
  packedSize: number;
  headerOffset: number;
  crc: number;
  method: number;
  isEncrypted: boolean;
}

export function isZip(head: Uint8Array): boolean {
  const signature = head.length >= 4 && viewOf(head).getUint32(0, true);
  return signature === LOCAL_HEADER.signature || signature === END.signature;
}

async function readView(zip: RecordingFile, offset: number, length: number): Promise<DataView> {
  return viewOf(await collect(streamOf(zip, offset, length)));
}

function uint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function findDirectory(zip: RecordingFile): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(zip.size, ZIP64_LOCATOR.bytes + END.bytes + END.longestComment);
  const tail = await readView(zip, zip.size - tailLength, tailLength);
  let end = tailLength - END.bytes;
  while (end >= 0 && tail.getUint32(end, true) !== END.signature) end--;
  if (end < 0) throw damaged('the zip has no directory');

  const locator = end - ZIP64_LOCATOR.bytes;
  if (locator < 0 || tail.getUint32(locator, true) !== ZIP64_LOCATOR.signature) {
    return { offset: tail.getUint32(end + 16, true), length: tail.getUint32(end + 12, true) };
  }
  const zip64End = await readView(zip, uint64(tail, locator + 8), ZIP64_END_BYTES);
  return { offset: uint64(zip64End, 48), length: uint64(zip64End, 40) };
}

function widenToZip64(entry: ZipEntry, extras: DataView): void {
  for (let at = 0; at + 4 <= extras.byteLength; at += 4 + extras.getUint16(at + 2, true)) {
    if (extras.getUint16(at, true) !== ZIP64_EXTRA_ID) continue;
    (['size', 'packedSize', 'headerOffset'] as const)
      .filter((field) => entry[field] === SEE_ZIP64)
      .forEach((field, index) => (entry[field] = uint64(extras, at + 4 + index * 8)));
  }
}

function* directoryEntries(directory: Uint8Array): Generator<ZipEntry> {
  const view = viewOf(directory);
  for (let at = 0; at < directory.length;) {
    if (view.getUint32(at, true) !== DIRECTORY_ENTRY.signature) {
      throw damaged("the zip's directory is broken");
    }
    const nameAt = at + DIRECTORY_ENTRY.bytes;
    const extrasAt = nameAt + view.getUint16(at + 28, true);
    const commentAt = extrasAt + view.getUint16(at + 30, true);
    const entry = {
      path: strFromU8(directory.subarray(nameAt, extrasAt)).replace(/\\/g, '/'),
      isEncrypted: (view.getUint16(at + 8, true) & 1) === 1,
      method: view.getUint16(at + 10, true),
      crc: view.getUint32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      headerOffset: view.getUint32(at + 42, true),
    };
    widenToZip64(entry, viewOf(directory.subarray(extrasAt, commentAt)));
    yield entry;
    at = commentAt + view.getUint16(at + 32, true);
  }
}

export async function listZip(zip: RecordingFile): Promise<ZipEntry[]> {
  const { offset, length } = await findDirectory(zip);
  const entries = [...directoryEntries(await collect(streamOf(zip, offset, length)))];
  // Entries that share their bytes are how a small zip is made to unpack for ever.
  const packedBytes = entries.reduce((sum, entry) => sum + Math.min(entry.packedSize, zip.size), 0);
  if (packedBytes > 2 * zip.size) throw damaged("the zip's entries overlap");
  return entries;
}

/** An entry's bytes as they are unpacked: never more of them than the directory states. */
export async function* streamEntry(
  zip: RecordingFile,
  entry: ZipEntry,
): AsyncGenerator<Uint8Array> {
  if (entry.isEncrypted || !Object.values(METHOD).includes(entry.method)) {
    throw new Refusal({ kind: 'unsupported_archive' });
  }
  const header = await readView(zip, entry.headerOffset, LOCAL_HEADER.bytes);
  const headerLength = LOCAL_HEADER.bytes + header.getUint16(26, true) + header.getUint16(28, true);
  const packed = streamOf(zip, entry.headerOffset + headerLength, entry.packedSize);
  let size = 0;
  for await (const chunk of paced(
    entry.method === METHOD.stored ? packed : inflated(packed, new Inflate()),
  )) {
    if ((size += chunk.length) > entry.size) break;
    yield chunk;
  }
  if (size !== entry.size) throw damaged('its size is wrong');
}

export async function unpackEntry(zip: RecordingFile, entry: ZipEntry): Promise<Uint8Array> {
  checkLimit('recording', entry.size);
  const bytes = await collect(streamEntry(zip, entry));
  await checkUnpacked(bytes, entry.crc);
  return bytes;
}
