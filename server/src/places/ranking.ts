import type { GeocodeQuery, Language } from '@running-routes/core/contract';
import { metresBetween } from '@running-routes/core/geo';
import type { OnMatch } from './matching';
import type { PlaceTable } from './placeTable';

const MAX_PLACES = 8;
/** Enough for London, Ontario to come first for someone who stands in it. */
const NEARNESS_BONUS = 3;
const HALF_BONUS_AT_M = 40_000;
/** Being near must not lift a guess, such as a typo, over a name that was typed in full. */
const NEARNESS_BONUS_OF_GUESS = 0.8;
const CONTINENT_BONUS = 1;
const HALF_CONTINENT_BONUS_AT_M = 2_500_000;
const HOME_BONUS = 0.4;
const HOME_COUNTRIES: Record<Language, string[]> = {
  en: ['GB', 'IE', 'US', 'CA', 'AU', 'NZ'],
  de: ['DE', 'AT', 'CH', 'LI'],
};
/** Guesses are noise when they lead to a village, or lag this far behind the best match. */
const LOWEST_SCORE = 0.6;
const WIDEST_LAG_OF_GUESS = 4;

/** Keeps the best of the matches that it is told of: exact, large and near ones. */
export class Ranking {
  private readonly best: { id: number; score: number; isGuess: boolean }[] = [];
  private scoreToBeat = LOWEST_SCORE;

  constructor(
    private readonly places: PlaceTable,
    private readonly query: GeocodeQuery,
  ) {}

  get placeIds(): number[] {
    const lowestGuess = (this.best[0]?.score ?? 0) - WIDEST_LAG_OF_GUESS;
    return this.best
      .filter(({ score, isGuess }) => !isGuess || score >= lowestGuess)
      .map(({ id }) => id);
  }

  readonly add: OnMatch = (id, fit) => {
    const { places, best } = this;
    const { lat, lng, lang } = this.query;
    const isGuess = fit < 0;
    let score = places.importance(id) + fit;
    if (lat !== undefined && lng !== undefined) {
      const bonus = isGuess ? NEARNESS_BONUS_OF_GUESS : NEARNESS_BONUS;
      if (score + bonus + CONTINENT_BONUS + HOME_BONUS <= this.scoreToBeat) return;
      const awayM = metresBetween({ lat, lng }, places.position(id));
      score += bonus / (1 + awayM / HALF_BONUS_AT_M);
      score += CONTINENT_BONUS / (1 + awayM / HALF_CONTINENT_BONUS_AT_M);
    }
    if (score + HOME_BONUS <= this.scoreToBeat) return;
    if (HOME_COUNTRIES[lang].includes(places.countryCode(id))) score += HOME_BONUS;
    if (score <= this.scoreToBeat) return;

    const earlier = best.find((entry) => entry.id === id);
    if (!earlier) best.push({ id, score, isGuess });
    else if (score > earlier.score) Object.assign(earlier, { score, isGuess });
    best.sort((a, b) => b.score - a.score || a.id - b.id).splice(MAX_PLACES);
    this.scoreToBeat = best[MAX_PLACES - 1]?.score ?? LOWEST_SCORE;
  };
}
