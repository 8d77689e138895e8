import { fitCrc } from './crc';
import { checkLimit, damaged } from './refusal';
import { joined, viewOf } from './streams';

/*
 * fit-file-parser decodes a file in one turn and keeps every message, which freezes the screen for
 * a long run. So we only walk the framing here, and hand it the file as a series of small ones.
 */
const SIGNATURE = [0x2e, 0x46, 0x49, 0x54];
const SHORT_HEADER_BYTES = 12;
const CRC_BYTES = 2;
const BATCH_BYTES = 12 * 1024;
const LARGEST_BATCH_BYTES = 256 * 1024;
/** Heartbeats and the like come to a few messages for each position. */
const MESSAGES_PER_POINT = 10;

const HEADER_BITS = { compressedTime: 0x80, definition: 0x40, developerFields: 0x20 };
const TIMESTAMP_FIELD = 253;
/** Sport, session, record, event, course and activity. */
const WANTED_MESSAGES = new Set([12, 18, 20, 21, 31, 34]);

interface Definition {
  bytes: Uint8Array;
  dataLength: number;
  /** What a message leaves out when its header carries the time. */
  leadingTimestampLength: number;
  hasTimestamp: boolean;
  isWanted: boolean;
}

export function isFit(bytes: Uint8Array): boolean {
  return SIGNATURE.every((byte, index) => bytes[8 + index] === byte);
}

function readDefinition(data: Uint8Array, start: number): Definition {
  const view = viewOf(data);
  let at = start + 5;
  const readFields = (): { id: number; length: number }[] =>
    Array.from({ length: view.getUint8(at++) }, () => {
      at += 3;
      return { id: view.getUint8(at - 3), length: view.getUint8(at - 2) };
    });
  const fields = readFields();
  const developerFields = view.getUint8(start) & HEADER_BITS.developerFields ? readFields() : [];
  const isLittleEndian = view.getUint8(start + 2) === 0;
  return {
    bytes: data.subarray(start, at),
    dataLength: [...fields, ...developerFields].reduce((sum, { length }) => sum + length, 0),
    leadingTimestampLength: fields[0]?.id === TIMESTAMP_FIELD ? fields[0].length : 0,
    hasTimestamp: fields.some(({ id }) => id === TIMESTAMP_FIELD),
    isWanted: WANTED_MESSAGES.has(view.getUint16(start + 3, isLittleEndian)),
  };
}

export function asFitFile(messages: readonly Uint8Array[]): Uint8Array {
  const header = Uint8Array.of(SHORT_HEADER_BYTES, 0x20, 0, 0, 0, 0, 0, 0, ...SIGNATURE);
  const file = joined([header, ...messages]);
  viewOf(file).setUint32(4, file.length - header.length, true);
  return file;
}

function* batchesOf(data: Uint8Array): Generator<Uint8Array> {
  const definitions = new Map<number, Definition>();
  let batch: Uint8Array[] = [];
  let batchStart = 0;
  for (let at = 0, count = 0; at < data.length; count++) {
    const header = data[at] ?? 0;
    const isCompressed = header >= HEADER_BITS.compressedTime;
    const slot = isCompressed ? (header >> 5) & 3 : header & 15;
    const isDefinition = !isCompressed && (header & HEADER_BITS.definition) !== 0;
    const definition = isDefinition ? readDefinition(data, at) : definitions.get(slot);
    if (!definition) throw damaged('a message has no definition');

    // A compressed time counts on from the last full one, so a batch should begin with one.
    const hasFullTime = !isDefinition && !isCompressed && definition.hasTimestamp;
    if (at - batchStart >= (hasFullTime ? BATCH_BYTES : LARGEST_BATCH_BYTES)) {
      checkLimit('points', count / MESSAGES_PER_POINT);
      yield asFitFile(batch);
      batch = [...definitions.values()].map(({ bytes }) => bytes);
      batchStart = at;
    }

    if (isDefinition) {
      definitions.set(slot, definition);
      batch.push(definition.bytes);
      at += definition.bytes.length;
      continue;
    }
    const length =
      1 + definition.dataLength - (isCompressed ? definition.leadingTimestampLength : 0);
    if (at + length > data.length) throw damaged('its last message is incomplete');
    if (definition.isWanted || definition.hasTimestamp) batch.push(data.subarray(at, at + length));
    at += length;
  }
  yield asFitFile(batch);
}

/** Checks a FIT file, and those chained after it, and cuts them into small complete ones. */
export async function* fitBatches(bytes: Uint8Array): AsyncGenerator<Uint8Array> {
  for (let rest = bytes; isFit(rest);) {
    const view = viewOf(rest);
    const dataStart = view.getUint8(0);
    const dataEnd = dataStart + view.getUint32(4, true);
    if (dataEnd > rest.length) throw damaged('it ends too early');
    if (dataEnd <= dataStart) throw damaged('it was never finished');
    // Some apps write no checksum, or a zero.
    const crc = dataEnd + CRC_BYTES <= rest.length ? view.getUint16(dataEnd, true) : 0;
    if (crc !== 0 && crc !== (await fitCrc(rest.subarray(0, dataEnd)))) {
      throw damaged('its checksum is wrong');
    }
    yield* batchesOf(rest.subarray(dataStart, dataEnd));
    rest = rest.subarray(dataEnd + CRC_BYTES);
  }
}
