import { strFromU8 } from 'fflate';
import { SaxesParser } from 'saxes';
import { damaged, messageOf, Refusal } from './refusal';
import { paced, pieces } from './streams';

export type Attributes = Record<string, string | undefined>;

/** Names come without their namespace prefix. */
export interface XmlReader<Result> {
  open(name: string, attributes: Attributes, parent: string | undefined): void;
  close?(name: string, text: string, parent: string | undefined): void;
  /**
   * A faster way through the usual run of elements. It is called where a tag has just ended, reads
   * whole elements from `at` on, and returns where it stopped; the parser takes over from there.
   */
  skim?(text: string, at: number, parent: string | undefined): number;
  result(): Result;
}

const PIECE_BYTES = 32 * 1024;
const MOST_MISSES = 64;
// Far beyond any recording. Without them, memory could be many times the size of the file.
const DEEPEST_NESTING = 64;
const MOST_ATTRIBUTES = 256;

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

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Reads a document with the reader for its root element. What follows the root is ignored. */
export async function readXml<Result>(
  bytes: Uint8Array,
  readerFor: (root: string) => XmlReader<Result> | undefined,
): Promise<Result> {
  const parser = new SaxesParser();
  const path: string[] = [];
  let reader: XmlReader<Result> | undefined;
  let text = '';
  let attributeCount = 0;
  let hasStarted = false;
  let hasEnded = false;
  let written = 0;
  let lastTagEnd = -1;

  parser.on('error', (error) => {
    if (hasEnded) return;
    throw reader ? damaged(`line ${messageOf(error)}`) : new Refusal({ kind: 'not_a_recording' });
  });
  parser.on('opentagstart', ({ name }) => {
    parser.off('opentagstart');
    reader = readerFor(localName(name));
    if (!reader) throw new Refusal({ kind: 'not_a_recording' });
  });
  parser.on('attribute', () => {
    if (++attributeCount > MOST_ATTRIBUTES) parser.fail('too many attributes.');
  });
  parser.on('opentag', (tag) => {
    const name = localName(tag.name);
    reader?.open(name, tag.attributes, path[path.length - 1]);
    if (path.push(name) > DEEPEST_NESTING) parser.fail('nested too deeply.');
    text = '';
    attributeCount = 0;
    lastTagEnd = parser.position;
  });
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('closetag', () => {
    const name = path.pop() ?? '';
    reader?.close?.(name, text, path[path.length - 1]);
    text = '';
    hasEnded ||= path.length === 0;
    lastTagEnd = parser.position;
  });

  /** Stops after each of the first few tags that the reader can't skim, to let it try again. */
  function write(more: string): void {
    let misses = 0;
    for (let at = 0; at < more.length;) {
      if (reader?.skim && lastTagEnd === written) {
        const skimmedTo = reader.skim(more, at, path[path.length - 1]);
        parser.line += more.slice(at, skimmedTo).split('\n').length - 1;
        at = skimmedTo;
      }
      const tagEnd = ++misses > MOST_MISSES ? 0 : more.indexOf('>', at) + 1;
      const next = more.slice(at, tagEnd || undefined);
      parser.write(next);
      written += next.length;
      at += next.length;
    }
  }

  const decode = decoderFor(bytes);
  for await (const piece of paced(pieces(bytes, PIECE_BYTES))) {
    // XML allows nothing before its declaration, but files have blank lines there.
    const more: string = hasStarted ? decode(piece) : decode(piece).trimStart();
    hasStarted ||= more !== '';
    write(more);
    if (hasEnded) break;
  }
  parser.close();
  if (!reader) throw new Refusal({ kind: 'not_a_recording' });
  return reader.result();
}
