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
import { subordinateAreasToTheirTowns } from './namesakes';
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
  return [...keysOf({ ...entry, aliases, otherNames })].filter(([, role]) => role !== 'laterWords');
}

const { placeRows, areaNames } = fetchSources();
const settlements = readSettlements(placeRows);
joinDistrictsToCities(settlements);
const areas = buildAreas(settlements, areaNames);
const towns = settlements.filter(({ kind }) => kind === 'town');
const redundant = subordinateAreasToTheirTowns(towns, areas);
const containers = new Set([...areas, ...settlements.map(({ parent }) => parent)]);
const entries = [...areas, ...settlements].sort((a, b) => b.importance - a.importance);

const nameIndex = indexColumns(entries, (entry) =>
  redundant.has(entry) ? [] : [...keysOf(entry)],
);
await writeDataFile({
  places: placeColumns(entries),
  nameIndex,
  containerIndex: indexColumns(entries, (entry) =>
    containers.has(entry) ? containerKeys(entry) : [],
  ),
});
console.log(`Wrote ${entries.length} places under ${nameIndex.placeIds.length} keys.`);
