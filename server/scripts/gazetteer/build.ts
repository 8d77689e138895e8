/** Rebuilds server/data/gazetteer.bin.br. See docs/places.md. */
import {
  KINDS,
  NO_PARENT,
  ROLES,
  UNITS_PER_DEGREE,
  writeDataFile,
  type IndexColumns,
  type PlaceColumns,
  type Role,
} from '../../src/places/dataFile';
import { buildAreas } from './areas';
import { joinDistrictsToCities } from './districts';
import type { Entry } from './entry';
import { readLandscapes } from './landscapes';
import { subordinateAreasToTheirTowns, withoutDuplicates } from './namesakes';
import { readSettlements } from './settlements';
import { fetchSources } from './sources';
import { keysOf } from './spellings';

function placeColumns(entries: Entry[]): PlaceColumns {
  const ids = new Map(entries.map((entry, id) => [entry, id]));
  const sparse = <Value>(pick: (entry: Entry) => Value | undefined): Map<number, Value> =>
    new Map(
      entries.flatMap((entry, id) => {
        const value = pick(entry);
        return value === undefined ? [] : [[id, value] as const];
      }),
    );
  return {
    names: entries.map(({ name }) => name).join('\n'),
    kinds: Uint8Array.from(entries, ({ kind }) => KINDS.indexOf(kind)),
    lats: Int32Array.from(entries, ({ lat }) => Math.round(lat * UNITS_PER_DEGREE)),
    lngs: Int32Array.from(entries, ({ lng }) => Math.round(lng * UNITS_PER_DEGREE)),
    populations: Uint32Array.from(entries, ({ population }) => population),
    importances: Float32Array.from(entries, ({ importance }) => Number(importance.toFixed(2))),
    parentIds: Int32Array.from(entries, ({ parent }) => (parent && ids.get(parent)) ?? NO_PARENT),
    germanNames: sparse(({ name, germanName }) => (germanName === name ? undefined : germanName)),
    frames: sparse(({ frame }) => frame),
    countryCodes: sparse(({ kind, countryCode }) => (kind === 'country' ? countryCode : undefined)),
  };
}

function indexColumns(entries: Entry[], keysFor: (entry: Entry) => [string, Role][]): IndexColumns {
  const rows = entries
    .flatMap((entry, id) => keysFor(entry).map(([key, role]) => ({ key, role, id })))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : a.id - b.id));
  return {
    keys: rows.map(({ key }) => key).join('\n'),
    placeIds: Uint32Array.from(rows, ({ id }) => id),
    roles: Uint8Array.from(rows, ({ role }) => ROLES.indexOf(role)),
  };
}

function containerKeys(entry: Entry): [string, Role][] {
  const otherNames = entry.kind === 'town' ? [] : entry.otherNames;
  const aliases = entry.code ? [...entry.aliases, entry.code] : entry.aliases;
  // "Münster Westfalen".
  return [...keysOf({ ...entry, aliases, otherNames })].filter(
    ([, role]) => role !== 'laterWords' || entry.kind === 'region',
  );
}

const sources = fetchSources();
const settlements = readSettlements(sources);
joinDistrictsToCities(settlements);
const towns = settlements.filter(({ kind }) => kind === 'town');
const areas = buildAreas(towns, sources.areaNames);
const landscapes = readLandscapes(towns, areas);
const cededKeys = subordinateAreasToTheirTowns(towns, areas);
const entries = withoutDuplicates(
  [...areas, ...landscapes, ...settlements].sort((a, b) => b.importance - a.importance),
);
const containers = new Set([...landscapes, ...entries.map(({ parent }) => parent)]);

const nameIndex = indexColumns(entries, (entry) =>
  [...keysOf(entry)].filter(([key]) => !cededKeys.get(entry)?.includes(key)),
);
const containerIndex = indexColumns(entries, (entry) =>
  containers.has(entry) ? containerKeys(entry) : [],
);
await writeDataFile({ places: placeColumns(entries), nameIndex, containerIndex });
console.log(`Wrote ${entries.length} places under ${nameIndex.placeIds.length} keys.`);
