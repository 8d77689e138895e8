import { SaxesParser } from 'saxes';
import { damaged, messageOf, Refusal } from './refusal';
import { paced } from './streams';
import { xmlText } from './xmlText';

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

/** After this many tags of a piece that can't be skimmed, the parser takes the rest of it. */
const MOST_MISSES = 64;
// Far beyond any recording. Without them, memory could be many times the size of the file.
const DEEPEST_NESTING = 64;
const MOST_ATTRIBUTES = 256;
const LONGEST_TEXT = 2 ** 20;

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
  let hasEnded = false;
  let written = 0;
  let lastTagEnd = -1;

  const addText = (more: string): void => {
    text += more;
  };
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
    if (hasEnded) return;
    const name = localName(tag.name);
    reader?.open(name, tag.attributes, path[path.length - 1]);
    if (path.push(name) > DEEPEST_NESTING) parser.fail('nested too deeply.');
    text = '';
    parser.on('text', addText);
    attributeCount = 0;
    lastTagEnd = parser.position;
  });
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    if (hasEnded) return;
    const name = path.pop() ?? '';
    reader?.close?.(name, text, path[path.length - 1]);
    text = '';
    hasEnded = path.length === 0;
    lastTagEnd = parser.position;
  });

  /** Gives the parser one tag at a time, so that the reader can skim on from its end. */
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

  for await (const piece of paced(xmlText(bytes))) {
    // saxes gathers text only for a listener, and the next tag brings it back.
    if (written - lastTagEnd > LONGEST_TEXT) parser.off('text');
    write(piece);
    if (hasEnded) break;
  }
  parser.close();
  if (!reader) throw new Refusal({ kind: 'not_a_recording' });
  return reader.result();
}
