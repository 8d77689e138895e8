import { strFromU8 } from 'fflate';
import { checkLimit, damaged } from './refusal';
import { joined, type ByteStream } from './streams';

/*
 * Workouts are a thousandth of Apple Health's `export.xml`. Finding them by a byte search is many
 * times faster than parsing the heartbeats around them, and steps over the invalid DTD that some
 * versions of iOS write. It is safe because XML escapes every `<` that is not markup.
 */
const WORKOUT = 'Workout';
const CAPITAL_W = WORKOUT.charCodeAt(0);
const [OPENS, CLOSES, SLASH, SPACE] = [0x3c, 0x3e, 0x2f, 0x20];
/** Enough to hold `</HealthData>` and the blank lines after it. */
const TAIL_BYTES = 256;

export function isHealthExport(head: Uint8Array): boolean {
  return /<(!DOCTYPE )?HealthData\b/.test(strFromU8(head, true));
}

/** Where the name in the next `<Workout` or `</Workout` begins, or -1. */
function nextWorkoutTag(bytes: Uint8Array, from: number): number {
  for (let at = bytes.indexOf(CAPITAL_W, from); at >= 0; at = bytes.indexOf(CAPITAL_W, at + 1)) {
    const before = bytes[at - 1];
    if (before !== OPENS && (before !== SLASH || bytes[at - 2] !== OPENS)) continue;
    const after = bytes[at + WORKOUT.length] ?? CAPITAL_W;
    if (after > SPACE && after !== CLOSES) continue;
    if (strFromU8(bytes.subarray(at, at + WORKOUT.length), true) === WORKOUT) return at;
  }
  return -1;
}

/** The stream in pieces that each end just before a `<`, so that no tag's name is cut in two. */
async function* cutBeforeTags(stream: ByteStream): AsyncGenerator<Uint8Array> {
  let held: Uint8Array[] = [];
  let heldBytes = 0;
  for await (const chunk of stream) {
    const [first, last] = [chunk.indexOf(OPENS), chunk.lastIndexOf(OPENS)];
    if (first < 0) {
      held.push(chunk);
      checkLimit('recording', (heldBytes += chunk.length));
      continue;
    }
    yield joined([...held, chunk.subarray(0, first)]);
    yield chunk.subarray(first, last);
    held = [chunk.subarray(last)];
    heldBytes = 0;
  }
  const ending = joined(held);
  if (!/^<\/?HealthData(\s*>|[^>]*\/>)/.test(strFromU8(ending.subarray(0, TAIL_BYTES), true))) {
    throw damaged('it ends too early');
  }
  yield ending;
}

/** Each `<Workout>` element of an export. */
export async function* workoutElements(stream: ByteStream): AsyncGenerator<Uint8Array> {
  let element: Uint8Array[] | undefined;
  let elementBytes = 0;
  for await (const piece of cutBeforeTags(stream)) {
    let start = 0;
    for (let at = nextWorkoutTag(piece, 0); at >= 0; at = nextWorkoutTag(piece, at + 1)) {
      const isClosing = piece[at - 1] === SLASH;
      const end = isClosing ? piece.indexOf(CLOSES, at) + 1 : at - 1;
      if (element) yield joined([...element, piece.subarray(start, end)]);
      element = undefined;
      if (isClosing) continue;
      start = end;
      const next = piece.indexOf(OPENS, at);
      const startTag = piece.subarray(start, next < 0 ? undefined : next);
      if (startTag[startTag.lastIndexOf(CLOSES) - 1] === SLASH) yield startTag;
      else [element, elementBytes] = [[], 0];
    }
    if (!element) continue;
    element.push(piece.subarray(start));
    checkLimit('recording', (elementBytes += piece.length - start));
  }
  if (element) yield joined(element);
}
