import { bboxContains } from '@running-routes/core/geo';
import type { Kind, Role } from './dataFile';
import type { NameIndex } from './nameIndex';
import type { PlaceTable } from './placeTable';

/**
 * A fit says how well a text names a place. It is added to the place's importance, so one point
 * is worth ten times the population.
 */
export type OnMatch = (placeId: number, fit: number) => void;

const BEGINNING_FIT: Record<Role, number> = {
  name: 0,
  shortName: 0,
  otherName: -2,
  laterWords: -2,
};
/** The share of the bonus for a whole name that each role gets. */
const WHOLE_SHARE: Record<Role, number> = {
  name: 1,
  shortName: 0.95,
  otherName: 0.35,
  laterWords: 0.3,
};
const MISTYPED_WHOLE_FIT = -1;
const MISTYPED_BEGINNING_FIT = -3.5;
const SHORTEST_MISTYPED_NAME = 3;
const SHORTEST_MISTYPED_BEGINNING = 6;
/** One, two and three letters suggest only that many of the most important places. */
const BEGINNINGS_AMONG = [4000, 20_000, 80_000];
const MISTYPED_BEGINNINGS_AMONG = 40_000;
const SHORTEST_CITY_ALONE = 3;
const SMALLEST_CITY_ALONE = 100_000;

/** "Ham" is more likely on its way to "Hamburg" than "Essen" is to "Essendon". */
function wholeNameBonus(text: string): number {
  return Math.min(4.5, Math.max(1, 1.25 * text.length - 1.75));
}

function matchName(index: NameIndex, text: string, onMatch: OnMatch): void {
  const bonus = wholeNameBonus(text);
  index.find(text, BEGINNINGS_AMONG[text.length - 1] ?? Infinity, (id, role, isWhole) =>
    onMatch(id, isWhole ? bonus * WHOLE_SHARE[role] : BEGINNING_FIT[role]),
  );
  if (text.length < SHORTEST_MISTYPED_NAME) return;
  const among = text.length >= SHORTEST_MISTYPED_BEGINNING ? MISTYPED_BEGINNINGS_AMONG : 0;
  index.findMistyped(text, among, (id, role, isWhole) =>
    onMatch(id, (isWhole ? MISTYPED_WHOLE_FIT : MISTYPED_BEGINNING_FIT) + BEGINNING_FIT[role]),
  );
}

/** The places that part of a query names, inside which the rest is looked for. */
class Containers {
  private readonly fits = new Map<number, number>();
  private readonly landscapeIds = new Set<number>();

  constructor(private readonly places: PlaceTable) {}

  get isEmpty(): boolean {
    return this.fits.size === 0;
  }

  /** A container that is named in full costs nothing, and any other a point or more. */
  readonly add: OnMatch = (id, fit) => {
    const cost = fit > 0 ? 0 : fit - 1;
    this.fits.set(id, Math.max(cost, this.fits.get(id) ?? -Infinity));
    if (this.places.kind(id) === 'landscape') this.landscapeIds.add(id);
  };

  /** Passes on only the matches that lie inside. */
  narrow(onMatch: OnMatch): OnMatch {
    const { places, fits } = this;
    return (id, fit) => {
      let best = -Infinity;
      for (let outer = places.parent(id); outer !== undefined; outer = places.parent(outer)) {
        best = Math.max(best, fits.get(outer) ?? -Infinity);
      }
      for (const outer of this.landscapeIds) {
        const isInside = outer !== id && bboxContains(places.frame(outer), places.position(id));
        if (isInside) best = Math.max(best, fits.get(outer) ?? -Infinity);
      }
      if (best > -Infinity) onMatch(id, fit + best);
    };
  }
}

/** Reads a query in every way that it could be meant. */
export class Matcher {
  constructor(
    private readonly places: PlaceTable,
    private readonly names: NameIndex,
    private readonly containerNames: NameIndex,
  ) {}

  match(words: string[], onMatch: OnMatch): void {
    // What each ending of the query names: "usa", then "illinois usa".
    const endings = new Map<number, Containers>();
    const matchFrom = (start: number, index: NameIndex, report: OnMatch): void => {
      matchName(index, words.slice(start).join(' '), report);
      for (const [cut, containers] of endings) {
        matchName(index, words.slice(start, cut).join(' '), containers.narrow(report));
      }
    };
    for (let start = words.length - 1; start > 0; start--) {
      const containers = new Containers(this.places);
      matchFrom(start, this.containerNames, containers.add);
      if (!containers.isEmpty) endings.set(start, containers);
    }
    matchFrom(0, this.names, onMatch);
    this.matchContainerFirst(words, onMatch);
  }

  /**
   * For a query that matches nothing: the city that it begins or ends with, as in "Heidelberg
   * Altstadt". Not when the rest names an area, since "Paris, Japan" does not mean Paris in France.
   */
  matchCityAlone(words: string[], onMatch: OnMatch): void {
    for (let cut = 1; cut < words.length; cut++) {
      const halves = [words.slice(0, cut).join(' '), words.slice(cut).join(' ')];
      for (const [city = '', rest = ''] of [halves, halves.toReversed()]) {
        if (city.length < SHORTEST_CITY_ALONE || this.namesRegionOrCountry(rest)) continue;
        this.names.find(city, 0, (id, role) => {
          const isCity =
            this.places.isSettlement(id) && this.places.population(id) >= SMALLEST_CITY_ALONE;
          if (isCity && (role === 'name' || role === 'shortName')) onMatch(id, 0);
        });
      }
    }
  }

  private namesRegionOrCountry(text: string): boolean {
    const kinds: Kind[] = [];
    this.containerNames.find(text, 0, (id) => kinds.push(this.places.kind(id)));
    return kinds.includes('region') || kinds.includes('country');
  }

  /** "Berlin Mitte", "Mallorca Sóller". */
  private matchContainerFirst(words: string[], onMatch: OnMatch): void {
    for (let cut = 1; cut < words.length; cut++) {
      const text = words.slice(0, cut).join(' ');
      // "La", "St" and "El" begin names far more often than they are codes.
      if (text.length <= 2) continue;
      const containers = new Containers(this.places);
      this.containerNames.find(text, 0, (id) => containers.add(id, 0));
      if (containers.isEmpty) continue;
      matchName(this.names, words.slice(cut).join(' '), containers.narrow(onMatch));
    }
  }
}
