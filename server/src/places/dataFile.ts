import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { brotliCompressSync, brotliDecompress, constants } from 'node:zlib';
import type { Bbox } from '@running-routes/core/geo';

const DATA_FILE = new URL('../../data/gazetteer.bin.br', import.meta.url);
const FORMAT_VERSION = 1;

export const UNITS_PER_DEGREE = 10_000;
export const NO_PARENT = -1;

/** A landscape is an island, lake, holiday area or park: it has a frame, and is nobody's parent. */
export const KINDS = ['district', 'town', 'county', 'region', 'country', 'landscape'] as const;
export type Kind = (typeof KINDS)[number];

/** How a key relates to its place, from the most telling to the least. */
export const ROLES = ['name', 'shortName', 'otherName', 'laterWords'] as const;
export type Role = (typeof ROLES)[number];

/** One column per field, one row per key, sorted by key. */
export interface IndexColumns {
  /** One key a line. */
  keys: string;
  placeIds: Uint32Array;
  roles: Uint8Array;
}

/** One column per field, one row per place, most important first. A place's id is its row. */
export interface PlaceColumns {
  /** One English name a line. */
  names: string;
  kinds: Uint8Array;
  lats: Int32Array;
  lngs: Int32Array;
  populations: Uint32Array;
  /** About the common logarithm of the population. */
  importances: Float32Array;
  /** District → town → county → region → country; any step but the last may be missing. */
  parentIds: Int32Array;
  /** Only the names that differ from the English ones. */
  germanNames: Map<number, string>;
  /** For every place but towns and districts. */
  frames: Map<number, Bbox>;
  countryCodes: Map<number, string>;
}

/** Sorted and folded by the build script, so that a server only has to unpack it. */
export interface GazetteerData {
  places: PlaceColumns;
  nameIndex: IndexColumns;
  /** The places that can narrow a search, by name and by code: "Texas", "TX", "USA". */
  containerIndex: IndexColumns;
}

export async function readDataFile(): Promise<GazetteerData> {
  const bytes = await promisify(brotliDecompress)(await readFile(DATA_FILE), {
    chunkSize: 1 << 22,
  });
  const { version, ...data } = deserialize(bytes) as GazetteerData & { version: number };
  if (version !== FORMAT_VERSION) {
    throw new Error('The gazetteer file is out of date. Run: npm run gazetteer -w server');
  }
  return data;
}

export async function writeDataFile(data: GazetteerData): Promise<void> {
  const bytes = serialize({ version: FORMAT_VERSION, ...data });
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: 10,
    [constants.BROTLI_PARAM_LGWIN]: 24,
  };
  await writeFile(DATA_FILE, brotliCompressSync(bytes, { params }));
}
