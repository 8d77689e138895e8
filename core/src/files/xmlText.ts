import { strFromU8 } from 'fflate';
import { pieces } from './streams';

const PIECE_BYTES = 32 * 1024;

/** Expo's TextDecoder knows only UTF-8, so the other encodings that XML names are done here. */
function decoderFor(bytes: Uint8Array): (piece: Uint8Array) => string {
  const head = strFromU8(bytes.subarray(0, 200), true);
  if (/^(\xff\xfe|\xfe\xff)/.test(head)) {
    const [low, high] = bytes[0] === 0xff ? [0, 1] : [1, 0];
    return (piece) =>
      Array.from({ length: piece.length >> 1 }, (_, index) =>
        String.fromCharCode((piece[2 * index + low] ?? 0) | ((piece[2 * index + high] ?? 0) << 8)),
      ).join('');
  }
  if (/^\s*<\?xml[^>]+encoding=["'](iso-8859-1|latin-?1|windows-1252)/i.test(head)) {
    return (piece) => strFromU8(piece, true);
  }
  const decoder = new TextDecoder();
  return (piece) => decoder.decode(piece, { stream: true });
}

/** A document's text in pieces, without the blank lines that XML forbids before its declaration. */
export function* xmlText(bytes: Uint8Array): Generator<string> {
  const decode = decoderFor(bytes);
  let hasStarted = false;
  for (const piece of pieces(bytes, PIECE_BYTES)) {
    const text: string = hasStarted ? decode(piece) : decode(piece).trimStart();
    hasStarted ||= text !== '';
    yield text;
  }
}
