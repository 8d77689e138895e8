import type { Bbox, LatLng } from '@running-routes/core/geo';
import type { Kind } from '../../src/places/dataFile';

/** A place while the data file is being built. */
export interface Entry extends LatLng {
  kind: Kind;
  /** In English. */
  name: string;
  germanName?: string;
  /** Found like its name, but never shown: "USA", "Toscana". */
  aliases: string[];
  /** Names in other languages, former names and nicknames. */
  otherNames: string[];
  /** Narrows a search, but is not found by itself: "TX". */
  code?: string;
  countryCode: string;
  population: number;
  importance: number;
  parent?: Entry;
  frame?: Bbox;
}

export interface Settlement extends Entry {
  /** GeoNames' codes from the country down to the municipality, as far as they are known. */
  adminPath: string[];
  /** The source does not say whether it is a town or a district. */
  isUnclassified?: boolean;
}

export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}
