import type { Language, Place } from '@running-routes/core/contract';
import { bboxAround, bboxContains, type Bbox, type LatLng } from '@running-routes/core/geo';
import { KINDS, NO_PARENT, UNITS_PER_DEGREE, type Kind, type PlaceColumns } from './dataFile';
import { Lines } from './lines';

/** Even a hamlet's frame has room for a run. */
const SMALLEST_FRAME_RADIUS_M = 2000;
const USUAL_DISTRICT_POPULATION = 5000;

/** GeoNames has no outlines. This gives 1 km for 1,000 people, 5 km for 100,000, 13 km for Hamburg. */
export function builtUpRadiusM(kind: Kind, population: number): number {
  if (kind === 'district') return 50 * (population || USUAL_DISTRICT_POPULATION) ** 0.34;
  return 100 * Math.max(population, 500) ** 0.34;
}

export function roundedBbox(bbox: Bbox): Bbox {
  return bbox.map((edge) => Math.round(edge * UNITS_PER_DEGREE) / UNITS_PER_DEGREE) as Bbox;
}

/** Every place, by id. Ids count up from the most important place. */
export class PlaceTable {
  readonly count: number;
  private readonly englishNames: Lines;

  constructor(private readonly columns: PlaceColumns) {
    this.count = columns.kinds.length;
    this.englishNames = new Lines(columns.names, this.count);
  }

  name(id: number, lang: Language): string {
    return (lang === 'de' && this.columns.germanNames.get(id)) || this.englishNames.at(id);
  }

  kind(id: number): Kind {
    return KINDS[this.columns.kinds[id] ?? 0] ?? 'town';
  }

  isSettlement(id: number): boolean {
    const kind = this.kind(id);
    return kind === 'town' || kind === 'district';
  }

  position(id: number): LatLng {
    const { lats, lngs } = this.columns;
    return { lat: (lats[id] ?? 0) / UNITS_PER_DEGREE, lng: (lngs[id] ?? 0) / UNITS_PER_DEGREE };
  }

  population(id: number): number {
    return this.columns.populations[id] ?? 0;
  }

  importance(id: number): number {
    return this.columns.importances[id] ?? 0;
  }

  radiusM(id: number): number {
    return builtUpRadiusM(this.kind(id), this.population(id));
  }

  parent(id: number): number | undefined {
    const parentId = this.columns.parentIds[id];
    return parentId === NO_PARENT ? undefined : parentId;
  }

  /** The place of that kind in which this one lies. */
  ancestor(id: number, kind: Kind): number | undefined {
    const parentId = this.parent(id);
    if (parentId === undefined || this.kind(parentId) === kind) return parentId;
    return this.ancestor(parentId, kind);
  }

  countryCode(id: number): string {
    return this.columns.countryCodes.get(this.ancestor(id, 'country') ?? id) ?? '';
  }

  frame(id: number): Bbox {
    const radiusM = Math.max(this.radiusM(id), SMALLEST_FRAME_RADIUS_M);
    return this.columns.frames.get(id) ?? roundedBbox(bboxAround(this.position(id), radiusM));
  }

  /** The `limit` most important towns and districts in a box. */
  settlementsIn(bbox: Bbox, limit: number): number[] {
    const { lats } = this.columns;
    const [south, north] = [bbox[1] * UNITS_PER_DEGREE, bbox[3] * UNITS_PER_DEGREE];
    const ids: number[] = [];
    for (let id = 0; id < lats.length && ids.length < limit; id++) {
      const lat = lats[id] ?? 0;
      if (lat < south || lat > north) continue;
      if (bboxContains(bbox, this.position(id)) && this.isSettlement(id)) ids.push(id);
    }
    return ids;
  }

  /** A district's `region` begins with its city: "München, Bayern". */
  describe(id: number, lang: Language): Place {
    const around = [this.ancestor(id, 'town'), this.ancestor(id, 'region')]
      .filter((ancestorId) => ancestorId !== undefined)
      .map((ancestorId) => this.name(ancestorId, lang));
    return {
      name: this.name(id, lang),
      region: [...new Set(around)].join(', ') || null,
      country: this.name(this.ancestor(id, 'country') ?? id, lang),
      countryCode: this.countryCode(id),
      ...this.position(id),
      bbox: this.frame(id),
    };
  }
}
