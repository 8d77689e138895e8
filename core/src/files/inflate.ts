import { Gunzip, type Inflate } from 'fflate';
import { zipCrc } from './crc';
import { damaged } from './refusal';
import { collect, paced, pieces, viewOf, type ByteStream } from './streams';

/** Deflate can grow a thousandfold, so this bounds the memory and the time of one step. */
const STEP_BYTES = 8 * 1024;
/** fflate hoards the input that follows the end of its stream, and copies it at every step. */
const MOST_STEPS_WITHOUT_OUTPUT = 64;
const GZIP_TRAILER_BYTES = 8;

export async function* inflated(
  packed: ByteStream | Iterable<Uint8Array>,
  inflater: Inflate | Gunzip,
): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  inflater.ondata = (chunk) => {
    if (chunk.length > 0) output.push(chunk);
  };
  let idleSteps = 0;
  for await (const chunk of packed) {
    for (const piece of pieces(chunk, STEP_BYTES)) {
      inflater.push(piece);
      idleSteps = output.length > 0 ? 0 : idleSteps + 1;
      if (idleSteps > MOST_STEPS_WITHOUT_OUTPUT) throw damaged('it does not unpack');
      yield* output.splice(0);
    }
  }
  inflater.push(new Uint8Array(), true);
  yield* output;
}

export async function checkUnpacked(bytes: Uint8Array, crc: number): Promise<void> {
  if ((await zipCrc(bytes)) !== crc) throw damaged('its checksum is wrong');
}

export function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

export async function gunzipped(packed: Uint8Array): Promise<Uint8Array> {
  const bytes = await collect(paced(inflated([packed], new Gunzip())));
  // Gzip files can be joined end to end; the trailer then describes the last of them.
  const trailer = viewOf(packed.subarray(-GZIP_TRAILER_BYTES));
  const size = trailer.getUint32(4, true);
  if (size > bytes.length) throw damaged('it ends too early');
  await checkUnpacked(bytes.subarray(bytes.length - size), trailer.getUint32(0, true));
  return bytes;
}
