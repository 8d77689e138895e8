import { metresBetween } from '@running-routes/core/geo';
import type { Settlement } from './entry';
import { neighbourFinder } from './neighbours';
import { isKnownAs } from './spellings';

const SAME_NAME_WITHIN_KM = 8;
const SAME_SPOT_WITHIN_M = 100;
const SAME_REGION_WITHIN_KM = 60;

/** Each older place's row in the newer extract, and the rows that are no older place's. */
function pairUp(
  older: Settlement[],
  newer: Settlement[],
): [Map<Settlement, Settlement>, Settlement[]] {
  const olderAround = neighbourFinder(older);
  const successors = new Map<Settlement, Settlement>();
  const added: Settlement[] = [];
  for (const place of newer) {
    const around = olderAround(place, SAME_NAME_WITHIN_KM).filter(
      ({ countryCode }) => countryCode === place.countryCode,
    );
    const same =
      around.find(({ name }) => name === place.name) ??
      around.find(
        (old) => isKnownAs(old, place.name) || metresBetween(old, place) <= SAME_SPOT_WITHIN_M,
      );
    if (!same) added.push(place);
    else if (!successors.has(same) || same.name === place.name) successors.set(same, place);
  }
  return [successors, added];
}

/**
 * The names of regions come with the newer extract, and some countries have since redrawn and
 * renumbered theirs. A village that it lacks follows its nearest neighbour of the same old region.
 */
function adoptRegionCodes(older: Settlement[], successors: Map<Settlement, Settlement>): void {
  const regionOf = ({ adminPath }: Settlement): string => adminPath.slice(0, 2).join('.');
  const redrawn = new Set(
    [...successors]
      .filter(([old, next]) => regionOf(old) !== regionOf(next))
      .map(([old]) => regionOf(old)),
  );
  const affected = older.filter((place) => redrawn.has(regionOf(place)));
  const guidesAround = neighbourFinder(affected.filter((place) => successors.has(place)));
  const moves = affected.map((place) => {
    const guide = successors.has(place)
      ? place
      : guidesAround(place, SAME_REGION_WITHIN_KM).find(
          (other) => regionOf(other) === regionOf(place),
        );
    return { place, next: guide && successors.get(guide) };
  });
  for (const { place, next } of moves) {
    if (next && regionOf(next) !== regionOf(place)) place.adminPath = next.adminPath;
  }
}

/** Brings the older extract's regions and names up to date, and adds what only the newer has. */
export function mergeExtracts(older: Settlement[], newer: Settlement[]): Settlement[] {
  const [successors, added] = pairUp(older, newer);
  adoptRegionCodes(older, successors);
  for (const [place, { name }] of successors) place.aliases.push(name);
  return [...older, ...added];
}
