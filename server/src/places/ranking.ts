import { metresBetween, type LatLng } from '@running-routes/core/geo';
import type { OnMatch } from './matching';
import type { PlaceTable } from './placeTable';

const MAX_PLACES = 8;
/** A place at hand counts as much as one 300 times its size on another continent. */
const NEARNESS_BONUS = 2.5;
const HALF_BONUS_AT_M = 60_000;
/** A guess this far behind the best match is noise. */
const WIDEST_LAG = 6;

/** Keeps the best of the matches that it is told of: exact, large and near ones. */
export class Ranking {
  private readonly best: { id: number; score: number }[] = [];
  private scoreToBeat = -Infinity;

  constructor(
    private readonly places: PlaceTable,
    private readonly near: LatLng | undefined,
  ) {}

  get placeIds(): number[] {
    const lowest = (this.best[0]?.score ?? 0) - WIDEST_LAG;
    return this.best.filter(({ score }) => score >= lowest).map(({ id }) => id);
  }

  readonly add: OnMatch = (id, fit) => {
    const { places, near, best } = this;
    let score = places.importance(id) + fit;
    if (near && score + NEARNESS_BONUS > this.scoreToBeat) {
      score += NEARNESS_BONUS / (1 + metresBetween(near, places.position(id)) / HALF_BONUS_AT_M);
    }
    if (score <= this.scoreToBeat) return;
    const earlier = best.find((entry) => entry.id === id);
    if (earlier) earlier.score = Math.max(earlier.score, score);
    else best.push({ id, score });
    best.sort((a, b) => b.score - a.score || a.id - b.id).splice(MAX_PLACES);
    this.scoreToBeat = best[MAX_PLACES - 1]?.score ?? -Infinity;
  };
}
