import { paced, pieces } from './streams';

const PIECE_BYTES = 64 * 1024;

type Crc = (bytes: Uint8Array) => Promise<number>;

// fflate checks no checksum, and fit-file-parser can only do it in one long turn.
function crcWith(polynomial: number, inversion: number): Crc {
  const table = Int32Array.from({ length: 256 }, (_, byte) => {
    let value = byte;
    for (let bit = 0; bit < 8; bit++) value = (value >>> 1) ^ (value & 1 ? polynomial : 0);
    return value;
  });
  const advance = (start: number, bytes: Uint8Array): number => {
    let crc = start;
    for (let index = 0, end = bytes.length; index < end; index++) {
      crc = (table[(crc ^ (bytes[index] as number)) & 255] as number) ^ (crc >>> 8);
    }
    return crc;
  };
  return async (bytes) => {
    let crc = inversion;
    for await (const piece of paced(pieces(bytes, PIECE_BYTES))) crc = advance(crc, piece);
    return (crc ^ inversion) >>> 0;
  };
}

export const zipCrc = crcWith(0xedb88320, -1);
export const fitCrc = crcWith(0xa001, 0);
